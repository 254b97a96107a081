// A switch to a new product. The old medication is archived with its doses and stays in its groups, so that those
// doses keep counting at the old strength.

import escapeRegExp from 'lodash/escapeRegExp';

import { findGroupMember } from 'domain/limitGroups/members';
import { requireLimitGroup, updateLimitGroup } from 'domain/limitGroups/transitions';
import { addMedication, carryOverMemberships, updateMedication } from 'domain/medications';
import { requireMedication } from 'domain/records';
import { formatAmount } from 'domain/units';
import { normalizeText } from 'utils/text';
import { toTimestamp } from 'utils/time';

/** Compares two strengths, either of which can be null, ignoring case and spaces. */
export function isSameStrength(strength, otherStrength) {
  const normalizeStrength = (text) => normalizeText(text ?? '').replaceAll(' ', '');
  return normalizeStrength(strength) === normalizeStrength(otherStrength);
}

/** Returns the clinical name of previous with its strength replaced, so that it does not state the old one. */
function replaceStrengthInName(previous, strength) {
  if (!previous.strength) {
    return previous.clinicalName;
  }
  const pattern = new RegExp(` ${escapeRegExp(previous.strength).replaceAll(' ', ' ?')}(?= |$)`, 'i');
  return previous.clinicalName.replace(pattern, () => (strength ? ` ${strength}` : ''));
}

function moveReminders(data, sourceId, targetId, now) {
  const reminders = data.reminders.map((reminder) =>
    reminder.medicationId === sourceId
      ? { ...reminder, medicationId: targetId, updatedAt: toTimestamp(now) }
      : reminder,
  );
  return { ...data, reminders };
}

/**
 * Archives a medication and adds a copy with changes, which are those of updateMedication. Returns { data, medication }.
 * The copy takes over the reminders and joins the same groups. Its stock is untracked unless changes holds a count.
 */
export function replaceProduct(data, medicationId, { amountsPerUnit, ...changes }, environment) {
  const previous = requireMedication(data, medicationId);
  const { strength = previous.strength } = changes;
  const fields = {
    ...previous,
    clinicalName: replaceStrengthInName(previous, strength),
    conceptId: null,
    archived: false,
    stock: null,
    refillAlertSent: false,
    replacedMedicationIds: [...previous.replacedMedicationIds, previous.id],
    ...changes,
  };
  const { data: dataWithCopy, medication } = addMedication(data, fields, environment);

  let nextData = carryOverMemberships(dataWithCopy, { previous, medication, amountsPerUnit }, environment);
  nextData = updateMedication(nextData, previous.id, { archived: true }, environment).data;
  return { data: moveReminders(nextData, previous.id, medication.id, environment.now), medication };
}

/** Returns the strength of a product with amountPerUnit, or null unless the old strength stated the old amount. */
function deriveStrength(previous, group, amountPerUnit) {
  const previousAmount = formatAmount(findGroupMember(group, previous.id).amountPerUnit, group.unit);
  return isSameStrength(previous.strength, previousAmount) ? formatAmount(amountPerUnit, group.unit) : null;
}

/** Like updateLimitGroup, but the new amountPerUnit of each of medicationIds belongs to a new product. */
export function updateLimitGroupWithNewProducts(data, groupId, changes, medicationIds, environment) {
  const group = requireLimitGroup(data, groupId);
  const isNewProduct = (member) => medicationIds.includes(member.medicationId);
  const members = changes.members.map((member) =>
    isNewProduct(member) ? findGroupMember(group, member.medicationId) : member,
  );

  let nextData = updateLimitGroup(data, groupId, { ...changes, members }, environment).data;
  for (const { medicationId, amountPerUnit } of changes.members.filter(isNewProduct)) {
    const productChanges = {
      strength: deriveStrength(requireMedication(data, medicationId), group, amountPerUnit),
      amountsPerUnit: { [groupId]: amountPerUnit },
    };
    nextData = replaceProduct(nextData, medicationId, productChanges, environment).data;
  }
  return { data: nextData };
}
