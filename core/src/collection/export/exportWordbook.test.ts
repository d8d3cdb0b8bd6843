import fc from 'fast-check';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { openNodeScratchDatabase } from '../../../../dev/nodeFiles';
import { createTestClock } from '../../../../test/support/clock';
import { addTestWordbook, openTestCollection } from '../../../../test/support/collection';
import { importContent, readFullCards } from '../../../../test/support/importedCards';
import { cardTextFields } from '../../model/card';
import { newSchedule } from '../../model/schedule';
import { updateCard } from '../cards';
import { importCards } from '../import/importCards';
import { deleteTag, listTags } from '../tags';
import { exportAnkiPackage, exportCsv } from './exportWordbook';

async function createWordbookWith(drafts, clock = createTestClock()) {
  const collection = await openTestCollection({ clock });
  const wordbookId = await addTestWordbook(collection, { sourceLang: 'es' });
  await collection.write((transaction) =>
    importCards(transaction, {
      fileName: '',
      drafts: drafts.map((draft, index) => ({ row: index + 1, ...draft })),
      target: { type: 'existing', wordbookId },
      duplicatePolicy: 'skip',
    }),
  );
  return {
    collection,
    createCsv: () => collection.read((reader) => exportCsv(reader, wordbookId)),
    createPackage: () =>
      collection.read((reader) => exportAnkiPackage(reader, wordbookId, openNodeScratchDatabase)),
  };
}

const pickValues = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));
const pickContent = (card) => pickValues(card, [...cardTextFields, 'tags', 'sourceLang', 'targetLang']);

const SPECIAL_TOKENS =
  `= + - @ ' " , ; | # < > & &amp; <br> </b> [sound:a] {{c1::a}} 猫[ねこ] ب 😀 007 Term a b`.split(' ');
const anyWord = fc.string({ unit: fc.constantFrom(...SPECIAL_TOKENS), minLength: 1, maxLength: 3 });

function createTextArbitrary(gaps) {
  return fc
    .array(fc.tuple(anyWord, fc.constantFrom(...gaps)), { maxLength: 3 })
    .map((pairs) => pairs.flat().join(''));
}

function createDraftArbitraries({ term, text, tag }) {
  const words = fc.array(text, { maxLength: 2 });
  const examples = fc.array(fc.record({ src: text, tgt: text }), { maxLength: 3 });
  const textFields = { phonetic: text, meaning: text, notes: text, nuance: text, grammar: text };
  return {
    text: fc.record({ term, ...textFields, examples, pos: words, synonyms: words, antonyms: words }),
    tags: fc.array(tag, { maxLength: 2 }),
    sourceLang: fc.constantFrom(null, 'ja', 'zh-Hant'),
  };
}

