import { toCardTagId } from '../../model/tag';
import type { NewRow, Transaction } from '../storage/transaction';
import type { NormalizedDraft } from './cardDraft';
import type { TagLinker } from './draftTags';
import { toImportedReview } from './normalizeHistory';

/** Inserts one card per draft, with its tag links and reviews. */
export async function insertDrafts(
  transaction: Transaction,
  wordbookId: string,
  drafts: readonly NormalizedDraft[],
  listLinks: TagLinker,
): Promise<void> {
  const cards: NewRow<'card'>[] = [];
  const links: NewRow<'cardTag'>[] = [];
  const logs: NewRow<'reviewLog'>[] = [];
  for (const draft of drafts) {
    const id = transaction.createId();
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
      schedule: draft.schedule,
      ...draft.text,
    };
    cards.push({ id, fields });
    for (const { tagId } of listLinks(id, draft)) {
      links.push({ id: toCardTagId(id, tagId), fields: { linked: true } });
    }
    for (const review of draft.reviews) {
      logs.push({
        id: transaction.createId(),
        fields: { review: toImportedReview(review, id), undone: false },
      });
    }
  }
  await transaction.insert('card', cards);
  await transaction.insert('cardTag', links);
  await transaction.insert('reviewLog', logs);
}
