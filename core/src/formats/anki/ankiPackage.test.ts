import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { importFile } from '../../../../dev/importFile';
import {
  createAnkiPackage,
  createPackageEntries,
  createZstdFrame,
} from '../../../../test/support/ankiPackage';
import { createTestClock } from '../../../../test/support/clock';
import { openTestCollection } from '../../../../test/support/collection';
import { importContent } from '../../../../test/support/importedCards';
import { getDailyAllowance } from '../../collection/study/dailyAllowance';
import { limits } from '../../model/limits';
import { DAY_MS } from '../../schedule/studyDay';

const fields = ['perro', 'dog'];
const reviewCard = { type: 2, queue: 2, due: 10, ivl: 6, factor: 2350, reps: 7, lapses: 2 };
const toDay = (isoDate) => Date.parse(isoDate) / DAY_MS;

async function importNote(cards, fixture = {}) {
  const result = await importContent(await createAnkiPackage({ notes: [{ fields, cards }], ...fixture }));
  return { ...result.cards[0], job: result.job };
}

test.each([1, 2, 3])('generation %i gives the note with its deck, tags and schedule', async (generation) => {
  const notes = [{ fields, tags: ' es::animals a1 ', cards: [reviewCard] }];
  const { cards } = await importContent(
    await createAnkiPackage({ generation, notes, deckNames: { 2: 'Spanish::A1' } }),
  );
  expect(cards).toMatchObject([
    {
      term: 'perro',
      meaning: 'dog',
      wordbook: 'Spanish::A1',
      tags: ['a1', 'es::animals'],
      schedule: {
        state: 'review',
        dueDay: toDay('2024-01-11'),
        intervalDays: 6,
        ease: 2.35,
        reps: 7,
        lapses: 2,
      },
    },
  ]);
});

describe('schedules', () => {
  const dueAt = Date.parse('2024-01-11T04:00Z');

  test.each([
    [
      { type: 3, queue: 3, due: 10 },
      { state: 'relearning', dueAt, dueDay: null },
    ],
    [
      { type: 1, queue: 1, due: dueAt / 1000, left: 1001 },
      { state: 'learning', dueAt, step: 1, ease: 2.5 },
    ],
    [
      { type: 1, queue: -2, due: dueAt / 1000, left: 2 },
      { state: 'learning', dueAt, step: 0 },
    ],
    [
      { ...reviewCard, ivl: 9000, factor: 4500 },
      { intervalDays: 3650, ease: 3 },
    ],
    [
      { ...reviewCard, data: '{"s":12.5,"d":4.25}' },
      { stability: 12.5, difficulty: 4.25 },
    ],
    [reviewCard, { stability: 6 }],
  ])('%j gives %j', async (card, expectedSchedule) => {
    expect((await importNote([card])).schedule).toMatchObject(expectedSchedule);
  });

  test('a suspended card keeps its due day', async () => {
    const card = await importNote([{ ...reviewCard, queue: -1 }]);
    expect(card).toMatchObject({ suspended: true, schedule: { dueDay: toDay('2024-01-11') } });
  });

  test('a card in a filtered deck returns to its own deck and due day', async () => {
    const cards = [{ ...reviewCard, did: 9, due: -99_999, odid: 5, odue: 30 }];
    const card = await importNote(cards, { deckNames: { 5: 'Home', 9: 'Filtered' } });
    expect(card).toMatchObject({ wordbook: 'Home', schedule: { dueDay: toDay('2024-01-31') } });
  });

  test.each([
    [{ schedVer: 2, creationOffset: -480 }, '2022-06-14'],
    [{ schedVer: 2 }, '2022-06-13'],
    [{}, '2022-06-14'],
  ])('with the settings %j, day 6 after 2022-06-07T20:00Z is %s', async (config, expectedDate) => {
    const card = await importNote([{ ...reviewCard, due: 6 }], { config, createdAt: '2022-06-07T20:00Z' });
    expect(card.schedule.dueDay).toBe(toDay(expectedDate));
  });

  test('a scheduler 1 review card in a learning queue is relearning', async () => {
    const card = await importNote([{ ...reviewCard, queue: 1, due: dueAt / 1000 }], { config: {} });
    expect(card.schedule).toMatchObject({ state: 'relearning', dueAt });
  });

  test("new cards keep Anki's order", async () => {
    const notes = [
      { fields: ['second', ''], cards: [{ due: 8 }] },
      { fields: ['first', ''], cards: [{ due: 3 }] },
    ];
    const { cards } = await importContent(await createAnkiPackage({ notes }));
    expect(cards.map((card) => card.term)).toEqual(['first', 'second']);
  });
});

