import { beforeEach, expect, test } from 'vitest';
import { createTestClock } from '../../../../test/support/clock';
import { addTestCard, addTestWordbook, openTestCollection } from '../../../../test/support/collection';
import { gradeCardById } from '../../../../test/support/progress';
import { createReviewSchedule } from '../../../../test/support/study';
import { AGAIN, GOOD } from '../../model/schedule';
import { getStudyDay, MINUTE_MS, type Moment } from '../../schedule/studyDay';
import type { Collection } from '../collection';
import { undoOperations } from '../undo';
import { getCardHistory } from './cardHistory';

let clock: Moment;
let collection: Collection;
let wordbookId: string;

beforeEach(async () => {
  clock = createTestClock();
  collection = await openTestCollection({ clock });
  wordbookId = await addTestWordbook(collection);
});

function readHistory(cardId: string) {
  return collection.read((reader) => getCardHistory(reader, cardId));
}

test('lists the reviews latest first, with how each was asked', async () => {
  const id = await addTestCard(collection, { wordbookId, term: 'cat' });
  await gradeCardById(collection, id, AGAIN, 'typing');
  clock.time += MINUTE_MS;
  await gradeCardById(collection, id, GOOD, 'cloze');
  expect((await readHistory(id))?.reviews).toMatchObject([
    { grade: GOOD, mode: 'cloze' },
    { grade: AGAIN, mode: 'typing' },
  ]);
});

test('gives the chance of being remembered today and the next due day', async () => {
  const schedule = createReviewSchedule(clock, { daysUntilDue: 4, intervalDays: 10, stability: 6 });
  const id = await addTestCard(collection, { wordbookId, term: 'cat', schedule });
  expect(await readHistory(id)).toMatchObject({
    recallProbability: expect.closeTo(0.9),
    dueDay: getStudyDay(clock) + 4,
  });
});

test('is empty after the only review is undone', async () => {
  const id = await addTestCard(collection, { wordbookId, term: 'cat' });
  const operations = await gradeCardById(collection, id, GOOD);
  await collection.write((transaction) => undoOperations(transaction, operations));
  expect(await readHistory(id)).toMatchObject({ recallProbability: null, dueDay: null, reviews: [] });
});
