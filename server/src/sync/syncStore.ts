import type { PullRequest, SyncPosition, SyncResponse } from '@flashcard/core/sync/protocol';
import type { Row } from '@flashcard/core/sync/row';

/** A user's latest commit: the highest sequence number assigned, and the commit's random mark. */
export interface Head {
  seq: number;
  mark: string;
}

export const emptyHead: Head = { seq: 0, mark: '' };

export type Cursor = Pick<SyncResponse, 'next' | 'remaining'>;
/** `rowsJson` is serialized `WireRows`, which the route sends without parsing it. */
export type Page = Cursor & { rowsJson: string };

export function createCursor(head: Head, since: number): Cursor {
  return { next: { since, mark: head.mark }, remaining: head.seq - since };
}

export function isPositionKnown(position: SyncPosition, head: Head, isMarkRecorded: boolean): boolean {
  return (isMarkRecorded || position.mark === emptyHead.mark) && position.since <= head.seq;
}

/** `pushRows` and `pullRows` return null if the position is not in the user's history. */
export interface SyncStore {
  /** Merges `rows`, which are valid and have distinct ids, in one durable transaction. */
  pushRows(userId: string, position: SyncPosition, rows: Row[], time: number): Promise<Cursor | null>;
  /** Reads the next page of changed rows and the head from one snapshot. */
  pullRows(userId: string, request: PullRequest): Promise<Page | null>;
  /** Reduces to tombstones the rows whose deletion was pushed more than 30 days before `time`. */
  purgeDeletedRows(time: number): Promise<void>;
}
