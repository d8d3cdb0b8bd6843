import { randomBytes } from 'node:crypto';
import { hasNewerData, mergeRows, toPushedRow } from '@flashcard/core/sync/merge';
import { getRowKey, type Row } from '@flashcard/core/sync/row';
import { createCursor, type Cursor, type Head } from './syncStore';

const MARK_BYTES = 12;

export interface SequencedRow {
  row: Row;
  seq: number;
}

interface PushInput {
  head: Head;
  since: number;
  pushedRows: Row[];
  /** The stored versions of `pushedRows`. */
  storedRows: Row[];
}

interface PushPlan {
  changedRows: SequencedRow[];
  nextHead: Head;
  cursor: Cursor;
}

/** Decides what a push writes. The caller holds the user's lock from reading `head` until it commits. */
export function planPush({ head, since, pushedRows, storedRows }: PushInput): PushPlan {
  const storedRowsByKey = new Map(storedRows.map((row) => [getRowKey(row), row]));
  const changedRows: SequencedRow[] = [];
  // A device that was up to date and holds every merged row need not pull its own changes back.
  let isDeviceUpToDate = since === head.seq;
  for (const pushed of pushedRows) {
    const stored = storedRowsByKey.get(getRowKey(pushed));
    const row = stored ? mergeRows(stored, pushed) : pushed;
    if (row === stored) continue;
    changedRows.push({ row, seq: head.seq + changedRows.length + 1 });
    if (stored && hasNewerData(toPushedRow(row), pushed)) isDeviceUpToDate = false;
  }
  const nextHead =
    changedRows.length === 0
      ? head
      : { seq: head.seq + changedRows.length, mark: randomBytes(MARK_BYTES).toString('base64url') };
  return { changedRows, nextHead, cursor: createCursor(nextHead, isDeviceUpToDate ? nextHead.seq : since) };
}
