import { isDeepStrictEqual } from 'node:util';
import type { Snapshot, SnapshotRow } from './snapshot';

/** Studying writes these fields. Deleting a row neither covers nor purges them. */
export const STUDY_FIELDS = ['schedule', 'lastUsedAt'];

/** One value that a learner gave to one field. */
export interface Write {
  /** Serves only as the write's identity. The checks never order stamps. */
  stamp: string;
  value: unknown;
  /** The write whose value the learner saw and replaced. */
  parent: Write | undefined;
  deviceIndex: number;
  /** The server's time; null if the device had not synced since its clock was set wrong. */
  time: number | null;
}

export interface Deletion {
  /** What the deleting device held. */
  snapshot: Snapshot;
  /** False if the same command restored the row again. */
  isEffective: boolean;
}

export interface RowHistory {
  writesByField: Map<string, Write[]>;
  deletions: Deletion[];
  /** Whether a device has purged the row's text. */
  isPurged: boolean;
}

/** What the learners did, by row key. It is derived from their own devices, never from merged data. */
export type History = Map<string, RowHistory>;

export function isAncestor(ancestor: Write, write: Write): boolean {
  return write.parent !== undefined && (write.parent === ancestor || isAncestor(ancestor, write.parent));
}

/** The write that produced `row`'s value of `field`; undefined if sync itself produced the value. */
export function findWrite(rowHistory: RowHistory, row: SnapshotRow | undefined, field: string) {
  return rowHistory.writesByField.get(field)?.find((write) => write.stamp === row?.stamps[field]);
}

/** Records the command that changed a device from `before` to `after`. */
export function recordCommand(
  history: History,
  before: Snapshot,
  after: Snapshot,
  origin: Pick<Write, 'deviceIndex' | 'time'>,
): void {
  for (const [key, row] of after) {
    const rowHistory: RowHistory = history.get(key) ?? {
      writesByField: new Map(),
      deletions: [],
      isPurged: false,
    };
    history.set(key, rowHistory);
    const previousRow = before.get(key);
    for (const [field, stamp] of Object.entries(row.stamps)) {
      if (stamp === previousRow?.stamps[field]) continue;
      const write = {
        ...origin,
        stamp,
        value: row.fields[field],
        parent: findWrite(rowHistory, previousRow, field),
      };
      rowHistory.writesByField.set(field, [...(rowHistory.writesByField.get(field) ?? []), write]);
    }
    if (!isDeepStrictEqual(row.deletedStamps, previousRow?.deletedStamps ?? null)) {
      const isRestored = row.isLive && !isDeepStrictEqual(row.stamps, previousRow?.stamps);
      rowHistory.deletions.push({ snapshot: after, isEffective: !isRestored });
    }
    if (Object.keys(row.fields).length < Object.keys(previousRow?.fields ?? {}).length)
      rowHistory.isPurged = true;
  }
}
