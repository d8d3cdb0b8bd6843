import type { EnglishLexicon } from '../../../lookup/dictionaries/types';
import type { Analyzer, Token } from './analyzer';
import { createCaseClassifier } from './capitalization';
import { findPhrasalVerb } from './phrasalVerbs';

const WORD_OR_PUNCTUATION = /[\p{L}\p{N}]+(?:['’_-][\p{L}\p{N}]+)*|\S/gu;
const ALPHABETIC_WORD = /^\p{L}[\p{L}-]{2,}$/u;

/** `writtenRanks` supplements the lexicon's ranks, which come from speech. */
export function createEnglishAnalyzer(
  lexicon: EnglishLexicon,
  writtenRanks: ReadonlyMap<string, number>,
): Analyzer {
  /** A hyphenated form is a headword, a word broken at a line end, or several words. */
  function listLemmas(form: string): string[] {
    if (!ALPHABETIC_WORD.test(form) || lexicon.isFunctionWord(form)) return [];
    const [lemma] = lexicon.findLemmas(form);
    if (lemma) return [lemma];
    if (!form.includes('-')) return [];
    const [joinedLemma] = lexicon.findLemmas(form.replaceAll('-', ''));
    return joinedLemma ? [joinedLemma] : form.split('-').flatMap(listLemmas);
  }

  return {
    tokenize(sentence) {
      const classifyCase = createCaseClassifier(sentence);
      const matches = [...sentence.matchAll(WORD_OR_PUNCTUATION)];
      const forms = matches.map(([word]) => word.toLowerCase().replace(/['’]s$/, ''));
      return matches.flatMap((match, index): Token[] => {
        const kind = classifyCase(match[0], match.index);
        const phrasalVerb = findPhrasalVerb(lexicon, forms, index);
        const lemmas = phrasalVerb ? [phrasalVerb] : listLemmas(forms[index] ?? '');
        return lemmas.map((lemma) => ({ lemma, kind }));
      });
    },
    getFrequencyRank(lemma) {
      const rank = Math.min(lexicon.getFrequencyRank(lemma) ?? Infinity, writtenRanks.get(lemma) ?? Infinity);
      return Number.isFinite(rank) ? rank : null;
    },
  };
}
