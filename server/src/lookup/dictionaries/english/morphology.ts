import adjectiveExceptions from 'wink-lexicon/src/wn-adjective-exceptions.js';
import nounExceptions from 'wink-lexicon/src/wn-noun-exceptions.js';
import verbExceptions from 'wink-lexicon/src/wn-verb-exceptions.js';
import { sortByScore } from '../dictionary';
import { contentWordSenses } from './supplement';
import type { WordNet } from './wordnet';

type InflectedPos = 'noun' | 'verb' | 'adjective';

const inflectedPartsOfSpeech: readonly InflectedPos[] = ['noun', 'verb', 'adjective'];
const exceptions = { noun: nounExceptions, verb: verbExceptions, adjective: adjectiveExceptions };
const INFLECTED_ENDING_PATTERN = /(?:s|ed|ing|er|est|men)$/;
/** A one-syllable stem with one vowel and one final consonant: "hoped" is from "hope", as "hop" doubles. */
const SHORT_STEM = '^([^aeiou]*[aeiou][^aeiouwxy])';

/** The first rule that yields a lemma applies. */
const suffixRules: Record<InflectedPos, [suffix: RegExp, replacement: string][]> = {
  noun: [
    [/(.[^s])s$/, '$1'],
    [/(.)ies$/, '$1y'],
    [/([sxzo]|[cs]h)es$/, '$1'],
    [/men$/, 'man'],
  ],
  verb: [
    [/(.[^s])s$/, '$1'],
    [/(.)ie[sd]$/, '$1y'],
    [/([sxzo]|[cs]h)es$/, '$1'],
    [new RegExp(`${SHORT_STEM}(ed|ing)$`), '$1e'],
    [/(..)(ed|ing)$/, '$1'],
    [/(..)(ed|ing)$/, '$1e'],
    [/(.)\1(ed|ing)$/, '$1'],
  ],
  adjective: [
    [new RegExp(`${SHORT_STEM}(er|est)$`), '$1e'],
    [/(...)(er|est)$/, '$1'],
    [/(...)(er|est)$/, '$1e'],
    [/(.)i(er|est)$/, '$1y'],
  ],
};

export interface Inflection {
  lemma: string;
  pos: InflectedPos;
  /** The estimated tag count of this form of the lemma. */
  weight: number;
}

export function hasPos(wordnet: WordNet, lemma: string, pos: InflectedPos): boolean {
  return (
    wordnet.hasLemma(lemma, pos) || (contentWordSenses.get(lemma) ?? []).some((sense) => sense.pos === pos)
  );
}

export function findBaseForm(wordnet: WordNet, form: string, pos: InflectedPos): string | undefined {
  const irregularLemma = exceptions[pos][form];
  if (irregularLemma === form) return undefined;
  if (irregularLemma && wordnet.hasLemma(irregularLemma, pos)) return irregularLemma;
  if (!INFLECTED_ENDING_PATTERN.test(form)) return undefined;
  for (const [suffix, replacement] of suffixRules[pos]) {
    const lemma = form.replace(suffix, replacement);
    if (lemma !== form && hasPos(wordnet, lemma, pos)) return lemma;
  }
  return undefined;
}

/** The lemmas that `form` inflects, likeliest first. */
export function findInflections(wordnet: WordNet, form: string): Inflection[] {
  const isHeadword = wordnet.hasLemma(form);
  // Someone who looks up "building" or "meeting" rarely means the verb.
  const formShare = form.endsWith('ing') ? 0.02 : 0.1;
  const inflections: Inflection[] = [];
  for (const pos of inflectedPartsOfSpeech) {
    const lemma = findBaseForm(wordnet, form, pos);
    if (!lemma) continue;
    const tagCount = wordnet.countTags(lemma, pos);
    // Rules out "physic" for "physics" and "own" for "owner".
    const isCoincidence =
      isHeadword && (tagCount === 0 || (pos === 'adjective' && !wordnet.hasLemma(form, pos)));
    if (!isCoincidence) inflections.push({ lemma, pos, weight: (tagCount + 1) * formShare });
  }
  return sortByScore(inflections, ({ weight }) => weight);
}

export function describeInflection(form: string, pos: InflectedPos): string {
  if (pos === 'noun') return 'plural';
  if (pos === 'adjective') return form.endsWith('st') ? 'superlative' : 'comparative';
  if (form.endsWith('ing')) return '-ing form';
  return form.endsWith('s') ? 'he/she/it form' : 'past form';
}
