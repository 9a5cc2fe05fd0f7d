import {WEEKDAY_INDEXES, countWeekdaySessions} from './dueItems';
import {
  buildToday,
  getSessionDurationSec,
  listExtraPracticeItems,
} from './today';
import {
  buildPlan,
  buildPlanItem,
  buildTherapyRecord,
} from '../../testing/builders';

const TUESDAY = '2026-03-03';

const buildTodayAfterSessions = durationsSec => {
  const sessions = durationsSec.map(durationSec => ({
    exerciseId: 'target-tapping',
    localDate: TUESDAY,
    durationSec,
  }));
  return buildToday(buildTherapyRecord({sessions}), TUESDAY);
};

it.each([
  [1, [1, 0, 0, 0, 0, 0, 0]],
  [3, [1, 0, 1, 0, 1, 0, 0]],
  [14, [2, 2, 2, 2, 2, 2, 2]],
])('spreads %i sessions a week as %j', (sessionsPerWeek, expected) => {
  expect(
    WEEKDAY_INDEXES.map(index => countWeekdaySessions(sessionsPerWeek, index)),
  ).toEqual(expected);
});

it.each([
  ['2026-03-02', 0],
  [TUESDAY, 1],
])(
  'makes a Monday item that was published on %s due on Tuesday %i times',
  (publishDate, expectedCount) => {
    const plans = [
      buildPlan(publishDate, [buildPlanItem({sessionsPerWeek: 1})]),
    ];

    expect(buildToday(buildTherapyRecord({plans}), TUESDAY).items).toHaveLength(
      expectedCount,
    );
  },
);

it.each([
  [[479], 'toDo'],
  [[480], 'done'],
  [[240, 240], 'done'],
])(
  'gives a 10-minute item with sessions of %j s the status %s',
  (durationsSec, expected) => {
    expect(buildTodayAfterSessions(durationsSec).items[0].status).toBe(
      expected,
    );
  },
);

it('shows the active plan on a device whose date precedes it', () => {
  expect(buildToday(buildTherapyRecord(), '2000-01-01').items).toHaveLength(1);
});

it('continues a stopped item with the remaining time', () => {
  expect(
    getSessionDurationSec(buildTodayAfterSessions([240]), buildPlanItem()),
  ).toBe(360);
});

it('skips an exercise with an open pain alert', () => {
  const items = [buildPlanItem(), buildPlanItem({exerciseId: 'memory-cards'})];
  const record = buildTherapyRecord({
    plans: [buildPlan('2026-01-01', items)],
    painAlerts: [{exerciseId: 'target-tapping', acknowledgedAt: null}],
  });

  expect(buildToday(record, TUESDAY).nextItem.planItem).toBe(items[1]);
});

it('does not offer an assisted item as extra practice', () => {
  const plans = [
    buildPlan('2026-01-01', [buildPlanItem({requiresAssistance: true})]),
  ];

  expect(listExtraPracticeItems(buildTherapyRecord({plans}))).toEqual([]);
});