describe('history', () => {
  test('a review keeps its time, grade, intervals and duration', async () => {
    const reviews = [{ id: 1_704_100_000_000, type: 0, ease: 2, ivl: -43_200, lastIvl: 0, time: 900 }];
    expect((await importNote([{ ...reviewCard, reviews }])).reviews).toMatchObject([
      {
        reviewedAt: 1_704_100_000_000,
        grade: 2,
        prevState: 'new',
        newInterval: 0.5,
        elapsedMs: 900,
        imported: true,
      },
    ]);
  });

  test('a manual reschedule is not a review', async () => {
    expect((await importNote([{ ...reviewCard, reviews: [{ type: 4, ease: 0 }] }])).reviews).toEqual([]);
  });

  test("scheduler 1's three learning buttons map to Again, Good and Easy", async () => {
    const reviews = [...[1, 2, 3].map((ease) => ({ type: 0, ease })), { type: 1, ease: 2 }];
    const card = await importNote([{ ...reviewCard, reviews }], { config: {} });
    expect(card.reviews.map((review) => review.grade)).toEqual([1, 3, 4, 2]);
  });

  test("reviews from today do not use up today's limits", async () => {
    const reviews = [0, 1].map((type) => ({ id: createTestClock().time - 1000 + type, type }));
    const collection = await openTestCollection();
    const expectedLimits = await collection.read(getDailyAllowance);
    await importContent(
      await createAnkiPackage({ notes: [{ fields, cards: [{ ...reviewCard, reviews }] }] }),
      { collection },
    );
    expect(await collection.read(getDailyAllowance)).toEqual(expectedLimits);
  });
});

describe('siblings', () => {
  const fixture = { generation: 3, frontTemplates: ['{{Back}} {{type:Front}}', '{{Front}}'] };
  const reverseCard = { ...reviewCard, ivl: 50, reviews: [{}] };

  test('the card that asks the term supplies the schedule', async () => {
    const card = await importNote([reverseCard, { ...reviewCard, reviews: [{}] }], fixture);
    expect(card).toMatchObject({
      schedule: { intervalDays: 6 },
      reviews: [{ mode: 'sibling', stability: null }, { mode: 'flashcard' }],
      job: { omitted: { siblingSchedules: 1 } },
    });
  });

  test('a sibling supplies the schedule if that card was never studied', async () => {
    const card = await importNote([reverseCard, {}], fixture);
    expect(card).toMatchObject({ schedule: { intervalDays: 50 }, job: { omitted: { siblingSchedules: 0 } } });
  });
});

test("a template's furigana filter makes any bracket a reading", async () => {
  const fixture = { frontTemplates: ['{{kanji:Front}}'], notes: [{ fields: ['你[nǐ]好[hǎo]', 'hello'] }] };
  const { cards } = await importContent(await createAnkiPackage(fixture));
  expect(cards).toMatchObject([{ term: '你好', phonetic: 'nǐhǎo' }]);
});

test('importing a later export updates by guid and doubles no review', async () => {
  const createPackage = (term) =>
    createAnkiPackage({ notes: [{ fields: [term, 'world'], cards: [{ ...reviewCard, reviews: [{}] }] }] });
  const { collection } = await importContent(await createPackage('hello'));
  const { cards } = await importContent(await createPackage('goodbye'), { collection });
  expect(cards).toMatchObject([{ term: 'goodbye', reviews: [{ grade: 3 }] }]);
});

test('100 notes import from a package with 1 GB of media without reading the media', async () => {
  const notes = Array.from({ length: 100 }, (_, index) => ({ fields: [`word ${index} x`, 'meaning'] }));
  const archive = Buffer.from(zipSync({ ...(await createPackageEntries({ notes })), 0: Uint8Array.of(1) }));
  // A virtual gap before the directory stands in for the media's bytes.
  const gapSize = 2 ** 30;
  const gapStart = archive.readUInt32LE(archive.length - 6);
  archive.writeUInt32LE(gapStart + gapSize, archive.length - 6);
  const readByte = (offset) =>
    offset < gapStart ? archive[offset] : offset < gapStart + gapSize ? 0 : archive[offset - gapSize];
  let readByteCount = 0;
  async function readRange(start, end) {
    readByteCount += end - start;
    expect(readByteCount).toBeLessThan(200_000);
    return Uint8Array.from({ length: end - start }, (_, index) => readByte(start + index));
  }

  const job = await importFile(await openTestCollection(), {
    name: 'deck.apkg',
    size: archive.length + gapSize,
    readRange,
  });
  expect(job).toMatchObject({ added: 100, omitted: { mediaFiles: 1 } });
});

describe('refusals', () => {
  async function importModifiedPackage(modifyEntries) {
    const entries = await createPackageEntries({ generation: 3, notes: [{ fields }] });
    return importContent(zipSync({ ...entries, ...modifyEntries(entries) }));
  }

  test('a truncated database is corrupt, and the upgrade notice is not imported instead', async () => {
    const truncateDatabase = (entries) => ({
      'collection.anki21b': entries['collection.anki21b'].subarray(0, 9000),
    });
    await expect(importModifiedPackage(truncateDatabase)).rejects.toMatchObject({ code: 'corrupt' });
  });

  test('a database that unpacks past the limit is refused', async () => {
    const frame = createZstdFrame(new Uint8Array(0), limits.importUnpackedBytes + 1);
    await expect(importModifiedPackage(() => ({ 'collection.anki21b': frame }))).rejects.toMatchObject({
      code: 'unpackedTooLarge',
    });
  });

  test('an unknown generation is too new', async () => {
    await expect(importModifiedPackage(() => ({ meta: Uint8Array.of(8, 4) }))).rejects.toMatchObject({
      code: 'newerVersion',
    });
  });
});
