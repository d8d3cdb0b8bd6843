import { rowKinds, type RowKind } from '../../sync/row';
import type { Collection } from '../collection';
import { queryCount, type Reader } from '../storage/database';
import { selectRows } from '../storage/rowStore';
import type { Topic, Transaction } from '../storage/transaction';
import { demoteGuestSettings } from './guestSettings';
import { mergeIncomingRows } from './mergeIncomingRows';

const ROWS_PER_TRANSACTION = 2000;

/** Unsynced tables whose records follow the guest's rows into the account. */
const LOCAL_TABLES: { name: string; topic: Topic }[] = [
  { name: 'lookups', topic: 'lookup' },
  { name: 'card_completions', topic: 'completion' },
];

export async function countGuestRows(reader: Reader): Promise<{ cardCount: number; wordbookCount: number }> {
  return {
    cardCount: await queryCount(reader, 'SELECT count(*) AS count FROM cards WHERE deleted_at IS NULL'),
    wordbookCount: await queryCount(
      reader,
      'SELECT count(*) AS count FROM wordbooks WHERE deleted_at IS NULL',
    ),
  };
}

async function copyRows(guest: Reader, account: Collection, kind: RowKind): Promise<void> {
  let lastId = '';
  for (;;) {
    const rows = await selectRows(guest, kind, 'WHERE id > ? ORDER BY id LIMIT ?', [
      lastId,
      ROWS_PER_TRANSACTION,
    ]);
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    const incomingRows = kind === 'settings' ? rows.map(demoteGuestSettings) : rows;
    await account.write((transaction) => mergeIncomingRows(transaction, kind, incomingRows, 'guest'));
    lastId = lastRow.id;
  }
}

async function copyLocalTables(guest: Reader, account: Collection): Promise<void> {
  for (const { name, topic } of LOCAL_TABLES) {
    const records = await guest.query(`SELECT * FROM ${name}`);
    if (!records[0]) continue;
    const columns = Object.keys(records[0]);
    const values = columns.map((column) => `value ->> '${column}'`);
    await account.write(async (transaction) => {
      await transaction.query(
        `INSERT OR IGNORE INTO ${name} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM json_each(?)`,
        [JSON.stringify(records)],
      );
      transaction.markChanged(topic);
    });
  }
}

async function clearTables(transaction: Transaction): Promise<void> {
  const tables = await transaction.query<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name <> 'local_state'",
  );
  for (const { name } of tables) await transaction.query(`DELETE FROM ${name}`);
  for (const topic of [...rowKinds, 'lookup', 'completion', 'importJob'] as const) {
    transaction.markChanged(topic);
  }
}

/**
 * Copies the guest's rows and lookups into `account`, then empties `guest`. One guest transaction spans
 * both steps, so no write falls between them, and an interrupted move leaves `guest` intact to be repeated.
 */
export function moveGuestRows(guest: Collection, account: Collection): Promise<void> {
  return guest.write(async (guestTransaction) => {
    for (const kind of rowKinds) await copyRows(guestTransaction, account, kind);
    await copyLocalTables(guestTransaction, account);
    await clearTables(guestTransaction);
  });
}

/** For a sign-in that leaves the guest's words behind. The account's own settings still win. */
export function copyGuestSettings(guest: Collection, account: Collection): Promise<void> {
  return guest.read((reader) => copyRows(reader, account, 'settings'));
}
