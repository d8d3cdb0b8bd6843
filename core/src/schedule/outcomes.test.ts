import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createTestClock } from '../../../test/support/clock';
import { createReviewSchedule } from '../../../test/support/study';
import { AGAIN, EASY, GOOD, grades, HARD, newSchedule, scheduleSchema } from '../model/schedule';
import { getOutcome, getOutcomes } from './outcomes';
import { DAY_MS, getStudyDay, MINUTE_MS } from './studyDay';

const moment = createTestClock();
const today = getStudyDay(moment);
/** With `reps` at 0, this id lies in the middle of the fuzz range. */
const UNFUZZED_ID = '00000000-0000-7000-8000-000080000000';

const createReview = (fields) => createReviewSchedule(moment, { reps: 0, ...fields });
const applyGrade = (schedule, grade, scheduler = 'sm2', id = UNFUZZED_ID) =>
  getOutcome({ id, schedule }, grade, { moment, scheduler }).schedule;

function listDelays(schedule, scheduler = 'sm2') {
  const outcomes = getOutcomes({ id: UNFUZZED_ID, schedule }, { moment, scheduler });
  return grades.map((grade) => `${outcomes[grade].delay.count} ${outcomes[grade].delay.unit}`);
}

describe.each(['sm2', 'fsrs'])('under the %s scheduler', (scheduler) => {
  const applyGrades = (schedule, ...sequence) =>
    sequence.reduce((current, grade) => applyGrade(current, grade, scheduler), schedule);

  test('a new card offers the first step, the mean of both steps, the second step and 4 days', () => {
    expect(listDelays(newSchedule, scheduler)).toEqual(['1 minute', '5.5 minute', '10 minute', '4 day']);
  });

  test('the second step offers the first step, a repeat, 1 day and 4 days', () => {
    expect(listDelays(applyGrades(newSchedule, GOOD), scheduler)).toEqual([
      '1 minute',
      '10 minute',
      '1 day',
      '4 day',
    ]);
  });

  test('Again while learning returns to the first step', () => {
    expect(applyGrades(newSchedule, GOOD, AGAIN, GOOD)).toMatchObject({ state: 'learning', step: 1 });
  });

  test('learning changes neither ease nor lapses', () => {
    expect(applyGrades(newSchedule, AGAIN, HARD, AGAIN, EASY)).toMatchObject({
      ease: 2.5,
      lapses: 0,
      reps: 4,
    });
  });

  test('a lapse halves the interval, lowers ease and waits 10 minutes', () => {
    expect(applyGrades(createReview(), AGAIN)).toMatchObject({
      state: 'relearning',
      intervalDays: 5,
      ease: 2.3,
      lapses: 1,
      dueAt: moment.time + 10 * MINUTE_MS,
    });
  });

  test('Again while relearning is not another lapse', () => {
    expect(applyGrades(createReview(), AGAIN, AGAIN)).toMatchObject({
      intervalDays: 5,
      ease: 2.3,
      lapses: 1,
    });
  });

  test('Hard while relearning repeats the step', () => {
    expect(applyGrades(createReview(), AGAIN, HARD).state).toBe('relearning');
  });

  test('ease stays between 1.3 and 3', () => {
    expect(applyGrades(createReview({ ease: 1.4 }), AGAIN).ease).toBe(1.3);
    expect(applyGrades(createReview({ ease: 2.95 }), EASY).ease).toBe(3);
  });

  test('the interval is capped at 3650 days', () => {
    expect(applyGrades(createReview({ intervalDays: 3000, stability: 30_000 }), EASY).intervalDays).toBe(
      3650,
    );
  });

  test('five early passes on the day of graduation leave the interval at 1 day', () => {
    const graduated = applyGrades(newSchedule, GOOD, GOOD);
    expect(applyGrades(graduated, GOOD, GOOD, GOOD, GOOD, GOOD)).toMatchObject({
      intervalDays: 1,
      dueDay: today + 1,
    });
  });

  test('an early failure is a lapse', () => {
    expect(applyGrades(createReview({ daysUntilDue: 9 }), AGAIN).lapses).toBe(1);
  });

  test('a review card imported without a memory state gets one', () => {
    const imported = createReview({ stability: null, difficulty: null, lastReviewedAt: null });
    expect(applyGrades(imported, GOOD).stability).toBeGreaterThan(imported.intervalDays);
  });
});

