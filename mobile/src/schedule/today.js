import {sum} from 'd3-array';

import {listDueItems} from './dueItems';

const DONE_SHARE = 0.8;
const MIN_CONTINUATION_SEC = 60;

const sumDurationSec = sessions =>
  sum(sessions, session => session.durationSec);

/** Tells whether an unacknowledged pain alert asks the patient to rest from the exercise. */
export const isResting = (painAlerts, exerciseId) =>
  painAlerts.some(
    alert => alert.exerciseId === exerciseId && !alert.acknowledgedAt,
  );

const getStatus = ({dueSec, doneSec, needsRest}) => {
  if (needsRest) {
    return 'rest';
  }
  return doneSec >= DONE_SHARE * dueSec ? 'done' : 'toDo';
};

/**
 * Returns the active plan's day: its `items` with a status of toDo, done or
 * rest, the `nextItem` that Start opens, and the totals in seconds.
 */
export const buildToday = ({plans, sessions, painAlerts}, localDate) => {
  const plan = plans.at(-1);
  const todaySessions = sessions.filter(
    session => session.localDate === localDate,
  );

  const items = (plan ? listDueItems(plan, localDate) : []).map(
    ({planItem, dueMinutes}) => {
      const {exerciseId} = planItem;
      const dueSec = dueMinutes * 60;
      const doneSec = sumDurationSec(
        todaySessions.filter(session => session.exerciseId === exerciseId),
      );
      const needsRest = isResting(painAlerts, exerciseId);
      return {
        planItem,
        dueSec,
        doneSec,
        status: getStatus({dueSec, doneSec, needsRest}),
      };
    },
  );
  const openItems = items.filter(item => item.status === 'toDo');

  return {
    items,
    nextItem: openItems[0],
    doneSec: sumDurationSec(todaySessions),
    remainingSec: sum(openItems, item => item.dueSec - item.doneSec),
  };
};

/** Returns how long to play `planItem`: one session, or less to finish the day's minutes. */
export const getSessionDurationSec = (today, planItem) => {
  const sessionSec = planItem.minutes * 60;
  const item = today.items.find(
    candidate => candidate.planItem.exerciseId === planItem.exerciseId,
  );
  if (item?.status !== 'toDo') {
    return sessionSec;
  }
  return Math.max(
    MIN_CONTINUATION_SEC,
    Math.min(sessionSec, item.dueSec - item.doneSec),
  );
};

/** Returns the items that the patient may repeat alone on any day. */
export const listExtraPracticeItems = ({plans, painAlerts}) =>
  (plans.at(-1)?.items ?? []).filter(
    item => !item.requiresAssistance && !isResting(painAlerts, item.exerciseId),
  );
