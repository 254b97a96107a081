// The limit rules. Each check receives the limit and { scope, entries, candidate, now }, where candidate is the entry
// under test and entries are the others. It returns null, or the details of a violation. For a candidate at now,
// endTime is later than now, and the same dose fails the check at every time before endTime.

import { DAY_WINDOW_LENGTH } from 'domain/limits/scopes';
import { countWindowDays, listUsedDays, listWindowEntries } from 'domain/limits/windows';
import { roundAmount, sumAmounts } from 'utils/numbers';
import { DAY_MS, getDayStartTime, getLocalDay, HOUR_MS } from 'utils/time';

function checkDoseAmount(limit, { candidate }) {
  return candidate.amount > limit ? { total: candidate.amount, endTime: null } : null;
}

function checkInterval(limit, { scope, entries, candidate, now }) {
  const intervalMs = Math.round(limit * HOUR_MS);
  const conflicts = entries.filter(
    (entry) =>
      candidate.time < entry.time + intervalMs &&
      candidate.time > Math.min(entry.time, now) - intervalMs &&
      // Shared spacing applies only between different members.
      (scope.group === null || entry.dose.medicationId !== candidate.dose.medicationId),
  );
  if (conflicts.length === 0) {
    return null;
  }
  const neighbor = conflicts.findLast((entry) => Math.min(entry.time, now) <= candidate.time) ?? conflicts[0];
  return { neighborDose: neighbor.dose, endTime: neighbor.time + intervalMs };
}

/** Checks the sum of getValue(entry) in every 24-hour window that contains candidate. */
function checkWindowSum(limit, { entries, candidate, now }, getValue) {
  const sumWithCandidate = (windowEntries) =>
    sumAmounts([...windowEntries, candidate].map((entry) => getValue(entry) ?? 0));
  // A candidate in another unit adds nothing to the sum, but any amount exceeds a limit that is already reached.
  const isCounted = getValue(candidate) !== null;
  const isOverLimit = (sum) => (isCounted ? sum > roundAmount(limit) : sum >= limit);

  const laterEndTimes = entries
    .map((entry) => Math.min(entry.time, now))
    .filter((time) => time > candidate.time && time < candidate.time + DAY_MS);
  const total = Math.max(
    ...[candidate.time, ...laterEndTimes].map((endTime) => sumWithCandidate(listWindowEntries(entries, endTime, now))),
  );
  if (!isOverLimit(total)) {
    return null;
  }

  const lastToExpire = entries.findLast((_, index) => isOverLimit(sumWithCandidate(entries.slice(index))));
  const canEverFit = !isOverLimit(sumWithCandidate([]));
  return { total, isCounted, endTime: canEverFit ? lastToExpire.time + DAY_MS : null };
}

function checkDailyAmount(limit, context) {
  return checkWindowSum(limit, context, (entry) => entry.amount);
}

function checkDailyCount(limit, context) {
  return checkWindowSum(limit, context, () => 1);
}

function checkDaysOfUse(limit, { entries, candidate, now }) {
  const today = getLocalDay(now);
  const candidateDay = Math.min(candidate.day, today);
  const usedDays = listUsedDays([...entries, candidate], today);
  const windowLastDays = usedDays.filter((day) => day >= candidateDay && day < candidateDay + DAY_WINDOW_LENGTH);
  const total = Math.max(...windowLastDays.map((lastDay) => countWindowDays(usedDays, lastDay)));
  if (total <= limit) {
    return null;
  }
  const lastDayToExpire = usedDays.filter((day) => day !== candidateDay).at(-limit);
  return { total, endTime: getDayStartTime(lastDayToExpire + DAY_WINDOW_LENGTH) };
}

const CHECKS_BY_LIMIT_TYPE = {
  minIntervalHours: checkInterval,
  dailyMax: checkDailyAmount,
  maxDosesPer24Hours: checkDailyCount,
  maxDaysPer30Days: checkDaysOfUse,
  maxDoseAmount: checkDoseAmount,
};

/** Returns the types of the limits that scope sets. A type is the name of the limit's field. */
export function listLimitTypes(scope) {
  return Object.keys(CHECKS_BY_LIMIT_TYPE).filter((type) => scope.limits[type] > 0);
}

/** Returns the violations of scope by candidate: [{ type, limit, unit, group, dose, endTime, ...details }]. */
export function evaluateScope(scope, entries, candidate, now) {
  const context = { scope, entries, candidate, now: Math.max(now, candidate.time) };
  return listLimitTypes(scope).flatMap((type) => {
    const limit = scope.limits[type];
    const details = CHECKS_BY_LIMIT_TYPE[type](limit, context);
    return details
      ? { type, limit, unit: scope.limits.unit, group: scope.group, dose: candidate.dose, ...details }
      : [];
  });
}
