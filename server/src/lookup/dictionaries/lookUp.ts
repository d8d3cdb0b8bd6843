import { resolveSourceLanguage } from '@flashcard/core/model/detectLanguage';
import { AUTO_LANGUAGE, containsScriptOf, findLanguage } from '@flashcard/core/model/languages';
import { collapseWhitespace } from '@flashcard/core/model/text';
import { isTraditionalOnly } from './chinese/chineseDictionaries';
import { createAnswer } from './createAnswer';
import {
  emptyEntry,
  listDistinct,
  type Dictionary,
  type DictionaryEntry,
  type PronunciationSource,
} from './dictionary';
import { suggestEnglishHeadwords } from './english/spelling';
import { findEntry } from './findEntry';
import type { DictionaryAnswer, DictionaryRequest } from './types';

const MAX_SUGGESTION_COUNT = 5;
/** With `auto`, these are tried before the languages of the operator's files. */
const BUNDLED_LANGUAGES = ['en', 'zh-Hans'];

interface Sources {
  dictionaries: Dictionary[];
  pronunciations: PronunciationSource[];
}

function toTableTag(tag: string): string {
  return tag.toLowerCase() === AUTO_LANGUAGE ? AUTO_LANGUAGE : (findLanguage(tag)?.tag ?? tag);
}

/** For `auto`: the detected language, then every language in the query's script that has a dictionary. */
function listCandidateLanguages(supportedTags: string[], detectedTag: string, query: string): string[] {
  return listDistinct([detectedTag, ...supportedTags]).filter((tag) => {
    const language = findLanguage(tag);
    return language && supportedTags.includes(tag) && containsScriptOf(language, query);
  });
}

/** The operator chose the pronunciation file, so it overrides the dictionary's own pronunciation. */
function applyPronunciation(
  { pronunciations }: Sources,
  sourceLang: string,
  entry: DictionaryEntry,
): DictionaryEntry {
  for (const source of pronunciations) {
    const phonetic = source.sourceLang === sourceLang && source.findPronunciation(entry.headword);
    if (phonetic) return { ...entry, phonetic, credits: [...entry.credits, source.credit] };
  }
  return entry;
}

async function suggestHeadwords(
  dictionaries: Dictionary[],
  sourceLang: string,
  query: string,
): Promise<string[]> {
  const suggest =
    sourceLang === 'en'
      ? suggestEnglishHeadwords
      : dictionaries.find((dictionary) => dictionary.sourceLang === sourceLang)?.suggestHeadwords;
  const headwords = listDistinct((await suggest?.(query)) ?? []);
  return headwords.filter((headword) => headword !== query).slice(0, MAX_SUGGESTION_COUNT);
}

export async function lookUp(sources: Sources, request: DictionaryRequest): Promise<DictionaryAnswer> {
  const query = collapseWhitespace(request.query);
  const selectedTag = toTableTag(request.sourceLang);
  const targetLang = toTableTag(request.targetLang);
  const usableDictionaries = sources.dictionaries.filter(
    ({ meaningLang }) => meaningLang === targetLang || meaningLang === 'en',
  );
  const supportedTags = [...BUNDLED_LANGUAGES, ...usableDictionaries.map(({ sourceLang }) => sourceLang)];
  const resolvedTag = resolveSourceLanguage(query, selectedTag, []);
  const candidateTags =
    selectedTag === AUTO_LANGUAGE ? listCandidateLanguages(supportedTags, resolvedTag, query) : [selectedTag];

  for (const sourceLang of candidateTags) {
    const found = await findEntry(usableDictionaries, { ...request, query, sourceLang, targetLang });
    if (!found) continue;
    const isTraditional =
      selectedTag === AUTO_LANGUAGE &&
      sourceLang === 'zh-Hans' &&
      (await isTraditionalOnly(found.entry.headword));
    return createAnswer(applyPronunciation(sources, sourceLang, found.entry), {
      sourceLang: isTraditional ? 'zh-Hant' : sourceLang,
      meaningLang: found.meaningLang === targetLang ? null : found.meaningLang,
      missReason: null,
      suggestions: [],
    });
  }

  const likeliestTag = resolvedTag === AUTO_LANGUAGE ? (candidateTags[0] ?? AUTO_LANGUAGE) : resolvedTag;
  return createAnswer(applyPronunciation(sources, resolvedTag, { ...emptyEntry, headword: query }), {
    sourceLang: resolvedTag,
    meaningLang: null,
    missReason: supportedTags.includes(likeliestTag) ? 'unknownWord' : 'unsupportedLanguage',
    suggestions: request.skipsSuggestions
      ? []
      : await suggestHeadwords(usableDictionaries, likeliestTag, query),
  });
}
