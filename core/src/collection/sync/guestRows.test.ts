import { beforeEach, describe, expect, test } from 'vitest';
import { addTestCard, addTestWordbook, openTestCollection } from '../../../../test/support/collection';
import {
  openSyncedAccount,
  readTerms,
  reviewCard,
  syncInOrder,
} from '../../../../test/support/syncedAccount';
import { openSyncServer } from '../../../../test/support/syncServer';
import { GOOD } from '../../model/schedule';
import { DAY_MS } from '../../schedule/studyDay';
import { getSettings, updateSettings } from '../settings';
import { copyGuestSettings, countGuestRows, moveGuestRows } from './guestRows';
import { countPendingRows } from './pendingRows';

const syncServer = await openSyncServer('memory');
const { clock } = syncServer;

const changeSettings = (collection, changes) =>
  collection.write((transaction) => updateSettings(transaction, changes));
const readTable = (collection, table) => collection.read((reader) => reader.query(`SELECT * FROM ${table}`));

let phone, tablet, newDevice, guest;
beforeEach(async () => {
  ({ phone, tablet, newDevice } = await openSyncedAccount(syncServer));
  guest = await openTestCollection({ clock, seed: 10 });
  const wordbookId = await addTestWordbook(guest, { name: 'Travel' });
  await reviewCard(guest, await addTestCard(guest, { wordbookId, term: 'zeal' }), GOOD);
  await guest.write((transaction) =>
    transaction.query(
      `INSERT INTO lookups (key, request, looked_up_at) VALUES ('zeal', '{"text":"zeal"}', 1)`,
    ),
  );
});

test("counts the guest's cards and wordbooks", async () => {
  expect(await guest.read(countGuestRows)).toEqual({ cardCount: 1, wordbookCount: 1 });
});

test("the guest's cards and reviews join the account's on every device", async () => {
  await moveGuestRows(guest, newDevice);
  await syncInOrder(newDevice, phone);
  for (const device of [newDevice, phone]) {
    expect(await readTerms(device)).toEqual(['abate', 'zeal']);
    expect(await readTable(device, 'review_logs')).toHaveLength(1);
  }
});

test('recent lookups move to the account', async () => {
  const lookups = await readTable(guest, 'lookups');
  await moveGuestRows(guest, newDevice);
  expect(await readTable(newDevice, 'lookups')).toEqual(lookups);
});

test('a second account gets no rows and no lookups', async () => {
  await moveGuestRows(guest, newDevice);
  const secondAccount = await openTestCollection({ seed: 11 });
  await moveGuestRows(guest, secondAccount);
  expect(await secondAccount.read(countPendingRows)).toBe(0);
  expect(await readTable(secondAccount, 'lookups')).toEqual([]);
});

test('rows made as a guest after signing out join at the next sign-in', async () => {
  await moveGuestRows(guest, phone);
  await phone.sync();
  await addTestCard(guest, { wordbookId: await addTestWordbook(guest), term: 'later' });
  await moveGuestRows(guest, phone);
  await syncInOrder(phone, tablet);
  expect(await readTerms(tablet)).toEqual(['abate', 'later', 'zeal']);
});

test.each([1, 2, 3, 4])('a move interrupted after write %i can be repeated', async (writeLimit) => {
  let writeCount = 0;
  async function writeUntilLimit(work) {
    await newDevice.write(work);
    if (++writeCount === writeLimit) throw new Error('interrupted');
  }
  await expect(moveGuestRows(guest, { ...newDevice, write: writeUntilLimit })).rejects.toThrow('interrupted');
  expect(await readTerms(guest)).toEqual(['zeal']);
  await moveGuestRows(guest, newDevice);
  await syncInOrder(newDevice, phone);
  expect(await readTerms(phone)).toEqual(['abate', 'zeal']);
});

describe('settings', () => {
  test("the account's older settings win when they arrive with the first pull", async () => {
    await changeSettings(phone, { newPerDay: 5 });
    clock.time += DAY_MS;
    await changeSettings(guest, { newPerDay: 50 });
    await moveGuestRows(guest, newDevice);
    await syncInOrder(phone, newDevice, phone);
    for (const device of [phone, newDevice])
      expect(await device.read(getSettings)).toMatchObject({ newPerDay: 5 });
  });

  test("the guest's settings fill in those that the account never set", async () => {
    await changeSettings(guest, { nativeLang: 'ja' });
    await moveGuestRows(guest, newDevice);
    await syncInOrder(newDevice, phone);
    expect(await phone.read(getSettings)).toMatchObject({ nativeLang: 'ja' });
  });

  test("settings that came from an earlier guest win over a later guest's", async () => {
    await changeSettings(guest, { nativeLang: 'ja' });
    await moveGuestRows(guest, phone);
    await changeSettings(guest, { nativeLang: 'de' });
    await moveGuestRows(guest, newDevice);
    await syncInOrder(phone, newDevice, phone);
    for (const device of [phone, newDevice])
      expect(await device.read(getSettings)).toMatchObject({ nativeLang: 'ja' });
  });

  test("copying the settings alone leaves the guest's cards behind", async () => {
    await changeSettings(guest, { nativeLang: 'ja' });
    await copyGuestSettings(guest, newDevice);
    expect(await newDevice.read(getSettings)).toMatchObject({ nativeLang: 'ja' });
    expect([await readTerms(newDevice), await readTerms(guest)]).toEqual([[], ['zeal']]);
  });
});
