import {
  addCard,
  getCards,
  deleteCards,
  setCardsSuspended,
  updateCard,
} from '@flashcard/core/collection/cards';
import { listCardIds } from '@flashcard/core/collection/cardList';
import { mergeDuplicateCards } from '@flashcard/core/collection/mergeCards';
import { mergeWordbooks, moveCards } from '@flashcard/core/collection/moveCards';
import { updateSettings } from '@flashcard/core/collection/settings';
import type { Operation, Transaction } from '@flashcard/core/collection/storage/transaction';
import { gradeCard } from '@flashcard/core/collection/study/gradeCard';
import { listEarlierVersions, restoreEarlierVersion } from '@flashcard/core/collection/sync/earlierVersions';
import {
  deleteTag,
  ensureTags,
  listTags,
  mergeTags,
  renameTag,
  setTagLinks,
} from '@flashcard/core/collection/tags';
import { listTrash, purgeTrash, restoreTrashItem } from '@flashcard/core/collection/trash';
import { undoOperations } from '@flashcard/core/collection/undo';
import {
  createWordbook,
  deleteWordbook,
  listWordbooks,
  updateWordbook,
} from '@flashcard/core/collection/wordbooks';
import type { Card } from '@flashcard/core/model/card';
import { grades } from '@flashcard/core/model/schedule';
import type { SeededRandom } from '../support/random';
import { defineAction, type Action } from './actions';

// The pools are small, so that devices often create the same name or term.
const NAMES = ['GRE', 'JLPT', 'Travel', '日本語', 'Verbs'];
const TERMS = ['abate', 'Essen', '还', 'cœur', 'zeal', 'قلم'];

interface CommandContext {
  transaction: Transaction;
  random: SeededRandom;
  /** Text that no other command writes. */
  uniqueText: string;
  /** The operations of the device's previous command. */
  lastOperations: Operation[];
}

function pickOptional<Item>(random: SeededRandom, items: Item[]): Item | undefined {
  return items.length > 0 ? random.pickItem(items) : undefined;
}

async function listCardCommands({ transaction, random, uniqueText }: CommandContext, card: Card) {
  const { id } = card;
  const version = pickOptional(random, await listEarlierVersions(transaction, id));
  const changes = random.pickItem([
    { meaning: uniqueText },
    { meaning: uniqueText, notes: uniqueText },
    { examples: [{ src: uniqueText, tgt: '' }] },
    { term: random.pickItem(TERMS) },
  ]);
  const answer = { grade: random.pickItem(grades), mode: 'flashcard', elapsedMs: 3000 } as const;
  return [
    defineAction(`edit card ${id}`, 10, () => updateCard(transaction, id, changes)),
    defineAction(`grade card ${id}`, 8, () => gradeCard(transaction, { card, scheduler: 'sm2' }, answer)),
    defineAction(`suspend card ${id}`, 1, () => setCardsSuspended(transaction, [id], !card.suspended)),
    defineAction(`delete card ${id}`, 3, () => deleteCards(transaction, [id])),
    defineAction(`merge duplicates of card ${id}`, 3, () => mergeDuplicateCards(transaction, card)),
    version &&
      defineAction(`restore a version of card ${id}`, 2, () => restoreEarlierVersion(transaction, version)),
  ];
}

/** The product's commands that apply to this device now, each bound to randomly chosen rows. */
export async function listCommands(context: CommandContext): Promise<Action[]> {
  const { transaction, random, uniqueText, lastOperations } = context;
  const wordbookIds = (await listWordbooks(transaction)).map(({ id }) => id);
  const tagIds = (await listTags(transaction)).map(({ id }) => id);
  const cardId = pickOptional(random, await listCardIds(transaction, { wordbookId: null }));
  const [card] = await getCards(transaction, cardId ? [cardId] : []);
  const wordbookId = pickOptional(random, wordbookIds);
  const otherWordbookId = wordbookIds.find((id) => id !== wordbookId);
  const tagId = pickOptional(random, tagIds);
  const otherTagId = tagIds.find((id) => id !== tagId);
  const trashItem = pickOptional(random, await listTrash(transaction));
  const name = random.pickItem(NAMES);
  const term = random.pickItem(TERMS);
  const isLinked = random.nextFloat() < 0.75;
  const settings = { [random.pickItem(['newPerDay', 'reviewsPerDay'])]: random.nextInt(0, 200) };
  const form = { name, sourceLang: random.pickItem(['en', 'de']), targetLang: 'en', subject: '' };

  const commands = [
    defineAction('create wordbook', 2, () => createWordbook(transaction, form)),
    defineAction('create tag', 2, () => ensureTags(transaction, [name])),
    defineAction('change settings', 1, () => updateSettings(transaction, settings)),
    defineAction('undo', 4, () => undoOperations(transaction, lastOperations)),
    defineAction('purge trash', 4, () => purgeTrash(transaction)),
    trashItem && defineAction(`restore ${trashItem.id}`, 2, () => restoreTrashItem(transaction, trashItem)),
    ...(card ? await listCardCommands(context, card) : []),
  ];
  if (trashItem?.kind === 'card') {
    // The editor can still be open on a card when sync deletes it.
    commands.push(
      defineAction(`edit deleted card ${trashItem.id}`, 1, () =>
        updateCard(transaction, trashItem.id, { notes: uniqueText }),
      ),
    );
  }
  if (wordbookId) {
    commands.push(
      defineAction(`add card to ${wordbookId}`, 6, () => addCard(transaction, { wordbookId, term })),
      defineAction(`rename wordbook ${wordbookId}`, 1, () =>
        updateWordbook(transaction, wordbookId, { name }),
      ),
      defineAction(`delete wordbook ${wordbookId}`, 1, () => deleteWordbook(transaction, wordbookId)),
      card && defineAction(`move card ${card.id}`, 3, () => moveCards(transaction, [card.id], wordbookId)),
    );
  }
  if (wordbookId && otherWordbookId) {
    commands.push(
      defineAction(`merge wordbook ${wordbookId}`, 1, () =>
        mergeWordbooks(transaction, wordbookId, otherWordbookId),
      ),
    );
  }
  if (tagId) {
    commands.push(
      defineAction(`rename tag ${tagId}`, 1, () => renameTag(transaction, tagId, name)),
      defineAction(`delete tag ${tagId}`, 2, () => deleteTag(transaction, tagId)),
      card &&
        defineAction(`tag card ${card.id}`, 5, () =>
          setTagLinks(transaction, [{ cardId: card.id, tagId }], isLinked),
        ),
    );
  }
  if (tagId && otherTagId) {
    commands.push(defineAction(`merge tag ${tagId}`, 1, () => mergeTags(transaction, tagId, otherTagId)));
  }
  return commands.filter((command) => command !== undefined);
}
