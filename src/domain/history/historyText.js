import uniq from 'lodash/uniq';

import { sumDosesByUnit } from 'domain/doseDays';
import { formatDoseTime, formatTotals } from 'domain/doseText';
import { findCrossedLimits } from 'domain/limits/checkDose';
import { describeDailyTotal, getViolationTitle } from 'domain/limits/violationText';
import { formatAmount } from 'domain/units';
import { formatCount } from 'utils/text';
import { getDayStartTime, getUtcOffsetMinutes } from 'utils/time';
import { formatDay, formatRelativeDay } from 'utils/timeFormat';

const RELIEF_TEXTS = { none: 'Didn’t help', partial: 'Helped a little', strong: 'Helped a lot' };

/** The Log sheet is the ordinary source, so it has no text. */
const SOURCE_TEXTS = { quicklog: 'quick log', notification: 'from reminder', voice: 'by voice', watch: 'from watch' };

/** Returns "Today", "Yesterday", "Mon, Dec 28" or "Sun, Dec 28, 2025". */
export function formatHistoryDay(day, today) {
  const dayName = formatRelativeDay(day, getDayStartTime(today));
  return today - day > 1 ? `${formatDay(day, 'ddd')}, ${dayName}` : dayName;
}

/** Returns "3 doses", "2 doses · 4 tablets" for one medication, or "1 match", since a search hides other doses. */
export function summarizeDayEntries(entries, { medicationId, query }) {
  if (query.trim() !== '') {
    return formatCount(entries.length, 'match', 'matches');
  }
  const doses = entries.filter(({ type }) => type === 'dose').map(({ event }) => event);
  if (doses.length === 0) {
    return 'No doses';
  }
  const doseCountText = formatCount(doses.length, 'dose');
  const totalText = medicationId === null ? null : formatTotals(sumDosesByUnit(doses));
  return uniq([doseCountText, totalText]).filter(Boolean).join(' · ');
}

function formatUtcOffset(utcOffsetMinutes) {
  const hours = Math.floor(Math.abs(utcOffsetMinutes) / 60);
  const minutes = Math.abs(utcOffsetMinutes) % 60;
  const minuteText = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `UTC${utcOffsetMinutes < 0 ? '−' : '+'}${hours}${minuteText}`;
}

/** Returns "9:40 PM", or "9:40 PM UTC+1" for a dose that was taken in another time zone than the phone's. */
export function formatDoseTimeWithZone(dose, locale) {
  const clockTime = formatDoseTime(dose, locale);
  const isLocal = dose.utcOffsetMinutes === getUtcOffsetMinutes(Date.parse(dose.takenAt));
  return isLocal ? clockTime : `${clockTime} ${formatUtcOffset(dose.utcOffsetMinutes)}`;
}

/** Returns "1 tablet · Aura · Helped a lot · from watch". */
export function describeDoseDetails({ amount, unit, indication, reliefRating, source }) {
  return [formatAmount(amount, unit), indication, RELIEF_TEXTS[reliefRating], SOURCE_TEXTS[source]]
    .filter(Boolean)
    .join(' · ');
}

/** A daily maximum gets its 24-hour total, which can exceed the total of the calendar day above the dose. */
function describeCrossedLimit(violation) {
  const title = getViolationTitle(violation);
  return violation.type === 'dailyMax' ? `${title}:\n${describeDailyTotal(violation)}` : title;
}

/** Returns each current limit that dose crosses on a new line, or an empty string. */
export function describeCrossedLimits(data, dose, today) {
  // Only earlier doses count, so the result is the same at any time of today.
  return findCrossedLimits(data, dose, getDayStartTime(today)).map(describeCrossedLimit).join('\n');
}

/** Returns "Refill · +20 tablets", "Stock count · 18 tablets" or "Stopped tracking stock". */
export function describeStockEvent(stockEvent, medication) {
  const { reason, delta, countedStock } = stockEvent;
  const unit = stockEvent.unit ?? medication.unit;
  if (reason === 'refill') {
    return `Refill · +${formatAmount(delta, unit)}`;
  }
  return countedStock === null ? 'Stopped tracking stock' : `Stock count · ${formatAmount(countedStock, unit)}`;
}
