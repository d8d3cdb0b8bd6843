import { findLanguage } from '@flashcard/core/model/languages';
import { toSearchKey } from '@flashcard/core/model/text';
import { learnerLevels, wordlistCategories, type WordlistSummary } from '@flashcard/core/model/wordlist';

function matchesSearch({ name, level, subject, language }: WordlistSummary, searchText: string): boolean {
  const { name: nativeName, englishName } = findLanguage(language) ?? {};
  const key = toSearchKey([name, level, subject, nativeName, englishName].join('/'));
  return searchText.split(/\s+/).every((word) => key.includes(toSearchKey(word)));
}

/** The matching lists: those of `studyLang` first, then by category, language and level. */
export function searchCatalogue(
  lists: WordlistSummary[],
  searchText: string,
  studyLang: string,
): WordlistSummary[] {
  const getLevelIndex = (list: WordlistSummary) => learnerLevels.findIndex((level) => level === list.level);
  return lists
    .filter((list) => matchesSearch(list, searchText))
    .sort(
      (a, b) =>
        Number(b.language === studyLang) - Number(a.language === studyLang) ||
        wordlistCategories.indexOf(a.category) - wordlistCategories.indexOf(b.category) ||
        a.language.localeCompare(b.language) ||
        getLevelIndex(a) - getLevelIndex(b),
    );
}
