import {computeStreak} from './streak';
import {
  buildPlan,
  buildPlanItem,
  buildTherapyRecord,
} from '../../testing/builders';

const MONDAY = '2026-03-02';
const TUESDAY = '2026-03-03';
const WEDNESDAY = '2026-03-04';

const computeStreakWithoutTuesday = overrides =>
  computeStreak(
    buildTherapyRecord({practiceDates: [MONDAY, WEDNESDAY], ...overrides}),
    WEDNESDAY,
  );

const buildThreeDayPlan = publishDate =>
  buildPlan(publishDate, [buildPlanItem({sessionsPerWeek: 3})]);

it('is broken by a missed plan day', () => {
  expect(computeStreakWithoutTuesday()).toBe(1);
});

it('is not broken by today before it ends', () => {
  expect(
    computeStreak(
      buildTherapyRecord({practiceDates: [MONDAY, TUESDAY]}),
      WEDNESDAY,
    ),
  ).toBe(2);
});

it('is not broken by a rest day', () => {
  expect(
    computeStreakWithoutTuesday({plans: [buildThreeDayPlan('2026-01-01')]}),
  ).toBe(2);
});

it('is not broken by a publish day', () => {
  expect(
    computeStreakWithoutTuesday({
      plans: [buildPlan('2026-01-01'), buildPlan(TUESDAY)],
    }),
  ).toBe(2);
});

it('is not broken by a day of rest for pain', () => {
  const painAlerts = [
    {
      exerciseId: 'target-tapping',
      localDate: MONDAY,
      acknowledgedAt: `${WEDNESDAY}T12:00:00Z`,
    },
  ];

  expect(computeStreakWithoutTuesday({painAlerts})).toBe(2);
});

it('judges a past day by the plan version of that day', () => {
  expect(
    computeStreakWithoutTuesday({
      plans: [buildPlan('2026-01-01'), buildThreeDayPlan(WEDNESDAY)],
    }),
  ).toBe(1);
});
