import { tagColors, tagFormSchema, toCardTagId, type Tag } from '../model/tag';
import { toTermKey } from '../model/text';
import { addDisplayNames, assertNameAvailable, type DisplayName } from './displayNames';
import type { Reader } from './storage/database';
import { IN_JSON_ARRAY } from './storage/rowStore';
import type { NewRow, Transaction } from './storage/transaction';

export type ListedTag = Tag & DisplayName;

export interface TagLink {
  cardId: string;
  tagId: string;
}

/** Sorted by name. */
export async function listTags(reader: Reader): Promise<ListedTag[]> {
  const tags = await reader.query<Tag>(
    'SELECT id, name, color FROM tags WHERE deleted_at IS NULL ORDER BY id',
  );
  return addDisplayNames(tags).sort((a, b) => a.displayName.localeCompare(b.displayName));
}

/** Every tag with its number of live cards, in one wordbook or, if `wordbookId` is null, in all. */
export async function listTagsWithCounts(
  reader: Reader,
  wordbookId: string | null,
): Promise<(ListedTag & { cardCount: number })[]> {
  const rows = await reader.query<{ tagId: string; cardCount: number }>(
    `SELECT tag_id AS tagId, sum(card_count) AS cardCount FROM tag_counts
     WHERE wordbook_id = coalesce(?, wordbook_id) GROUP BY tag_id`,
    [wordbookId],
  );
  const countsByTag = new Map(rows.map((row) => [row.tagId, row.cardCount]));
  return (await listTags(reader)).map((tag) => ({ ...tag, cardCount: countsByTag.get(tag.id) ?? 0 }));
}

export function listTagLinks(reader: Reader, cardIds: readonly string[]): Promise<TagLink[]> {
  return reader.query<TagLink>(
    `SELECT card_id AS cardId, tag_id AS tagId FROM card_tags WHERE linked = 1 AND card_id ${IN_JSON_ARRAY}`,
    [JSON.stringify(cardIds)],
  );
}

/** Returns the tag id for each of `names`, creating the tags that do not exist. */
export async function ensureTags(transaction: Transaction, names: readonly string[]): Promise<string[]> {
  const idsByKey = new Map(
    (await listTags(transaction)).map((tag) => [toTermKey(tag.name), tag.duplicateOfId ?? tag.id]),
  );
  const newTags: NewRow<'tag'>[] = [];
  const ids = names.map((name) => {
    const existingId = idsByKey.get(toTermKey(name));
    if (existingId) return existingId;
    const id = transaction.createId();
    const color = tagColors[idsByKey.size % tagColors.length] ?? 'blue';
    newTags.push({ id, fields: { ...tagFormSchema.parse({ name }), color, restored: false } });
    idsByKey.set(toTermKey(name), id);
    return id;
  });
  await transaction.insert('tag', newTags);
  return ids;
}

export async function setTagLinks(
  transaction: Transaction,
  links: readonly TagLink[],
  linked: boolean,
): Promise<void> {
  const ids = [...new Set(links.map(({ cardId, tagId }) => toCardTagId(cardId, tagId)))];
  const missingIds = new Set(ids);
  await transaction.updateEach('cardTag', ids, (row) => {
    missingIds.delete(row.id);
    return { linked };
  });
  if (linked)
    await transaction.insert(
      'cardTag',
      Array.from(missingIds, (id) => ({ id, fields: { linked } })),
    );
}

export async function renameTag(transaction: Transaction, id: string, name: string): Promise<void> {
  assertNameAvailable(await listTags(transaction), name, id);
  await transaction.update('tag', [{ id, fields: tagFormSchema.parse({ name }) }]);
}

function listLinksOfTag(reader: Reader, tagId: string): Promise<TagLink[]> {
  return reader.query<TagLink>(
    'SELECT card_id AS cardId, tag_id AS tagId FROM card_tags WHERE linked = 1 AND tag_id = ?',
    [tagId],
  );
}

/** Removes the tag from its cards, which all remain. */
export async function deleteTag(transaction: Transaction, id: string): Promise<void> {
  await setTagLinks(transaction, await listLinksOfTag(transaction, id), false);
  await transaction.delete('tag', [id]);
}

export async function mergeTags(transaction: Transaction, sourceId: string, targetId: string): Promise<void> {
  const links = await listLinksOfTag(transaction, sourceId);
  await setTagLinks(
    transaction,
    links.map(({ cardId }) => ({ cardId, tagId: targetId })),
    true,
  );
  await deleteTag(transaction, sourceId);
}

/** Adds or removes each of `tagNames` on each card. */
export async function setCardsTagged(
  transaction: Transaction,
  cardIds: readonly string[],
  tagNames: readonly string[],
  isTagged: boolean,
): Promise<void> {
  const keys = new Set(tagNames.map(toTermKey));
  const tagIds = isTagged
    ? await ensureTags(transaction, tagNames)
    : (await listTags(transaction)).filter((tag) => keys.has(toTermKey(tag.name))).map((tag) => tag.id);
  await setTagLinks(
    transaction,
    tagIds.flatMap((tagId) => cardIds.map((cardId) => ({ cardId, tagId }))),
    isTagged,
  );
}
