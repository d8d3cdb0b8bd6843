import { AUTO_LANGUAGE, findLanguage } from '@flashcard/core/model/languages';
import type { LookupRequest, LookupResult } from '@flashcard/core/model/lookup';
import { collapseWhitespace, toTermKey } from '@flashcard/core/model/text';

function normalizeText(text = ''): string {
  return collapseWhitespace(text.normalize('NFC'));
}

/**
 * The request that both the prompt and the cache key are built from.
 * `query` keeps its case, which distinguishes words such as Essen and essen.
 */
export function normalizeRequest(request: LookupRequest, dictionaryResult: LookupResult): LookupRequest {
  const sourceLang = dictionaryResult.missReason ? request.sourceLang : dictionaryResult.sourceLang;
  return {
    query: normalizeText(request.query),
    sourceLang: findLanguage(sourceLang)?.tag ?? AUTO_LANGUAGE,
    targetLang: findLanguage(request.targetLang)?.tag ?? request.targetLang,
    subject: toTermKey(request.subject ?? '') || undefined,
    sentence: normalizeText(request.sentence) || undefined,
    reading: normalizeText(request.reading) || undefined,
  };
}
