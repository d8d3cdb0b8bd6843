import { randomUUID } from 'node:crypto';
import { initialPosition, MAX_BATCH_ROWS } from '@flashcard/core/sync/protocol';
import { rowKinds, type Row } from '@flashcard/core/sync/row';
import { decodeWireRow, encodeWireRow, groupWireRows } from '@flashcard/core/sync/wireRow';
import { createHttpBackend, type Transport } from './httpBackend';
import { createInjectTransport } from './syncDevice';
import type { SyncServer } from './syncServer';

/** Pushes and pulls rows directly, with no collection. */
export function createRowClient(transport: Transport) {
  const backend = createHttpBackend(transport);

  function push(rows: Row[], position = initialPosition) {
    const wireRows = rows.map((row) => ({ kind: row.kind, wireRow: encodeWireRow(row) }));
    return backend.push({ ...position, rows: groupWireRows(wireRows) });
  }

  async function pull(position = initialPosition, limit = MAX_BATCH_ROWS) {
    const page = await backend.pull({ ...position, limit });
    const rows = rowKinds.flatMap(
      (kind): Row[] => page.rows[kind]?.map((row) => decodeWireRow(kind, row)) ?? [],
    );
    return { ...page, rows };
  }

  async function pullAllRows(position = initialPosition, limit = MAX_BATCH_ROWS): Promise<Row[]> {
    const { rows, next, remaining } = await pull(position, limit);
    return remaining === 0 ? rows : [...rows, ...(await pullAllRows(next, limit))];
  }

  return { transport, backend, push, pull, pullAllRows };
}

/** Without `subject`, the client belongs to a new account. */
export function connectRowClient({ server }: SyncServer, subject: string = randomUUID()) {
  return createRowClient(createInjectTransport(server, subject));
}
