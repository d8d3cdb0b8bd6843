import { addCard, type CardInput } from '@flashcard/core/collection/cards';
import { openCollection, type Collection } from '@flashcard/core/collection/collection';
import { createIdSource } from '@flashcard/core/collection/storage/idSource';
import { createWordbook } from '@flashcard/core/collection/wordbooks';
import type { WordbookForm } from '@flashcard/core/model/wordbook';
import { openNodeDatabase } from '../../dev/nodeSqlite';
import { createTestClock } from './clock';
import { createSeededRandom } from './random';

/** Collections that exchange rows need different seeds, because the seed determines their ids. */
export function openTestCollection({
  clock = createTestClock(),
  seed = 1,
  database = openNodeDatabase(),
} = {}) {
  return openCollection({
    database,
    getMoment: () => ({ ...clock }),
    createId: createIdSource(createSeededRandom(seed).fillBytes, () => clock.time),
  });
}

export function addTestWordbook(collection: Collection, form: Partial<WordbookForm> = {}) {
  return collection.write((transaction) =>
    createWordbook(transaction, { name: 'GRE', sourceLang: 'en', targetLang: 'en', subject: '', ...form }),
  );
}

export async function addTestCard(collection: Collection, input: CardInput) {
  const { id } = await collection.write((transaction) => addCard(transaction, input));
  return id;
}
