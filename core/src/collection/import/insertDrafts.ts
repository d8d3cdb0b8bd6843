import { toCardTagId } from '../../model/tag';
import type { NewRow, Transaction } from '../storage/transaction';
import type { NormalizedDraft } from './cardDraft';
import type { TagLinker } from './draftTags';
import { normalizeSchedule, toImportedReview } from './normalizeHistory';

/** Small enough that a batch is collected as short-lived garbage. */
const REVIEWS_PER_BATCH = 900;
const COUNTER_DIGITS = 2;
const counterSuffixes = Array.from({ length: 16 ** COUNTER_DIGITS }, (_, count) =>
  count.toString(16).padStart(COUNTER_DIGITS, '0'),
);

/** Derives 256 ascending ids from each random one, which is faster both to generate and to index. */
function createIdSequence(createId: () => string): () => string {
  let prefix = '';
  let count = 0;
  return () => {
    const index = count++ % counterSuffixes.length;
    if (index === 0) prefix = createId().slice(0, -COUNTER_DIGITS);
    return prefix + counterSuffixes[index];
  };
}

/**
 * Inserts one card per draft, with its tag links and reviews. Returns the number of reviews. Only the cards
 * are recorded for undo: `undoImport` finds the reviews by card, and a deleted card's links have no effect.
 */
export async function insertDrafts(
  transaction: Transaction,
  wordbookId: string,
  drafts: readonly NormalizedDraft[],
  listLinks: TagLinker,
): Promise<number> {
  const createLogId = createIdSequence(transaction.createId);
  const cards: NewRow<'card'>[] = [];
  const links: NewRow<'cardTag'>[] = [];
  const logs: NewRow<'reviewLog'>[] = [];
  let reviewCount = 0;
  for (const draft of drafts) {
    const id = transaction.createId();
    const { schedule, reviews } = draft.loadHistory();
    const fields = {
      wordbookId,
      sourceLang: draft.sourceLang,
      targetLang: draft.targetLang,
      sources: draft.sources,
      suspended: draft.suspended,
      createdAt: transaction.moment.time,
      position: draft.position,
      ankiGuid: draft.ankiGuid,
      restored: false,
      schedule: normalizeSchedule(schedule),
    };
    cards.push({ id, fields: Object.assign(fields, draft.text) });
    for (const { tagId } of listLinks(id, draft)) {
      links.push({ id: toCardTagId(id, tagId), fields: { linked: true } });
    }
    for (const review of reviews) {
      logs.push({ id: createLogId(), fields: { review: toImportedReview(review, id), undone: false } });
    }
    reviewCount += reviews.length;
    if (logs.length >= REVIEWS_PER_BATCH) await transaction.insertWithoutUndo('reviewLog', logs.splice(0));
  }
  await transaction.insert('card', cards);
  await transaction.insertWithoutUndo('cardTag', links);
  await transaction.insertWithoutUndo('reviewLog', logs);
  return reviewCount;
}
