import type { Transaction } from '../storage/transaction';
import { ensureTags, type TagLink } from '../tags';
import type { NormalizedDraft } from './cardDraft';

export type TagLinker = (cardId: string, draft: NormalizedDraft) => TagLink[];

/** Creates the missing tags of `drafts`. The returned function lists a draft's links without duplicates. */
export async function createTagLinker(
  transaction: Transaction,
  drafts: readonly NormalizedDraft[],
): Promise<TagLinker> {
  const nameSet = new Set<string>();
  for (const { tags } of drafts) for (const name of tags) nameSet.add(name);
  const names = [...nameSet];
  const ids = await ensureTags(transaction, names);
  const idsByName = new Map(names.map((name, index) => [name, ids[index]]));
  return (cardId, draft) => {
    const links: TagLink[] = [];
    for (const name of draft.tags) {
      const tagId = idsByName.get(name);
      if (tagId && !links.some((link) => link.tagId === tagId)) links.push({ cardId, tagId });
    }
    return links;
  };
}
