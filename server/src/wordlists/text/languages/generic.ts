import { containsScriptOf } from '@flashcard/core/model/languages';
import type { Language } from '@flashcard/core/model/languageTable';
import type { Analyzer, Token } from './analyzer';
import { createCaseClassifier } from './capitalization';
import { loadStopwords, type WordRanks } from './commonWords';

const LANGUAGES_WITH_CAPITALIZED_NOUNS = ['de', 'lb'];
const LANGUAGES_WITH_ELISION = ['fr', 'it', 'ca'];
const ELIDED_PREFIX = /^(?:\p{L}|\p{L}*(?:qu|ll)|un)['’]/iu;
/** Initials, abbreviations, numbers and identifiers. */
const NON_WORD = /^.$|^[a-z]{2}$|[\p{N}._]/iu;

/** Unicode word segmentation. Lemmas are the forms of the text, which the dictionary may reduce further. */
export async function loadGenericAnalyzer(language: Language, ranks: WordRanks): Promise<Analyzer> {
  const { tag } = language;
  const segmenter = new Intl.Segmenter(tag, { granularity: 'word' });
  const stopwords = await loadStopwords(language);
  return {
    findsLemmas: false,
    tokenize(sentence) {
      const classifyCase = createCaseClassifier(sentence);
      return [...segmenter.segment(sentence)].flatMap(({ segment, index }): Token[] => {
        const word = LANGUAGES_WITH_ELISION.includes(tag) ? segment.replace(ELIDED_PREFIX, '') : segment;
        if (NON_WORD.test(word) || !containsScriptOf(language, word)) return [];
        if (LANGUAGES_WITH_CAPITALIZED_NOUNS.includes(tag)) return [{ lemma: word, kind: 'word' }];
        return [{ lemma: word.toLocaleLowerCase(tag), kind: classifyCase(word, index) }];
      });
    },
    getFrequencyRank(lemma) {
      const form = lemma.toLocaleLowerCase(tag);
      return stopwords.has(form) ? 1 : (ranks.get(form) ?? Infinity);
    },
  };
}
