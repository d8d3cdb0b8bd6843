import { describe, expect, test } from 'vitest';
import { openDictionaries } from '../../lookup/dictionaries/openDictionaries';
import { loadCatalogue } from './loadCatalogue';

const dictionaries = await openDictionaries();
const { listsById } = await loadCatalogue();

test('bundles a list for each exam and field', () => {
  const listIds = (category: string) =>
    [...listsById]
      .filter(([, { summary }]) => summary.category === category)
      .map(([id]) => id)
      .join(' ');
  expect(listIds('exam')).toBe('eiken gre hsk-1-2 hsk-3 hsk-4 ielts toefl toeic university-entrance');
  expect(listIds('professional')).toBe('engineering finance information-technology law medicine nursing');
});

describe.each([...listsById])('the bundled list %s', (_id, { summary, words }) => {
  test('has enough headwords, none of them twice', () => {
    expect(summary.size).toBeGreaterThanOrEqual(summary.category === 'exam' ? 300 : 150);
    expect(words).toHaveLength(summary.size);
  });

  test('is labelled as unofficial and model-written', () => {
    expect(summary).toMatchObject({
      origin: 'modelWritten',
      source: 'Unofficial starter list, model-written',
    });
  });

  test('has only headwords of the dictionary', async () => {
    const missingTerms = [];
    for (const { term, reading } of words) {
      const { result } = await dictionaries.lookUp({
        query: term,
        reading,
        sourceLang: summary.language,
        targetLang: 'en',
      });
      const hasReading = !reading || result.phonetic.replaceAll(' ', '') === reading.replaceAll(' ', '');
      if (result.missReason || result.headword !== term || !hasReading) missingTerms.push(term);
    }
    expect(missingTerms).toEqual([]);
  });
});
