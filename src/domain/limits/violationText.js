import { formatEndTime, formatLimit, NO_LIMITS_TEXT } from 'domain/limits/statusText';
import { findMedication, getDisplayName } from 'domain/records';
import { formatAmount } from 'domain/units';
import { formatNumber } from 'utils/numbers';
import { formatCount } from 'utils/text';
import { MINUTE_MS } from 'utils/time';
import { formatDuration, formatSpokenDuration } from 'utils/timeFormat';

export const LIMIT_NAMES = {
  minIntervalHours: 'spacing',
  dailyMax: 'daily maximum',
  maxDosesPer24Hours: 'doses per 24 hours',
  maxDaysPer30Days: 'days per 30',
  maxDoseAmount: 'most per dose',
};

/**
 * Returns "Sooner than your spacing" or "Over your Acetaminophen daily maximum".
 * With hideName the title holds no name, since a shared limit is usually named after a drug.
 */
export function getViolationTitle({ type, group }, { hideName = false } = {}) {
  const comparison = type === 'minIntervalHours' ? 'Sooner than your' : 'Over your';
  const groupName = group && (hideName ? 'shared' : group.name);
  return [comparison, groupName, LIMIT_NAMES[type]].filter(Boolean).join(' ');
}

function describeIntervalViolation(violation, { data, now, locale, isSpoken }) {
  const { dose, neighborDose, group, limit } = violation;
  const time = Date.parse(dose.takenAt);
  const gapMs = time - Date.parse(neighborDose.takenAt);
  const gap = (isSpoken ? formatSpokenDuration : formatDuration)(Math.abs(gapMs));
  const neighbor = group ? `dose of ${getDisplayName(findMedication(data, neighborDose.medicationId))}` : 'dose';
  const spacing = `${formatNumber(limit)}-hour spacing`;

  // A saved dose has an id. It starts a new wait, so the end of the previous wait would mislead.
  if (!dose.id && gapMs >= 0 && Math.abs(now - time) < MINUTE_MS) {
    const endTime = formatEndTime(violation.endTime, now, locale);
    return `Your last ${neighbor} was ${gap} ago. The ${spacing} you set ends at ${endTime}.`;
  }
  return `This is ${gap} ${gapMs >= 0 ? 'after' : 'before'} another ${neighbor}. You set ${spacing}.`;
}

/** Returns "8 tablets in 24 hours". A dose in another unit is not in total, and so is "on top of" it. */
export function describeDailyTotal({ total, unit, isCounted }) {
  return `${isCounted ? '' : 'on top of '}${formatAmount(total, unit)} in 24 hours`;
}

function describeTotal({ type, total, unit, isCounted }) {
  switch (type) {
    case 'dailyMax':
      return `This ${isCounted ? 'makes' : 'is'} ${describeDailyTotal({ total, unit, isCounted })}.`;
    case 'maxDosesPer24Hours':
      return `This makes ${formatCount(total, 'dose')} in 24 hours.`;
    case 'maxDaysPer30Days':
      return `This makes ${formatCount(total, 'day')} of use in 30.`;
    default:
      return `This dose is ${formatAmount(total, unit)}.`;
  }
}

/** Returns { title, message } for a violation. Both can hold names. isSpoken spells out durations. */
export function describeViolation(violation, { data, now, locale, isSpoken = false }) {
  const message =
    violation.type === 'minIntervalHours'
      ? describeIntervalViolation(violation, { data, now, locale, isSpoken })
      : `${describeTotal(violation)} The limit you set is ${formatLimit(violation)}.`;
  return { title: getViolationTitle(violation), message };
}

/** Returns the title and message of each of violations as one text. options is that of describeViolation. */
export function listViolationSentences(violations, options) {
  return violations
    .map((violation) => describeViolation(violation, options))
    .map(({ title, message }) => `${title}. ${message}`);
}

/** Returns a sentence that names the limit behind the badge of status. */
export function explainStatus({ blockingViolation, hasLimits, hasMixedUnits }, { now, locale, isSpoken = false }) {
  if (!hasLimits) {
    return NO_LIMITS_TEXT;
  }
  if (!blockingViolation) {
    return hasMixedUnits ? 'Within the limits that can be checked' : 'Within the limits you set';
  }
  const { type, group, limit } = blockingViolation;
  const owner = group ? `Your ${group.name}` : 'Your';
  const endTime = formatEndTime(blockingViolation.endTime, now, locale);
  return type === 'minIntervalHours'
    ? `${owner} ${formatNumber(limit)}${isSpoken ? '-hour' : ' h'} spacing ends at ${endTime}`
    : `${owner} limit of ${formatLimit(blockingViolation)} applies until ${endTime}`;
}
