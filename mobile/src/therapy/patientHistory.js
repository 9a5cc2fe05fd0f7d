/** `plans` is every version of a patient's plan, newest first. */
import {sort} from 'd3-array';

/** Returns plan versions and acknowledged pain alerts as one list of events, newest first. */
export const listHistoryEvents = ({plans, acknowledgedAlerts}) =>
  sort(
    [
      ...plans.map((plan, index) => ({
        id: plan.id,
        occurredAt: plan.createdAt,
        authorName: plan.createdByName,
        plan,
        baseItems: plans[index + 1]?.items ?? [],
      })),
      ...acknowledgedAlerts.map(alert => ({
        id: alert.id,
        occurredAt: alert.acknowledgedAt,
        authorName: alert.acknowledgedByName,
        alert,
      })),
    ],
    event => -Date.parse(event.occurredAt),
  );

/** Returns each exercise that was ever planned, those of the active plan first. */
export const listPlannedExerciseIds = ({plans}) => [
  ...new Set(plans.flatMap(plan => plan.items.map(item => item.exerciseId))),
];
