import { toTombstone } from '@flashcard/core/sync/merge';
import { MAX_BATCH_LENGTH, type PullRequest, type SyncPosition } from '@flashcard/core/sync/protocol';
import { getRowKey } from '@flashcard/core/sync/row';
import { encodeWireRow, groupWireRows } from '@flashcard/core/sync/wireRow';
import { planPush, type SequencedRow } from '@flashcard/server/sync/planPush';
import { getPurgeTime } from '@flashcard/server/sync/retention';
import {
  createCursor,
  emptyHead,
  isPositionKnown,
  type Head,
  type SyncStore,
} from '@flashcard/server/sync/syncStore';

interface UserData {
  head: Head;
  marks: Set<string>;
  records: Map<string, SequencedRow & { purgeAt: number | null }>;
}

function selectPage({ records }: UserData, { since, limit }: PullRequest) {
  const changedRecords = [...records.values()].filter(({ seq }) => seq > since).sort((a, b) => a.seq - b.seq);
  const page = [];
  let pageLength = 0;
  for (const { row, seq } of changedRecords.slice(0, limit)) {
    const wireRow = encodeWireRow(row);
    page.push({ kind: row.kind, seq, wireRow });
    pageLength += JSON.stringify(wireRow).length;
    if (pageLength >= MAX_BATCH_LENGTH) break;
  }
  return page;
}

export function createMemorySyncStore(
  users = new Map<string, UserData>(),
): SyncStore & { deleteSyncRows(userId: string): void } {
  function findUserData(userId: string, position: SyncPosition): UserData | null {
    const user: UserData = users.get(userId) ?? { head: emptyHead, marks: new Set(), records: new Map() };
    users.set(userId, user);
    return isPositionKnown(position, user.head, user.marks.has(position.mark)) ? user : null;
  }

  return {
    async pushRows(userId, position, pushedRows, time) {
      const user = findUserData(userId, position);
      if (!user) return null;
      const storedRows = pushedRows.flatMap((row) => user.records.get(getRowKey(row))?.row ?? []);
      const plan = planPush({ head: user.head, since: position.since, pushedRows, storedRows });
      for (const { row, seq } of plan.changedRows) {
        user.records.set(getRowKey(row), { row, seq, purgeAt: getPurgeTime(row, time) });
      }
      user.head = plan.nextHead;
      user.marks.add(plan.nextHead.mark);
      return plan.cursor;
    },

    async pullRows(userId, request) {
      const user = findUserData(userId, request);
      if (!user) return null;
      const page = selectPage(user, request);
      return {
        ...createCursor(user.head, page.at(-1)?.seq ?? user.head.seq),
        rowsJson: JSON.stringify(groupWireRows(page)),
      };
    },

    async purgeDeletedRows(time) {
      for (const { records } of users.values()) {
        for (const [key, { row, seq, purgeAt }] of records) {
          if (purgeAt !== null && purgeAt < time)
            records.set(key, { row: toTombstone(row), seq, purgeAt: null });
        }
      }
    },

    deleteSyncRows(userId) {
      users.delete(userId);
    },
  };
}
