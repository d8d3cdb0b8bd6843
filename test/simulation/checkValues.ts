import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { cardTextFields, emptyCardText } from '@flashcard/core/model/card';
import { getRowKey } from '@flashcard/core/sync/row';
import { findWrite, isAncestor, STUDY_FIELDS, type RowHistory, type Write } from './history';
import type { SnapshotRow } from './snapshot';

/** A stamp records this many ancestors. Text that is replaced more often may be kept without a conflict. */
const RECORDED_ANCESTOR_COUNT = 7;

export interface StoredVersion {
  deviceIndex: number;
  cardId: string;
  field: string;
  value: unknown;
}

/** Sync may drop a write only if a learner deleted it, or a rival of it, and the row was then purged. */
function listProtectedWrites(rowHistory: RowHistory, row: SnapshotRow, field: string): Write[] {
  const writes = rowHistory.writesByField.get(field) ?? [];
  if (!rowHistory.isPurged || STUDY_FIELDS.includes(field)) return writes;
  const deletedWrites = rowHistory.deletions.flatMap(
    ({ snapshot }) => findWrite(rowHistory, snapshot.get(getRowKey(row)), field) ?? [],
  );
  return writes.filter((write) => deletedWrites.every((deletedWrite) => isAncestor(deletedWrite, write)));
}

/** Each field holds a value that no learner replaced: the latest one, if the devices knew the time. */
export function checkValues(rowHistory: RowHistory, row: SnapshotRow): void {
  const areTimesKnown = [...rowHistory.writesByField.values()].flat().every(({ time }) => time !== null);
  for (const [field, writes] of rowHistory.writesByField) {
    const protectedWrites = listProtectedWrites(rowHistory, row, field);
    if (field === 'restored' || protectedWrites.length === 0) continue;
    const isSuperseded = (write: Write) =>
      protectedWrites.some(
        (other) => isAncestor(write, other) || (areTimesKnown && Number(other.time) > Number(write.time)),
      );
    const allowedValues = writes.filter((write) => !isSuperseded(write)).map(({ value }) => value);
    assert(
      allowedValues.some((value) => isDeepStrictEqual(value, row.fields[field])),
      `Lost edit: ${field} of ${getRowKey(row)} is ${JSON.stringify(row.fields[field])}, ` +
        `expected one of ${JSON.stringify(allowedValues)}`,
    );
  }
}

/** Text that lost a conflict is kept on its writer's device, and text that lost none is kept nowhere. */
export function checkEarlierVersions(
  rowHistory: RowHistory,
  card: SnapshotRow,
  allVersions: StoredVersion[],
): void {
  for (const field of cardTextFields) {
    const writes = rowHistory.writesByField.get(field) ?? [];
    const versions = allVersions.filter((version) => version.cardId === card.id && version.field === field);
    const listWritesOf = (value: unknown) => writes.filter((write) => isDeepStrictEqual(write.value, value));
    const listDescendants = (write: Write) => writes.filter((other) => isAncestor(write, other));
    const hasRival = (write: Write) =>
      writes.some((other) => other !== write && !isAncestor(write, other) && !isAncestor(other, write));

    for (const write of listProtectedWrites(rowHistory, card, field)) {
      const keptValues = versions
        .filter(({ deviceIndex }) => deviceIndex === write.deviceIndex)
        .map(({ value }) => value);
      const isKept = [card.fields[field], emptyCardText[field], ...keptValues].some((value) =>
        isDeepStrictEqual(value, write.value),
      );
      const isReplaced = listWritesOf(write.value).some(
        (equalWrite) => listDescendants(equalWrite).length > 0,
      );
      assert(isKept || isReplaced, `Lost text: ${field} ${JSON.stringify(write.value)} of card ${card.id}`);
    }
    for (const { value } of versions) {
      assert(
        listWritesOf(value).some(
          (write) => hasRival(write) || listDescendants(write).length > RECORDED_ANCESTOR_COUNT,
        ),
        `False conflict: ${field} ${JSON.stringify(value)} of card ${card.id}`,
      );
    }
  }
}
