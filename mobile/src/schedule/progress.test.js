import {
  computeWeeklyGain,
  listScoreSeries,
  listWeeks,
  summarizeScores,
} from './progress';
import {buildSession} from '../../testing/builders';

const SUNDAY = '2026-03-01';
const MONDAY = '2026-03-02';
const TUESDAY = '2026-03-03';

it('starts a week on Monday', () => {
  const sessions = [SUNDAY, MONDAY, TUESDAY].map(date => buildSession(date));

  expect(listWeeks(sessions, TUESDAY, 2)).toMatchObject([
    {startDate: '2026-02-23', minutes: 10, repetitionCount: 100},
    {startDate: MONDAY, minutes: 20, repetitionCount: 200},
  ]);
});

it("rounds a day's minutes after adding its sessions", () => {
  const session = buildSession(MONDAY, {durationSec: 80});

  const [week] = listWeeks([session, session], MONDAY, 1);

  expect(week.days.map(day => day.minutes)).toEqual([3, 0, 0, 0, 0, 0, 0]);
});

it('compares a week with the same weekdays of the previous one', () => {
  const sessions = ['2026-02-24', SUNDAY, MONDAY, TUESDAY].map(date =>
    buildSession(date),
  );

  expect(computeWeeklyGain(listWeeks(sessions, TUESDAY, 4), TUESDAY)).toBe(10);
});

it('keeps tablet and headset scores in separate series', () => {
  const sessions = [
    buildSession(SUNDAY),
    buildSession(MONDAY),
    buildSession(TUESDAY, {device: 'headset'}),
  ];

  expect(listScoreSeries(sessions)).toMatchObject([
    {device: 'headset', sessions: [sessions[2]]},
    {device: 'tablet', sessions: [sessions[0], sessions[1]]},
  ]);
});

it('omits a session without a score from the series', () => {
  expect(listScoreSeries([buildSession(MONDAY, {metrics: {}})])).toEqual([]);
});

it.each([
  [[52], 'single'],
  [[52, 90, 84], 'up'],
  [[84, 52], 'down'],
  [[79.6, 80.4], 'same'],
])('summarizes the scores %j as %s', (scores, expectedTrend) => {
  const sessions = scores.map(score =>
    buildSession(MONDAY, {metrics: {score}}),
  );

  expect(summarizeScores(sessions).trend).toBe(expectedTrend);
});
