import {buildDeviceSeries} from './deviceSeries';

const getScore = session => session.score;

const buildSession = (day, overrides) => ({
  startedAt: `2026-03-0${day}T10:00:00Z`,
  localDate: `2026-03-0${day}`,
  device: 'tablet',
  level: 3,
  score: 50,
  ...overrides,
});

it('keeps the devices apart, each oldest first', () => {
  const sessions = [
    buildSession(3, {score: 70}),
    buildSession(2, {score: 40, device: 'headset'}),
    buildSession(1, {score: 60}),
  ];

  expect(buildDeviceSeries(sessions, getScore)).toMatchObject([
    {device: 'tablet', points: [{value: 60}, {value: 70}]},
    {device: 'headset', points: [{value: 40}]},
  ]);
});

it('omits a missing value and keeps a value of 0', () => {
  const sessions = [
    buildSession(1, {score: undefined}),
    buildSession(2, {score: 0}),
  ];

  expect(buildDeviceSeries(sessions, getScore)).toMatchObject([
    {points: [{value: 0}]},
  ]);
});

it('marks the first session after each change of level', () => {
  const sessions = [3, 4, 4, 3].map((level, index) =>
    buildSession(index + 1, {level}),
  );

  const [{levelChanges}] = buildDeviceSeries(sessions, getScore);

  expect(levelChanges).toMatchObject([
    {localDate: '2026-03-02', level: 4},
    {localDate: '2026-03-04', level: 3},
  ]);
});
