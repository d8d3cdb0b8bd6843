import { createCardFields, findCard } from '@flashcard/core/collection/cards';
import type { Collection } from '@flashcard/core/collection/collection';
import { gradeCard } from '@flashcard/core/collection/study/gradeCard';
import { getStudyState, type StudySession } from '@flashcard/core/collection/study/studySession';
import type { Card } from '@flashcard/core/model/card';
import { GOOD, newSchedule, type Grade, type Schedule } from '@flashcard/core/model/schedule';
import { DAY_MS, getStudyDay, type Moment } from '@flashcard/core/schedule/studyDay';
import { createTestClock } from './clock';
import { addTestWordbook, openTestCollection } from './collection';

const allDueSession: StudySession = { type: 'due', wordbookId: null };

/** A collection with one empty wordbook, on a clock that the test can move. */
export async function openStudyFixture() {
  const clock = createTestClock();
  const collection = await openTestCollection({ clock });
  return { clock, collection, wordbookId: await addTestWordbook(collection) };
}

/** A review card last answered one interval before its due day. By default it is due today. */
export function createReviewSchedule(
  moment: Moment,
  { daysUntilDue = 0, intervalDays = 10, ...fields }: Partial<Schedule> & { daysUntilDue?: number } = {},
): Schedule {
  return {
    ...newSchedule,
    state: 'review',
    dueDay: getStudyDay(moment) + daysUntilDue,
    intervalDays,
    reps: 4,
    lastGrade: GOOD,
    lastReviewedAt: moment.time + (daysUntilDue - Math.round(intervalDays)) * DAY_MS,
    stability: intervalDays,
    difficulty: 5,
    ...fields,
  };
}

export function createNewSchedules(count: number): Schedule[] {
  return Array.from({ length: count }, () => newSchedule);
}

/** Adds one card per schedule, with the terms "word 1", "word 2" and so on, and returns their ids in the same order. */
export function addScheduledCards(collection: Collection, wordbookId: string, schedules: Schedule[]) {
  return collection.write(async (transaction) => {
    const cards = schedules.map((schedule, position) => {
      const id = transaction.createId();
      return {
        id,
        fields: createCardFields(
          { wordbookId, term: `word ${position + 1}`, position, schedule },
          transaction.moment.time,
        ),
      };
    });
    await transaction.insert('card', cards);
    return cards.map((card) => card.id);
  });
}

export async function readSchedule(collection: Collection, cardId: string) {
  return (await collection.read((reader) => findCard(reader, cardId)))?.schedule;
}

export function readStudyState(collection: Collection, session = allDueSession) {
  return collection.read((reader) => getStudyState(reader, session));
}

interface AnswerOptions {
  session?: StudySession;
  grade?: Grade;
  elapsedMs?: number;
}

/** Returns the card as it was shown and the operations that undo the grade, or null if the queue is empty. */
export async function gradeNextCard(
  collection: Collection,
  { session, grade = GOOD, elapsedMs = 6000 }: AnswerOptions = {},
) {
  const { showing } = await readStudyState(collection, session);
  if (!showing) return null;
  return collection.write(async (transaction) => {
    await gradeCard(transaction, showing, { grade, mode: 'flashcard', elapsedMs });
    return { card: showing.card, operations: transaction.operations };
  });
}

/** Answers Good until the queue is empty. Returns the cards in the order shown. */
export async function finishQueue(collection: Collection, options: Omit<AnswerOptions, 'grade'> = {}) {
  const shownCards: Card[] = [];
  for (;;) {
    const answered = await gradeNextCard(collection, options);
    if (!answered) return shownCards;
    shownCards.push(answered.card);
  }
}
