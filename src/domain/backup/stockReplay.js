import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { MAX_QUANTITY } from 'domain/constants';
import { deriveId } from 'domain/importers/identity';
import { stockEventSchema } from 'domain/schemas';
import { isStockLow } from 'domain/stock';
import { roundAmount } from 'utils/numbers';

/** Returns false for a quantity in a unit that medication no longer has, or had only in the other copy. */
function isReplayable({ reason, countedStock, unit }, medication) {
  const endsTracking = reason === 'adjust' && countedStock === null;
  return endsTracking || !unit || unit === medication.unit;
}

/** Returns getHistory(medication), which returns { latestCount, laterRefills, doses }. latestCount can be null. */
function indexStockHistories({ stockEvents, doseEvents }) {
  const countsAndRefills = stockEvents.filter(({ reason }) => reason !== 'dose');
  const eventsByMedicationId = groupBy(sortBy(countsAndRefills, 'at'), 'medicationId');
  const dosesByMedicationId = groupBy(doseEvents, 'medicationId');

  return (medication) => {
    const events = (eventsByMedicationId[medication.id] ?? []).filter((event) => isReplayable(event, medication));
    const countIndex = events.findLastIndex(({ reason }) => reason === 'adjust');
    return {
      latestCount: events[countIndex] ?? null,
      laterRefills: events.slice(countIndex + 1),
      doses: dosesByMedicationId[medication.id] ?? [],
    };
  };
}

/** Returns the latest count plus each later refill, less each dose logged later. Stock stops at 0 at each step. */
function replayStock(medication, { latestCount, laterRefills, doses }) {
  const deductions = doses
    .filter((dose) => dose.unit === medication.unit && (!latestCount || dose.loggedAt >= latestCount.at))
    .map((dose) => ({ reason: 'dose', at: dose.loggedAt, delta: -dose.amount }));

  let stock = latestCount?.countedStock ?? null;
  for (const { reason, delta } of sortBy([...laterRefills, ...deductions], 'at')) {
    // A refill starts tracking. A dose does not.
    if (stock !== null || reason === 'refill') {
      stock = clamp(roundAmount((stock ?? 0) + delta), 0, MAX_QUANTITY);
    }
  }
  return stock;
}

/** Returns collections with the stock of each medication in the Set medicationIds replayed from its events. */
export function replayStocks(collections, medicationIds) {
  const getHistory = indexStockHistories(collections);
  const medications = collections.medications.map((medication) => {
    if (!medicationIds.has(medication.id)) {
      return medication;
    }
    const stock = replayStock(medication, getHistory(medication));
    return {
      ...medication,
      stock,
      refillAlertSent: medication.refillAlertSent && isStockLow({ ...medication, stock }),
    };
  });
  return { ...collections, medications };
}

/** Adds a count at exportedAt for each medication that has none, unless its refills and doses explain its stock. */
export function addMissingStockCounts(collections, exportedAt) {
  const getHistory = indexStockHistories(collections);
  const counts = collections.medications
    .filter((medication) => {
      const history = getHistory(medication);
      const hasCount = history.latestCount !== null && history.latestCount.countedStock !== null;
      return !hasCount && replayStock(medication, history) !== medication.stock;
    })
    .map(({ id, stock, unit }) =>
      stockEventSchema.parse({
        // The id derives from the file, so that a second import adds nothing.
        id: deriveId(['stockCount', id, exportedAt]),
        medicationId: id,
        delta: stock ?? 0,
        reason: 'adjust',
        at: exportedAt,
        unit,
        countedStock: stock,
      }),
    );
  return { ...collections, stockEvents: collections.stockEvents.concat(counts) };
}
