import range from 'lodash/range';

import { findMissingField, WEEKDAY_COUNT } from 'domain/reminders/schedule';
import { getLocalDay, getWeekday } from 'utils/time';
import { formatRelativeDay } from 'utils/timeFormat';

const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

/** Returns [{ weekday, name, shortName }], starting at the phone's first weekday. */
export function listWeekdays({ firstWeekday }) {
  return range(firstWeekday, firstWeekday + WEEKDAY_COUNT).map((index) => {
    const weekday = index % WEEKDAY_COUNT;
    return { weekday, name: WEEKDAY_NAMES[weekday], shortName: WEEKDAY_NAMES[weekday].slice(0, 3) };
  });
}

/** Returns "today", "tomorrow", "on Monday" or "on Jan 21". */
export function formatOccurrenceDay(time, now) {
  const day = getLocalDay(time);
  const dayOffset = day - getLocalDay(now);
  if (dayOffset <= 1) {
    return formatRelativeDay(day, now).toLowerCase();
  }
  return `on ${dayOffset < WEEKDAY_COUNT ? WEEKDAY_NAMES[getWeekday(day)] : formatRelativeDay(day, now)}`;
}

/** Returns "Once", "Every day", "Mon, Wed, Fri" or "Every 3 days". isSpoken spells out the weekdays. */
export function describeRepetition(schedule, { locale, isSpoken = false }) {
  const { kind, weekdays, intervalDays } = schedule;
  const selectedWeekdays = listWeekdays(locale).filter(({ weekday }) => weekdays.includes(weekday));
  if (findMissingField(schedule)) {
    return 'No schedule';
  }
  if (kind === 'once') {
    return 'Once';
  }
  if (kind === 'weekly' && selectedWeekdays.length < WEEKDAY_COUNT) {
    return selectedWeekdays.map(({ name, shortName }) => (isSpoken ? name : shortName)).join(', ');
  }
  return kind === 'custom' && intervalDays > 1 ? `Every ${intervalDays} days` : 'Every day';
}