describe('CSV', () => {
  const anyText = createTextArbitrary([' ', '  ', '\t', '\n', '\n\n', ' \n ']);
  const anyDrafts = fc.array(
    fc.record(createDraftArbitraries({ term: anyText, text: anyText, tag: anyText })),
    { maxLength: 4 },
  );

  test('any wordbook imports back unchanged', async () => {
    const property = fc.asyncProperty(anyDrafts, async (drafts) => {
      const { collection, createCsv } = await createWordbookWith(drafts);
      const { cards } = await importContent(await createCsv());
      expect(cards.map(pickContent)).toEqual((await readFullCards(collection)).map(pickContent));
    });
    const texts = [{ term: '=SUM(A1)', meaning: 'soy, "I am"\neres' }, { term: '-ing' }];
    await fc.assert(property, { seed: 1, numRuns: 60, examples: [[texts.map((text) => ({ text }))]] });
  });

  test('no cell starts like a formula', async () => {
    const property = fc.asyncProperty(anyDrafts, async (drafts) => {
      const bytes = await (await createWordbookWith(drafts)).createCsv();
      const cells = Papa.parse(Buffer.from(bytes).toString(), { delimiter: ',' }).data.flat();
      expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('the file starts with the byte-order mark that Excel needs for UTF-8', async () => {
    const bytes = await (await createWordbookWith([])).createCsv();
    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });
});

describe('Anki package', () => {
  const anySchedule = fc.oneof(
    fc.constant(newSchedule),
    fc
      .tuple(
        fc.oneof(
          fc.record({
            state: fc.constant('review'),
            dueDay: fc.integer({ min: 19_000, max: 23_000 }),
            intervalDays: fc.integer({ min: 1, max: 3650 }),
          }),
          fc.record({
            state: fc.constant('learning'),
            step: fc.nat(1),
            dueAt: fc.constant(1_772_000_000_000),
          }),
          fc.constant({ state: 'relearning', intervalDays: 5, dueAt: 1_773_000_000_000 }),
        ),
        fc.record({ ease: fc.constantFrom(1.3, 2.35, 3), reps: fc.nat(99), lapses: fc.nat(9) }),
      )
      .map(([queue, counters]) => ({
        ...newSchedule,
        ...queue,
        ...counters,
        stability: 7.5,
        difficulty: 3.25,
      })),
  );
  const anyReview = fc.record({
    grade: fc.integer({ min: 1, max: 4 }),
    reviewedAt: fc.constantFrom(1_700_000_000_000, 1_710_000_000_000),
    prevState: fc.constantFrom('review', 'relearning'),
    prevInterval: fc.constantFrom(0, 0.5, 12),
    newInterval: fc.constantFrom(0.25, 30),
    elapsedMs: fc.nat(60_000),
    mode: fc.constantFrom('flashcard', 'sibling'),
    stability: fc.constant(null),
  });
  // HTML collapses runs of spaces.
  const anyDraft = fc.record({
    ...createDraftArbitraries({
      term: anyWord,
      text: createTextArbitrary([' ', '\n', '\n\n']),
      tag: createTextArbitrary([' ']),
    }),
    suspended: fc.boolean(),
    loadHistory: fc
      .record({ schedule: anySchedule, reviews: fc.array(anyReview, { maxLength: 3 }) })
      .map((history) => () => history),
  });

  function pickStudyData({ schedule, reviews, ...card }) {
    return {
      ...pickContent(card),
      ...pickValues(card, ['suspended', 'wordbook']),
      schedule: { ...schedule, lastGrade: null, lastReviewedAt: null },
      reviews: reviews.map((review) => ({
        ...pickValues(review, ['grade', 'prevInterval', 'newInterval', 'elapsedMs', 'mode']),
        // Reviews that share a millisecond are moved apart.
        second: Math.floor(review.reviewedAt / 1000),
      })),
    };
  }

  test('any wordbook imports back with its text, schedules and history', async () => {
    const property = fc.asyncProperty(fc.array(anyDraft, { minLength: 1, maxLength: 4 }), async (drafts) => {
      const { collection, createPackage } = await createWordbookWith(drafts);
      const { cards } = await importContent(await createPackage());
      expect(cards.map(pickStudyData)).toEqual((await readFullCards(collection)).map(pickStudyData));
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  async function readNote(bytes) {
    const database = await openNodeScratchDatabase(unzipSync(bytes)['collection.anki21']);
    const [note] = await database.query('SELECT guid, mod FROM notes');
    await database.close();
    return note;
  }

  test.each([
    ['editing the meaning', (transaction, card) => updateCard(transaction, card.id, { meaning: 'sunshine' })],
    ['removing a tag', async (transaction) => deleteTag(transaction, (await listTags(transaction))[0].id)],
  ])('after %s, the note has the same guid and a later mod', async (_name, editCard) => {
    const clock = createTestClock();
    const { collection, createPackage } = await createWordbookWith(
      [{ text: { term: 'sol' }, tags: ['sky'] }],
      clock,
    );
    const firstNote = await readNote(await createPackage());
    const [card] = await readFullCards(collection);
    clock.time += 1000;
    await collection.write((transaction) => editCard(transaction, card));
    expect(await readNote(await createPackage())).toEqual({ guid: firstNote.guid, mod: firstNote.mod + 1 });
  });

  test('importing an export into its own collection doubles nothing', async () => {
    const { collection, createPackage } = await createWordbookWith([
      { text: { term: 'sol' }, tags: ['week 1'] },
    ]);
    const { job, cards } = await importContent(await createPackage(), { collection });
    expect(job).toMatchObject({ added: 0, updated: 0 });
    expect(cards).toMatchObject([{ tags: ['week 1'] }]);
  });
});
