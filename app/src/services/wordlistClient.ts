import {
  proposedWordsSchema,
  wordlistSummarySchema,
  type TextRequestBody,
  type TopicRequestBody,
} from '@flashcard/core/model/wordlist';
import type { ApiClient } from './apiClient';
import type { HttpRequest } from './httpClient';

const BULK_TIMEOUT_MS = 60_000;
/** The reply starts only after the model has written every proposal. */
const TOPIC_TIMEOUT_MS = 180_000;

async function fetchWords(api: ApiClient, request: HttpRequest) {
  const body = await api.sendAsLearner({ timeoutMs: BULK_TIMEOUT_MS, ...request });
  return proposedWordsSchema.parse(JSON.parse(body)).words;
}

export async function fetchCatalogue(api: ApiClient) {
  return wordlistSummarySchema.array().parse(JSON.parse(await api.sendAnonymously({ path: 'wordlists' })));
}

export function fetchListWords(api: ApiClient, id: string, targetLang: string) {
  return fetchWords(api, { path: `wordlists/${encodeURIComponent(id)}`, searchParams: { targetLang } });
}

export function fetchTextWords(api: ApiClient, json: TextRequestBody, signal: AbortSignal) {
  return fetchWords(api, { path: 'wordlists/from-text', method: 'post', json, signal });
}

export function fetchTopicWords(api: ApiClient, json: TopicRequestBody, signal: AbortSignal) {
  return fetchWords(api, {
    path: 'wordlists/from-topic',
    method: 'post',
    json,
    signal,
    timeoutMs: TOPIC_TIMEOUT_MS,
  });
}
