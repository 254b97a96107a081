// A "time" is epoch milliseconds, a "timestamp" is an ISO 8601 string in UTC,
// and a "day" is a calendar date as the number of days since 1970-01-01.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toTimestamp(time) {
  return new Date(time).toISOString();
}

/** Returns the offset of the phone's time zone at time. New York in winter is -300. */
export function getUtcOffsetMinutes(time) {
  // Subtraction, because negation would give -0 in UTC.
  return 0 - new Date(time).getTimezoneOffset();
}

export function getDayAtOffset(time, utcOffsetMinutes) {
  return Math.floor((time + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
}

/** Returns the day that contains time in the phone's time zone. */
export function getLocalDay(time) {
  return getDayAtOffset(time, getUtcOffsetMinutes(time));
}

/** Returns the time at which day starts in the phone's time zone. */
export function getDayStartTime(day) {
  const date = new Date(day * DAY_MS);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()).getTime();
}

/** Returns day as YYYY-MM-DD. */
export function toIsoDate(day) {
  return toTimestamp(day * DAY_MS).slice(0, 10);
}

/** Returns the day of a YYYY-MM-DD string. */
export function parseIsoDate(isoDate) {
  return Date.parse(isoDate) / DAY_MS;
}

/** Returns the weekday of day, with 0 for Sunday. */
export function getWeekday(day) {
  return new Date(day * DAY_MS).getUTCDay();
}
