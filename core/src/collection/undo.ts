import { dequal } from 'dequal/lite';
import { groupBy } from '../model/arrays';
import { isDeletableKind, type RowKind } from '../sync/row';
import type { FieldEdit, Operation, Transaction } from './storage/transaction';
import { restoreParentsInUse } from './trash';

async function revertInsert(transaction: Transaction, kind: RowKind, ids: string[]): Promise<void> {
  if (isDeletableKind(kind)) await transaction.delete(kind, ids);
  if (kind === 'cardTag')
    await transaction.update(
      kind,
      ids.map((id) => ({ id, fields: { linked: false } })),
    );
  if (kind === 'reviewLog')
    await transaction.update(
      kind,
      ids.map((id) => ({ id, fields: { undone: true } })),
    );
}

/** A field that has been edited again since keeps its newer value. */
function revertUpdate(transaction: Transaction, kind: RowKind, edits: FieldEdit[]): Promise<void> {
  const editsById = groupBy(edits, (edit) => edit.id);
  return transaction.updateEach(kind, [...editsById.keys()], (row) => {
    const values: Record<string, unknown> = {};
    for (const { field, before, after } of editsById.get(row.id) ?? []) {
      if (dequal(row.fields[field], after)) values[field] = before;
    }
    return values;
  });
}

/** Applies the inverse of an earlier transaction's `operations` as new stamped writes, so it syncs. */
export async function undoOperations(
  transaction: Transaction,
  operations: readonly Operation[],
): Promise<void> {
  for (const operation of [...operations].reverse()) {
    switch (operation.type) {
      case 'insert':
        await revertInsert(transaction, operation.kind, operation.ids);
        break;
      case 'update':
        await revertUpdate(transaction, operation.kind, operation.edits);
        break;
      case 'delete':
        await transaction.restore(operation.kind, operation.ids);
        break;
      case 'restore':
        await transaction.delete(operation.kind, operation.ids);
        break;
    }
  }
  await restoreParentsInUse(transaction);
}
