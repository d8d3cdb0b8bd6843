import { limits } from '@flashcard/core/model/limits';
import { initialPosition, MAX_BATCH_LENGTH, MAX_BATCH_ROWS } from '@flashcard/core/sync/protocol';
import { encodeWireRow } from '@flashcard/core/sync/wireRow';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { connectRowClient } from '../../../test/support/rowClient';
import { storeKinds } from '../../../test/support/server';
import { createCardRow } from '../../../test/support/syncRows';
import { openSyncServer } from '../../../test/support/syncServer';

const encodeCard = (fields = {}) => encodeWireRow(createCardRow(fields));
const stamp = encodeCard()[1];

const invalidRows = [
  ['a NUL', 'invalidCharacters', encodeCard({ meaning: 'a\0b' })],
  ['an unpaired surrogate', 'invalidCharacters', encodeCard({ synonyms: ['\ud83d'] })],
  ['too long a term', 'tooLong', encodeCard({ term: 'x'.repeat(limits.termLength + 1) })],
  ['an empty term', 'invalidValue', encodeCard({ term: ' ' })],
  ['a value of the wrong type', 'invalidValue', encodeCard({ suspended: 'yes' })],
  ['an integer out of range', 'invalidValue', encodeCard({ position: 2 ** 31 })],
  [
    'an unknown key in a JSON value',
    'invalidValue',
    encodeCard({ examples: [{ src: '', tgt: '', x: '\0' }] }),
  ],
  ['an id that is no UUID', 'invalidValue', encodeCard().with(0, 'card-1')],
  ['a malformed stamp', 'invalidValue', encodeCard().with(1, 'zzzzzzzzz')],
  ['stamps that are not JSON', 'invalidValue', encodeCard().with(1, '{')],
  ['stamps that are not text', 'invalidValue', encodeCard().with(1, 5)],
  [
    'a stamp for an unknown field',
    'invalidValue',
    encodeCard().with(1, JSON.stringify({ '*': stamp, x: stamp })),
  ],
  ['only some of its fields', 'invalidValue', encodeCard().with(1, JSON.stringify({ term: stamp }))],
  ['malformed deletion stamps', 'invalidValue', encodeCard().with(2, { term: 7 })],
  ['nothing but an id', 'invalidValue', encodeCard().slice(0, 1)],
];

describe.each(storeKinds)('on the %s store', (storeKind) => {
  let syncServer;
  let client;
  beforeAll(async () => {
    syncServer = await openSyncServer(storeKind);
  });
  afterAll(() => syncServer.close());
  beforeEach(() => {
    client = connectRowClient(syncServer);
  });
  const pushWireRows = (rows) => client.backend.push({ ...initialPosition, rows });

  test.each(invalidRows)(
    'a row with %s is rejected and the rest of its batch is stored',
    async (_, reason, row) => {
      const validRow = createCardRow();
      const { rejected } = await pushWireRows({ card: [row, encodeWireRow(validRow)] });
      expect(rejected).toEqual([{ kind: 'card', id: row[0], reason }]);
      expect(await client.pullAllRows()).toEqual([validRow]);
    },
  );

  test.each([
    ['an unknown kind', { users: [] }],
    ['a row without an id', { card: [{}] }],
    ['too many rows', { card: Array(MAX_BATCH_ROWS).fill(['id']), tag: [['id']] }],
  ])('a push with %s gets 400', async (_, rows) => {
    await expect(pushWireRows(rows)).rejects.toThrow('HTTP 400');
  });

  test.each(['since=-1', 'since=yesterday', 'since=1e30', 'limit=0', 'limit=2001', 'mark=%00'])(
    'a pull with %s gets 400',
    async (query) => {
      expect((await client.transport(`/sync/pull?${query}`)).statusCode).toBe(400);
    },
  );

  test('a push beyond the body limit gets 413', async () => {
    await expect(client.push([createCardRow({ notes: 'n'.repeat(3_000_000) })])).rejects.toThrow('HTTP 413');
  });

  test('the largest batch that a device can build is within the body limit', async () => {
    // JSON writes a control character as six bytes, and UTF-8 writes 語 as three.
    const createText = (length) => '\u0001'.repeat(length);
    const words = Array(limits.relatedWordCount).fill(createText(limits.termLength));
    const example = { src: createText(limits.exampleLength), tgt: createText(limits.exampleLength) };
    const largestRow = createCardRow({
      term: createText(limits.termLength),
      phonetic: createText(limits.phoneticLength),
      meaning: createText(limits.meaningLength),
      notes: createText(limits.notesLength),
      nuance: createText(limits.usageNoteLength),
      grammar: createText(limits.usageNoteLength),
      examples: Array(limits.exampleCount).fill(example),
      pos: words,
      synonyms: words,
      antonyms: words,
      sources: { origins: {}, credits: words },
    });
    const precedingRows = Array.from({ length: MAX_BATCH_LENGTH / limits.notesLength }, () =>
      createCardRow({ notes: '語'.repeat(limits.notesLength) }),
    );
    expect((await client.push([...precedingRows, largestRow])).rejected).toEqual([]);
  });
});