describe('SM-2 intervals', () => {
  test.each([
    ['Hard', HARD, 12, 2.35],
    ['Good', GOOD, 25, 2.5],
    ['Easy', EASY, 32.5, 2.65],
  ])('%s on an interval of 10 days and ease 2.5', (_, grade, intervalDays, ease) => {
    expect(applyGrade(createReview(), grade)).toMatchObject({ state: 'review', intervalDays, ease });
  });

  test('a relearned card returns at the halved interval', () => {
    expect(applyGrade(applyGrade(createReview(), AGAIN), GOOD)).toMatchObject({
      state: 'review',
      dueDay: today + 5,
    });
  });

  test('a lapse leaves at least 1 day', () => {
    expect(applyGrade(createReview({ intervalDays: 1 }), AGAIN).intervalDays).toBe(1);
  });

  test('an overdue card gets no bonus', () => {
    expect(applyGrade(createReview({ daysUntilDue: -30 }), GOOD).intervalDays).toBe(25);
  });

  test('an early pass multiplies only the elapsed days', () => {
    expect(applyGrade(createReview({ daysUntilDue: 2 }), GOOD).intervalDays).toBe(20);
  });

  test('fuzz spreads an interval over 5% either way', () => {
    const ids = Array.from({ length: 256 }, (_, index) => (index * 2 ** 24).toString(16));
    const intervals = ids.map(
      (id) => applyGrade(createReview({ intervalDays: 40 }), GOOD, 'sm2', id).intervalDays,
    );
    expect([Math.min(...intervals), Math.max(...intervals)]).toEqual([95, 104.96]);
  });

  test('an interval of 2 days is not fuzzed', () => {
    expect(applyGrade(createReview({ intervalDays: 1, ease: 2 }), GOOD, 'sm2', '0').intervalDays).toBe(2);
  });
});

describe('FSRS intervals', () => {
  test('follow stability and not ease', () => {
    const getInterval = (fields) => applyGrade(createReview(fields), GOOD, 'fsrs').intervalDays;
    expect(getInterval({ ease: 1.3 })).toBe(getInterval({ ease: 3 }));
    expect(getInterval({ stability: 40 })).toBeGreaterThan(getInterval({ stability: 10 }));
  });

  test('are the only difference from SM-2, so switching loses nothing', () => {
    const { intervalDays, dueDay } = applyGrade(createReview(), HARD, 'fsrs');
    expect(applyGrade(createReview(), HARD, 'fsrs')).toEqual({
      ...applyGrade(createReview(), HARD),
      intervalDays,
      dueDay,
    });
  });
});

describe('after any history, with the clock and the scheduler changing freely', () => {
  function checkHistories(checkOutcomes) {
    const answer = fc.record({
      grade: fc.constantFrom(...grades),
      scheduler: fc.constantFrom('sm2', 'fsrs'),
      waitDays: fc.oneof(fc.integer({ min: -2, max: 5 }), fc.integer({ min: 0, max: 2000 })),
    });
    const property = fc.property(
      fc.uuid(),
      fc.array(answer, { maxLength: 40, size: 'max' }),
      (id, answers) => {
        let schedule = newSchedule;
        const clock = createTestClock();
        for (const { grade, scheduler, waitDays } of answers) {
          clock.time += waitDays * DAY_MS;
          const outcomes = getOutcomes({ id, schedule }, { moment: clock, scheduler });
          checkOutcomes(Object.values(outcomes));
          schedule = outcomes[grade].schedule;
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  }

  test('every outcome is a valid schedule', () => {
    checkHistories((outcomes) => {
      for (const { schedule } of outcomes) expect(scheduleSchema.safeParse(schedule).error).toBeUndefined();
    });
  });

  test('a better grade never waits less', () => {
    checkHistories((outcomes) => {
      const waits = outcomes.map(({ delay }) => delay.count * (delay.unit === 'day' ? DAY_MS : MINUTE_MS));
      expect(waits).toEqual(waits.toSorted((a, b) => a - b));
    });
  });
});
