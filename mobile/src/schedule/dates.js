/** A local date is a calendar day as YYYY-MM-DD, so dates compare as strings. */
import moment from 'moment';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the date of `instant`, by default now, in the device's time zone. */
export const getLocalDate = instant => moment(instant).format(DATE_FORMAT);

/** Returns the instant of `time` (HH:mm) on `localDate` in the device's time zone. */
export const getLocalTimestamp = (localDate, time) =>
  moment(`${localDate}T${time}`).valueOf();

// Calendar arithmetic runs in UTC, where every day has 24 hours.
export const addDays = (localDate, dayCount) =>
  moment.utc(localDate).add(dayCount, 'days').format(DATE_FORMAT);

/** Returns 0 for Monday through 6 for Sunday. */
export const getWeekdayIndex = localDate =>
  moment.utc(localDate).isoWeekday() - 1;
