import { cardTextFields, type CardFields, type CardText, type Sources } from '../../model/card';
import { toLookedUpCard, type LookedUpCard } from '../../model/cardFromLookup';
import type { LookupResult } from '../../model/lookup';
import { toTermKey } from '../../model/text';
import { isDeleted } from '../../sync/merge';
import type { Row } from '../../sync/row';
import { getRowsById } from '../storage/rowStore';
import type { Transaction } from '../storage/transaction';
import { dequeueCompletion, type Completion } from './completionQueue';

type TextField = keyof CardText;

/** The values of `lookedUp` for the fields that `canWrite` allows, with `sources` extended to match. */
export function pickLookedUpFields(
  lookedUp: LookedUpCard,
  { term = '', sources }: Partial<Pick<CardFields, 'term' | 'sources'>>,
  canWrite: (field: TextField) => boolean,
): (Partial<CardText> & { sources: Sources }) | null {
  // A lookup of "ran" returns the entry of "run", whose pronunciation is not the card's.
  const skippedFields = toTermKey(term) === toTermKey(lookedUp.term) ? ['term'] : ['term', 'phonetic'];
  const fields = cardTextFields.filter(
    (field) => !skippedFields.includes(field) && lookedUp[field].length > 0 && canWrite(field),
  );
  if (fields.length === 0) return null;
  const newOrigins = Object.entries(lookedUp.sources.origins).filter(([field]) =>
    fields.includes(field as TextField),
  );
  return {
    ...Object.fromEntries(fields.map((field) => [field, lookedUp[field]])),
    sources: {
      origins: { ...sources?.origins, ...Object.fromEntries(newOrigins) },
      credits: [...new Set([...(sources?.credits ?? []), ...lookedUp.sources.credits])],
    },
  };
}

function canWriteField(
  { fields, stamps }: Row<'card'>,
  { mode, request }: Completion,
  field: TextField,
): boolean {
  if (mode === 'fillEmpty') return fields.term === request.query && fields[field]?.length === 0;
  const isUnedited = (name: TextField) => stamps[name] === stamps.createdAt;
  return isUnedited('term') && isUnedited(field) && !(mode === 'keepMeaning' && field === 'meaning');
}

/** Applies a lookup's result to its card without overwriting anything that the learner wrote. */
export async function completeCard(
  transaction: Transaction,
  completion: Completion,
  result: LookupResult,
): Promise<void> {
  if (!(await dequeueCompletion(transaction, completion.cardId))) return;
  const row = (await getRowsById(transaction, 'card', [completion.cardId])).get(completion.cardId);
  if (!row || isDeleted(row) || result.meanings.length === 0) return;
  const fields: Partial<CardFields> | null = pickLookedUpFields(
    toLookedUpCard(result, completion.request),
    row.fields,
    (field) => canWriteField(row, completion, field),
  );
  if (fields) await transaction.update('card', [{ id: row.id, fields }]);
}
