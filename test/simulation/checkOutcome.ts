import assert from 'node:assert/strict';
import type { Collection } from '@flashcard/core/collection/collection';
import { countPendingRows } from '@flashcard/core/collection/sync/pendingRows';
import { listRejectedRows } from '@flashcard/core/collection/sync/rejectedRows';
import { checkDeletions, checkParents } from './checkDeletions';
import { checkEarlierVersions, checkValues, type StoredVersion } from './checkValues';
import type { History } from './history';
import { takeSnapshot, type Snapshot, type SnapshotRow } from './snapshot';

async function readVersions(device: Collection, deviceIndex: number): Promise<StoredVersion[]> {
  const records = await device.read((reader) =>
    reader.query<{ cardId: string; field: string; value: string }>(
      'SELECT card_id AS cardId, field, value FROM earlier_versions',
    ),
  );
  return records.map((record) => ({ ...record, deviceIndex, value: JSON.parse(record.value) }));
}

/** Devices may differ in how much of a deleted row's text they hold. */
function getVisibleFields(row: SnapshotRow | undefined) {
  return row && (row.isLive ? row.fields : 'deleted');
}

async function checkConvergence(device: Collection, deviceIndex: number, expected: Snapshot): Promise<void> {
  assert.equal(await device.read(countPendingRows), 0, `Stuck queue: device ${deviceIndex}`);
  assert.deepEqual(await device.read(listRejectedRows), [], `Rejected row: device ${deviceIndex}`);
  const actual = await device.read(takeSnapshot);
  for (const key of new Set([...expected.keys(), ...actual.keys()])) {
    const message = `Divergence: ${key} on device ${deviceIndex}`;
    assert.deepEqual(getVisibleFields(actual.get(key)), getVisibleFields(expected.get(key)), message);
  }
}

/** Throws unless `devices` agree with the newly signed-in `newDevice`, and its rows with `history`. */
export async function checkOutcome(
  history: History,
  devices: Collection[],
  newDevice: Collection,
): Promise<void> {
  const snapshot = await newDevice.read(takeSnapshot);
  for (const [index, device] of devices.entries()) await checkConvergence(device, index, snapshot);

  const versions = (await Promise.all(devices.map(readVersions))).flat();
  for (const [key, rowHistory] of history) {
    const row = snapshot.get(key);
    assert(row, `Lost row: ${key}`);
    checkDeletions(history, rowHistory, row);
    checkParents(snapshot, row);
    if (row.isLive) checkValues(rowHistory, row);
    if (row.isLive && row.kind === 'card') checkEarlierVersions(rowHistory, row, versions);
  }
}
