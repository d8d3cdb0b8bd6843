import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { addTestCard, addTestWordbook, openTestCollection } from '../../../../test/support/collection';
import { newSchedule } from '../../model/schedule';
import { fieldSchemas, rowKinds } from '../../sync/row';
import { updateCard } from '../cards';
import { selectEntities, selectRows } from '../storage/rowStore';
import { listTags, listTagsWithCounts } from '../tags';
import { listWordbooks } from '../wordbooks';
import { importCards } from './importCards';
import { listImportJobs, listReportEntries, undoImport } from './importJobs';

const form = { name: 'Imported', sourceLang: 'en', targetLang: 'en', subject: '' };
const reviewSchedule = {
  ...newSchedule,
  state: 'review',
  dueDay: 20_600,
  intervalDays: 9,
  lastReviewedAt: 5,
};
const review = {
  grade: 3,
  reviewedAt: 5,
  prevState: 'new',
  prevInterval: 0,
  newInterval: 9,
  elapsedMs: 800,
  mode: 'flashcard',
  stability: 9,
};

let collection;
let wordbookId;

beforeEach(async () => {
  collection = await openTestCollection();
  wordbookId = await addTestWordbook(collection);
});

function runImport(drafts, request = {}) {
  return collection.write((transaction) =>
    importCards(transaction, {
      fileName: 'words.csv',
      drafts: drafts.map(({ schedule = newSchedule, reviews = [], ...draft }, index) => ({
        row: index + 1,
        loadHistory: () => ({ schedule, reviews }),
        ...draft,
      })),
      target: { type: 'existing', wordbookId },
      duplicatePolicy: 'skip',
      ...request,
    }),
  );
}

const createDraft = (term, meaning = '', properties = {}) => ({ text: { term, meaning }, ...properties });
const readCards = () =>
  collection.read((reader) => selectEntities(reader, 'card', 'WHERE deleted_at IS NULL ORDER BY position'));
const readLogs = () => collection.read((reader) => selectEntities(reader, 'reviewLog', 'WHERE undone = 0'));
const readEntries = (job) => collection.read((reader) => listReportEntries(reader, job.id));
const undoJob = (job) => collection.write((transaction) => undoImport(transaction, job.id));

test('a row with an empty or over-long term fails with its row number', async () => {
  const job = await runImport([createDraft('cat'), createDraft(' ', 'lost'), createDraft('x'.repeat(201))]);
  expect(job).toMatchObject({ rowCount: 3, added: 1, failed: 2 });
  expect(await readEntries(job)).toMatchObject([
    { row: 2, reason: 'emptyTerm' },
    { row: 3, reason: 'termTooLong' },
  ]);
});

test('rows that share a term key are joined, and exact repeats are skipped', async () => {
  const job = await runImport([
    createDraft('bank', 'lender'),
    createDraft('Bank', 'riverside'),
    createDraft('bank', 'lender'),
  ]);
  expect(await readCards()).toMatchObject([{ term: 'bank', meaning: 'lender\nriverside' }]);
  expect(await readEntries(job)).toMatchObject([
    { row: 2, reason: 'joined', firstRow: 1 },
    { row: 3, reason: 'repeatedRow', firstRow: 1 },
  ]);
});

test('joined rows take the latest schedule and keep both histories', async () => {
  const laterSchedule = { ...reviewSchedule, lastReviewedAt: 9 };
  await runImport([
    createDraft('bank', 'lender', { schedule: reviewSchedule, reviews: [review] }),
    createDraft('bank', 'riverside', { schedule: laterSchedule, reviews: [{ ...review, reviewedAt: 9 }] }),
  ]);
  expect(await readCards()).toMatchObject([{ schedule: laterSchedule }]);
  expect((await readLogs()).map((log) => log.review)).toMatchObject([
    { reviewedAt: 9, mode: 'flashcard', imported: true },
    { reviewedAt: 5, mode: 'sibling', imported: true },
  ]);
});

test('the skip policy leaves a saved card unchanged', async () => {
  await addTestCard(collection, { wordbookId, term: 'caf\u00e9', meaning: 'mine' });
  const job = await runImport([createDraft('cafe\u0301', 'theirs'), createDraft('cafe', 'diner')]);
  expect(job).toMatchObject({ added: 1, skipped: 1 });
  expect((await readCards()).map((card) => card.meaning)).toEqual(['mine', 'diner']);
});

