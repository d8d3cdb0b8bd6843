import type { RowKind } from './row';
import type { WireRows } from './wireRow';

/** Limits of one push or one pulled page. */
export const MAX_BATCH_ROWS = 2000;
/** In UTF-16 code units of the rows' JSON. The row that reaches the limit is the last of its batch. */
export const MAX_BATCH_LENGTH = 400_000;

/** How far a device has synced. */
export type SyncPosition = {
  /** The device holds every change up to this sequence number. */
  since: number;
  /** The random id of the latest server commit that the device knows of; empty if it knows none. */
  mark: string;
};

export const initialPosition: SyncPosition = { since: 0, mark: '' };

/** The query string of `GET /sync/pull`. `limit` is at most `MAX_BATCH_ROWS`. */
export type PullRequest = SyncPosition & { limit: number };

export interface PushRequest extends SyncPosition {
  rows: WireRows;
}

export interface SyncResponse {
  /** The position to send with the next request. */
  next: SyncPosition;
  /** An upper bound on the rows left to pull after `next`; 0 when the device is up to date. */
  remaining: number;
  serverTime: number;
}

export type RejectionReason = 'tooLong' | 'invalidCharacters' | 'invalidValue';

export interface Rejection {
  kind: RowKind;
  id: string;
  reason: RejectionReason;
}

export interface PushResponse extends SyncResponse {
  rejected: Rejection[];
}

export interface PullResponse extends SyncResponse {
  rows: WireRows;
}

/** HTTP 409: the server never recorded `mark`, so it has lost data that the device must upload again. */
export class UnknownMarkError extends Error {
  override readonly name = 'UnknownMarkError';

  constructor() {
    super('The server has no record of mark');
  }
}

/** Both methods reject with `UnknownMarkError` on HTTP 409. Any other rejection fails the sync run. */
export interface SyncBackend {
  push(request: PushRequest, signal?: AbortSignal): Promise<PushResponse>;
  pull(request: PullRequest, signal?: AbortSignal): Promise<PullResponse>;
}
