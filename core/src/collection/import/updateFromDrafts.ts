import { dequal } from 'dequal/lite';
import { cardTextFields, type Card, type CardText } from '../../model/card';
import { joinCardText } from '../../model/joinCardText';
import { toCardTagId } from '../../model/tag';
import { toTermKey } from '../../model/text';
import { findCardsByTerm, getCards } from '../cards';
import type { RowPatch, Transaction } from '../storage/transaction';
import { listTagLinks, setTagLinks, type TagLink } from '../tags';
import type { NormalizedDraft } from './cardDraft';
import type { TagLinker } from './draftTags';
import type { ReportEntry } from './importReport';

/**
 * An empty field of the draft is no change, so a file with fewer columns erases nothing. Neither is an Anki
 * note's field that the card already contains, so text that was joined to the card stays.
 */
function findTextChanges(card: Card, { text, ankiGuid }: NormalizedDraft): Partial<CardText> {
  const joinedText = ankiGuid ? { ...joinCardText(card, text), term: text.term } : text;
  const changedFields = cardTextFields.filter(
    (field) => text[field].length > 0 && !dequal(joinedText[field], card[field]),
  );
  return Object.fromEntries(changedFields.map((field) => [field, text[field]]));
}

async function isTermInUse(transaction: Transaction, card: Card, term: string): Promise<boolean> {
  if (toTermKey(term) === toTermKey(card.term)) return false;
  return (await findCardsByTerm(transaction, card.wordbookId, term)).length > 0;
}

/** Replaces the text of saved cards and adds tags to them. Their schedules and reviews stay as they are. */
export async function updateFromDrafts(
  transaction: Transaction,
  matches: readonly [draft: NormalizedDraft, cardId: string][],
  listLinks: TagLinker,
): Promise<ReportEntry[]> {
  const cardIds = matches.map(([, cardId]) => cardId);
  const cardsById = new Map((await getCards(transaction, cardIds)).map((card) => [card.id, card]));
  const savedLinks = await listTagLinks(transaction, cardIds);
  const savedLinkIds = new Set(savedLinks.map(({ cardId, tagId }) => toCardTagId(cardId, tagId)));

  const entries: ReportEntry[] = [];
  const patches: RowPatch<'card'>[] = [];
  const newLinks: TagLink[] = [];
  for (const [draft, id] of matches) {
    const card = cardsById.get(id);
    if (!card) throw new Error(`Matched card ${id} does not exist`);
    const entry = { row: draft.row, text: draft.text.term };
    if (await isTermInUse(transaction, card, draft.text.term)) {
      entries.push({ ...entry, reason: 'termInUse' });
      continue;
    }
    const fields = findTextChanges(card, draft);
    const hasTextChanges = Object.keys(fields).length > 0;
    const links = listLinks(id, draft).filter(({ tagId }) => !savedLinkIds.has(toCardTagId(id, tagId)));
    if (hasTextChanges) patches.push({ id, fields });
    newLinks.push(...links);
    entries.push({ ...entry, reason: hasTextChanges || links.length > 0 ? 'replaced' : 'unchanged' });
  }
  await transaction.update('card', patches);
  await setTagLinks(transaction, newLinks, true);
  return entries;
}
