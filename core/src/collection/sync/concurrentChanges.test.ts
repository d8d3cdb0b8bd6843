import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { addTestCard, addTestWordbook } from '../../../../test/support/collection';
import {
  editCard,
  openSyncedAccount,
  readCard,
  readTerms,
  reviewCard,
  syncInOrder,
} from '../../../../test/support/syncedAccount';
import { openSyncServer } from '../../../../test/support/syncServer';
import { AGAIN, EASY, GOOD, newSchedule } from '../../model/schedule';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../schedule/studyDay';
import { deleteCards } from '../cards';
import { mergeDuplicateCards } from '../mergeCards';
import { mergeWordbooks, moveCards } from '../moveCards';
import { getSettings, updateSettings } from '../settings';
import { selectEntities } from '../storage/rowStore';
import { deleteTag, ensureTags, listTagsWithCounts, mergeTags, setTagLinks } from '../tags';
import { purgeTrash } from '../trash';
import { undoOperations } from '../undo';
import { deleteWordbook, listWordbooks } from '../wordbooks';

const syncServer = await openSyncServer('postgres');
const { clock } = syncServer;
afterAll(syncServer.close);

let phone, tablet, newDevice, wordbookId, cardId;
beforeEach(async () => {
  ({ phone, tablet, newDevice, wordbookId, cardId } = await openSyncedAccount(syncServer));
});

const readLogs = (device) =>
  device.read((reader) => selectEntities(reader, 'reviewLog', 'ORDER BY reviewed_at'));
const readWordbooks = (device) => device.read(listWordbooks);
const readTags = (device) => device.read((reader) => listTagsWithCounts(reader, null));
const readSharedCard = (device) => readCard(device, cardId);

async function expectOnAllDevices(readValue, expected) {
  await syncInOrder(phone, tablet, phone, tablet, newDevice);
  for (const device of [phone, tablet, newDevice]) expect(await readValue(device)).toMatchObject(expected);
}

function tagCard(device, taggedCardId, name) {
  return device.write(async (transaction) => {
    const [tagId] = await ensureTags(transaction, [name]);
    await setTagLinks(transaction, [{ cardId: taggedCardId, tagId }], true);
    return tagId;
  });
}

describe('edits', () => {
  test('a review and a corrected meaning both survive', async () => {
    await reviewCard(phone, cardId, EASY);
    await editCard(tablet, cardId, { meaning: 'to lessen' });
    await expectOnAllDevices(readSharedCard, {
      meaning: 'to lessen',
      schedule: { state: 'review', reps: 1 },
    });
  });

  test('two reviews are both logged, and the later one sets the schedule', async () => {
    await reviewCard(tablet, cardId, EASY);
    clock.time += MINUTE_MS;
    await reviewCard(phone, cardId, AGAIN);
    await expectOnAllDevices(readLogs, [{ review: { grade: EASY } }, { review: { grade: AGAIN } }]);
    await expectOnAllDevices(readSharedCard, { schedule: { lastGrade: AGAIN } });
  });

  test('a move and an edit both survive', async () => {
    const targetId = await addTestWordbook(phone, { name: 'Verbs' });
    await phone.write((transaction) => moveCards(transaction, [cardId], targetId));
    await editCard(tablet, cardId, { notes: 'formal' });
    await expectOnAllDevices(readSharedCard, { wordbookId: targetId, notes: 'formal' });
  });

  test('changes to different settings both survive', async () => {
    await phone.write((transaction) => updateSettings(transaction, { newPerDay: 5 }));
    await tablet.write((transaction) => updateSettings(transaction, { nativeLang: 'ja' }));
    await expectOnAllDevices((device) => device.read(getSettings), { newPerDay: 5, nativeLang: 'ja' });
  });

  test('a grade undone after it synced is undone everywhere', async () => {
    const operations = await reviewCard(phone, cardId, GOOD);
    await syncInOrder(phone, tablet);
    await phone.write((transaction) => undoOperations(transaction, operations));
    await expectOnAllDevices(readSharedCard, { schedule: newSchedule });
    await expectOnAllDevices(readLogs, [{ undone: true }]);
  });
});

describe('a device whose clock is an hour slow', () => {
  test('wins a conflict with its later edit once it has synced', async () => {
    tablet.clock.skewMs = -HOUR_MS;
    await tablet.sync();
    await editCard(phone, cardId, { meaning: 'earlier' });
    clock.time += MINUTE_MS;
    await editCard(tablet, cardId, { meaning: 'later' });
    await expectOnAllDevices(readSharedCard, { meaning: 'later' });
  });

  test('replaces the value it shows even before it knows its offset', async () => {
    tablet.clock.skewMs = -HOUR_MS;
    await editCard(tablet, cardId, { meaning: 'to lessen' });
    await expectOnAllDevices(readSharedCard, { meaning: 'to lessen' });
  });
});

