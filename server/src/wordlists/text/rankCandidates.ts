import type { LearnerLevel } from '@flashcard/core/model/wordlist';
import type { Analyzer, Token } from './languages/analyzer';
import { iterateInTimeSlices } from './timeSlices';

/** How many of the commonest words a learner of each level is assumed to know. */
const KNOWN_WORD_COUNTS: Record<LearnerLevel, number> = { beginner: 300, intermediate: 2000, advanced: 5000 };
/** Beyond this rank, rarity adds no importance. */
const MAX_FREQUENCY_RANK = 20_000;
const MIN_EXAMPLE_TOKEN_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 200;
const URL_OR_EMAIL = /(?:https?:\/\/|www\.)[!-~]+|(?<![\w.])[\w.]+@[\w.-]+/g;

export interface Candidate {
  lemma: string;
  reading?: string;
  sentence: string;
}

interface Tally extends Candidate {
  counts: Record<Token['kind'], number>;
  hasGoodExample: boolean;
}

/** Each lemma keeps its first sentence of a readable length, or else its first. */
async function tallyLemmas(analyzer: Analyzer, sentences: Iterable<string>): Promise<Iterable<Tally>> {
  const tallies = new Map<string, Tally>();
  for await (const sentence of iterateInTimeSlices(sentences)) {
    const tokens = analyzer.tokenize(sentence.replace(URL_OR_EMAIL, ' '));
    const isReadable = tokens.length >= MIN_EXAMPLE_TOKEN_COUNT && sentence.length <= MAX_EXAMPLE_LENGTH;
    for (const { lemma, reading, kind } of tokens) {
      const example = { sentence, reading, hasGoodExample: isReadable && kind === 'word' };
      const tally = tallies.get(lemma) ?? { lemma, counts: { word: 0, name: 0, ambiguous: 0 }, ...example };
      if (example.hasGoodExample && !tally.hasGoodExample) Object.assign(tally, example);
      tally.counts[kind]++;
      tallies.set(lemma, tally);
    }
  }
  return tallies.values();
}

export function isBelowLevel(analyzer: Analyzer, lemma: string, level: LearnerLevel): boolean {
  return analyzer.getFrequencyRank(lemma) <= KNOWN_WORD_COUNTS[level];
}

/** The lemmas worth learning, ordered by tf-idf: frequent in the text and rare in the language first. */
export async function rankCandidates(
  analyzer: Analyzer,
  sentences: Iterable<string>,
  level: LearnerLevel,
): Promise<Candidate[]> {
  const candidates = [];
  for await (const { lemma, reading, sentence, counts } of iterateInTimeSlices(
    await tallyLemmas(analyzer, sentences),
  )) {
    const wordCount = counts.word + (counts.name === 0 ? counts.ambiguous : 0);
    if (wordCount === 0 || isBelowLevel(analyzer, lemma, level)) continue;
    const rank = Math.min(analyzer.getFrequencyRank(lemma), MAX_FREQUENCY_RANK);
    candidates.push({ lemma, reading, sentence, score: (1 + Math.log(wordCount)) * Math.log(rank) });
  }
  return candidates.sort((a, b) => b.score - a.score);
}
