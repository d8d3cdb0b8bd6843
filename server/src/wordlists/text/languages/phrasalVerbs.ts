import type { EnglishLexicon } from '../../../lookup/dictionaries/types';

const createWordSet = (words: string) => new Set(words.split(' '));

const ADVERBIAL_PARTICLES = createWordSet('up down out off away back apart aside forward forth together');
/** After most verbs these begin a prepositional phrase: "lived in Paris". */
const AMBIGUOUS_PARTICLES = createWordSet(
  'in on over around round along through across about by into upon after for with',
);
const OBJECT_PRONOUNS = createWordSet(
  'me you him her it us them this that myself yourself himself herself itself ourselves themselves things everything something',
);
const DETERMINERS = createWordSet('a an the my your his her its our their this that these those every no');
const NOUN_MARKERS = createWordSet('a an the my your his its our their every no');
const LINKING_WORDS = createWordSet('and but or because until before after when for to with at in');
const COPULAS = createWordSet('be have do');

function endsPhrase(form: string | undefined): boolean {
  return form === undefined || !/[\p{L}\p{N}"“‘$]/u.test(form) || LINKING_WORDS.has(form);
}

/** The particles that may belong to a verb, longest first, given the forms that follow it. */
function listParticles([first = '', second, third, fourth]: string[]): string[] {
  if (ADVERBIAL_PARTICLES.has(first)) return [`${first} ${second}`, first];
  if (AMBIGUOUS_PARTICLES.has(first)) return [`${first} ${second}`, first];
  if (second === undefined) return [];
  if (OBJECT_PRONOUNS.has(first)) {
    if (ADVERBIAL_PARTICLES.has(second) || (AMBIGUOUS_PARTICLES.has(second) && endsPhrase(third)))
      return [second];
  }
  if (third && DETERMINERS.has(first) && ADVERBIAL_PARTICLES.has(third) && endsPhrase(fourth)) return [third];
  return [];
}

/**
 * The phrasal verb that starts at `forms[index]`: "give up" in "gave up", "gave it up" and "gave the
 * plan up". `forms` holds the lower-case words and punctuation marks of one sentence.
 */
export function findPhrasalVerb(lexicon: EnglishLexicon, forms: string[], index: number): string | undefined {
  const particles = listParticles(forms.slice(index + 1, index + 5));
  if (particles.length === 0 || NOUN_MARKERS.has(forms[index - 1] ?? '')) return undefined;
  const verbs = lexicon.findLemmas(forms[index] ?? '').filter((verb) => !COPULAS.has(verb));
  return particles
    .flatMap((particle) => verbs.map((verb) => `${verb} ${particle}`))
    .find((term) => lexicon.isPhrasalVerb(term));
}
