export const DAY_MS = 24 * 60 * 60 * 1000;

// The sign in an Etc/GMT name is inverted: Etc/GMT+3 is 3 hours behind UTC.
const hoursAfterNoon = new Date().getUTCHours() - 12;

/** A time zone in which it is noon, for tests that fail if the device's date changes. */
export const NOON_TIME_ZONE = `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;

export const getPastInstant = dayCount =>
  new Date(Date.now() - dayCount * DAY_MS).toISOString();
