import { dequal } from 'dequal/lite';
import { isDeletableKind, type RowKind } from '../sync/row';
import { getRowsById } from './storage/rowStore';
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
async function revertUpdate(transaction: Transaction, kind: RowKind, edits: FieldEdit[]): Promise<void> {
  const rowsById = await getRowsById(transaction, kind, [...new Set(edits.map((edit) => edit.id))]);
  const fieldsById = new Map<string, Record<string, unknown>>();
  for (const { id, field, before, after } of edits) {
    if (dequal(rowsById.get(id)?.fields[field], after))
      fieldsById.set(id, { ...fieldsById.get(id), [field]: before });
  }
  await transaction.update(
    kind,
    Array.from(fieldsById, ([id, fields]) => ({ id, fields })),
  );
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
