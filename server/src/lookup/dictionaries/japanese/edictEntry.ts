import type { Credit } from '@flashcard/core/model/lookup';
import { rankByContext } from '../contextRanking';
import {
  emptyEntry,
  emptyUsageFacts,
  listDistinct,
  listDistinctBy,
  MAX_MEANING_COUNT,
  omitOffensiveSenses,
  prefixLabels,
  sortByScore,
  type DictionaryEntry,
} from '../dictionary';
import type { DictionaryRequest, RankedSense } from '../types';
import { isCommonWord, parseEdictSenses, toJapaneseKey, type EdictLine } from './edictLine';
import { formatGrammarTags } from './edictTags';
import { loadJapaneseTokenizer } from './tokenizer';

const MAX_HOMOGRAPH_COUNT = 2;
const MAX_VARIANT_COUNT = 3;

function findForm(forms: string[], text = ''): string | undefined {
  return forms.find((form) => toJapaneseKey(form) === toJapaneseKey(text));
}

function scoreLine(line: EdictLine, { query, reading }: DictionaryRequest): number {
  const isUsuallyKana = line.readings.includes(query) && /^[^/]*\(uk\)/.test(line.body);
  return (
    (findForm([...line.readings, ...line.spellings], reading) ? 100 : 0) +
    (isCommonWord(line) ? 10 : 0) +
    (line.spellings.includes(query) || isUsuallyKana ? 5 : 0) +
    ([...line.spellings, ...line.readings].includes(query) ? 3 : 0) +
    Math.log(line.body.length)
  );
}

/** EDICT marks both きょう and こんにち as common readings of 今日, so the tokenizer chooses between such words. */
async function rankLines(lines: EdictLine[], request: DictionaryRequest): Promise<EdictLine[]> {
  const ranked = sortByScore(lines, (line) => scoreLine(line, request));
  const rivals = ranked.filter(
    (line) => isCommonWord(line) && line.spellings.includes(request.query) && line.body !== ranked[0]?.body,
  );
  if (request.reading || rivals.length === 0) return ranked;
  const reading = (await loadJapaneseTokenizer())
    .tokenize(request.query)
    .map((token) => token.reading)
    .join('');
  return sortByScore(ranked, (line) =>
    Number(rivals.includes(line) && findForm(line.readings, reading) !== undefined),
  );
}

/** The first sense of each other common word that is written or read like the query. */
function listHomographSenses(lines: EdictLine[], knownSenses: RankedSense[], query: string): RankedSense[] {
  const senses = lines.filter(isCommonWord).flatMap((line) => {
    const label =
      findForm(line.spellings, query) && line.readings[0] ? `read ${line.readings[0]}` : line.spellings[0];
    return parseEdictSenses(line)
      .slice(0, 1)
      .map((sense) => ({ ...sense, label }));
  });
  return listDistinctBy(senses, ({ gloss }) => gloss)
    .filter(
      ({ gloss, registers }) =>
        !registers.includes('offensive') && !knownSenses.some((sense) => sense.gloss === gloss),
    )
    .slice(0, MAX_HOMOGRAPH_COUNT)
    .map(({ pos, label, gloss }) => ({ pos, gloss: `(${label}) ${gloss}` }));
}

/** `lines` are those that have `request.query` as a spelling or a reading. */
export async function createEdictEntry(
  lines: EdictLine[],
  request: DictionaryRequest,
  credit: Credit,
): Promise<DictionaryEntry | null> {
  const [line, ...otherLines] = await rankLines(lines, request);
  if (!line) return null;
  const senses = rankByContext(
    omitOffensiveSenses(parseEdictSenses(line)),
    request,
    ({ gloss, subjects }) => ({ definition: gloss, subjects }),
  );
  if (!senses[0]) return null;

  const { registers, subjects, tags } = senses[0];
  const spelling = findForm(line.spellings, request.query);
  const phonetic =
    findForm(line.readings, request.reading) ??
    findForm(line.readings, request.query) ??
    line.readings[0] ??
    spelling ??
    '';
  const headword = spelling ?? phonetic;
  const shownSenses = senses.slice(0, MAX_MEANING_COUNT);
  const homographSenses = request.reading ? [] : listHomographSenses(otherLines, senses, request.query);
  const spellings = lines.filter(({ body }) => body === line.body).flatMap((other) => other.spellings);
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
      variants: listDistinct(spellings)
        .filter((other) => other !== headword)
        .slice(0, MAX_VARIANT_COUNT),
    },
    credits: [credit],
  };
}
