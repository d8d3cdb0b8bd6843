function createTermSet(commaSeparatedTerms: string): ReadonlySet<string> {
  return new Set(commaSeparatedTerms.split(',').map((term) => term.trim()));
}

export const ADVERBIAL_PARTICLES = createTermSet(
  'up, down, out, off, away, back, apart, aside, forward, forth',
);

/** After most verbs these begin a prepositional phrase: "lived in Paris". */
export const AMBIGUOUS_PARTICLES = createTermSet(
  'in, on, over, around, round, along, through, across, about, by, into, upon, after, for, with',
);

/** Verbs with an ambiguous particle that stay idiomatic before a noun. */
export const TRANSITIVE_IDIOMS = createTermSet(`
  abide by, account for, allow for, bank on, break into, bring about, bring in, build on, bump into,
  call for, call on, care for, carry on, come across, come by, come upon, cope with, count on, deal with,
  depend on, dispense with, draw on, dwell on, embark on, fill in, get over, gloss over, go over,
  go through, hand in, hand over, hinge on, look after, look into, look over, mull over, pass on, phase in,
  pick on, put on, rely on, run across, run into, see through, set about, settle for, stand by, stand for,
  stick with, stumble upon, switch on, take after, take in, take on, take over, touch on, try on,
  turn into, turn on, usher in, watch over
`);

export const ELEMENTARY_PHRASAL_VERBS = createTermSet(`
  come back, come down, come in, come on, come out, depend on, find out, get back, get in, get off, get out,
  get up, give back, go away, go back, go down, go in, go out, go up, grow up, lie down, live in,
  look around, look back, look for, pick up, put down, put on, run away, sit down, stand up, take away,
  take off, take out, talk about, think about, throw away, turn off, turn on, wake up, walk away, write down
`);

export const OBJECT_PRONOUNS = createTermSet(`
  me, you, him, her, it, us, them, this, that, myself, yourself, himself, herself, itself, ourselves,
  themselves, things, everything, something
`);

export const DETERMINERS = createTermSet('a, an, the, my, your, his, its, our, their, every, no');

export const LINKING_WORDS = createTermSet(
  'and, but, or, because, until, before, after, when, for, to, with, at, in',
);

export const AUXILIARIES = createTermSet('be, have, do');
