import { expect, test } from 'vitest';
import { emptyCardText } from '../model/card';
import { mayShareMeaning } from './sharedMeaning';

function createCard(term: string, meaning: string, synonyms: string[] = []) {
  return { ...emptyCardText, term, meaning, synonyms };
}

test.each([
  ['a shared gloss', createCard('grande', 'large, big'), createCard('enorme', 'huge; big')],
  ['a gloss in a later sense', createCard('banco', 'bench\nbank'), createCard('orilla', 'bank (of a river)')],
  ['a gloss with a modifier', createCard('grande', 'big'), createCard('enorme', 'very big')],
  ['an infinitive marker', createCard('empezar', 'to begin'), createCard('comenzar', 'v. begin')],
  ['a Chinese gloss', createCard('glad', '高兴的'), createCard('happy', '快乐；高兴')],
  ['a listed synonym', createCard('brief', 'short', ['Fleeting']), createCard('fleeting', 'passing fast')],
  ['a common synonym', createCard('huge', 'x', ['large']), createCard('vast', 'y', ['large'])],
  ['a definition by the other term', createCard('wane', 'to dwindle'), createCard('dwindle', 'to shrink')],
])('detects %s in either direction', (_, first, second) => {
  expect([mayShareMeaning(first, second, 'en'), mayShareMeaning(second, first, 'en')]).toEqual([true, true]);
});

test.each([
  [createCard('gato', 'cat'), createCard('clase', 'category')],
  [createCard('comer', 'to eat'), createCard('beber', 'to drink')],
  [createCard('glad', 'adj. 高兴的'), createCard('sad', 'adj. 难过的')],
])('unrelated meanings are not shared: %#', (first, second) => {
  expect(mayShareMeaning(first, second, 'es')).toBe(false);
});
