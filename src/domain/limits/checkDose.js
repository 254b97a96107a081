import { evaluateScope } from 'domain/limits/evaluateScope';
import { createEntry, findMember, getLookbackMs, listEntries, listScopes } from 'domain/limits/scopes';
import { listScopeUsages } from 'domain/limits/usage';
import { findMedication } from 'domain/records';
import { getUtcOffsetMinutes, toTimestamp } from 'utils/time';

/** Returns the fields of an unsaved dose that the checks read. amount and unit default to the medication's. */
export function createCandidateDose(medication, { time, amount = medication.defaultAmount, unit = medication.unit }) {
  return {
    medicationId: medication.id,
    amount,
    unit,
    takenAt: toTimestamp(time),
    utcOffsetMinutes: getUtcOffsetMinutes(time),
  };
}

/** Returns, for each scope of dose, its entry and the entries around it. A stored version of dose is left out. */
function listCheckInputs(data, dose, now) {
  return listScopes(data, findMedication(data, dose.medicationId)).map((scope) => {
    const candidate = createEntry(findMember(scope, dose.medicationId), dose);
    const endTime = candidate.time + getLookbackMs(scope.limits);
    // Doses stamped after now count from now, so a range that reaches now has no end.
    const entries = listEntries(data, scope, candidate.time, endTime > now ? null : endTime);
    return { scope, candidate, entries: entries.filter((entry) => entry.dose.id !== dose.id) };
  });
}

/** Returns the violations that saving dose would cause, against both earlier and later doses. */
export function checkDose(data, dose, now) {
  return listCheckInputs(data, dose, now).flatMap(({ scope, entries, candidate }) =>
    evaluateScope(scope, entries, candidate, now),
  );
}

function getSortKey(dose) {
  return `${dose.takenAt} ${dose.loggedAt} ${dose.id}`;
}

/** Returns the violations of the current limits by a stored dose, against the doses before it only. */
export function findCrossedLimits(data, dose, now) {
  const sortKey = getSortKey(dose);
  return listCheckInputs(data, dose, now).flatMap(({ scope, entries, candidate }) => {
    const earlierEntries = entries.filter((entry) => getSortKey(entry.dose) < sortKey);
    return evaluateScope(scope, earlierEntries, candidate, now);
  });
}

/** Returns the usage of each limit at the time of dose. total includes dose, and previousTotal does not. */
export function listUsagesWithDose(data, dose, now) {
  return listCheckInputs(data, dose, now).flatMap(({ scope, entries, candidate }) => {
    const listUsages = (counted) => listScopeUsages(scope, counted, candidate.time, Math.max(now, candidate.time));
    const previousUsages = listUsages(entries);
    return listUsages([...entries, candidate]).map((usage, index) => ({
      ...usage,
      previousTotal: previousUsages[index].total,
    }));
  });
}
