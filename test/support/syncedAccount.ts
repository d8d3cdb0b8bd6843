import { randomUUID } from 'node:crypto';
import { listCardIds } from '@flashcard/core/collection/cardList';
import { findCard, getCards, updateCard } from '@flashcard/core/collection/cards';
import type { Collection } from '@flashcard/core/collection/collection';
import { gradeCard } from '@flashcard/core/collection/study/gradeCard';
import type { CardFields } from '@flashcard/core/model/card';
import type { Grade } from '@flashcard/core/model/schedule';
import { MINUTE_MS } from '@flashcard/core/schedule/studyDay';
import { addTestCard, addTestWordbook } from './collection';
import { openSyncDevice, type SyncDevice } from './syncDevice';
import type { SyncServer } from './syncServer';

export async function syncInOrder(...devices: SyncDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}

/** A new account whose phone and tablet both hold the wordbook "GRE" with the card "abate". */
export async function openSyncedAccount(syncServer: SyncServer) {
  const subject = randomUUID();
  const phone = await openSyncDevice(syncServer, subject, 1);
  const tablet = await openSyncDevice(syncServer, subject, 2);
  const newDevice = await openSyncDevice(syncServer, subject, 3);
  const wordbookId = await addTestWordbook(phone);
  const cardId = await addTestCard(phone, { wordbookId, term: 'abate', meaning: 'to lesen' });
  await syncInOrder(phone, tablet);
  syncServer.clock.time += MINUTE_MS;
  return { subject, phone, tablet, newDevice, wordbookId, cardId };
}

export function readCard(collection: Collection, cardId: string) {
  return collection.read((reader) => findCard(reader, cardId));
}

/** The terms of the visible cards, sorted. */
export function readTerms(collection: Collection): Promise<string[]> {
  return collection.read(async (reader) => {
    const cards = await getCards(reader, await listCardIds(reader, { wordbookId: null }));
    return cards.map((card) => card.term).sort();
  });
}

export function editCard(collection: Collection, cardId: string, changes: Partial<CardFields>) {
  return collection.write((transaction) => updateCard(transaction, cardId, changes));
}

/** Returns the operations, for undo. */
export function reviewCard(collection: Collection, cardId: string, grade: Grade) {
  return collection.write(async (transaction) => {
    for (const card of await getCards(transaction, [cardId])) {
      await gradeCard(transaction, { card, scheduler: 'sm2' }, { grade, mode: 'flashcard', elapsedMs: 3000 });
    }
    return transaction.operations;
  });
}
