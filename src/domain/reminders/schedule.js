// A schedule is the part of a reminder that determines its occurrences: { kind, time, date, weekdays, intervalDays }.
// Its `time` field is a time of day, "HH:mm", in the phone's time zone.

import range from 'lodash/range';

import { DAY_MS, getLocalDay, getWeekday, HOUR_MS, MINUTE_MS, parseIsoDate } from 'utils/time';
import { formatClockTime } from 'utils/timeFormat';

export const SCHEDULE_FIELDS = ['kind', 'time', 'date', 'weekdays', 'intervalDays'];
export const WEEKDAY_COUNT = 7;

/** How long after its time a pending notification is still expected. Android can defer an alarm by about an hour. */
export const MAX_DELIVERY_DELAY_MS = 2 * HOUR_MS;

function parseTimeOfDay(timeOfDay) {
  const [hour, minute] = timeOfDay.split(':').map(Number);
  return { hour, minute };
}

/** Returns the local "HH:mm" of time. */
export function toTimeOfDay(time) {
  return formatClockTime(time, { uses24HourClock: true });
}

/** Returns "9:00 PM" or "21:00". */
export function formatTimeOfDay(timeOfDay, locale) {
  const { hour, minute } = parseTimeOfDay(timeOfDay);
  return formatClockTime(hour * HOUR_MS + minute * MINUTE_MS, locale, 0);
}

/** A timeOfDay that a clock change skips moves forward by the change. One that it repeats is the first of the two. */
export function getTimeOnDay(day, timeOfDay) {
  const { hour, minute } = parseTimeOfDay(timeOfDay);
  const date = new Date(day * DAY_MS);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), hour, minute).getTime();
}

/** Returns { field, message } for the first field that the kind of schedule needs and lacks, or null. */
export function findMissingField({ kind, date, weekdays, intervalDays }) {
  if (kind === 'refill') {
    return { field: 'kind', message: 'Choose how often it repeats.' };
  }
  if (kind === 'weekly' && weekdays.length === 0) {
    return { field: 'weekdays', message: 'Choose at least one day.' };
  }
  if (kind === 'custom' && intervalDays === null) {
    return { field: 'intervalDays', message: 'Enter the number of days.' };
  }
  if ((kind === 'once' || kind === 'custom') && date === null) {
    return { field: 'date', message: 'Choose a date.' };
  }
  return null;
}

/** Returns the first day of a complete schedule that is startDay or later, or null. */
function findOccurrenceDay({ kind, date, weekdays, intervalDays }, startDay) {
  if (kind === 'daily') {
    return startDay;
  }
  if (kind === 'weekly') {
    return range(startDay, startDay + WEEKDAY_COUNT).find((day) => weekdays.includes(getWeekday(day)));
  }
  const firstDay = parseIsoDate(date);
  if (firstDay >= startDay) {
    return firstDay;
  }
  return kind === 'custom' ? firstDay + Math.ceil((startDay - firstDay) / intervalDays) * intervalDays : null;
}

/** Returns the first maxCount occurrence times after afterTime. An incomplete schedule has none. */
export function listOccurrenceTimes(schedule, afterTime, maxCount) {
  const times = [];
  // A clock change at midnight can move the previous day's occurrence into this day.
  let day = findMissingField(schedule) ? null : findOccurrenceDay(schedule, getLocalDay(afterTime) - 1);
  while (day !== null && times.length < maxCount) {
    const time = getTimeOnDay(day, schedule.time);
    if (time > afterTime) {
      times.push(time);
    }
    day = findOccurrenceDay(schedule, day + 1);
  }
  return times;
}

export function findNextOccurrenceTime(schedule, now) {
  return listOccurrenceTimes(schedule, now, 1)[0] ?? null;
}

/** Returns { field, message } if schedule has no occurrence after now, or null. Loading and import do not apply it. */
export function findScheduleIssue(schedule, now) {
  if (findNextOccurrenceTime(schedule, now) !== null) {
    return null;
  }
  const missingField = findMissingField(schedule);
  if (missingField) {
    return missingField;
  }
  return parseIsoDate(schedule.date) < getLocalDay(now)
    ? { field: 'date', message: 'That date has passed. Choose today or a later one.' }
    : { field: 'time', message: 'That time has passed. Choose a later time or date.' };
}
