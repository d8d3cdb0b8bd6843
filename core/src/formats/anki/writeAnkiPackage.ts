import { strToU8 } from 'fflate';
import type { ExportedCard } from '../../collection/export/exportedCards';
import type { SqlDatabase, SqlRecord } from '../../collection/storage/database';
import type { Review } from '../../model/review';
import { getStudyDay, type Moment } from '../../schedule/studyDay';
import { createZipArchive } from '../archive/zipWriter';
import type { OpenScratchDatabase } from '../sourceFile';
import { insertRecords } from '../sqliteFile';
import { databaseEntryNames } from './ankiConstants';
import { initializeCollection } from './exportedCollection';
import { createCardRecord, createNoteRecord, createRevlogRecord } from './exportedRecords';

/** The latest generation that needs no zstd encoder. */
const GENERATION = 2;
const PROTOBUF_FIELD_1_KEY = 0x08;

type CardWriter = (cards: ExportedCard[], reviewsByCard: Map<string, Review[]>) => Promise<void>;

/** Anki's ids are millisecond times, so records that share a time take the next free ones. */
function createIdAllocator(): (time: number) => number {
  const nextCandidates = new Map<number, number>();
  return (time) => {
    let id = time;
    for (let next = nextCandidates.get(id); next !== undefined; next = nextCandidates.get(id)) id = next;
    nextCandidates.set(id, id + 1).set(time, id + 1);
    return id;
  };
}

function createCardWriter(database: SqlDatabase, today: number): CardWriter {
  const allocateNoteId = createIdAllocator();
  const allocateRevlogId = createIdAllocator();
  let position = 0;
  return async (cards, reviewsByCard) => {
    const records: Record<'notes' | 'cards' | 'revlog', SqlRecord[]> = { notes: [], cards: [], revlog: [] };
    for (const card of cards) {
      const id = allocateNoteId(card.createdAt);
      records.notes.push(createNoteRecord(id, card));
      records.cards.push(createCardRecord(id, card, ++position, today));
      for (const review of reviewsByCard.get(card.id) ?? []) {
        records.revlog.push(
          createRevlogRecord(allocateRevlogId(review.reviewedAt), id, review, card.schedule.ease),
        );
      }
    }
    for (const [table, rows] of Object.entries(records)) await insertRecords(database, table, rows);
  };
}

/** Builds an `.apkg` with one deck from the cards that `produceCards` passes to `writeCards`. */
export async function writeAnkiPackage(
  options: { deckName: string; moment: Moment; openScratchDatabase: OpenScratchDatabase },
  produceCards: (writeCards: CardWriter) => Promise<void>,
): Promise<Uint8Array<ArrayBuffer>> {
  const database = await options.openScratchDatabase();
  try {
    await initializeCollection(database, options.deckName, options.moment);
    await produceCards(createCardWriter(database, getStudyDay(options.moment)));
    return await createZipArchive({
      meta: Uint8Array.of(PROTOBUF_FIELD_1_KEY, GENERATION),
      [databaseEntryNames[GENERATION]]: await database.serialize(),
      media: strToU8('{}'),
    });
  } finally {
    await database.close();
  }
}
