import { limits } from '@flashcard/core/model/limits';
import { isStorableText } from '@flashcard/core/model/text';
import { expect, test } from 'vitest';
import { splitSentences } from './sentences';

test.each([
  [
    'at terminal punctuation',
    'It rained. Did it? "Yes!" We left.',
    ['It rained.', 'Did it?', '"Yes!"', 'We left.'],
  ],
  [
    'not after an abbreviation',
    'Dr. J. Smith paid $3.50 in the U.S. Senate.',
    ['Dr. J. Smith paid $3.50 in the U.S. Senate.'],
  ],
  ['not inside a quotation that the sentence continues', '"Stop!" she said.', ['"Stop!" she said.']],
  ['after a heading', 'Getting started\nOpen the box.', ['Getting started', 'Open the box.']],
  ['not at a wrapped line', 'The ship drifted\ntoward the rocks.', ['The ship drifted toward the rocks.']],
  ['past a footnote mark', 'It sank.[12] Nobody knew.', ['It sank.', 'Nobody knew.']],
  ['Chinese', '他说：“下雨了。”我们回家吧！', ['他说：“下雨了。”', '我们回家吧！']],
  ['Japanese', '「行くよ。」と言った。雨が、\n降った。', ['「行くよ。」と言った。', '雨が、降った。']],
])('splits %s', (_name, text, expected) => {
  expect([...splitSentences(text)]).toEqual(expected);
});

test('cuts text without punctuation into storable parts within the limit, losing nothing', () => {
  const text = `a${'𠮷'.repeat(1000)}`;
  const parts = [...splitSentences(text)];
  expect(parts.join('')).toBe(text);
  expect(parts.filter((part) => part.length > limits.sentenceLength || !isStorableText(part))).toEqual([]);
});

test('drops a run of combining marks that no language has', () => {
  expect([...splitSentences(`cafe\u0301 x${'\u0301\u0323'.repeat(100)}`)]).toEqual(['café x']);
});
