import { dequal } from 'dequal/lite';
import { splitIntoChunks } from '../../model/arrays';
import type { Moment } from '../../schedule/studyDay';
import { createFieldStamp } from '../../sync/conflicts';
import { isDeleted, markDeleted } from '../../sync/merge';
import type { DeletableKind, Fields, Row, RowKind } from '../../sync/row';
import { createStamp, getHighestStamp, type Stamp } from '../../sync/stamp';
import { createUniformStamps } from '../../sync/stampEncoding';
import type { Reader, SqlDatabase } from './database';
import type { StoredRow } from './rowCodec';
import { getRowsById, insertRows, updateRows, type RowChange } from './rowStore';

/** Bounds the rows in memory, and the time for which a bulk edit holds the interface thread. */
const ROWS_PER_BATCH = 500;

/** What a subscriber can watch: a kind of synced row, or a device-local table. */
export type Topic = RowKind | 'lookup' | 'completion' | 'importJob' | 'syncState' | 'earlierVersion';

export interface NewRow<Kind extends RowKind> {
  id: string;
  fields: Fields<Kind>;
}

export interface RowPatch<Kind extends RowKind> {
  id: string;
  fields: Partial<Fields<Kind>>;
}

export interface FieldEdit {
  id: string;
  field: string;
  before: unknown;
  after: unknown;
}

/** A JSON-serializable record of one write, from which `undoOperations` derives its inverse. */
export type Operation =
  | { type: 'insert'; kind: RowKind; ids: string[] }
  | { type: 'update'; kind: RowKind; edits: FieldEdit[] }
  | { type: 'delete' | 'restore'; kind: DeletableKind; ids: string[] };

interface TransactionContext {
  database: SqlDatabase;
  moment: Moment;
  createId: () => string;
  /** Device time corrected by the last known offset to the server's clock. */
  stampTime: number;
  stampSuffix: string;
}

/** The only way to change synced rows: it stamps the fields, flags the rows pending and records undo. */
export class Transaction implements Reader {
  readonly query: Reader['query'];
  readonly moment: Moment;
  readonly createId: () => string;
  readonly operations: Operation[] = [];
  readonly changedTopics = new Set<Topic>();

  constructor(private readonly context: TransactionContext) {
    this.query = context.database.query;
    this.moment = context.moment;
    this.createId = context.createId;
  }

  /** Reports a write made with `query` or the row store, so that subscribers are told of it. */
  markChanged(topic: Topic): void {
    this.changedTopics.add(topic);
  }

  async insert<Kind extends RowKind>(kind: Kind, newRows: NewRow<Kind>[]): Promise<void> {
    await this.insertWithoutUndo(kind, newRows);
    if (newRows.length > 0) this.recordOperation({ type: 'insert', kind, ids: newRows.map((row) => row.id) });
  }

  /** For bulk inserts whose ids would take too much memory as an operation. */
  async insertWithoutUndo<Kind extends RowKind>(kind: Kind, newRows: NewRow<Kind>[]): Promise<void> {
    if (newRows.length === 0) return;
    const stamps = createUniformStamps(kind, this.createStampAfter());
    const rows = newRows.map(({ id, fields }) => ({
      kind,
      id,
      fields,
      stamps,
      deletedStamps: null,
      pendingWrites: 1,
    }));
    await insertRows(this, kind, rows);
    this.markChanged(kind);
  }

  /** Stamps only the fields whose value changes. Ids that match no row are ignored. */
  update<Kind extends RowKind>(kind: Kind, patches: RowPatch<Kind>[]): Promise<void> {
    const patchesById = new Map(patches.map(({ id, fields }) => [id, fields]));
    return this.updateEach(kind, [...patchesById.keys()], (row) => patchesById.get(row.id) ?? {});
  }

  /** Like `update`, for values that depend on the stored row. */
  async updateEach<Kind extends RowKind>(
    kind: Kind,
    ids: readonly string[],
    getValues: (row: Row<Kind>) => Partial<Fields<Kind>>,
  ): Promise<void> {
    const edits: FieldEdit[] = [];
    await this.transformRows(kind, ids, (row) => {
      const changed = Object.entries(getValues(row)).filter(
        ([field, value]) => value !== undefined && !dequal(value, row.fields[field]),
      );
      if (changed.length === 0 || isPurged(row)) return null;
      edits.push(
        ...changed.map(([field, after]) => ({ id: row.id, field, before: row.fields[field], after })),
      );
      return this.stampFields(row, Object.fromEntries(changed));
    });
    if (edits.length > 0) this.recordOperation({ type: 'update', kind, edits });
  }

  async delete(kind: DeletableKind, ids: readonly string[]): Promise<void> {
    const deletedAt = this.createStampAfter();
    const deletedIds = await this.transformRows(kind, ids, (row) =>
      isDeleted(row) ? null : markDeleted(row, deletedAt),
    );
    if (deletedIds.length > 0) this.recordOperation({ type: 'delete', kind, ids: deletedIds });
  }

  async restore(kind: DeletableKind, ids: readonly string[]): Promise<void> {
    const restoredIds = await this.transformRows(kind, ids, (row) =>
      isDeleted(row) && !isPurged(row) ? this.stampFields(row, { restored: true }) : null,
    );
    if (restoredIds.length > 0) this.recordOperation({ type: 'restore', kind, ids: restoredIds });
  }

  private createStampAfter(previous?: Stamp): Stamp {
    return createStamp(this.context.stampTime, this.context.stampSuffix, previous);
  }

  private stampFields(row: Row, values: Record<string, unknown>): Row {
    const stamp = this.createStampAfter(getHighestStamp(row));
    const stamps = Object.fromEntries(
      Object.keys(values).map((field) => [field, createFieldStamp(row, field, stamp)]),
    );
    return { ...row, fields: { ...row.fields, ...values }, stamps: { ...row.stamps, ...stamps } };
  }

  /** `transform` returns null to leave a row as it is. Returns the ids of the rows written. */
  private async transformRows<Kind extends RowKind>(
    kind: Kind,
    ids: readonly string[],
    transform: (row: StoredRow<Kind>) => Row | null,
  ): Promise<string[]> {
    const writtenIds: string[] = [];
    for (const batchIds of splitIntoChunks(ids, ROWS_PER_BATCH)) {
      const changes: RowChange[] = [];
      for (const before of (await getRowsById(this, kind, batchIds)).values()) {
        const after = transform(before);
        if (after) changes.push({ before, after: { ...after, pendingWrites: before.pendingWrites + 1 } });
      }
      await updateRows(this, kind, changes);
      writtenIds.push(...changes.map((change) => change.after.id));
    }
    return writtenIds;
  }

  private recordOperation(operation: Operation): void {
    this.operations.push(operation);
    this.markChanged(operation.kind);
  }
}

/** A purged row has no content, so a write to it would produce a live row with missing fields. */
function isPurged(row: Row): boolean {
  return row.deletedStamps !== null && row.stamps.restored === undefined;
}
