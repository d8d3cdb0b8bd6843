import { AUTO_LANGUAGE } from '../../model/languages';
import { limits } from '../../model/limits';
import type { LookupRequest, LookupResult } from '../../model/lookup';
import { collapseWhitespace } from '../../model/text';
import type { Reader, SqlValue } from '../storage/database';
import type { Transaction } from '../storage/transaction';

const MAX_CACHED_LOOKUPS = 5000;

export interface StoredLookup {
  key: string;
  request: LookupRequest;
  /** Null while the lookup waits for a connection. */
  result: LookupResult | null;
}

/** Case is kept, because it can change the word: "Essen" and "essen". */
function toLookupKey({
  query,
  sourceLang,
  targetLang,
  subject = '',
  sentence = '',
  reading = '',
}: LookupRequest): string {
  return JSON.stringify([
    collapseWhitespace(query.normalize('NFKC')),
    sourceLang,
    targetLang,
    subject,
    sentence,
    reading,
  ]);
}

async function selectLookups(
  reader: Reader,
  clauses: string,
  parameters: SqlValue[],
): Promise<StoredLookup[]> {
  const rows = await reader.query<{ key: string; request: string; result: string | null }>(
    `SELECT key, request, result FROM lookups ${clauses}`,
    parameters,
  );
  return rows.map(({ key, request, result }) => ({
    key,
    request: JSON.parse(request) as LookupRequest,
    result: result === null ? null : (JSON.parse(result) as LookupResult),
  }));
}

/** Also matches a lookup made with `auto` that the server resolved to the requested source language. */
export async function findStoredLookup(reader: Reader, request: LookupRequest): Promise<StoredLookup | null> {
  const [lookup] = await selectLookups(
    reader,
    "WHERE key = ? OR (key = ? AND result ->> 'sourceLang' = ?) ORDER BY result IS NULL",
    [toLookupKey(request), toLookupKey({ ...request, sourceLang: AUTO_LANGUAGE }), request.sourceLang],
  );
  return lookup ?? null;
}

export function listRecentLookups(reader: Reader): Promise<StoredLookup[]> {
  return selectLookups(reader, 'ORDER BY looked_up_at DESC, rowid DESC LIMIT ?', [limits.recentLookupCount]);
}

export function listWaitingLookups(reader: Reader): Promise<StoredLookup[]> {
  return selectLookups(reader, 'WHERE result IS NULL ORDER BY looked_up_at', []);
}

/** Puts the lookup at the top of the recent list. */
export async function recordLookup(
  transaction: Transaction,
  request: LookupRequest,
  result: LookupResult | null,
): Promise<void> {
  await transaction.query(
    'INSERT OR REPLACE INTO lookups (key, request, result, looked_up_at) VALUES (?, ?, ?, ?)',
    [
      toLookupKey(request),
      JSON.stringify(request),
      result && JSON.stringify(result),
      transaction.moment.time,
    ],
  );
  await transaction.query(
    'DELETE FROM lookups WHERE rowid IN (SELECT rowid FROM lookups ORDER BY looked_up_at DESC LIMIT -1 OFFSET ?)',
    [MAX_CACHED_LOOKUPS],
  );
  transaction.markChanged('lookup');
}

/** Stores the result of a recorded lookup without reordering the recent list. */
export async function storeLookupResult(
  transaction: Transaction,
  key: string,
  result: LookupResult,
): Promise<void> {
  await transaction.query('UPDATE lookups SET result = ? WHERE key = ?', [JSON.stringify(result), key]);
  transaction.markChanged('lookup');
}
