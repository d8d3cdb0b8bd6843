import { toSearchKey } from '@flashcard/core/model/text';
import { sortByScore, type Dictionary } from '../dictionary';
import type { Lexicon } from '../types';
import { loadCedict, type Cedict } from './cedict';
import { findChineseEntry } from './chineseEntry';
import { findChineseTranslation } from './englishToChinese';
import type { ChineseScript } from './glosses';
import { splitIntoSegments } from './segments';

/** The words that typed pinyin can stand for, or the words of a Chinese phrase. */
function suggestHeadwords(cedict: Cedict, query: string, script: ChineseScript): string[] {
  const letters = toSearchKey(query).replace(/[1-5]/g, '').replaceAll('v', 'u');
  const homophones = sortByScore(
    letters ? cedict.findByPinyin(letters) : [],
    ({ simplified }) => cedict.statistics.get(simplified)?.count ?? 0,
  );
  return [
    ...homophones.map((record) => record[script]),
    ...splitIntoSegments(cedict, query.replace(/\P{Script=Han}/gu, ' ')).filter(cedict.hasHeadword),
  ];
}

function createDictionaries(languageTag: string, script: ChineseScript): Dictionary[] {
  return [
    {
      sourceLang: languageTag,
      meaningLang: 'en',
      findEntry: async (request) => findChineseEntry(await loadCedict(), request, script),
      suggestHeadwords: async (query) => suggestHeadwords(await loadCedict(), query, script),
    },
    {
      sourceLang: 'en',
      meaningLang: languageTag,
      findEntry: async (request) => findChineseTranslation(await loadCedict(), request, script),
    },
  ];
}

export const chineseDictionaries = [
  ...createDictionaries('zh-Hans', 'simplified'),
  ...createDictionaries('zh-Hant', 'traditional'),
];

export async function isTraditionalOnly(headword: string): Promise<boolean> {
  return (await loadCedict()).findByHeadword(headword).every(({ simplified }) => simplified !== headword);
}

export async function loadChineseLexicon(): Promise<Lexicon> {
  const { hasHeadword, findByHeadword, statistics } = await loadCedict();
  return {
    hasHeadword,
    findLemmas: (form) => (hasHeadword(form) ? [form] : []),
    getFrequencyRank(term) {
      const ranks = findByHeadword(term).flatMap(({ simplified }) => statistics.get(simplified)?.rank ?? []);
      return ranks.length > 0 ? Math.min(...ranks) : null;
    },
  };
}
