import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { localeLoaders } from './localeLoaders';
import english from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: english } },
    initAsync: false,
    // Messages are rendered as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** Falls back to English for a language without a translation. */
export async function setInterfaceLanguage(i18n: I18n, languageTag: string): Promise<void> {
  const messages = await localeLoaders[languageTag]?.();
  if (messages) i18n.addResourceBundle(languageTag, 'translation', messages.default);
  await i18n.changeLanguage(messages ? languageTag : 'en');
}
