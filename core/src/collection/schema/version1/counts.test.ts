import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addTestWordbook, openTestCollection } from '../../../../../test/support/collection';
import { listCardIds } from '../../cardList';
import { createCardFields } from '../../cards';
import { moveCards } from '../../moveCards';
import { getRowsById } from '../../storage/rowStore';
import { getHomeCounts } from '../../study/dueCounts';
import { listTagsWithCounts, setCardsTagged } from '../../tags';

// A card can be tagged before it is inserted, as happens in a sync.
const commands = {
  async insert(transaction, id, wordbookId) {
    if ((await getRowsById(transaction, 'card', [id])).has(id)) return;
    await transaction.insert('card', [{ id, fields: createCardFields({ wordbookId, term: id }, 0) }]);
  },
  tag: (transaction, id) => setCardsTagged(transaction, [id], ['medical', 'legal'], true),
  untag: (transaction, id) => setCardsTagged(transaction, [id], ['medical'], false),
  move: (transaction, id, wordbookId) => moveCards(transaction, [id], wordbookId),
  delete: (transaction, id) => transaction.delete('card', [id]),
  restore: (transaction, id) => transaction.restore('card', [id]),
};

const stepArbitrary = fc.tuple(
  fc.constantFrom(...Object.keys(commands)),
  fc.constantFrom('a', 'b', 'c'),
  fc.nat(1),
);

test('the stored counts equal the listed cards after any sequence of commands', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 20 }), async (steps) => {
    const collection = await openTestCollection();
    const wordbookIds = [
      await addTestWordbook(collection),
      await addTestWordbook(collection, { name: 'Other' }),
    ];
    for (const [name, cardId, wordbookIndex] of steps) {
      await collection.write((transaction) =>
        commands[name](transaction, cardId, wordbookIds[wordbookIndex]),
      );
    }

    await collection.read(async (reader) => {
      const { byWordbookId } = await getHomeCounts(reader);
      for (const wordbookId of wordbookIds) {
        expect(await listCardIds(reader, { wordbookId })).toHaveLength(byWordbookId[wordbookId].cardCount);
        for (const tag of await listTagsWithCounts(reader, wordbookId)) {
          expect(await listCardIds(reader, { wordbookId, tagId: tag.id })).toHaveLength(tag.cardCount);
        }
      }
    });
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
