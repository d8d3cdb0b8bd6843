import assert from 'node:assert/strict';
import { getRowKey } from '@flashcard/core/sync/row';
import { findWrite, isAncestor, STUDY_FIELDS, type History, type RowHistory, type Write } from './history';
import type { Snapshot, SnapshotRow } from './snapshot';

/** Whether `predicate` holds for some edit of the row, given the writes to its field that `snapshots` hold. */
function hasEdit(
  rowHistory: RowHistory,
  key: string,
  snapshots: Snapshot[],
  predicate: (write: Write, seenWrite: Write | undefined) => boolean,
): boolean {
  return [...rowHistory.writesByField].some(([field, writes]) => {
    if (STUDY_FIELDS.includes(field)) return false;
    const seenWrites = snapshots.map((snapshot) => findWrite(rowHistory, snapshot.get(key), field));
    return writes.some((write) => seenWrites.every((seenWrite) => predicate(write, seenWrite)));
  });
}

function isUnseen(write: Write, seenWrite: Write | undefined): boolean {
  return seenWrite === undefined || (write !== seenWrite && !isAncestor(write, seenWrite));
}

function isLater(write: Write, seenWrite: Write | undefined): boolean {
  return seenWrite !== undefined && isAncestor(seenWrite, write);
}

/** Whether a card or link of `parent` has an edit that a device deleting `parent` did not know of. */
function hasUnseenChildEdit(history: History, parent: SnapshotRow, snapshots: Snapshot[]): boolean {
  return [...history].some(([key, childHistory]) => {
    const isChild =
      key.endsWith(`:${parent.id}`) ||
      childHistory.writesByField.get('wordbookId')?.some(({ value }) => value === parent.id);
    return isChild && snapshots.some((snapshot) => hasEdit(childHistory, key, [snapshot], isUnseen));
  });
}

/** An edit made after every deletion keeps a row, and nothing but an unseen edit undeletes one. */
export function checkDeletions(history: History, rowHistory: RowHistory, row: SnapshotRow): void {
  const key = getRowKey(row);
  const snapshots = rowHistory.deletions.map(({ snapshot }) => snapshot);
  if (!row.isLive) {
    assert(!hasEdit(rowHistory, key, snapshots, isLater), `Wrongly deleted: ${key}`);
    return;
  }
  const effectiveSnapshots = rowHistory.deletions
    .filter(({ isEffective }) => isEffective)
    .map(({ snapshot }) => snapshot);
  assert(
    hasEdit(rowHistory, key, effectiveSnapshots, isUnseen) || hasUnseenChildEdit(history, row, snapshots),
    `Wrongly undeleted: ${key}`,
  );
}

/** A live card is in a live wordbook, and its tags are live. */
export function checkParents(snapshot: Snapshot, row: SnapshotRow): void {
  const isLive = (kind: SnapshotRow['kind'], id: unknown) =>
    snapshot.get(getRowKey({ kind, id: String(id) }))?.isLive;
  if (row.kind === 'card' && row.isLive) {
    assert(isLive('wordbook', row.fields.wordbookId), `Hidden row: card ${row.id} has no live wordbook`);
  }
  const [cardId, tagId] = row.id.split(':');
  if (row.kind === 'cardTag' && row.fields.linked && isLive('card', cardId)) {
    assert(isLive('tag', tagId), `Hidden row: link ${row.id} has no live tag`);
  }
}