test('the update policy replaces supplied fields and keeps the rest, including the schedule', async () => {
  await addTestCard(collection, { wordbookId, term: 'cat', meaning: 'old', notes: 'mine' });
  const drafts = [createDraft('cat', 'new', { schedule: reviewSchedule, reviews: [review] })];
  expect(await runImport(drafts, { duplicatePolicy: 'update' })).toMatchObject({ added: 0, updated: 1 });
  expect(await readCards()).toMatchObject([{ meaning: 'new', notes: 'mine', schedule: newSchedule }]);
});

test('a guid matches a card whose term changed', async () => {
  await runImport([createDraft('colour', 'hue', { ankiGuid: 'g1' })]);
  await runImport([createDraft('color', 'hue', { ankiGuid: 'g1' })], { duplicatePolicy: 'update' });
  expect(await readCards()).toMatchObject([{ term: 'color' }]);
});

test('an update by guid fails if another card has the new term', async () => {
  await runImport([createDraft('colour', 'hue', { ankiGuid: 'g1' }), createDraft('color')]);
  const job = await runImport([createDraft('color', 'hue', { ankiGuid: 'g1' })], {
    duplicatePolicy: 'update',
  });
  expect(await readEntries(job)).toMatchObject([{ reason: 'termInUse' }]);
});

test('a repeated import doubles nothing and keeps joined meanings', async () => {
  const drafts = [
    createDraft('bank', 'lender', { ankiGuid: 'g1', reviews: [review], tags: ['money'] }),
    createDraft('bank', 'riverside', { ankiGuid: 'g2' }),
  ];
  await runImport(drafts);
  await runImport(drafts, { duplicatePolicy: 'update' });
  expect(await readCards()).toMatchObject([{ meaning: 'lender\nriverside' }]);
  expect(await readLogs()).toHaveLength(1);
});

test('an unchanged Anki note keeps a meaning that was added to its card', async () => {
  const drafts = [createDraft('bank', 'lender', { ankiGuid: 'g1' })];
  await runImport(drafts);
  const [{ id }] = await readCards();
  await collection.write((transaction) => updateCard(transaction, id, { meaning: 'lender\nriverside' }));
  await runImport(drafts, { duplicatePolicy: 'update' });
  expect(await readCards()).toMatchObject([{ meaning: 'lender\nriverside' }]);
});

test('an over-long meaning overflows into the notes and is reported', async () => {
  const job = await runImport([createDraft('set', 'a'.repeat(2500))]);
  expect(await readCards()).toMatchObject([{ meaning: 'a'.repeat(2000), notes: 'a'.repeat(500) }]);
  expect(await readEntries(job)).toMatchObject([{ reason: 'movedToNotes' }]);
});

test('over-long tags that differ at their end stay distinct and are reported', async () => {
  const tags = ['Japanese::Core_2000::Step_01::Lesson_1', 'Japanese::Core_2000::Step_01::Lesson_2'];
  const job = await runImport([createDraft('猫', 'cat', { tags })]);
  const names = (await collection.read(listTags)).map((tag) => tag.name);
  expect(names).toEqual(['Japanese::…::Step_01::Lesson_1', 'Japanese::…::Step_01::Lesson_2']);
  expect((await readEntries(job)).map((entry) => entry.reason)).toEqual(['tagShortened', 'tagShortened']);
});

test('decks reuse wordbooks of the same name and create the others', async () => {
  const drafts = [createDraft('cat', '', { deck: 'gre' }), createDraft('cat', '', { deck: 'Pets' })];
  const job = await runImport(drafts, { target: { type: 'decks', form } });
  expect(job.wordbookIds).toEqual([wordbookId, expect.any(String)]);
  expect((await collection.read(listWordbooks)).map((wordbook) => wordbook.name)).toEqual(['Pets', 'GRE']);
});

