import { limits } from '@flashcard/core/model/limits';
import type { Href } from 'expo-router';

/** Chrome for Android shares a selection as `"text"`, followed by a link to it. */
const QUOTED_SELECTION = /^["“](.+)["”]\s+https?:\/\/\S+$/s;

export function getSharedTextRoute(sharedText: string): Href {
  const text = sharedText.trim().replace(QUOTED_SELECTION, '$1');
  if (text === '') return '/';
  return text.length <= limits.queryLength
    ? { pathname: '/translate', params: { q: text } }
    : { pathname: '/new/text', params: { text } };
}
