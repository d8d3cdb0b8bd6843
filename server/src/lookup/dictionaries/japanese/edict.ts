import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { Credit } from '@flashcard/core/model/lookup';
import { toHiragana, toTermKey } from '@flashcard/core/model/text';
import { rankByContext } from '../contextRanking';
import {
  emptyEntry,
  emptyUsageFacts,
  listDistinct,
  MAX_MEANING_COUNT,
  omitOffensiveSenses,
  prefixLabels,
  sortByScore,
  type Dictionary,
  type DictionaryEntry,
} from '../dictionary';
import type { DictionaryFile } from '../files/dictionaryFile';
import { indexRecords, type RecordIndex } from '../recordIndex';
import type { DictionaryRequest } from '../types';
import { listContentWords, listDictionaryForms } from './conjugation';
import { isCommonWord, parseEdictLine, parseEdictSenses, type EdictLine } from './edictLine';
import { formatGrammarTags } from './edictTags';

const MAX_HOMOGRAPH_COUNT = 2;
const edictCredit: Credit = {
  name: 'EDICT (Electronic Dictionary Research and Development Group)',
  license: 'CC BY-SA',
  url: 'https://www.edrdg.org/edrdg/licence.html',
};

function toJapaneseKey(text: string): string {
  return toHiragana(toTermKey(text));
}

function scoreLine(line: EdictLine, { query, reading }: DictionaryRequest): number {
  const isUsualSpelling =
    line.spellings.includes(query) || (line.readings.includes(query) && /^[^/]*\(uk\)/.test(line.body));
  return (
    (reading && line.readings.map(toJapaneseKey).includes(toJapaneseKey(reading)) ? 100 : 0) +
    (isCommonWord(line) ? 10 : 0) +
    (isUsualSpelling ? 5 : 0) +
    Math.log(line.body.length)
  );
}

function findEdictEntry(
  index: RecordIndex<EdictLine>,
  request: DictionaryRequest,
  credit: Credit,
): DictionaryEntry | null {
  const key = toJapaneseKey(request.query);
  const [line, ...homographs] = sortByScore(index.find(key), (candidate) => scoreLine(candidate, request));
  if (!line) return null;
  const senses = rankByContext(
    omitOffensiveSenses(parseEdictSenses(line)),
    request,
    ({ gloss, subjects }) => ({ definition: gloss, subjects }),
  );
  if (!senses[0]) return null;

  const { registers, subjects, tags } = senses[0];
  const matchedSpelling = line.spellings.find((spelling) => toJapaneseKey(spelling) === key);
  const findReading = (text = '') =>
    line.readings.find((reading) => toJapaneseKey(reading) === toJapaneseKey(text));
  const phonetic =
    findReading(request.reading) ?? findReading(key) ?? line.readings[0] ?? matchedSpelling ?? '';
  const headword = matchedSpelling ?? phonetic;
  const shownSenses = senses.slice(0, MAX_MEANING_COUNT);
  const homographSenses = homographs
    .filter((other) => !request.reading && isCommonWord(other))
    .flatMap((other) =>
      parseEdictSenses(other)
        .slice(0, 1)
        .map((sense) => ({
          ...sense,
          label: matchedSpelling ? `read ${other.readings[0] ?? other.spellings[0]}` : other.spellings[0],
        })),
    )
    .filter(
      ({ gloss }, position, all) =>
        !senses.some((sense) => sense.gloss === gloss) &&
        all.findIndex((other) => other.gloss === gloss) === position,
    )
    .slice(0, MAX_HOMOGRAPH_COUNT)
    .map(({ pos, label, gloss }) => ({ pos, gloss: `(${label}) ${gloss}` }));
  return {
    ...emptyEntry,
    headword,
    phonetic,
    pos: listDistinct(shownSenses.map(({ pos }) => pos)),
    meanings: [
      ...shownSenses.map((sense) => prefixLabels([...sense.registers, ...sense.subjects], sense.gloss)),
      ...homographSenses.map(({ gloss }) => gloss),
    ],
    grammar: formatGrammarTags(tags),
    senses: [...shownSenses, ...homographSenses, ...senses.slice(MAX_MEANING_COUNT)],
    usageFacts: {
      ...emptyUsageFacts,
      frequency: isCommonWord(line) ? 'common' : null,
      registers,
      subjects,
      variants: line.spellings.filter((spelling) => spelling !== headword).slice(0, MAX_HOMOGRAPH_COUNT),
    },
    credits: [credit],
  };
}

export async function readEdict(path: string, credit = edictCredit): Promise<DictionaryFile> {
  const fileBytes = await readFile(path);
  const bytes = path.endsWith('.gz') ? await promisify(gunzip)(fileBytes) : fileBytes;
  if (!bytes.includes(' /')) throw new Error('No line is an EDICT entry');
  const decoder = new TextDecoder('euc-jp', { fatal: true });
  const index = await indexRecords(bytes, {
    parse: (start, end) => parseEdictLine(decoder.decode(bytes.subarray(start, end))),
    getKeys: ({ spellings, readings }) => [...spellings, ...readings].map(toJapaneseKey),
  });
  const isHeadword = (word: string) => index.has(toJapaneseKey(word));
  const dictionary: Dictionary = {
    sourceLang: 'ja',
    meaningLang: 'en',
    async findEntry(request) {
      // Only conjugated words load the tokenizer, and every conjugation has hiragana.
      const mayBeConjugated = !isHeadword(request.query) && /\p{Script=Hiragana}/u.test(request.query);
      const query = mayBeConjugated
        ? (await listDictionaryForms(request.query)).find(isHeadword)
        : request.query;
      return query ? findEdictEntry(index, { ...request, query }, credit) : null;
    },
    suggestHeadwords: async (query) => (await listContentWords(query)).filter(isHeadword),
  };
  return { credit, dictionary };
}
