import { findLatestEvent } from 'domain/eventSeries';
import { roundAmount } from 'utils/numbers';

export function findGroupMember(group, medicationId) {
  return group.members.find((member) => member.medicationId === medicationId) ?? null;
}

export function listMedicationGroups(data, medicationId) {
  return data.limitGroups.filter((group) => findGroupMember(group, medicationId));
}

/** Returns true if a change to the medication's strength or amountPerUnit could change how a group counts past doses. */
export function isMemberWithDoses(data, medicationId) {
  return (
    listMedicationGroups(data, medicationId).length > 0 &&
    findLatestEvent(data.doseEvents, 'medicationId', medicationId) !== null
  );
}

/** Returns how much one unit of medication counts in the unit of group, or null if that is unknown. */
export function getCountedAmountPerUnit(medication, amountPerUnit, group) {
  return amountPerUnit ?? (medication.unit === group.unit ? 1 : null);
}

/** Returns true if the default amount of medication alone exceeds the dailyMax of group. Only forms reject this. */
export function exceedsSharedMaximum(medication, amountPerUnit, group) {
  const countedAmount = medication.defaultAmount * (getCountedAmountPerUnit(medication, amountPerUnit, group) ?? 0);
  return group.dailyMax !== null && roundAmount(countedAmount) > group.dailyMax;
}

/**
 * Returns the amountPerUnit in group of medication, which edits or replaces the member previous.
 * amountsPerUnit holds new amounts by group id. Without one, the stored amount is kept only if the unit is unchanged.
 */
export function resolveAmountPerUnit(group, { previous, medication, amountsPerUnit = {} }) {
  const keptAmount = medication.unit === previous.unit ? findGroupMember(group, previous.id).amountPerUnit : null;
  return amountsPerUnit[group.id] ?? keptAmount;
}
