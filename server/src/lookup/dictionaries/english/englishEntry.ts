import { bundledCredits } from '../credits';
import {
  listDistinct,
  listDistinctBy,
  prefixLabels,
  type DictionaryEntry,
  type EntryRequest,
} from '../dictionary';
import type { DictionaryRequest } from '../types';
import type { EnglishData } from './englishData';
import { collectExamples } from './examples';
import { getFrequencyBand } from './frequency';
import { selectHintedSenses } from './glossHint';
import { findLemmas, matchHeadword, toEnglishKey } from './headwords';
import { formatIrregularForms } from './irregularForms';
import { findInflections } from './morphology';
import { findPatterns } from './patterns';
import { findPronunciation } from './pronunciation';
import { collectAntonyms, collectSynonyms, findVariantSpellings } from './relatedWords';
import { listAbbreviationSenses, listSenses, type EnglishSense } from './senses';
import { rankSenses } from './senseRanking';
import { selectSenses } from './senseSelection';
import { isFunctionWord } from './supplement';
import { formatPunctuation } from './synset';
import { findCommonerWords, findWordFamily } from './usageWords';

/** A definition up to the first semicolon that is outside parentheses and past 70 characters. */
const LEADING_CLAUSES_PATTERN = /^.{70,}?;(?![^(]*\))/;

export interface EnglishEntry extends DictionaryEntry {
  /** What to look up in a bilingual dictionary: "see" and "saw" for "saw". */
  translationQueries: Pick<EntryRequest, 'query' | 'englishSense'>[];
}

function shortenGloss(gloss: string): string {
  return formatPunctuation(LEADING_CLAUSES_PATTERN.exec(gloss)?.[0] ?? gloss)
    .replaceAll('s.th.', 'something')
    .replace(/[;:, ]+$/, '');
}

function formatMeaning(sense: EnglishSense, headword: string, showsPos: boolean): string {
  const { pos, spelling, labels, gloss } = sense;
  const [, statedLabel = '', definition = gloss] = /^\(([^()]*)\) (.+)/.exec(gloss) ?? [];
  const registers = labels.registers.filter((register) => !gloss.includes(register));
  return prefixLabels(
    [
      showsPos ? pos : '',
      spelling === headword ? '' : spelling,
      ...registers,
      formatPunctuation(statedLabel),
    ],
    shortenGloss(definition),
  );
}

function listTranslationQueries(
  senses: EnglishSense[],
  everydaySense: EnglishSense | undefined,
  isVeryCommon: boolean,
): EnglishEntry['translationQueries'] {
  const isEverydaySense = senses[0] === everydaySense || senses[0]?.inflectedLemma !== undefined;
  return listDistinctBy(senses, ({ inflectedLemma }) => inflectedLemma).map(
    ({ inflectedLemma, spelling, pos, gloss, synset }) => ({
      query: inflectedLemma ?? spelling,
      englishSense: {
        pos,
        gloss: shortenGloss(gloss),
        synonyms: synset?.words ?? [],
        isVeryCommon,
        isEverydaySense,
      },
    }),
  );
}

export function findEnglishEntry(data: EnglishData, request: DictionaryRequest): EnglishEntry | null {
  const { wordnet } = data;
  const key = toEnglishKey(request.query);
  const match = matchHeadword(wordnet, key);
  if (!match) return null;
  const { lemma } = match;
  const inflections = match.pos || isFunctionWord(lemma) ? [] : findInflections(wordnet, lemma);
  const allSenses = [
    ...listSenses(wordnet, lemma, inflections),
    ...listAbbreviationSenses(wordnet, lemma, request.query),
  ];
  const rankedSenses = rankSenses(wordnet, allSenses, match, request);
  const senses = request.glossHint
    ? selectHintedSenses(rankedSenses, request.glossHint)
    : selectSenses(rankedSenses, request.query);
  const [firstSense] = senses;
  if (!firstSense) return null;

  const headword = firstSense.spelling;
  const pos = listDistinct(senses.map((sense) => sense.pos));
  const variants = findVariantSpellings(firstSense);
  const phonetic =
    [lemma, ...variants].map((spelling) => findPronunciation(data, spelling, firstSense.pos)).find(Boolean) ??
    '';
  const frequency =
    headword === lemma ? getFrequencyBand(data.frequencies, findLemmas(wordnet, lemma)[0] ?? lemma) : null;
  return {
    headword,
    phonetic,
    pos,
    meanings: senses.map((sense) => formatMeaning(sense, headword, pos.length > 1)),
    grammar: formatIrregularForms(
      data,
      lemma,
      senses.filter((sense) => !sense.inflectedLemma).map((sense) => sense.pos),
    ),
    synonyms: collectSynonyms(data, senses),
    antonyms: collectAntonyms(data, senses),
    examples: collectExamples(wordnet, senses).map((src) => ({ src, tgt: '' })),
    senses: [...senses, ...rankedSenses.filter((sense) => !senses.includes(sense))],
    usageFacts: {
      frequency,
      ...firstSense.labels,
      patterns: findPatterns(firstSense),
      commonerWords: findCommonerWords(data, firstSense, frequency),
      wordFamily: findWordFamily(data, firstSense),
      variants,
    },
    otherLemmas: findLemmas(wordnet, match.pos ? key : lemma).filter((other) => other !== lemma),
    credits: [
      ...(senses.some((sense) => sense.synset ?? !sense.isModelWritten) ? [bundledCredits.wordnet] : []),
      ...(senses.some((sense) => sense.isModelWritten) ? [bundledCredits.supplement] : []),
      ...(phonetic ? [bundledCredits.cmu] : []),
      ...(frequency ? [bundledCredits.subtlex] : []),
    ],
    translationQueries: listTranslationQueries(senses, allSenses[0], frequency === 'veryCommon'),
  };
}
