export type RowOutcome = 'added' | 'updated' | 'skipped' | 'failed';

/** Why a row did not simply become a card. `null` marks a notice that accompanies the row's outcome. */
export const outcomesByReason = {
  emptyTerm: 'failed',
  termTooLong: 'failed',
  /** An update by guid would give the card the term of another card. */
  termInUse: 'failed',
  alreadySaved: 'skipped',
  unchanged: 'skipped',
  repeatedRow: 'skipped',
  joined: 'updated',
  replaced: 'updated',
  movedToNotes: null,
  notesShortened: null,
  tagShortened: null,
} as const satisfies Record<string, RowOutcome | null>;

export type ReportReason = keyof typeof outcomesByReason;

export interface ReportEntry {
  row: number;
  reason: ReportReason;
  /** The row's term; for `tagShortened`, the shortened tag. */
  text: string;
  /** For `joined` and `repeatedRow`, the earlier row with the same term. */
  firstRow?: number;
}

export function countOutcome(entries: readonly ReportEntry[], outcome: RowOutcome): number {
  return entries.filter((entry) => outcomesByReason[entry.reason] === outcome).length;
}

/** Failures come first, because they need the learner's attention. */
export function compareEntries(a: ReportEntry, b: ReportEntry): number {
  const getRank = (entry: ReportEntry) => (outcomesByReason[entry.reason] === 'failed' ? 0 : 1);
  return getRank(a) - getRank(b) || a.row - b.row;
}