describe('deletions', () => {
  test('a deletion undone after it synced is undone everywhere', async () => {
    const operations = await phone.write(async (transaction) => {
      await deleteWordbook(transaction, wordbookId);
      return transaction.operations;
    });
    await expectOnAllDevices(readTerms, []);
    await phone.write((transaction) => undoOperations(transaction, operations));
    await expectOnAllDevices(readTerms, ['abate']);
  });

  test('a deletion made with a fast clock does not reorder later edits', async () => {
    phone.clock.skewMs = HOUR_MS;
    await phone.write((transaction) => deleteCards(transaction, [cardId]));
    await syncInOrder(phone, tablet);
    await editCard(phone, cardId, { meaning: 'first' });
    await editCard(phone, cardId, { meaning: 'second' });
    clock.time += MINUTE_MS;
    await editCard(tablet, cardId, { meaning: 'last' });
    await expectOnAllDevices(readSharedCard, { meaning: 'last' });
  });

  test('a deleted tag returns if another device used it', async () => {
    const tagId = await tagCard(phone, cardId, 'verbs');
    await syncInOrder(phone, tablet);
    await phone.write((transaction) => deleteTag(transaction, tagId));
    await tagCard(tablet, await addTestCard(tablet, { wordbookId, term: 'zeal' }), 'verbs');
    await expectOnAllDevices(readTags, [{ name: 'verbs', cardCount: 1 }]);
  });

  test('a deleted wordbook stays deleted if another device syncs between the batches', async () => {
    await phone.write((transaction) => deleteWordbook(transaction, wordbookId));
    const push = (request) => phone.backend.push(request).finally(tablet.sync);
    await phone.sync({ rowLimit: 1, backend: { ...phone.backend, push } });
    await expectOnAllDevices(readWordbooks, []);
  });
});

describe('a device that was away for 35 days', () => {
  async function deleteAndPurge(deleteRows) {
    await phone.write(deleteRows);
    await phone.sync();
    clock.time += 35 * DAY_MS;
    await phone.write(purgeTrash);
    await syncServer.stores.sync.purgeDeletedRows(clock.time);
  }

  test('learns of a purged deletion, and its review is still logged', async () => {
    await reviewCard(tablet, cardId, GOOD);
    await deleteAndPurge((transaction) => deleteCards(transaction, [cardId]));
    await expectOnAllDevices(readTerms, []);
    await expectOnAllDevices(readLogs, [{ review: { cardId } }]);
  });

  test('restores the whole of a purged card that it edited', async () => {
    await editCard(tablet, cardId, { notes: 'formal' });
    await deleteAndPurge((transaction) => deleteCards(transaction, [cardId]));
    await expectOnAllDevices(readSharedCard, { term: 'abate', meaning: 'to lesen', notes: 'formal' });
  });

  test('restores a purged wordbook that it added a card to', async () => {
    await addTestCard(tablet, { wordbookId, term: 'zeal' });
    await deleteAndPurge((transaction) => deleteWordbook(transaction, wordbookId));
    await expectOnAllDevices(readWordbooks, [{ name: 'GRE' }]);
    await expectOnAllDevices(readTerms, ['zeal']);
  });

  test('replaces the name "Recovered" that another device gave the purged wordbook', async () => {
    await addTestCard(tablet, { wordbookId, term: 'zeal' });
    await deleteAndPurge((transaction) => deleteWordbook(transaction, wordbookId));
    const pull = () => Promise.reject(new Error('offline'));
    await expect(tablet.sync({ backend: { ...tablet.backend, pull } })).rejects.toThrow('offline');
    await syncServer.stores.sync.purgeDeletedRows(clock.time + 35 * DAY_MS);
    await phone.sync();
    expect(await readWordbooks(phone)).toMatchObject([{ name: 'Recovered' }]);
    await expectOnAllDevices(readWordbooks, [{ name: 'GRE' }]);
  });
});

describe('collisions', () => {
  async function addWordbookWithCard(device, term) {
    clock.time += MINUTE_MS;
    const id = await addTestWordbook(device, { name: 'GRE' });
    await addTestCard(device, { wordbookId: id, term });
    await device.sync();
    return id;
  }

  test('"GRE" made on two devices becomes "GRE" and "GRE (2)"', async () => {
    await addWordbookWithCard(newDevice, 'zeal');
    await expectOnAllDevices(readWordbooks, [{ displayName: 'GRE (2)' }, { displayName: 'GRE' }]);
  });

  test('merging them on two devices at once keeps every card', async () => {
    const duplicateId = await addWordbookWithCard(newDevice, 'zeal');
    await syncInOrder(phone, tablet);
    for (const device of [phone, tablet]) {
      await device.write((transaction) => mergeWordbooks(transaction, duplicateId, wordbookId));
    }
    await expectOnAllDevices(readWordbooks, [{ displayName: 'GRE' }]);
    await expectOnAllDevices(readTerms, ['abate', 'zeal']);
  });

  test('merging duplicate cards on two devices at once keeps both meanings and the review', async () => {
    const keptId = await addTestCard(phone, { wordbookId, term: 'zeal', meaning: 'passion' });
    clock.time += MINUTE_MS;
    const duplicateId = await addTestCard(tablet, { wordbookId, term: 'zeal', meaning: 'fervour' });
    await reviewCard(tablet, duplicateId, EASY);
    await syncInOrder(phone, tablet, phone);
    for (const device of [phone, tablet]) {
      await device.write((transaction) =>
        mergeDuplicateCards(transaction, { id: keptId, wordbookId, term: 'zeal' }),
      );
    }
    await expectOnAllDevices(readTerms, ['abate', 'zeal']);
    await expectOnAllDevices((device) => readCard(device, keptId), { meaning: 'passion\nfervour' });
    await expectOnAllDevices(readLogs, [{ review: { cardId: keptId } }]);
  });

  test("merging duplicate tags keeps both devices' links", async () => {
    const targetId = await tagCard(phone, cardId, 'verbs');
    const sourceId = await tagCard(tablet, await addTestCard(tablet, { wordbookId, term: 'zeal' }), 'verbs');
    await syncInOrder(tablet, phone);
    await phone.write((transaction) => mergeTags(transaction, sourceId, targetId));
    await expectOnAllDevices(readTags, [{ displayName: 'verbs', cardCount: 2 }]);
  });
});
