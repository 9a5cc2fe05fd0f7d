import {sum} from 'd3-array';

import {getLocalDate, getWeekdayIndex} from './dates';

export const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** Spreads `sessionsPerWeek` evenly: 3 gives Monday, Wednesday and Friday. */
export const countWeekdaySessions = (sessionsPerWeek, weekdayIndex) =>
  Math.ceil(((weekdayIndex + 1) * sessionsPerWeek) / 7) -
  Math.ceil((weekdayIndex * sessionsPerWeek) / 7);

export const computeWeekdayMinutes = (planItems, weekdayIndex) =>
  sum(
    planItems,
    item =>
      countWeekdaySessions(item.sessionsPerWeek, weekdayIndex) * item.minutes,
  );

export const isPublishDay = (plan, localDate) =>
  getLocalDate(plan.createdAt) === localDate;

/** Returns {planItem, dueMinutes} for each item of `plan` that is due on `localDate`. */
export const listDueItems = (plan, localDate) => {
  const minSessionCount = isPublishDay(plan, localDate) ? 1 : 0;
  const weekdayIndex = getWeekdayIndex(localDate);
  return plan.items
    .map(planItem => {
      const sessionCount = countWeekdaySessions(
        planItem.sessionsPerWeek,
        weekdayIndex,
      );
      return {
        planItem,
        dueMinutes: Math.max(sessionCount, minSessionCount) * planItem.minutes,
      };
    })
    .filter(item => item.dueMinutes > 0);
};
