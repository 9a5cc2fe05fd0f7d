import {range} from 'd3-array';

import {addDays, getLocalDate, getLocalTimestamp} from './dates';
import {buildToday} from './today';

// Android keeps at most 50 triggers.
const REMINDER_WINDOW_DAY_COUNT = 28;

/**
 * Returns when to remind after `nowMs`: at `reminderTime` (HH:mm) on each
 * unfinished plan day. An exercise that rests for pain counts again from
 * tomorrow, because the therapist may release it while the app is closed.
 */
export const listReminderTimestamps = (therapyRecord, reminderTime, nowMs) => {
  const today = getLocalDate(nowMs);
  const hasOpenItem = localDate =>
    buildToday(therapyRecord, localDate).items.some(({status}) =>
      localDate === today ? status === 'toDo' : status !== 'done',
    );

  return range(REMINDER_WINDOW_DAY_COUNT)
    .map(dayOffset => addDays(today, dayOffset))
    .filter(hasOpenItem)
    .map(localDate => getLocalTimestamp(localDate, reminderTime))
    .filter(timestamp => timestamp > nowMs);
};
