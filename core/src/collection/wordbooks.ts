import {
  wordbookFieldsSchema,
  wordbookFormSchema,
  type Wordbook,
  type WordbookFields,
  type WordbookForm,
} from '../model/wordbook';
import { listCardIds } from './cardList';
import { addDisplayNames, assertNameAvailable, type DisplayName } from './displayNames';
import { CollectionError } from './errors';
import type { Reader } from './storage/database';
import { selectEntities } from './storage/rowStore';
import type { Transaction } from './storage/transaction';

export type ListedWordbook = Wordbook & DisplayName;

/** Most recently used first. */
export async function listWordbooks(reader: Reader): Promise<ListedWordbook[]> {
  const wordbooks = await selectEntities(reader, 'wordbook', 'WHERE deleted_at IS NULL ORDER BY id');
  return addDisplayNames(wordbooks).sort((a, b) => b.lastUsedAt - a.lastUsedAt);
}

export async function getWordbook(reader: Reader, id: string): Promise<Wordbook> {
  const [wordbook] = await selectEntities(reader, 'wordbook', 'WHERE id = ? AND deleted_at IS NULL', [id]);
  if (!wordbook) throw new CollectionError('notFound', `Wordbook ${id} does not exist`);
  return wordbook;
}

/** Exceeds every stored value, because another device's clock may be ahead of this one. */
async function getNextLastUsedAt(reader: Reader): Promise<number> {
  const [row] = await reader.query<{ latest: number | null }>(
    'SELECT max(last_used_at) AS latest FROM wordbooks',
  );
  return Math.max(reader.moment.time, (row?.latest ?? 0) + 1);
}

export async function createWordbook(transaction: Transaction, form: WordbookForm): Promise<string> {
  assertNameAvailable(await listWordbooks(transaction), form.name, null);
  const id = transaction.createId();
  const fields: WordbookFields = {
    ...wordbookFormSchema.parse(form),
    practiceMode: 'flashcard',
    examPlan: null,
    createdAt: transaction.moment.time,
    lastUsedAt: await getNextLastUsedAt(transaction),
    restored: false,
  };
  await transaction.insert('wordbook', [{ id, fields }]);
  return id;
}

export async function updateWordbook(
  transaction: Transaction,
  id: string,
  changes: Partial<WordbookFields>,
): Promise<void> {
  const fields = wordbookFieldsSchema.partial().parse(changes);
  if (fields.name !== undefined) assertNameAvailable(await listWordbooks(transaction), fields.name, id);
  await transaction.update('wordbook', [{ id, fields }]);
}

/** Makes this the wordbook that "Add to wordbook" saves to. */
export async function markWordbookUsed(transaction: Transaction, id: string): Promise<void> {
  await transaction.update('wordbook', [
    { id, fields: { lastUsedAt: await getNextLastUsedAt(transaction) } },
  ]);
}

export async function deleteWordbook(transaction: Transaction, id: string): Promise<void> {
  await transaction.delete('card', await listCardIds(transaction, { wordbookId: id }));
  await transaction.delete('wordbook', [id]);
}

/** Returns the id of the last-used wordbook, creating one from `fallback` if there is none. */
export async function ensureWordbook(
  transaction: Transaction,
  fallback: Omit<WordbookForm, 'subject'>,
): Promise<string> {
  const [lastUsed] = await listWordbooks(transaction);
  return lastUsed?.id ?? createWordbook(transaction, { ...fallback, subject: '' });
}
