import dayjs from 'dayjs';

import { formatCount } from 'utils/text';
import { getDayStartTime, getLocalDay, getUtcOffsetMinutes, MINUTE_MS } from 'utils/time';

const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns "3:40 PM" or "15:40", at utcOffsetMinutes or else in the phone's time zone. */
export function formatClockTime(time, locale, utcOffsetMinutes = getUtcOffsetMinutes(time)) {
  const date = new Date(time + utcOffsetMinutes * MINUTE_MS);
  const hour = date.getUTCHours();
  const minute = String(date.getUTCMinutes()).padStart(2, '0');
  if (locale.uses24HourClock) {
    return `${String(hour).padStart(2, '0')}:${minute}`;
  }
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** Formats day with a dayjs template. */
export function formatDay(day, template) {
  return dayjs(getDayStartTime(day)).format(template);
}

/** Returns "Jan 9, 2027". */
export function formatFullDate(day) {
  return formatDay(day, 'MMM D, YYYY');
}

/** Returns "Today", "Yesterday", "Tomorrow", "Dec 28", or "Dec 28, 2025" when day is over six months from now. */
export function formatRelativeDay(day, now) {
  const dayOffset = day - getLocalDay(now);
  return RELATIVE_DAY_NAMES[dayOffset] ?? (Math.abs(dayOffset) <= 180 ? formatDay(day, 'MMM D') : formatFullDate(day));
}

/** Returns "Today, 3:40 PM" or "Dec 28, 3:40 PM". */
export function formatDayAndTime(time, now, locale) {
  return `${formatRelativeDay(getLocalDay(time), now)}, ${formatClockTime(time, locale)}`;
}

/** Returns "5:00 PM", "5:00 PM tomorrow" or "5:00 PM on Jan 12", for use inside a sentence. */
export function formatTimeWithDay(time, now, locale) {
  const clockTime = formatClockTime(time, locale);
  const day = getLocalDay(time);
  const dayDistance = Math.abs(day - getLocalDay(now));
  if (dayDistance === 0) {
    return clockTime;
  }
  const dayName = formatRelativeDay(day, now);
  return dayDistance === 1 ? `${clockTime} ${dayName.toLowerCase()}` : `${clockTime} on ${dayName}`;
}

/** Returns the non-zero parts of durationMs: hours and minutes, or days and hours from 24 hours. */
function splitDuration(durationMs, round) {
  const minuteCount = round(durationMs / MINUTE_MS);
  const hourCount = round(minuteCount / 60);
  const parts =
    minuteCount < 24 * 60
      ? { hour: Math.floor(minuteCount / 60), minute: minuteCount % 60 }
      : { day: Math.floor(hourCount / 24), hour: hourCount % 24 };
  return Object.entries(parts).filter(([, count]) => count > 0);
}

/** Returns "45m", "4h", "1h 20m" or "2d 3h". Pass Math.ceil as round for a countdown. */
export function formatDuration(durationMs, round = Math.floor) {
  const parts = splitDuration(durationMs, round).map(([unit, count]) => `${count}${unit[0]}`);
  return parts.join(' ') || 'less than a minute';
}

/** Returns "1 hour 20 minutes", for screen readers and voice answers. */
export function formatSpokenDuration(durationMs, round = Math.floor) {
  const parts = splitDuration(durationMs, round).map(([unit, count]) => formatCount(count, unit));
  return parts.join(' ') || 'less than a minute';
}
