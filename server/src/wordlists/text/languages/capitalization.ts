import type { Token } from './analyzer';

const CAPITALIZED = /^\p{Lu}/u;
const CLAUSE_START = /(?:[:!?] |["“‘«„¿¡(—])$/;

/** Returns a function that classifies the word at `offset` in `sentence` by its capitalization. */
export function createCaseClassifier(sentence: string): (word: string, offset: number) => Token['kind'] {
  const firstLetterOffset = sentence.search(/\p{L}/u);
  // A title has no lower-case word longer than its articles and prepositions.
  const isTitle = !/(?<!\p{L})\p{Ll}{5}/u.test(sentence) && !/\p{Ll}\p{P}+$/u.test(sentence);
  return (word, offset) => {
    if (!CAPITALIZED.test(word)) return 'word';
    const startsClause =
      offset === firstLetterOffset || CLAUSE_START.test(sentence.substring(offset - 2, offset));
    return isTitle || startsClause ? 'ambiguous' : 'name';
  };
}
