import type { Language } from '@flashcard/core/model/languageTable';
import type { Dictionaries } from '../../../lookup/dictionaries/types';
import type { Analyzer } from './analyzer';
import { loadChineseAnalyzer } from './chinese';
import { getCommonWordRanks } from './commonWords';
import { createEnglishAnalyzer } from './english';
import { loadGenericAnalyzer } from './generic';
import { loadJapaneseAnalyzer } from './japanese';

export async function loadAnalyzer(dictionaries: Dictionaries, language: Language): Promise<Analyzer> {
  const ranks = getCommonWordRanks(language);
  switch (language.tag) {
    case 'en':
      return createEnglishAnalyzer(await dictionaries.loadEnglishLexicon(), ranks);
    case 'zh-Hans':
    case 'zh-Hant':
      return loadChineseAnalyzer(await dictionaries.loadChineseLexicon(), ranks);
    case 'ja':
      return loadJapaneseAnalyzer(ranks);
    default:
      return loadGenericAnalyzer(language, ranks);
  }
}
