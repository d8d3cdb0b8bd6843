import type { Collection } from '@flashcard/core/collection/collection';
import {
  forEachCardBatch,
  getReviewsByCard,
  type ExportedCard,
} from '@flashcard/core/collection/export/exportedCards';
import { listReportEntries } from '@flashcard/core/collection/import/importJobs';
import { listWordbooks } from '@flashcard/core/collection/wordbooks';
import { createMemoryFile } from '@flashcard/core/formats/sourceFile';
import type { Review } from '@flashcard/core/model/review';
import { importFile, type PreviewChoices } from '../../dev/importFile';
import { openTestCollection } from './collection';

/** Every live card with its wordbook's name, its sorted tags and its reviews. */
export function readFullCards(collection: Collection) {
  return collection.read(async (reader) => {
    const fullCards: (ExportedCard & { wordbook: string; reviews: Review[] })[] = [];
    for (const wordbook of (await listWordbooks(reader)).reverse()) {
      await forEachCardBatch(reader, wordbook, async (cards) => {
        const reviewsByCard = await getReviewsByCard(
          reader,
          cards.map((card) => card.id),
        );
        for (const card of cards) {
          const reviews = reviewsByCard.get(card.id) ?? [];
          fullCards.push({ ...card, wordbook: wordbook.name, tags: card.tags.sort(), reviews });
        }
      });
    }
    return fullCards;
  });
}

/** Imports `content` as the file `words.txt`, by default into a new collection. */
export async function importContent(
  content: string | Uint8Array,
  { collection, ...choices }: PreviewChoices & { collection?: Collection } = {},
) {
  collection ??= await openTestCollection({ seed: 5 });
  const job = await importFile(collection, createMemoryFile('words.txt', Buffer.from(content)), choices);
  const entries = await collection.read((reader) => listReportEntries(reader, job.id));
  return { collection, job, entries, cards: await readFullCards(collection) };
}
