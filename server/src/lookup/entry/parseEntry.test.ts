import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ephemeralEntry } from '../../../../test/support/scriptedModel';
import { ModelError } from '../model/modelError';
import { parseCompleteEntry, parsePartialEntry } from './parseEntry';

const pair = { sourceLang: 'en', targetLang: 'ja' };

function parseWithFields(fields, languagePair = pair) {
  return parseCompleteEntry(JSON.stringify({ ...ephemeralEntry, ...fields }), languagePair);
}

test.each([0, 2])('every prefix of a reply indented by %i yields only complete fields', (indent) => {
  const text = JSON.stringify(ephemeralEntry, null, indent);
  for (let length = 0; length <= text.length; length++) {
    expect(ephemeralEntry).toMatchObject(parsePartialEntry(text.slice(0, length), pair));
  }
});

test('parses an empty array that contains whitespace', () => {
  expect(parsePartialEntry('{"pos": [ ], "meanings": ["本"]', pair)).toEqual({ pos: [], meanings: ['本'] });
});

test('a corrupted reply throws nothing but a ModelError', () => {
  const text = JSON.stringify(ephemeralEntry);
  const insertion = fc.string({ unit: fc.constantFrom(...'{}[]",:\\ u0\n') });
  const property = fc.property(
    fc.nat(text.length),
    insertion,
    fc.nat(text.length),
    (end, inserted, start) => {
      try {
        parsePartialEntry(text.slice(0, end) + inserted + text.slice(start), pair);
        return true;
      } catch (error) {
        return error instanceof ModelError;
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test.each([
  ['a NUL', { nuance: 'はかない\0' }],
  ['an over-long field', { nuance: 'あ'.repeat(2001) }],
  ['a placeholder', { nuance: '...' }],
  ['blank meanings', { meanings: [' '] }],
  ['a headword in the target script', { headword: 'はかない' }],
  ['a nuance in the source script', { nuance: 'More literary than transient.' }],
  ['swapped example fields', { examples: [{ src: '名声ははかない。', tgt: 'Fame is ephemeral.' }] }],
  ['untranslated examples', { examples: [{ src: 'Fame is ephemeral.', tgt: '' }] }],
])('rejects %s', (_name, fields) => {
  expect(() => parseWithFields(fields)).toThrow(ModelError);
});

test('accepts a headword in the other Chinese script', () => {
  const fields = { headword: '銀行', examples: [{ src: '我去銀行。', tgt: '銀行に行く。' }] };
  expect(parseWithFields(fields, { sourceLang: 'zh-Hans', targetLang: 'ja' })).toMatchObject(fields);
});

test('drops synonyms that are blank, repeated or in the wrong script', () => {
  expect(parseWithFields({ synonyms: ['brief', '', ' brief', '短い'] }).synonyms).toEqual(['brief']);
});

test('drops a pronunciation in the wrong notation', () => {
  expect(parseWithFields({ phonetic: 'エフェメラル' }).phonetic).toBe('');
});

test('drops the translations of examples in a monolingual entry', () => {
  const fields = {
    meanings: ['brief'],
    nuance: 'Literary.',
    examples: [{ src: 'It is ephemeral.', tgt: 'It is ephemeral.' }],
  };
  const { examples } = parseWithFields(fields, { sourceLang: 'en', targetLang: 'en' });
  expect(examples).toEqual([{ src: 'It is ephemeral.', tgt: '' }]);
});
