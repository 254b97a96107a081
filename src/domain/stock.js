import { getDoseDay, listDosesSinceDay } from 'domain/doseDays';
import { parseOrThrow } from 'domain/errors';
import { findEarliestEvent, insertEvent } from 'domain/eventSeries';
import { putRecord, requireMedication } from 'domain/records';
import { positiveQuantitySchema, quantitySchema, stockEventSchema } from 'domain/schemas';
import { roundAmount, sumAmounts } from 'utils/numbers';
import { toTimestamp } from 'utils/time';

const USAGE_DAY_COUNT = 30;
const MIN_USAGE_DAY_COUNT = 7;

export function isStockLow({ stock, refillThreshold }) {
  return stock !== null && refillThreshold !== null && stock <= refillThreshold;
}

/** Returns refillAlertSent after a stock change. The alert is shown when a commit turns it from false to true. */
function getRefillAlertSent(medication, stock, reason) {
  if (reason === 'refill' || !isStockLow({ ...medication, stock })) {
    return false;
  }
  const isDeduction = reason === 'dose' && stock <= medication.stock;
  const isLowerCount = medication.stock !== null && stock < medication.stock;
  return medication.refillAlertSent || isDeduction || isLowerCount;
}

/** Returns data with the medication's stock set to stock, and a StockEvent that holds the applied change. */
export function changeStock(data, medication, { stock, reason, doseId }, { now, createId }) {
  const event = stockEventSchema.parse({
    id: createId(),
    medicationId: medication.id,
    delta: stock === null ? 0 : roundAmount(stock - (medication.stock ?? 0)),
    unit: medication.unit,
    reason,
    at: toTimestamp(now),
    doseId,
    countedStock: reason === 'adjust' ? stock : null,
  });
  const refillAlertSent = getRefillAlertSent(medication, stock, reason);
  return {
    ...putRecord(data, 'medications', { ...medication, stock, refillAlertSent }),
    stockEvents: insertEvent(data.stockEvents, event),
  };
}

export function addRefill(data, medicationId, amount, environment) {
  const medication = requireMedication(data, medicationId);
  const total = sumAmounts([medication.stock ?? 0, parseOrThrow(positiveQuantitySchema, amount)]);
  const stock = parseOrThrow(quantitySchema, total);
  return { data: changeStock(data, medication, { stock, reason: 'refill' }, environment) };
}

/** A countedStock of null ends tracking. */
export function setStockCount(data, medicationId, countedStock, environment) {
  const medication = requireMedication(data, medicationId);
  const stock = parseOrThrow(quantitySchema.nullable(), countedStock);
  return { data: changeStock(data, medication, { stock, reason: 'adjust' }, environment) };
}

/** Returns the whole days that stock lasts at the recent average use, or null if there is too little to go on. */
export function estimateDaysLeft(data, medication, today) {
  const firstDose = findEarliestEvent(data.doseEvents, 'medicationId', medication.id);
  if (medication.stock === null || !firstDose) {
    return null;
  }
  const dayCount = Math.min(USAGE_DAY_COUNT, today - getDoseDay(firstDose, today) + 1);
  const doses = listDosesSinceDay(data, medication.id, today - dayCount + 1, today);
  const usedAmount = sumAmounts(doses.filter((dose) => dose.unit === medication.unit).map((dose) => dose.amount));
  if (dayCount < MIN_USAGE_DAY_COUNT || usedAmount === 0) {
    return null;
  }
  return Math.floor(roundAmount((medication.stock * dayCount) / usedAmount));
}
