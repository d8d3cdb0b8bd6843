import type { WordlistSummary } from '@flashcard/core/model/wordlist';
import type { TFunction } from 'i18next';

export function formatListCredit({ origin, source, license }: WordlistSummary, t: TFunction): string {
  if (origin === 'modelWritten') return t('wordlists.modelWritten');
  return license ? `${source} · ${t('wordlists.license', { license })}` : source;
}
