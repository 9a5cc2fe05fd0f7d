import {screen} from '@testing-library/react-native';

import {
  buildPlan,
  buildPlanItem,
  buildSession,
  buildTherapyRecord,
} from '../../../testing/builders';
import {
  advanceTime,
  pressControl,
  renderPatientApp,
} from '../../../testing/patientApp';

const TUESDAY = '2026-03-03';
const THREE_DAY_PLAN = buildPlan('2026-01-01', [
  buildPlanItem({sessionsPerWeek: 3}),
]);

beforeEach(() => jest.useFakeTimers({now: new Date(`${TUESDAY}T23:59`)}));

it('names the next plan day on a rest day', async () => {
  await renderPatientApp({
    record: buildTherapyRecord({plans: [THREE_DAY_PLAN]}),
  });

  expect(screen.getByText('Today is a rest day')).toBeOnTheScreen();
  expect(screen.getByText('Next: Wednesday')).toBeOnTheScreen();
});

it('shows the next day at midnight', async () => {
  await renderPatientApp({
    record: buildTherapyRecord({plans: [THREE_DAY_PLAN]}),
  });

  await advanceTime(90000);

  expect(screen.getByText('10 minutes to go')).toBeOnTheScreen();
});

it('takes a minute off the plan for a session of 30 s', async () => {
  const sessions = [buildSession(TUESDAY, {durationSec: 30})];

  await renderPatientApp({record: buildTherapyRecord({sessions})});

  expect(screen.getByText('9 minutes to go')).toBeOnTheScreen();
});

it('replaces Start when the day is done', async () => {
  await renderPatientApp({
    record: buildTherapyRecord({sessions: [buildSession(TUESDAY)]}),
  });

  expect(screen.getByText('You practised for 10 minutes.')).toBeOnTheScreen();
  expect(screen.queryByText('Start')).toBeNull();
});

it('refreshes when its tab regains focus', async () => {
  const {routes} = await renderPatientApp({
    record: buildTherapyRecord({plans: []}),
  });
  await pressControl('tab', 'Progress');
  routes['GET /me/therapy'] = () => [200, buildTherapyRecord()];

  await pressControl('tab', 'Today');

  expect(screen.getByText('10 minutes to go')).toBeOnTheScreen();
});
