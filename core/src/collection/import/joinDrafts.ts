import { dequal } from 'dequal/lite';
import { joinCardText } from '../../model/joinCardText';
import type { DraftReview, NormalizedDraft } from './cardDraft';
import type { ReportEntry } from './importReport';
import { truncateNotes } from './normalizeText';

function toSiblingReview(review: DraftReview): DraftReview {
  return { ...review, mode: 'sibling', stability: null };
}

/** A schedule without a history still ranks above a new card. */
function getLastStudyTime({ schedule }: NormalizedDraft): number {
  return schedule.state === 'new' ? -1 : (schedule.lastReviewedAt ?? 0);
}

/** Joins two rows that share a term key. The more recently reviewed one supplies the schedule. */
export function joinDrafts(
  first: NormalizedDraft,
  next: NormalizedDraft,
  entries: ReportEntry[],
): NormalizedDraft {
  const entry = { row: next.row, text: next.text.term };
  const text = truncateNotes(joinCardText(first.text, next.text), (reason) =>
    entries.push({ ...entry, reason }),
  );
  const tags = [...new Set([...first.tags, ...next.tags])];
  const isNextLater = getLastStudyTime(next) > getLastStudyTime(first);
  const [scheduled, other] = isNextLater ? [next, first] : [first, next];
  const isRepeat =
    dequal(text, first.text) &&
    next.tags.every((tag) => first.tags.includes(tag)) &&
    next.reviews.length === 0 &&
    !isNextLater;
  entries.push({ ...entry, reason: isRepeat ? 'repeatedRow' : 'joined', firstRow: first.row });
  return {
    ...first,
    text,
    tags,
    schedule: scheduled.schedule,
    suspended: first.suspended && next.suspended,
    reviews: [...scheduled.reviews, ...other.reviews.map(toSiblingReview)],
  };
}
