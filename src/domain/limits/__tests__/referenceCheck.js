// A brute-force statement of the limit rules, which tries every window. It shares no code with the app.
// All doses are on a grid of GRID_MS, so windows that end on the grid cover every case.

import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
export const GRID_MS = HOUR_MS / 2;

const getTime = (dose) => Date.parse(dose.takenAt);
const getDay = (time, offsetMinutes) => Math.floor((time + offsetMinutes * 60_000) / DAY_MS);

function listBrokenLimits({ limits, doses, spacedDoses, getAmount }, candidate, now) {
  const time = getTime(candidate);
  const allDoses = [...doses, candidate];
  const windows = range(time, time + DAY_MS, GRID_MS).map((endTime) =>
    allDoses.filter((dose) => getTime(dose) > endTime - DAY_MS && getTime(dose) <= endTime),
  );
  const today = getDay(now, -new Date(now).getTimezoneOffset());
  const days = allDoses.map((dose) => Math.min(today, getDay(getTime(dose), dose.utcOffsetMinutes)));
  const dayCounts = range(days.at(-1), days.at(-1) + 30).map(
    (lastDay) => range(lastDay - 29, lastDay + 1).filter((day) => days.includes(day)).length,
  );

  const isBrokenByType = {
    minIntervalHours: spacedDoses.some((dose) => Math.abs(getTime(dose) - time) < limits.minIntervalHours * HOUR_MS),
    dailyMax: windows.some((windowDoses) => sumBy(windowDoses, getAmount) > limits.dailyMax + 1e-7),
    maxDosesPer24Hours: windows.some((windowDoses) => windowDoses.length > limits.maxDosesPer24Hours),
    maxDaysPer30Days: dayCounts.some((dayCount) => dayCount > limits.maxDaysPer30Days),
    maxDoseAmount: candidate.amount > limits.maxDoseAmount,
  };
  return Object.keys(isBrokenByType).filter((type) => limits[type] && isBrokenByType[type]);
}

/** Returns "own <type>" and "shared <type>" for each limit that candidate, a dose of the first medication, breaks. */
export function runReferenceCheck({ medications: [medication], limitGroups: [group], doseEvents }, candidate, now) {
  const getOwnAmount = (dose) => (dose.unit === 'tablet' ? dose.amount : 0);
  const getSharedAmount = (dose) =>
    getOwnAmount(dose) * group.members.find((member) => member.medicationId === dose.medicationId).amountPerUnit;
  const ownDoses = doseEvents.filter((dose) => dose.medicationId === medication.id);
  const otherDoses = doseEvents.filter((dose) => dose.medicationId !== medication.id);
  const ownRules = { limits: medication, doses: ownDoses, spacedDoses: ownDoses, getAmount: getOwnAmount };
  const sharedRules = { limits: group, doses: doseEvents, spacedDoses: otherDoses, getAmount: getSharedAmount };

  return [
    ...listBrokenLimits(ownRules, candidate, now).map((type) => `own ${type}`),
    ...listBrokenLimits(sharedRules, candidate, now).map((type) => `shared ${type}`),
  ];
}