test('aborting after the first batch leaves no card, wordbook or job', async () => {
  const controller = new AbortController();
  const drafts = Array.from({ length: 1500 }, (_, index) => createDraft(`word${index}`));
  const request = {
    target: { type: 'new', form },
    signal: controller.signal,
    onProgress: () => controller.abort(),
  };
  await expect(runImport(drafts, request)).rejects.toMatchObject({ name: 'AbortError' });
  expect(await readCards()).toEqual([]);
  expect(await collection.read(listWordbooks)).toHaveLength(1);
  expect(await collection.read(listImportJobs)).toEqual([]);
});

test('undo removes the added wordbook, cards, tags and reviews', async () => {
  const drafts = [createDraft('cat', 'pet', { tags: ['animal'], reviews: [review] })];
  await undoJob(await runImport(drafts, { target: { type: 'new', form } }));
  expect(await readCards()).toEqual([]);
  expect(await readLogs()).toEqual([]);
  expect(await collection.read((reader) => listTagsWithCounts(reader, null))).toEqual([]);
  expect(await collection.read(listWordbooks)).toHaveLength(1);
  expect(await collection.read(listImportJobs)).toMatchObject([{ isUndone: true }]);
});

test('undo reverts an update, except for a field edited since', async () => {
  const id = await addTestCard(collection, { wordbookId, term: 'cat', meaning: 'old', notes: 'old' });
  const drafts = [{ text: { term: 'cat', meaning: 'imported', notes: 'imported' } }];
  const job = await runImport(drafts, { duplicatePolicy: 'update' });
  await collection.write((transaction) => updateCard(transaction, id, { notes: 'edited' }));
  await undoJob(job);
  expect(await readCards()).toMatchObject([{ meaning: 'old', notes: 'edited' }]);
});

const anyText = fc.oneof(
  fc.constantFrom('', 'a', 'A ', '\0', '\ud83d', '\u3000'),
  fc.string({ unit: 'binary' }),
  fc
    .tuple(fc.constantFrom('a', '😀', 'b\n', ' / c', '\udc00d'), fc.constantFrom(16, 101, 600, 21_000))
    .map(([unit, count]) => unit.repeat(count)),
);
const anyWords = fc.oneof(fc.array(anyText, { maxLength: 2 }), fc.array(fc.string(), { minLength: 25 }));
const anyNumber = fc.oneof(fc.double(), fc.integer());
const anyState = fc.constantFrom('new', 'learning', 'review', 'relearning');
const assignAll = (names, arbitrary) => Object.fromEntries(names.split(' ').map((name) => [name, arbitrary]));
const anyDraft = fc.record({
  text: fc.record({
    ...assignAll('term phonetic meaning notes nuance grammar', anyText),
    ...assignAll('pos synonyms antonyms', anyWords),
    examples: fc.array(fc.record({ src: anyText, tgt: fc.string() }), { maxLength: 24, size: 'max' }),
  }),
  position: anyNumber,
  tags: fc.array(anyText, { maxLength: 3 }),
  ...assignAll('deck sourceLang targetLang ankiGuid', anyText),
  sources: fc.record({ origins: fc.constant({ meaning: 'model' }), credits: anyWords }),
  schedule: fc.record({
    state: anyState,
    lastGrade: fc.constantFrom(null, 1, 4),
    ...assignAll('step intervalDays ease reps lapses', anyNumber),
    ...assignAll('dueAt dueDay lastReviewedAt stability difficulty', fc.option(anyNumber)),
  }),
  reviews: fc.array(
    fc
      .record(assignAll('reviewedAt prevInterval newInterval elapsedMs stability', anyNumber))
      .map((numbers) => ({ ...review, ...numbers })),
    { maxLength: 2 },
  ),
});

test('any drafts produce rows that satisfy fieldSchemas and one outcome per draft', async () => {
  const property = fc.asyncProperty(fc.array(anyDraft, { maxLength: 6 }), async (drafts) => {
    collection = await openTestCollection();
    for (const batch of [drafts.slice(0, 3), drafts.slice(3)]) {
      const job = await runImport(batch, { target: { type: 'decks', form }, duplicatePolicy: 'update' });
      expect(job.added + job.updated + job.skipped + job.failed).toBe(batch.length);
    }
    for (const kind of rowKinds) {
      for (const { fields } of await collection.read((reader) => selectRows(reader, kind, ''))) {
        expect(fieldSchemas[kind].parse(fields)).toEqual(fields);
      }
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
