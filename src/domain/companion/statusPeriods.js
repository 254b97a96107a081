import { listEntries, listScopes } from 'domain/limits/scopes';
import { getMedicationStatus } from 'domain/limits/status';
import { getBadge, MIXED_UNITS_TEXT, NO_LIMITS_TEXT } from 'domain/limits/statusText';
import { DAY_MS, getDayStartTime } from 'utils/time';

function getDetail(status) {
  if (!status.hasLimits) {
    return NO_LIMITS_TEXT;
  }
  return status.hasMixedUnits ? MIXED_UNITS_TEXT : null;
}

function createPeriod(status, startTime) {
  const { tone, label } = getBadge(status, { now: startTime });
  return {
    startTime,
    kind: status.kind,
    tone,
    // The watch appends its own countdown to a wait.
    label: status.kind === 'wait' ? 'Wait' : label,
    waitEndTime: status.endTime,
    detail: getDetail(status),
  };
}

/** Returns the first time after time at which status can change without a new dose, or Infinity. */
function getNextChangeTime(data, medication, status, time) {
  const changeTimes = listScopes(data, medication).flatMap((scope) => {
    const dependsOnWindow = status.kind === 'maxReached' || status.hasMixedUnits;
    const dependsOnDay = Boolean(scope.limits.maxDaysPer30Days);
    const entries = dependsOnWindow || dependsOnDay ? listEntries(data, scope, time) : [];
    // A dose leaves the 24-hour window, or the day of a dose ends, after which another dose is a new day of use.
    return entries.flatMap((entry) => [
      dependsOnWindow ? entry.time + DAY_MS : Infinity,
      dependsOnDay ? getDayStartTime(entry.day + 1) : Infinity,
    ]);
  });
  return Math.min(status.endTime ?? Infinity, ...changeTimes.filter((changeTime) => changeTime > time));
}

/**
 * Returns the status of medication from now on, if no dose is logged, as periods in order of startTime.
 * The first starts at 0, so that a watch whose clock is behind has a period too. The last has no end.
 */
export function listStatusPeriods(data, medication, now) {
  const periods = [];
  let time = now;
  while (time < Infinity) {
    const status = getMedicationStatus(data, medication, time);
    const period = createPeriod(status, time);
    if (['kind', 'waitEndTime', 'detail'].some((key) => period[key] !== periods.at(-1)?.[key])) {
      periods.push(period);
    }
    time = getNextChangeTime(data, medication, status, time);
  }
  return [{ ...periods[0], startTime: 0 }, ...periods.slice(1)];
}
