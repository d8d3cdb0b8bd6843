import { defaultSettings, SETTINGS_ID, settingsSchema, type Settings } from '../model/settings';
import type { Reader } from './storage/database';
import { insertRows, selectRows } from './storage/rowStore';
import type { Transaction } from './storage/transaction';

export async function getSettings(reader: Reader): Promise<Settings> {
  const [row] = await selectRows(reader, 'settings', '');
  return { ...defaultSettings, ...row?.fields };
}

export async function updateSettings(transaction: Transaction, changes: Partial<Settings>): Promise<void> {
  const fields = settingsSchema.partial().parse(changes);
  const [row] = await selectRows(transaction, 'settings', '');
  if (!row) {
    // Defaults are never stamped, so that they cannot overwrite a value chosen on another device.
    await insertRows(transaction, 'settings', [
      { kind: 'settings', id: SETTINGS_ID, fields: {}, stamps: {}, deletedStamps: null, pendingWrites: 0 },
    ]);
  }
  await transaction.update('settings', [{ id: SETTINGS_ID, fields }]);
}
