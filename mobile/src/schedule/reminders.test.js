import {getLocalDate} from './dates';
import {listReminderTimestamps} from './reminders';
import {
  buildPlan,
  buildPlanItem,
  buildSession,
  buildTherapyRecord,
} from '../../testing/builders';

const MONDAY = '2026-03-02';
const TUESDAY = '2026-03-03';

const listReminderDates = (recordOverrides, currentTime = '08:00') =>
  listReminderTimestamps(
    buildTherapyRecord(recordOverrides),
    '10:00',
    Date.parse(`${MONDAY}T${currentTime}`),
  ).map(timestamp => getLocalDate(timestamp));

it('reminds on plan days only', () => {
  const plans = [
    buildPlan('2026-01-01', [buildPlanItem({sessionsPerWeek: 3})]),
  ];

  expect(listReminderDates({plans}).slice(0, 4)).toEqual([
    MONDAY,
    '2026-03-04',
    '2026-03-06',
    '2026-03-09',
  ]);
});

it('schedules 28 days ahead', () => {
  expect(listReminderDates()).toHaveLength(28);
});

it('schedules nothing without a plan', () => {
  expect(listReminderDates({plans: []})).toEqual([]);
});

it('skips today once its time has come', () => {
  expect(listReminderDates({}, '10:00')[0]).toBe(TUESDAY);
});

it('skips today once the plan is done', () => {
  expect(listReminderDates({sessions: [buildSession(MONDAY)]})[0]).toBe(
    TUESDAY,
  );
});

it('keeps today while the plan is partly done', () => {
  const sessions = [buildSession(MONDAY, {durationSec: 120})];

  expect(listReminderDates({sessions})[0]).toBe(MONDAY);
});

it('skips only today during a rest for pain', () => {
  const painAlerts = [{exerciseId: 'target-tapping', acknowledgedAt: null}];

  expect(listReminderDates({painAlerts})[0]).toBe(TUESDAY);
});
