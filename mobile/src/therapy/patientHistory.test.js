import {listHistoryEvents, listPlannedExerciseIds} from './patientHistory';
import {buildPlan, buildPlanItem} from '../../testing/builders';

const firstPlan = buildPlan('2026-03-01', [
  buildPlanItem({exerciseId: 'read-aloud'}),
  buildPlanItem(),
]);
const secondPlan = buildPlan('2026-03-09');
const plans = [secondPlan, firstPlan];

it('orders an alert among the plan versions by its acknowledgement', () => {
  const alert = {acknowledgedAt: '2026-03-05T12:00:00Z'};

  const events = listHistoryEvents({plans, acknowledgedAlerts: [alert]});

  expect(events).toMatchObject([
    {plan: secondPlan},
    {alert},
    {plan: firstPlan},
  ]);
});

it('compares each plan version with the one before it', () => {
  const events = listHistoryEvents({plans, acknowledgedAlerts: []});

  expect(events.map(event => event.baseItems)).toEqual([firstPlan.items, []]);
});

it('lists a removed exercise after those of the active plan', () => {
  expect(listPlannedExerciseIds({plans})).toEqual([
    'target-tapping',
    'read-aloud',
  ]);
});
