// A scope is one set of limits and the medications that count toward it: a medication's own, or a LimitGroup's.
// An entry is a dose as a scope counts it: { dose, time, day, amount }. amount is in the scope's unit, or null if the
// dose cannot be converted to that unit.

import { listEventsWhere } from 'domain/eventSeries';
import { getCountedAmountPerUnit, listMedicationGroups } from 'domain/limitGroups/members';
import { findMedication } from 'domain/records';
import { DAY_MS, getDayAtOffset, HOUR_MS } from 'utils/time';

export const DAY_WINDOW_LENGTH = 30;

/** Returns the scopes that apply to medication: its own first, with group null, then one for each LimitGroup. */
export function listScopes(data, medication) {
  const groupScopes = listMedicationGroups(data, medication.id).map((group) => createGroupScope(data, group));
  return [createOwnScope(data, medication), ...groupScopes];
}

function getFirstProductId(medication) {
  return medication.replacedMedicationIds[0] ?? medication.id;
}

/** Its members are medication, then the earlier and later products of the same medication. */
export function createOwnScope(data, medication) {
  const firstProductId = getFirstProductId(medication);
  const otherProducts = data.medications.filter(
    (other) => getFirstProductId(other) === firstProductId && other.id !== medication.id,
  );
  const members = [medication, ...otherProducts].map((member) => ({
    medication: member,
    amountPerUnit: member.unit === medication.unit ? 1 : null,
  }));
  return { group: null, limits: medication, members };
}

export function createGroupScope(data, group) {
  const members = group.members.map((member) => {
    const medication = findMedication(data, member.medicationId);
    return { medication, amountPerUnit: getCountedAmountPerUnit(medication, member.amountPerUnit, group) };
  });
  return { group, limits: group, members };
}

export function findMember(scope, medicationId) {
  return scope.members.find((member) => member.medication.id === medicationId);
}

export function createEntry({ medication, amountPerUnit }, dose) {
  const time = Date.parse(dose.takenAt);
  const isConvertible = dose.unit === medication.unit && amountPerUnit !== null;
  return {
    dose,
    time,
    day: getDayAtOffset(time, dose.utcOffsetMinutes),
    amount: isConvertible ? dose.amount * amountPerUnit : null,
  };
}

/** Returns the greatest time difference at which one dose can affect the check of another under limits. */
export function getLookbackMs(limits) {
  if (limits.maxDaysPer30Days) {
    // Two extra days cover any difference between the UTC offsets of two doses.
    return (DAY_WINDOW_LENGTH + 2) * DAY_MS;
  }
  return Math.max(DAY_MS, (limits.minIntervalHours ?? 0) * HOUR_MS);
}

/** Returns the entries that can affect a dose at time, oldest first, optionally up to but excluding endTime. */
export function listEntries(data, scope, time, endTime = null) {
  const range = { startTime: time - getLookbackMs(scope.limits), endTime };
  return scope.members
    .flatMap((member) =>
      listEventsWhere(data.doseEvents, 'medicationId', member.medication.id, range).map((dose) =>
        createEntry(member, dose),
      ),
    )
    .sort((a, b) => a.time - b.time);
}
