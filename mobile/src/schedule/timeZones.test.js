/** @jest-environment <rootDir>/mobile/testing/timeZoneEnvironment.js */
import {getLocalDate} from './dates';
import {listReminderTimestamps} from './reminders';
import {computeStreak} from './streak';
import {buildSession, buildTherapyRecord} from '../../testing/builders';

const HOUR_MS = 3600000;

const computeStreakAt = (instant, practiceDates) =>
  computeStreak(buildTherapyRecord({practiceDates}), getLocalDate(instant));

describe.each([
  {zone: 'Europe/Berlin', hourCount: 23, dayStart: '2026-03-29T00:00+01:00'},
  {zone: 'Europe/Berlin', hourCount: 25, dayStart: '2026-10-25T00:00+02:00'},
  {zone: 'America/New_York', hourCount: 23, dayStart: '2026-03-08T00:00-05:00'},
  {zone: 'America/New_York', hourCount: 25, dayStart: '2026-11-01T00:00-04:00'},
  // This day has no 00:00.
  {zone: 'America/Santiago', hourCount: 23, dayStart: '2026-09-06T01:00-03:00'},
])('on a day of $hourCount hours in $zone', ({zone, hourCount, dayStart}) => {
  const getInstant = hourOffset => Date.parse(dayStart) + hourOffset * HOUR_MS;
  const listDates = hourOffsets =>
    hourOffsets.map(hourOffset => getLocalDate(getInstant(hourOffset)));

  beforeEach(() => global.setTimeZone(zone));

  it('keeps the reminder at its wall-clock time', () => {
    const timestamps = listReminderTimestamps(
      buildTherapyRecord(),
      '10:00',
      getInstant(-24),
    );

    expect(timestamps.slice(0, 3)).toEqual(
      [-14, hourCount - 14, hourCount + 10].map(getInstant),
    );
  });

  it('counts its first and last half hour as one day of the streak', () => {
    const practiceDates = listDates([
      -0.5,
      0.5,
      hourCount - 0.5,
      hourCount + 0.5,
    ]);

    expect(computeStreakAt(getInstant(hourCount + 1), practiceDates)).toBe(3);
  });

  it('breaks the streak if it is missed', () => {
    const practiceDates = listDates([-0.5, hourCount + 0.5]);

    expect(computeStreakAt(getInstant(hourCount + 1), practiceDates)).toBe(1);
  });
});

it.each([
  [
    'does not exist',
    '2026-03-29T00:00+01:00',
    ['2026-03-29T03:30+02:00', '2026-03-30T02:30+02:00'],
  ],
  [
    'occurs twice',
    '2026-10-25T00:00+02:00',
    ['2026-10-25T02:30+02:00', '2026-10-26T02:30+01:00'],
  ],
])('reminds once at a time that %s', (_, now, expectedTimes) => {
  global.setTimeZone('Europe/Berlin');

  const timestamps = listReminderTimestamps(
    buildTherapyRecord(),
    '02:30',
    Date.parse(now),
  );

  expect(timestamps.slice(0, 2)).toEqual(expectedTimes.map(Date.parse));
});

it('continues the streak after a flight east', () => {
  global.setTimeZone('America/Los_Angeles');
  // In Berlin, this session is already on the next day.
  const departureDate = getLocalDate('2026-06-01T20:00-07:00');
  global.setTimeZone('Europe/Berlin');
  const arrivalTime = '2026-06-02T21:00+02:00';

  expect(
    computeStreakAt(arrivalTime, [departureDate, getLocalDate(arrivalTime)]),
  ).toBe(2);
});

it('does not remind on a finished day that starts again after a flight west', () => {
  global.setTimeZone('Pacific/Auckland');
  const sessions = [buildSession(getLocalDate('2026-06-02T08:00+12:00'))];
  global.setTimeZone('Pacific/Honolulu');

  const [timestamp] = listReminderTimestamps(
    buildTherapyRecord({sessions}),
    '10:00',
    Date.parse('2026-06-01T21:00-10:00'),
  );

  expect(timestamp).toBe(Date.parse('2026-06-03T10:00-10:00'));
});
