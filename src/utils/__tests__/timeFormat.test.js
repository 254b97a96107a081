import { GERMAN_LOCALE, NOW, US_LOCALE } from 'test/builders';
import { DAY_MS, getLocalDay, HOUR_MS, MINUTE_MS } from 'utils/time';
import {
  formatClockTime,
  formatDuration,
  formatRelativeDay,
  formatSpokenDuration,
  formatTimeWithDay,
} from 'utils/timeFormat';

it.each([
  [1, '1m'],
  [45 * MINUTE_MS, '45m'],
  [79 * MINUTE_MS + 1, '1h 20m'],
  [4 * HOUR_MS, '4h'],
  [DAY_MS - 1, '1d'],
  [50 * HOUR_MS + 1, '2d 3h'],
])('rounds a countdown of %d ms up to "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs, Math.ceil)).toBe(expected);
});

it('rounds elapsed time down', () => {
  expect(formatDuration(6 * HOUR_MS - 1)).toBe('5h 59m');
});

it('spells out a spoken duration', () => {
  expect(formatSpokenDuration(80 * MINUTE_MS)).toBe('1 hour 20 minutes');
});

it.each([
  ['00:05', US_LOCALE, '12:05 AM'],
  ['12:00', US_LOCALE, '12:00 PM'],
  ['15:40', US_LOCALE, '3:40 PM'],
  ['00:05', GERMAN_LOCALE, '00:05'],
  ['15:40', GERMAN_LOCALE, '15:40'],
])('formats %s by the clock setting of %j', (clockTime, locale, expected) => {
  expect(formatClockTime(Date.parse(`2027-01-09T${clockTime}-05:00`), locale)).toBe(expected);
});

it.each([
  [0, '3:40 PM'],
  [1, '3:40 PM tomorrow'],
  [-1, '3:40 PM yesterday'],
  [3, '3:40 PM on Jan 12'],
])('names the day of a time %d days from now', (dayCount, expected) => {
  expect(formatTimeWithDay(NOW + dayCount * DAY_MS, NOW, US_LOCALE)).toBe(expected);
});

it('adds the year to a distant day', () => {
  expect(formatRelativeDay(getLocalDay(NOW) - 365, NOW)).toBe('Jan 9, 2026');
});
