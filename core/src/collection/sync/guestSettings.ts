import type { Row } from '../../sync/row';
import { createStamp, LOWEST_STAMP, STAMP_SUFFIX_LENGTH, type Stamp } from '../../sync/stamp';
import { selectRows, updateRows } from '../storage/rowStore';
import type { Transaction } from '../storage/transaction';

function restampFields(row: Row, fields: string[], stamp: Stamp): Row {
  return { ...row, stamps: { ...row.stamps, ...Object.fromEntries(fields.map((field) => [field, stamp])) } };
}

/** Gives a guest's settings the lowest stamp, so that every value the account has replaces them. */
export function demoteGuestSettings(settingsRow: Row): Row {
  return restampFields(settingsRow, Object.keys(settingsRow.stamps), LOWEST_STAMP);
}

/**
 * Guest settings that a complete pull did not replace become the account's. Their new stamp beats a
 * later guest's settings and loses to any edit.
 */
export async function promoteGuestSettings(transaction: Transaction): Promise<void> {
  const [before] = await selectRows(transaction, 'settings', '');
  if (!before) return;
  const guestFields = Object.keys(before.stamps).filter((field) => before.stamps[field] === LOWEST_STAMP);
  if (guestFields.length === 0) return;
  const stamp = createStamp(0, transaction.createId().slice(-STAMP_SUFFIX_LENGTH));
  const after = { ...restampFields(before, guestFields, stamp), pendingWrites: before.pendingWrites + 1 };
  await updateRows(transaction, 'settings', [{ before, after }]);
}
