import groupBy from 'lodash/groupBy';

import { listEventsWhere } from 'domain/eventSeries';
import { sumAmounts } from 'utils/numbers';
import { DAY_MS, getDayAtOffset } from 'utils/time';

/**
 * Returns the day of dose at its own UTC offset, so that travel never moves it.
 * A dose dated after today, as after a flight west, counts as today until its date arrives.
 */
export function getDoseDay(dose, today) {
  return Math.min(getDayAtOffset(Date.parse(dose.takenAt), dose.utcOffsetMinutes), today);
}

/** Returns a medication's doses from firstDay to today, oldest first. */
export function listDosesSinceDay(data, medicationId, firstDay, today) {
  // No UTC offset reaches a whole day, so every dose of firstDay is after this time.
  const startTime = (firstDay - 1) * DAY_MS;
  return listEventsWhere(data.doseEvents, 'medicationId', medicationId, { startTime }).filter(
    (dose) => getDoseDay(dose, today) >= firstDay,
  );
}

/** Returns [{ unit, amount }], in the order of each unit's first dose. */
export function sumDosesByUnit(doses) {
  return Object.entries(groupBy(doses, (dose) => dose.unit)).map(([unit, unitDoses]) => ({
    unit,
    amount: sumAmounts(unitDoses.map((dose) => dose.amount)),
  }));
}
