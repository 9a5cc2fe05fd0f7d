import {sum} from 'd3-array';

import {addDays} from './dates';
import {WEEKDAY_INDEXES, listDueItems} from './dueItems';

const MIN_DONE_RATIO = 0.8;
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
  return doneSec >= MIN_DONE_RATIO * dueSec ? 'done' : 'toDo';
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

/** Tells why a day without a `nextItem` has nothing to do: restDay, painRest or allDone. */
export const getDayOutcome = ({items}) => {
  if (items.length === 0) {
    return 'restDay';
  }
  return items.some(item => item.status === 'done') ? 'allDone' : 'painRest';
};

/** Returns the first date in the week after `localDate` with something to do, if there is one. */
export const findNextPlanDate = (therapyRecord, localDate) =>
  WEEKDAY_INDEXES.map(index => addDays(localDate, index + 1)).find(
    date => buildToday(therapyRecord, date).nextItem,
  );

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
