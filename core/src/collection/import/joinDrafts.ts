import { dequal } from 'dequal/lite';
import { joinCardText } from '../../model/joinCardText';
import type { DraftHistory, DraftReview, NormalizedDraft } from './cardDraft';
import type { ReportEntry } from './importReport';
import { truncateNotes } from './normalizeText';

function toSiblingReview(review: DraftReview): DraftReview {
  return { ...review, mode: 'sibling', stability: null };
}

/** A schedule without reviews still ranks above a new card. */
function getLastStudyTime({ schedule }: DraftHistory): number {
  return schedule.state === 'new' ? -1 : (schedule.lastReviewedAt ?? 0);
}

/** The more recently studied history supplies the schedule. */
function joinHistories(first: DraftHistory, next: DraftHistory): DraftHistory {
  const [later, earlier] = getLastStudyTime(next) > getLastStudyTime(first) ? [next, first] : [first, next];
  return { schedule: later.schedule, reviews: [...later.reviews, ...earlier.reviews.map(toSiblingReview)] };
}

/** Joins two rows that share a term key, and reports the second one. */
export function joinDrafts(
  first: NormalizedDraft,
  next: NormalizedDraft,
  entries: ReportEntry[],
): NormalizedDraft {
  const entry = { row: next.row, text: next.text.term };
  const text = truncateNotes(joinCardText(first.text, next.text), (reason) =>
    entries.push({ ...entry, reason }),
  );
  const newTags = next.tags.filter((tag) => !first.tags.includes(tag));
  const nextHistory = next.loadHistory();
  const hasHistory = nextHistory.schedule.state !== 'new' || nextHistory.reviews.length > 0;
  const isRepeat = dequal(text, first.text) && newTags.length === 0 && !hasHistory;
  entries.push({ ...entry, reason: isRepeat ? 'repeatedRow' : 'joined', firstRow: first.row });

  const history = joinHistories(first.loadHistory(), nextHistory);
  return {
    ...first,
    text,
    tags: [...first.tags, ...newTags],
    suspended: first.suspended && next.suspended,
    loadHistory: () => history,
  };
}
