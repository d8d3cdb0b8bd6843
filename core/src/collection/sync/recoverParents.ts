import { defaultSettings } from '../../model/settings';
import type { Fields } from '../../sync/row';
import { createStamp, getHighestStamp, LOWEST_STAMP } from '../../sync/stamp';
import { createUniformStamps } from '../../sync/stampEncoding';
import type { StoredRow } from '../storage/rowCodec';
import { getRowsById, updateRows } from '../storage/rowStore';
import type { Transaction } from '../storage/transaction';
import { findDeletedParentsInUse } from '../trash';

const parentKinds = ['wordbook', 'tag'] as const;
type ParentKind = (typeof parentKinds)[number];

const RECOVERED_NAME = 'Recovered';

/** Replace purged fields. They get the lowest stamp, so the real values win if any device still has them. */
const fallbackFields: { [Kind in ParentKind]: Fields<Kind> } = {
  wordbook: {
    name: RECOVERED_NAME,
    sourceLang: defaultSettings.defaultSourceLang,
    targetLang: defaultSettings.nativeLang,
    subject: '',
    practiceMode: 'flashcard',
    examPlan: null,
    createdAt: 0,
    lastUsedAt: 0,
    restored: true,
  },
  tag: { name: RECOVERED_NAME, color: 'blue', restored: true },
};

function recoverRow(kind: ParentKind, row: StoredRow): StoredRow {
  // The stamp depends on neither clock nor device, so devices that recover the same row write the same data.
  const restoredStamp = createStamp(0, '', getHighestStamp(row));
  return {
    ...row,
    fields: { ...fallbackFields[kind], ...row.fields, restored: true },
    stamps: { ...createUniformStamps(kind, LOWEST_STAMP), ...row.stamps, restored: restoredStamp },
    pendingWrites: row.pendingWrites + 1,
  };
}

/** Undeletes the wordbooks and tags that live cards use. Valid only once the last page has been pulled. */
export async function recoverParents(transaction: Transaction): Promise<void> {
  const idsByKind = await findDeletedParentsInUse(transaction);
  for (const kind of parentKinds) {
    const rows = await getRowsById(transaction, kind, idsByKind[kind]);
    const changes = Array.from(rows.values(), (before) => ({ before, after: recoverRow(kind, before) }));
    await updateRows(transaction, kind, changes);
    if (changes.length > 0) transaction.markChanged(kind);
  }
}
