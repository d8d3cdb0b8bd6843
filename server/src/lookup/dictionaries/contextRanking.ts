import { stemmer } from 'stemmer';
import { sortByScore } from './dictionary';
import { isFunctionWord } from './english/supplement';
import { subjectKeywords } from './subjectKeywords';
import type { DictionaryRequest } from './types';

const MAX_CACHED_STEM_COUNT = 50_000;
/** Words that definitions of any sense are full of. */
const GENERIC_WORDS = new Set(
  'make made get got take go put use used using usually especially person thing act sth sb etc'.split(' '),
);

/** The English text that describes one sense. */
export interface SenseText {
  definition: string;
  subjects: string[];
  /** Weaker evidence, such as examples and neighbouring concepts. */
  related?: string;
}

/** Stemming dominates the ranking of senses, whose definitions repeat a small vocabulary. */
const stemCache = new Map<string, string>();

/** Empty for a word that says nothing about a sense. */
function getContentStem(word: string): string {
  const cachedStem = stemCache.get(word);
  if (cachedStem !== undefined) return cachedStem;
  if (stemCache.size >= MAX_CACHED_STEM_COUNT) stemCache.clear();
  const stem = isFunctionWord(word) || GENERIC_WORDS.has(word) ? '' : stemmer(word);
  stemCache.set(word, stem);
  return stem;
}

export function listContentStems(text: string): Set<string> {
  const words = text.toLowerCase().match(/[a-z]{2,}/g) ?? [];
  return new Set(words.map(getContentStem).filter(Boolean));
}

export function countSharedStems(stems: Set<string>, otherStems: Set<string>): number {
  if (stems.size > otherStems.size) return countSharedStems(otherStems, stems);
  let sharedCount = 0;
  for (const stem of stems) if (otherStems.has(stem)) sharedCount++;
  return sharedCount;
}

export function hasContext({ glossHint, subject, sentence }: DictionaryRequest): boolean {
  return Boolean(glossHint || subject || sentence);
}

const subjectFields = subjectKeywords.map(([names, keywords]) => ({
  names: names.split(' '),
  nameStems: [...listContentStems(names)],
  keywordStems: [...listContentStems(keywords)],
}));

function expandSubject(subject: string): { names: Set<string>; keywords: Set<string> } {
  const words = subject.toLowerCase().split(/[^a-z]+/);
  const fields = subjectFields.filter(({ names }) => words.some((word) => names.includes(word)));
  const names = new Set([...listContentStems(subject), ...fields.flatMap(({ nameStems }) => nameStems)]);
  return { names, keywords: new Set([...names, ...fields.flatMap(({ keywordStems }) => keywordStems)]) };
}

/** Returns a function that scores the fit of a sense to the request's hint, subject and sentence. */
export function createContextScorer(request: DictionaryRequest): (text: SenseText) => number {
  const hint = listContentStems(request.glossHint ?? '');
  const subject = expandSubject(request.subject ?? '');
  const sentence = listContentStems(request.sentence ?? '');
  for (const stem of listContentStems(request.query)) sentence.delete(stem);

  return (text) => {
    const definition = listContentStems(text.definition);
    const related = listContentStems(text.related ?? '');
    const measureOverlap = (stems: Set<string>) =>
      countSharedStems(stems, definition) + countSharedStems(stems, related) / 2;
    const hasSubjectLabel = countSharedStems(subject.names, listContentStems(text.subjects.join(' '))) > 0;
    return (
      (30 * countSharedStems(hint, definition) + 6 * countSharedStems(hint, related)) /
        Math.max(hint.size, 1) +
      (hasSubjectLabel ? 7 : Math.min(3.5 * measureOverlap(subject.keywords), 6)) +
      3 * measureOverlap(sentence)
    );
  };
}

/** Reorders `senses`, given best first, by the request's context. An earlier sense needs less evidence. */
export function rankByContext<Sense>(
  senses: Sense[],
  request: DictionaryRequest,
  getText: (sense: Sense) => SenseText,
): Sense[] {
  if (senses.length < 2 || !hasContext(request)) return senses;
  const scoreContext = createContextScorer(request);
  return sortByScore(senses, (sense, index) => scoreContext(getText(sense)) - Math.log(index + 1));
}
