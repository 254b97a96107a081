import isEqual from 'lodash/isEqual';

import { parseOrThrow } from 'domain/errors';
import { removeEventsWhere } from 'domain/eventSeries';
import { listMedicationGroups, resolveAmountPerUnit } from 'domain/limitGroups/members';
import { putGroupMember } from 'domain/limitGroups/transitions';
import { addTombstone, findMedication, putRecord, requireMedication } from 'domain/records';
import { medicationSchema } from 'domain/schemas';
import { isStockLow, setStockCount } from 'domain/stock';
import { toTimestamp } from 'utils/time';

/** Returns { data, medication }. Opening stock is stored as a count. */
export function addMedication(data, { stock = null, ...fields }, environment) {
  const timestamp = toTimestamp(environment.now);
  const id = environment.createId();
  const medication = parseOrThrow(medicationSchema, { ...fields, id, createdAt: timestamp, updatedAt: timestamp });

  let nextData = putRecord(data, 'medications', medication);
  if (stock !== null) {
    nextData = setStockCount(nextData, id, stock, environment).data;
  }
  return { data: nextData, medication: findMedication(nextData, id) };
}

/** Returns data with medication as a member of each group of previous, its earlier version or the product it replaces. */
export function carryOverMemberships(data, { previous, medication, amountsPerUnit }, environment) {
  let nextData = data;
  for (const group of listMedicationGroups(data, previous.id)) {
    const amountPerUnit = resolveAmountPerUnit(group, { previous, medication, amountsPerUnit });
    nextData = putGroupMember(nextData, group.id, { medicationId: medication.id, amountPerUnit }, environment);
  }
  return nextData;
}

/**
 * Returns { data, medication }. changes holds only the edited fields, and optionally amountsPerUnit by group id, which
 * recounts past doses. A new stock or unit is stored as a count.
 */
export function updateMedication(data, medicationId, changes, environment) {
  const previous = requireMedication(data, medicationId);
  const { stock = previous.stock, amountsPerUnit, ...fields } = changes;
  const medication = parseOrThrow(medicationSchema, { ...previous, ...fields });

  let nextData = carryOverMemberships(data, { previous, medication, amountsPerUnit }, environment);
  if (!isEqual(medication, previous)) {
    nextData = putRecord(nextData, 'medications', {
      ...medication,
      refillAlertSent: medication.refillAlertSent && isStockLow(medication),
      updatedAt: toTimestamp(environment.now),
    });
  }
  if (stock !== previous.stock || (stock !== null && medication.unit !== previous.unit)) {
    nextData = setStockCount(nextData, medicationId, stock, environment).data;
  }
  return { data: nextData, medication: findMedication(nextData, medicationId) };
}

export function deleteMedication(data, medicationId, environment) {
  requireMedication(data, medicationId);
  const isOtherMedication = (record) => record.medicationId !== medicationId;
  const nextData = {
    ...data,
    medications: data.medications.filter(({ id }) => id !== medicationId),
    doseEvents: removeEventsWhere(data.doseEvents, 'medicationId', medicationId),
    stockEvents: removeEventsWhere(data.stockEvents, 'medicationId', medicationId),
    reminders: data.reminders.filter(isOtherMedication),
    limitGroups: data.limitGroups
      .map((group) => ({ ...group, members: group.members.filter(isOtherMedication) }))
      .filter((group) => group.members.length > 0),
  };
  return { data: addTombstone(nextData, medicationId, environment.now) };
}
