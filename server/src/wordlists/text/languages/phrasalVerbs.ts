import type { EnglishLexicon } from '../../../lookup/dictionaries/types';
import {
  ADVERBIAL_PARTICLES,
  AMBIGUOUS_PARTICLES,
  AUXILIARIES,
  DETERMINERS,
  ELEMENTARY_PHRASAL_VERBS,
  LINKING_WORDS,
  OBJECT_PRONOUNS,
  TRANSITIVE_IDIOMS,
} from './phrasalVerbData';

const ELEMENTARY_RANK = 500;
const DEFAULT_RANK = 6000;

/** The frequency lists hold single words only. */
export function estimatePhrasalVerbRank(term: string): number {
  return ELEMENTARY_PHRASAL_VERBS.has(term) ? ELEMENTARY_RANK : DEFAULT_RANK;
}

function endsPhrase(form: string): boolean {
  return !/[\p{L}\p{N}"“‘$]/u.test(form) || LINKING_WORDS.has(form);
}

function isParticle(form: string, nextForm: string): boolean {
  return ADVERBIAL_PARTICLES.has(form) || (AMBIGUOUS_PARTICLES.has(form) && endsPhrase(nextForm));
}

/** The particles that may belong to `verb`, longest first, given the forms that follow it. */
function listParticles(verb: string, [first = '', second = '', third = '', fourth = '']: string[]): string[] {
  if (isParticle(first, second) || TRANSITIVE_IDIOMS.has(`${verb} ${first}`))
    return [`${first} ${second}`, first];
  if (OBJECT_PRONOUNS.has(first) && isParticle(second, third)) return [second];
  return DETERMINERS.has(first) && ADVERBIAL_PARTICLES.has(third) && endsPhrase(fourth) ? [third] : [];
}

/**
 * The phrasal verb that starts at `forms[index]`: "give up" in "gave up", "gave it up" and "gave the
 * plan up". `forms` holds the lower-case words and punctuation marks of one sentence.
 */
export function findPhrasalVerb(lexicon: EnglishLexicon, forms: string[], index: number): string | undefined {
  const nextForms = forms.slice(index + 1, index + 5);
  const hasParticle = nextForms.some(
    (form) => ADVERBIAL_PARTICLES.has(form) || AMBIGUOUS_PARTICLES.has(form),
  );
  if (!hasParticle || DETERMINERS.has(forms[index - 1] ?? '')) return undefined;
  return lexicon
    .findLemmas(forms[index] ?? '')
    .filter((verb) => !AUXILIARIES.has(verb))
    .flatMap((verb) => listParticles(verb, nextForms).map((particle) => `${verb} ${particle}`.trim()))
    .find((term) => lexicon.isPhrasalVerb(term));
}
