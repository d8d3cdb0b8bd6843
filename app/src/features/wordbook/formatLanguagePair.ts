import { AUTO_LANGUAGE, type LanguagePair } from '@flashcard/core/model/languages';
import type { TFunction } from 'i18next';
import { getLanguageName } from '../../ui/LanguagePicker';

export function formatLanguagePair({ sourceLang, targetLang }: LanguagePair, t: TFunction): string {
  const source = sourceLang === AUTO_LANGUAGE ? t('language.any') : getLanguageName(sourceLang, t);
  return t('language.pair', { source, target: getLanguageName(targetLang, t) });
}
