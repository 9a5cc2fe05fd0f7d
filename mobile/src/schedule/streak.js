import {addDays, getLocalDate} from './dates';
import {isPublishDay, listDueItems} from './dueItems';

const wasAlertOpen = (alert, localDate) =>
  alert.localDate <= localDate &&
  (!alert.acknowledgedAt || localDate <= getLocalDate(alert.acknowledgedAt));

/** Tells whether the plan version of `localDate` expected a session on it. */
const wasSessionExpected = ({plans, painAlerts}, localDate) => {
  const plan = plans.findLast(
    ({createdAt}) => getLocalDate(createdAt) <= localDate,
  );
  if (!plan || isPublishDay(plan, localDate)) {
    return false;
  }
  const dueExerciseIds = listDueItems(plan, localDate).map(
    item => item.planItem.exerciseId,
  );
  const wasRestForPain = painAlerts.some(
    alert =>
      dueExerciseIds.includes(alert.exerciseId) &&
      wasAlertOpen(alert, localDate),
  );
  return dueExerciseIds.length > 0 && !wasRestForPain;
};

/** Counts the days with a session since the last day that missed an expected one. */
export const computeStreak = (therapyRecord, today) => {
  const practiceDates = new Set(therapyRecord.practiceDates);
  const firstDate = therapyRecord.practiceDates[0] ?? today;
  let dayCount = 0;
  for (let date = today; date >= firstDate; date = addDays(date, -1)) {
    if (practiceDates.has(date)) {
      dayCount += 1;
    } else if (date !== today && wasSessionExpected(therapyRecord, date)) {
      break;
    }
  }
  return dayCount;
};
