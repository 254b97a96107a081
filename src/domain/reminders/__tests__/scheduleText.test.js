import { formatTimeOfDay } from 'domain/reminders/schedule';
import { describeRepetition, formatOccurrenceDay } from 'domain/reminders/scheduleText';
import { buildReminder, GERMAN_LOCALE, NOW, US_LOCALE } from 'test/builders';
import { DAY_MS } from 'utils/time';

it.each([
  [{ kind: 'once', date: '2027-02-01' }, 'Once'],
  [{ kind: 'daily' }, 'Every day'],
  [{ kind: 'weekly', weekdays: [5, 0, 1] }, 'Sun, Mon, Fri'],
  [{ kind: 'weekly', weekdays: [0, 1, 2, 3, 4, 5, 6] }, 'Every day'],
  [{ kind: 'custom', intervalDays: 1, date: '2027-02-01' }, 'Every day'],
  [{ kind: 'custom', intervalDays: 3, date: '2027-02-01' }, 'Every 3 days'],
  [{ kind: 'custom' }, 'No schedule'],
])('describes %j as "%s"', (fields, expected) => {
  expect(describeRepetition(buildReminder(null, fields), { locale: US_LOCALE })).toBe(expected);
});

it('spells out weekdays for a screen reader, from the first weekday of the phone', () => {
  const reminder = buildReminder(null, { kind: 'weekly', weekdays: [0, 1] });

  expect(describeRepetition(reminder, { locale: GERMAN_LOCALE, isSpoken: true })).toBe('Monday, Sunday');
});

it.each([
  [0, 'today'],
  [1, 'tomorrow'],
  [6, 'on Friday'],
  [7, 'on Jan 16'],
])('describes an occurrence in %i days as "%s"', (dayCount, expected) => {
  expect(formatOccurrenceDay(NOW + dayCount * DAY_MS, NOW)).toBe(expected);
});

it('formats a time of day by the clock setting of the phone', () => {
  expect([US_LOCALE, GERMAN_LOCALE].map((locale) => formatTimeOfDay('00:05', locale))).toEqual(['12:05 AM', '00:05']);
});
