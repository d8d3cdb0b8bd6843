import { readFile } from 'node:fs/promises';
import { restoreBackup } from '@flashcard/core/collection/backup/restoreBackup';
import type { CardInput } from '@flashcard/core/collection/cards';
import { updateSettings } from '@flashcard/core/collection/settings';
import { selectEntities } from '@flashcard/core/collection/storage/rowStore';
import { setCardsTagged } from '@flashcard/core/collection/tags';
import { updateWordbook } from '@flashcard/core/collection/wordbooks';
import { createMemoryFile } from '@flashcard/core/formats/sourceFile';
import type { Settings } from '@flashcard/core/model/settings';
import type { WordbookFields } from '@flashcard/core/model/wordbook';
import type { Page } from '@playwright/test';
import { addTestCard, addTestWordbook, openTestCollection } from '../../support/collection';
import { clickButton } from './actions';
import { seedApp } from './seed';

type SampleCard = Omit<CardInput, 'wordbookId'> & { tags?: string[] };

export const sampleCards: SampleCard[] = [
  {
    term: 'abate',
    meaning: 'become less strong',
    examples: [{ src: 'The storm abated overnight.', tgt: '' }],
  },
  { term: 'candid', meaning: 'honest and direct' },
  { term: 'dearth', meaning: 'a shortage' },
  { term: 'elicit', meaning: 'draw out a response' },
  { term: 'frugal', meaning: 'careful with money' },
];

export function createNumberedCards(count: number): SampleCard[] {
  return Array.from({ length: count }, (_, index) => ({
    term: `term${index + 1}`,
    meaning: `meaning ${index + 1}`,
  }));
}

/** Opens the app on Home with one wordbook, "GRE", that holds `cards` in order. */
export async function seedWordbook(
  page: Page,
  cards: SampleCard[],
  {
    wordbook = {},
    settings = {},
    origin,
  }: { wordbook?: Partial<WordbookFields>; settings?: Partial<Settings>; origin?: string } = {},
) {
  const collection = await openTestCollection();
  const wordbookId = await addTestWordbook(collection, { name: 'GRE' });
  for (const [position, { tags = [], ...card }] of cards.entries()) {
    const cardId = await addTestCard(collection, { ...card, wordbookId, position });
    await collection.write((transaction) => setCardsTagged(transaction, [cardId], tags, true));
  }
  await collection.write(async (transaction) => {
    await updateWordbook(transaction, wordbookId, wordbook);
    await updateSettings(transaction, settings);
  });
  await seedApp(page, collection, origin);
}

/** Reloads the app and reads its cards out through a backup. */
export async function readStoredCards(page: Page) {
  await page.goto('/export');
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, /^Save a backup/)]);
  const file = createMemoryFile('backup.zip', await readFile(await download.path()));
  const collection = await openTestCollection();
  await collection.write((transaction) => restoreBackup(transaction, file));
  return collection.read((reader) => selectEntities(reader, 'card', 'WHERE deleted_at IS NULL'));
}
