import { beforeEach, describe, expect, test } from 'vitest';
import { editCard, openSyncedAccount, readCard, syncInOrder } from '../../../../test/support/syncedAccount';
import { openSyncServer } from '../../../../test/support/syncServer';
import { DAY_MS, MINUTE_MS } from '../../schedule/studyDay';
import {
  dismissEarlierVersion,
  listEarlierVersions,
  purgeEarlierVersions,
  restoreEarlierVersion,
} from './earlierVersions';

const syncServer = await openSyncServer('memory');
const { clock } = syncServer;

let phone, tablet, cardId;
beforeEach(async () => {
  ({ phone, tablet, cardId } = await openSyncedAccount(syncServer));
});

const readVersions = (device) => device.read((reader) => listEarlierVersions(reader, cardId));

/** The tablet's edit is the later one, and it is made without having seen the phone's. */
async function editConcurrently(phoneChanges, tabletChanges) {
  await editCard(phone, cardId, phoneChanges);
  await phone.sync();
  clock.time += MINUTE_MS;
  await editCard(tablet, cardId, tabletChanges);
  await syncInOrder(tablet, phone);
}

test('text that a learner saw and replaced, even twice, is not a conflict', async () => {
  await editCard(tablet, cardId, { meaning: 'to lessen' });
  await editCard(tablet, cardId, { meaning: 'to subside' });
  await syncInOrder(tablet, phone);
  expect(await readVersions(phone)).toEqual([]);
});

test('the same edit on two devices is not a conflict', async () => {
  await editConcurrently({ meaning: 'to lessen' }, { meaning: 'to lessen' });
  await editCard(phone, cardId, { meaning: 'to subside' });
  expect(await readVersions(phone)).toEqual([]);
});

test('an emptied field that lost is not listed', async () => {
  await editConcurrently({ meaning: '' }, { meaning: 'to subside' });
  expect(await readVersions(phone)).toEqual([]);
});

test('a list that lost keeps its structure', async () => {
  const examples = [{ src: 'The storm abated.', tgt: '' }];
  await editConcurrently({ examples }, { examples: [{ src: 'Her anger abated.', tgt: '' }] });
  expect(await readVersions(phone)).toMatchObject([{ field: 'examples', value: examples }]);
});

describe('text that lost a conflict', () => {
  beforeEach(() => editConcurrently({ meaning: 'to lessen' }, { meaning: 'to subside' }));

  test('is listed on the device that wrote it', async () => {
    expect(await readVersions(phone)).toMatchObject([
      { field: 'meaning', value: 'to lessen', replacedAt: clock.time },
    ]);
    expect(await readVersions(tablet)).toEqual([]);
  });

  test('reaches every device when it is restored', async () => {
    const [version] = await readVersions(phone);
    await phone.write((transaction) => restoreEarlierVersion(transaction, version));
    await syncInOrder(phone, tablet);
    expect(await readCard(tablet, cardId)).toMatchObject({ meaning: 'to lessen' });
    expect([await readVersions(phone), await readVersions(tablet)]).toEqual([[], []]);
  });

  test('can be dismissed', async () => {
    const [version] = await readVersions(phone);
    await phone.write((transaction) => dismissEarlierVersion(transaction, version.id));
    expect(await readVersions(phone)).toEqual([]);
  });

  test('is purged after 30 days', async () => {
    clock.time += 29 * DAY_MS;
    await phone.write(purgeEarlierVersions);
    expect(await readVersions(phone)).toHaveLength(1);
    clock.time += 2 * DAY_MS;
    await phone.write(purgeEarlierVersions);
    expect(await readVersions(phone)).toEqual([]);
  });
});
