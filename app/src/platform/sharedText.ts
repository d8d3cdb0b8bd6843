import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

export function takeSharedText(): string {
  const texts = getSharedPayloads().filter((payload) => payload.shareType === 'text');
  clearSharedPayloads();
  return texts.map((payload) => payload.value).join('\n');
}
