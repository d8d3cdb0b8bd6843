import { describe, expect, test } from 'vitest';
import english from './locales/en.json';
import { localeLoaders } from './localeLoaders';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(message) {
  return [...new Set(message.match(/{{.*?}}/g))].sort();
}

const englishMessages = new Map(flattenMessages(english));

describe.each(Object.keys(localeLoaders))('%s', async (language) => {
  const messages = new Map(flattenMessages((await localeLoaders[language]()).default));

  test('has every key, in every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishMessages.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect([...messages.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the placeholders of the English message', () => {
    for (const [key, message] of messages) {
      const expected = listPlaceholders(englishMessages.get(key.replace(PLURAL_SUFFIX, '_other')));
      // Arabic expresses zero, one and two in the noun itself, without a numeral.
      const mayOmitCount = language === 'ar' && /_(zero|one|two)$/.test(key);
      const isRequired = (placeholder) => !(mayOmitCount && placeholder.startsWith('{{count'));

      expect(listPlaceholders(message).filter(isRequired), key).toEqual(expected.filter(isRequired));
    }
  });
});
