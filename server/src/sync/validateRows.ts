import { mergeRows } from '@flashcard/core/sync/merge';
import { parseWireRow } from '@flashcard/core/sync/parseWireRow';
import type { Rejection, RejectionReason } from '@flashcard/core/sync/protocol';
import { rowKinds, type Row } from '@flashcard/core/sync/row';
import type { WireRows } from '@flashcard/core/sync/wireRow';
import { ZodError } from 'zod';

function getRejectionReason(error: unknown): RejectionReason {
  const issue = error instanceof ZodError ? error.issues[0] : undefined;
  if (issue?.code === 'too_big' && ['string', 'array'].includes(issue.origin)) return 'tooLong';
  // The only refinement in the field schemas is `isStorableText`.
  return issue?.code === 'custom' ? 'invalidCharacters' : 'invalidValue';
}

/** Validates each row separately, so that one invalid row cannot block a queue, and merges repeated ids. */
export function validateRows(wireRows: WireRows): { rows: Row[]; rejected: Rejection[] } {
  const rows: Row[] = [];
  const rejected: Rejection[] = [];
  for (const kind of rowKinds) {
    const rowsById = new Map<string, Row>();
    for (const wireRow of wireRows[kind] ?? []) {
      try {
        const row = parseWireRow(kind, wireRow);
        const earlierRow = rowsById.get(row.id);
        rowsById.set(row.id, earlierRow ? mergeRows(earlierRow, row) : row);
      } catch (error) {
        rejected.push({ kind, id: wireRow[0], reason: getRejectionReason(error) });
      }
    }
    rows.push(...rowsById.values());
  }
  return { rows, rejected };
}
