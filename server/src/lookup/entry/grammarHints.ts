const DEFAULT_HINT = 'gender or noun class, irregular forms, and the case or preposition that it governs';

const hints = [
  { tags: ['en'], hint: 'irregular forms, countability, and the preposition or pattern that follows it' },
  {
    tags: ['de', 'nl'],
    hint: "a noun's definite article and plural; a verb's past tense, perfect with its auxiliary, separable prefix and governed case or preposition",
  },
  {
    tags: ['sv', 'da', 'nb'],
    hint: "a noun's indefinite article, definite form and plural; a verb's principal parts",
  },
  {
    tags: ['fr', 'es', 'it', 'pt', 'ca', 'gl', 'ro'],
    hint: "a noun's article, gender and irregular plural; an adjective's feminine; a verb's irregular forms and preposition",
  },
  {
    tags: ['ru', 'uk', 'be', 'pl', 'cs', 'sk', 'sl', 'hr', 'bs', 'sr'],
    hint: "a noun's gender, genitive and plural; a verb's aspect, aspect partner and governed case",
  },
  { tags: ['zh-Hans', 'zh-Hant', 'yue'], hint: "a noun's measure word; whether a verb is separable" },
  { tags: ['th', 'vi', 'lo', 'km', 'my'], hint: "a noun's classifier" },
  {
    tags: ['ja'],
    hint: "a verb's conjugation class, transitivity and particle; whether an adjective takes い or な; a noun's counter",
  },
  { tags: ['ko'], hint: "a verb's or adjective's polite present form and particle; a noun's counter" },
  { tags: ['ar', 'he'], hint: "the root; a noun's gender and plural; a verb's pattern and present tense" },
  { tags: ['fi', 'et'], hint: "a noun's genitive and partitive; a verb's first person and governed case" },
  { tags: ['tr', 'az', 'hu'], hint: 'stem changes before suffixes, and the case that a verb governs' },
  { tags: ['la'], hint: "a noun's genitive and gender; a verb's principal parts" },
];

/** What learners of the language memorise together with a word. */
export function getGrammarHint(languageTag: string): string {
  return hints.find(({ tags }) => tags.includes(languageTag))?.hint ?? DEFAULT_HINT;
}
