import { expect, test } from 'vitest';
import { createTestClock } from '../../../test/support/clock';
import { createReviewSchedule } from '../../../test/support/study';
import { assessPlan } from './assessPlan';
import { getStudyDay } from './studyDay';
import { defaultStudyPace } from './studyPace';

const moment = createTestClock();
const today = getStudyDay(moment);

function assessWith(planFields = {}, inputFields = {}) {
  const inputs = {
    moment,
    scheduler: 'sm2',
    newCardCount: 3000,
    studiedCardCount: 0,
    studiedSample: [],
    completedToday: { newCount: 0, reviewCount: 0 },
    pace: defaultStudyPace,
    limits: { newPerDay: 20, reviewsPerDay: 200 },
    ...inputFields,
  };
  return assessPlan(inputs, {
    startDay: today,
    examDay: today + 90,
    minutesPerDay: 30,
    isExemptFromLimits: true,
    ...planFields,
  });
}

test('a plan with enough time covers the list and has no shortfall', async () => {
  expect(await assessWith()).toMatchObject({
    uncoveredCount: 0,
    shortfall: null,
    peakShare: { newCount: 50 },
  });
});

test('the expected recall lies inside a range below 1', async () => {
  const { low, expected, high } = (await assessWith()).recall;
  expect(low).toBeLessThan(expected);
  expect(expected).toBeLessThan(high);
  expect(high).toBeLessThan(1);
});

test('limits that keep the list from being covered are named as the cause', async () => {
  expect(await assessWith({ isExemptFromLimits: false })).toMatchObject({
    uncoveredCount: 1200,
    shortfall: { cause: 'limits' },
    unlimitedShare: { newCount: 50 },
  });
});

test('cards that are never reached count as forgotten', async () => {
  expect((await assessWith({ isExemptFromLimits: false })).recall.high).toBeLessThan(1800 / 3000);
});

test('no exemption is proposed for a plan that fits the limits', async () => {
  expect((await assessWith({ isExemptFromLimits: false }, { newCardCount: 300 })).unlimitedShare).toBeNull();
});

test('the proposed minutes are the fewest that suffice', async () => {
  const { minutesPerDay } = (await assessWith({ minutesPerDay: 5 })).shortfall;
  expect((await assessWith({ minutesPerDay })).shortfall).toBeNull();
  expect((await assessWith({ minutesPerDay: minutesPerDay - 5 })).shortfall).not.toBeNull();
});

test('the proposed date suffices at the same minutes', async () => {
  const { examDay } = (await assessWith({ minutesPerDay: 10 })).shortfall;
  expect((await assessWith({ minutesPerDay: 10, examDay })).shortfall).toBeNull();
});

test.each([true, false])(
  'a proposal says whether it needs consent when isExemptFromLimits is %s',
  async (isExemptFromLimits) => {
    const { shortfall } = await assessWith({ minutesPerDay: 5, isExemptFromLimits });
    expect(shortfall.needsExemption).toBe(!isExemptFromLimits);
  },
);

test('nothing is proposed when neither the most minutes nor the latest date suffices', async () => {
  const { shortfall } = await assessWith({ examDay: today + 3, minutesPerDay: 5 }, { newCardCount: 50_000 });
  expect(shortfall).toMatchObject({ cause: 'time', minutesPerDay: null, examDay: null });
});

test('a slower learner falls short in the same minutes', async () => {
  const pace = { ...defaultStudyPace, msPerNewCard: 60_000, msPerReview: 30_000 };
  expect((await assessWith({}, { pace })).shortfall).toMatchObject({ cause: 'time' });
});

test('on the exam day the forecast is the present recall', async () => {
  const studiedSample = [{ id: '1', schedule: createReviewSchedule(moment) }];
  const { recall } = await assessWith(
    { examDay: today },
    { newCardCount: 0, studiedCardCount: 500, studiedSample },
  );
  expect(recall.expected).toBeCloseTo(0.9);
});

test('an empty wordbook has no shortfall', async () => {
  expect((await assessWith({}, { newCardCount: 0 })).shortfall).toBeNull();
});
