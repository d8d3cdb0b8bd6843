import { writeAnkiPackage } from '../../formats/anki/writeAnkiPackage';
import { concatBytes } from '../../formats/archive/concatBytes';
import type { OpenScratchDatabase } from '../../formats/sourceFile';
import { encodeCsvHeader, encodeCsvRows } from '../../formats/text/writeCsv';
import type { Reader } from '../storage/database';
import { getWordbook } from '../wordbooks';
import { forEachCardBatch, getReviewsByCard } from './exportedCards';

export async function exportCsv(reader: Reader, wordbookId: string): Promise<Uint8Array<ArrayBuffer>> {
  const chunks = [encodeCsvHeader()];
  await forEachCardBatch(reader, await getWordbook(reader, wordbookId), (cards) => {
    chunks.push(encodeCsvRows(cards));
  });
  return concatBytes(chunks);
}

export async function exportAnkiPackage(
  reader: Reader,
  wordbookId: string,
  openScratchDatabase: OpenScratchDatabase,
): Promise<Uint8Array<ArrayBuffer>> {
  const wordbook = await getWordbook(reader, wordbookId);
  const options = { deckName: wordbook.name, moment: reader.moment, openScratchDatabase };
  return writeAnkiPackage(options, (writeCards) =>
    forEachCardBatch(reader, wordbook, async (cards) => {
      const cardIds = cards.map((card) => card.id);
      await writeCards(cards, await getReviewsByCard(reader, cardIds));
    }),
  );
}
