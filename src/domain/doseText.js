import { MAX_FUTURE_MS } from 'domain/constants';
import { getDoseDay } from 'domain/doseDays';
import { formatAmount } from 'domain/units';
import { formatList } from 'utils/text';
import { DAY_MS, getLocalDay, MINUTE_MS } from 'utils/time';
import { formatClockTime, formatDuration, formatRelativeDay, formatSpokenDuration } from 'utils/timeFormat';

/** The answers to "Did it help?", by reliefRating. */
export const RELIEF_LABELS = { none: 'No', partial: 'A little', strong: 'A lot' };

/** Returns the clock time of dose where it was taken. */
export function formatDoseTime(dose, locale) {
  return formatClockTime(Date.parse(dose.takenAt), locale, dose.utcOffsetMinutes);
}

/** Returns "Today, 11:00 AM" or "Dec 28, 9:15 PM". */
export function formatDoseDayAndTime(dose, now, locale) {
  return `${formatRelativeDay(getDoseDay(dose, getLocalDay(now)), now)}, ${formatDoseTime(dose, locale)}`;
}

/** Formats the result of sumDosesByUnit as "4 tablets and 200 mg". */
export function formatTotals(totals) {
  return formatList(totals.map(({ amount, unit }) => formatAmount(amount, unit)));
}

/** Returns "200 mg · 2 tablets". */
export function describeUsualDose({ strength, defaultAmount, unit }) {
  return [strength, formatAmount(defaultAmount, unit)].filter(Boolean).join(' · ');
}

/** Returns "Just now" or "4h 40m ago", or the date once dose is a week old. isSpoken spells out the duration. */
export function describeDoseAge(dose, now, { isSpoken = false } = {}) {
  const ageMs = now - Date.parse(dose.takenAt);
  const format = isSpoken ? formatSpokenDuration : formatDuration;
  if (ageMs < -MAX_FUTURE_MS) {
    return `Dated ${format(-ageMs)} ahead`;
  }
  if (ageMs < MINUTE_MS) {
    return 'Just now';
  }
  return ageMs < 7 * DAY_MS ? `${format(ageMs)} ago` : formatRelativeDay(getDoseDay(dose, getLocalDay(now)), now);
}
