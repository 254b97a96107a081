// How logging, editing, deleting and restoring a dose change stock. Each function returns the next data.

import { listEventsWhere } from 'domain/eventSeries';
import { findMedication } from 'domain/records';
import { changeStock } from 'domain/stock';
import { roundAmount, sumAmounts } from 'utils/numbers';

/** Returns false if stock is untracked, or if a count made after the dose was logged already includes the dose. */
function canChangeStock(data, medication, dose, now) {
  const range = { startTime: Date.parse(dose.loggedAt) + 1, endTime: now + 1 };
  const laterCounts = listEventsWhere(data.stockEvents, 'reason', 'adjust', range);
  return medication.stock !== null && !laterCounts.some((event) => event.medicationId === medication.id);
}

/** Subtracts amount, which is negative to give stock back. Stock stops at 0. */
function subtractStock(data, dose, amount, environment) {
  const medication = findMedication(data, dose.medicationId);
  if (amount === 0 || !canChangeStock(data, medication, dose, environment.now)) {
    return data;
  }
  const stock = Math.max(0, roundAmount(medication.stock - amount));
  return changeStock(data, medication, { stock, reason: 'dose', doseId: dose.id }, environment);
}

function getStockAmount(data, dose) {
  return dose.unit === findMedication(data, dose.medicationId).unit ? dose.amount : 0;
}

function listStockEvents(data, dose) {
  return listEventsWhere(data.stockEvents, 'doseId', dose.id, { startTime: Date.parse(dose.loggedAt) });
}

/** The result is capped, because after a merge the events can hold the same edit from both copies. */
function getDeductedAmount(data, dose) {
  return Math.min(getStockAmount(data, dose), sumAmounts(listStockEvents(data, dose).map((event) => -event.delta)));
}

/** Returns true if stock reached 0 before the whole of dose was deducted. */
export function isDeductionClamped(data, dose) {
  const isStockEmpty = findMedication(data, dose.medicationId).stock === 0;
  return (
    isStockEmpty && listStockEvents(data, dose).length > 0 && getDeductedAmount(data, dose) < getStockAmount(data, dose)
  );
}

export function deductLoggedDose(data, dose, environment) {
  return subtractStock(data, dose, getStockAmount(data, dose), environment);
}

export function compensateEditedDose(data, previousDose, dose, environment) {
  const amount = getStockAmount(data, dose);
  const increase = amount - getStockAmount(data, previousDose);
  // A decrease gives back only what was really deducted beyond the new amount.
  const change = increase >= 0 ? increase : Math.min(0, amount - getDeductedAmount(data, previousDose));
  return subtractStock(data, dose, change, environment);
}

export function compensateDeletedDose(data, dose, environment) {
  return subtractStock(data, dose, -getDeductedAmount(data, dose), environment);
}

/** Takes back what the deletion at deletedAt gave back. */
export function compensateRestoredDose(data, dose, deletedAt, environment) {
  const deletionEvent = listStockEvents(data, dose).findLast((event) => event.at === deletedAt && event.delta > 0);
  return subtractStock(data, dose, deletionEvent?.delta ?? 0, environment);
}
