import type { Moment } from '../schedule/studyDay';
import { STAMP_SUFFIX_LENGTH } from '../sync/stamp';
import { migrateDatabase } from './schema/migrate';
import type { Reader, SqlDatabase } from './storage/database';
import { getLocalState, setLocalState } from './storage/localState';
import { runInTransaction } from './storage/runInTransaction';
import { Transaction, type Topic } from './storage/transaction';

const CLOCK_OFFSET_KEY = 'clockOffsetMs';
/** A write that takes longer, such as an import, can leave a write-ahead log of hundreds of megabytes. */
const LONG_WRITE_MS = 500;

export interface CollectionDependencies {
  database: SqlDatabase;
  getMoment: () => Moment;
  createId: () => string;
}

export interface CollectionChange {
  topics: ReadonlySet<Topic>;
}

/**
 * One learner's data. `read` and `write` run one at a time, in call order, so `work` must use the
 * reader or transaction it is given: calling the collection from inside it would deadlock.
 */
export interface Collection {
  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Commits everything `work` wrote, or nothing if it throws. */
  write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** `offsetMs` is the server's time minus the device's. It applies to the stamps of later writes. */
  setClockOffset(offsetMs: number): Promise<void>;
  subscribe(listener: (change: CollectionChange) => void): () => void;
  close(): Promise<void>;
}

export async function openCollection({
  database,
  getMoment,
  createId,
}: CollectionDependencies): Promise<Collection> {
  // With synchronous = FULL, a commit survives power loss.
  await database.execute(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA cache_size = -40960;
    PRAGMA temp_store = MEMORY;
  `);
  await migrateDatabase(database);

  let clockOffsetMs = (await getLocalState<number>(database, CLOCK_OFFSET_KEY)) ?? 0;
  let queueTail: Promise<unknown> = Promise.resolve();
  const listeners = new Set<(change: CollectionChange) => void>();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  /** An app is killed without closing its database, and the next launch has to read the whole log. */
  function enqueueLogTruncation(): void {
    // A failed checkpoint, as on a full disk, leaves the log valid.
    enqueueTask(() => database.execute('PRAGMA wal_checkpoint(TRUNCATE)')).catch(() => undefined);
  }

  async function commitWork<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const moment = getMoment();
    const transaction = new Transaction({
      database,
      moment,
      createId,
      stampTime: moment.time + clockOffsetMs,
      stampSuffix: createId().slice(-STAMP_SUFFIX_LENGTH),
    });
    const result = await runInTransaction(database, () => work(transaction)).finally(() => {
      if (getMoment().time - moment.time > LONG_WRITE_MS) enqueueLogTruncation();
    });
    if (transaction.changedTopics.size > 0) {
      const change = { topics: transaction.changedTopics };
      for (const listener of listeners) listener(change);
    }
    return result;
  }

  return {
    read: (work) => enqueueTask(() => work({ query: database.query, moment: getMoment() })),
    write: (work) => enqueueTask(() => commitWork(work)),
    setClockOffset: (offsetMs) =>
      enqueueTask(async () => {
        if (offsetMs !== clockOffsetMs) await setLocalState(database, CLOCK_OFFSET_KEY, offsetMs);
        clockOffsetMs = offsetMs;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueTask(() => database.close()),
  };
}
