import { splitIntoChunks } from '../../model/arrays';
import type { Reader } from '../storage/database';
import { IN_JSON_ARRAY } from '../storage/rowStore';
import type { Operation, Transaction } from '../storage/transaction';
import { undoOperations } from '../undo';
import type { ReportEntry, RowOutcome } from './importReport';

const RETAINED_JOB_COUNT = 20;
const CARDS_PER_UNDO_BATCH = 1000;

/** What an Anki source holds that no card has a field for. */
export interface OmittedCounts {
  siblingSchedules: number;
  mediaFiles: number;
}

export interface ImportJob extends Record<RowOutcome, number> {
  id: string;
  fileName: string;
  createdAt: number;
  /** The sum of the four outcomes. */
  rowCount: number;
  reviewCount: number;
  /** Added cards that have no meaning. */
  bareWordCount: number;
  omitted: OmittedCounts;
  /** The target wordbooks. One that would have received no card is not created, and not listed. */
  wordbookIds: string[];
  isUndone: boolean;
}

/** Stores the job with the transaction's operations so far. */
export async function saveImportJob(
  transaction: Transaction,
  job: ImportJob,
  entries: readonly ReportEntry[],
): Promise<void> {
  await transaction.query('INSERT INTO import_jobs (id, job, entries, operations) VALUES (?, ?, ?, ?)', [
    job.id,
    JSON.stringify(job),
    JSON.stringify(entries),
    JSON.stringify(transaction.operations),
  ]);
  await transaction.query('DELETE FROM import_jobs WHERE sequence <= last_insert_rowid() - ?', [
    RETAINED_JOB_COUNT,
  ]);
  transaction.markChanged('importJob');
}

/** Latest first. */
export async function listImportJobs(reader: Reader): Promise<ImportJob[]> {
  const rows = await reader.query<{ job: string }>('SELECT job FROM import_jobs ORDER BY sequence DESC');
  return rows.map((row) => JSON.parse(row.job) as ImportJob);
}

async function readJobList<Item>(reader: Reader, id: string, column: 'entries' | 'operations') {
  const sql = `SELECT ${column} AS list FROM import_jobs WHERE id = ?`;
  const [row] = await reader.query<{ list: string }>(sql, [id]);
  return JSON.parse(row?.list ?? '[]') as Item[];
}

/** Failures first, then in row order. */
export function listReportEntries(reader: Reader, jobId: string): Promise<ReportEntry[]> {
  return readJobList<ReportEntry>(reader, jobId, 'entries');
}

function getInsertedCardIds(operations: Operation[]): string[] {
  return operations.flatMap((operation) =>
    operation.type === 'insert' && operation.kind === 'card' ? operation.ids : [],
  );
}

export async function listAddedCardIds(reader: Reader, jobId: string): Promise<string[]> {
  return getInsertedCardIds(await readJobList<Operation>(reader, jobId, 'operations'));
}

/** The job's added cards that still have no meaning. */
export async function listBareCardIds(reader: Reader, jobId: string): Promise<string[]> {
  const cards = await reader.query<{ id: string }>(
    `SELECT id FROM cards WHERE id ${IN_JSON_ARRAY} AND meaning = '' AND deleted_at IS NULL ORDER BY position`,
    [JSON.stringify(await listAddedCardIds(reader, jobId))],
  );
  return cards.map((card) => card.id);
}

/** Deletes the added cards and reverts the updates. Undoing a job twice has no further effect. */
export async function undoImport(transaction: Transaction, jobId: string): Promise<void> {
  const operations = await readJobList<Operation>(transaction, jobId, 'operations');
  for (const cardIds of splitIntoChunks(getInsertedCardIds(operations), CARDS_PER_UNDO_BATCH)) {
    const logs = await transaction.query<{ id: string }>(
      `SELECT id FROM review_logs WHERE card_id ${IN_JSON_ARRAY} AND imported = 1`,
      [JSON.stringify(cardIds)],
    );
    await transaction.update(
      'reviewLog',
      logs.map(({ id }) => ({ id, fields: { undone: true } })),
    );
  }
  await undoOperations(transaction, operations);
  await transaction.query(
    `UPDATE import_jobs SET job = json_set(job, '$.isUndone', json('true')), operations = '[]' WHERE id = ?`,
    [jobId],
  );
  transaction.markChanged('importJob');
}
