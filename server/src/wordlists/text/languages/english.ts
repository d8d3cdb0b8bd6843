import type { EnglishLexicon } from '../../../lookup/dictionaries/types';
import type { Analyzer, Token } from './analyzer';
import { createCaseClassifier } from './capitalization';
import type { WordRanks } from './commonWords';
import { estimatePhrasalVerbRank, findPhrasalVerb } from './phrasalVerbs';

const WORD_OR_PUNCTUATION = /[\p{L}\p{N}]+(?:['’_-][\p{L}\p{N}]+)*|\S/gu;
const ALPHABETIC_WORD = /^\p{L}[\p{L}-]{2,}$/u;
const NUMBER_WORD =
  /^(?:(?:zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|hundred|thousand|(?:m|b|tr)illion)(?:th)?|(?:twen|thir|for|fif|six|seven|eigh|nine)t(?:y|ieth|ies|y-\w+)|third|fifth|eighth|ninth|twelfth)s?$/;
const REGULAR_INFLECTION = /(?:ed|ing|er|est)$/;

/** `writtenRanks` supplements the lexicon's ranks, which come from speech. */
export function createEnglishAnalyzer(lexicon: EnglishLexicon, writtenRanks: WordRanks): Analyzer {
  /** The dictionary lists many participles, so the commonest lemma wins: "pretend" for "pretended". */
  function findLemma(form: string): string | undefined {
    const [likeliest, base] = lexicon.findLemmas(form);
    if (likeliest !== form || !base || !REGULAR_INFLECTION.test(form)) return likeliest;
    return getSpokenRank(base) <= getSpokenRank(form) ? base : form;
  }

  function getSpokenRank(lemma: string): number {
    return lexicon.getFrequencyRank(lemma) ?? Infinity;
  }

  /** A hyphenated form is a headword, a word broken at a line end, or several words. */
  function listLemmas(form: string): string[] {
    if (!ALPHABETIC_WORD.test(form) || NUMBER_WORD.test(form) || lexicon.isFunctionWord(form)) return [];
    const lemma = findLemma(form) ?? findLemma(form.replaceAll('-', ''));
    if (lemma) return [lemma];
    return form.includes('-') ? form.split('-').flatMap(listLemmas) : [];
  }

  return {
    findsLemmas: true,
    tokenize(sentence) {
      const classifyCase = createCaseClassifier(sentence);
      const matches = [...sentence.matchAll(WORD_OR_PUNCTUATION)];
      const forms = matches.map(([word]) => word.toLowerCase().replace(/['’]s$/, ''));
      return matches.flatMap((match, index): Token[] => {
        const kind = classifyCase(match[0], match.index);
        const phrasalVerb = findPhrasalVerb(lexicon, forms, index);
        const lemmas = phrasalVerb ? [phrasalVerb] : listLemmas(forms[index] ?? '');
        return lemmas.map((lemma) => ({ lemma, kind }));
      });
    },
    getFrequencyRank: (lemma) =>
      lemma.includes(' ')
        ? estimatePhrasalVerbRank(lemma)
        : Math.min(getSpokenRank(lemma), writtenRanks.get(lemma) ?? Infinity),
  };
}
