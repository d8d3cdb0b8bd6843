import { expect, test } from 'vitest';
import { appendAncestors, createStamp, isDescendantOf, STAMP_PATTERN } from './stamp';

const original = createStamp(1000, 'aaaaaaaa');

test('a stamp exceeds the one it replaces even if the clock went back', () => {
  expect(createStamp(5, '00000000', original) > original).toBe(true);
});

test('a stamp descends from the writes before the one it replaces', () => {
  const child = appendAncestors(createStamp(2000, 'bbbbbbbb'), original);
  expect(isDescendantOf(appendAncestors(createStamp(3000, 'cccccccc'), child), original)).toBe(true);
});

test('a stamp does not descend from a concurrent write', () => {
  const earlier = appendAncestors(createStamp(2000, 'bbbbbbbb'), original);
  const later = appendAncestors(createStamp(3000, 'cccccccc'), original);
  expect(isDescendantOf(later, earlier)).toBe(false);
});

test('a stamp stays valid after any number of edits', () => {
  let stamp = original;
  for (let index = 0; index < 20; index++) stamp = appendAncestors(createStamp(0, 'bbbbbbbb', stamp), stamp);
  expect(stamp).toMatch(STAMP_PATTERN);
});
