import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { RELIEF_RATINGS } from 'domain/constants';
import { normalizeText } from 'utils/text';

/** Returns 24 dose counts, indexed by the hour on the clock where each dose was taken. */
export function countDosesByHour(datedDoses) {
  const doseCounts = Array(24).fill(0);
  for (const { hour } of datedDoses) {
    doseCounts[hour] += 1;
  }
  return doseCounts;
}

function getMedian(values) {
  const sortedValues = new Float64Array(values).sort();
  const middleIndex = (values.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/**
 * Measures the elapsed time between consecutive doses of the same medication. Returns { medianMs, shortest }, or null
 * if no medication has two doses. shortest is { durationMs, day, medicationId }, with the day of the later dose.
 */
export function getDoseGaps(datedDoses) {
  const previousTimes = new Map();
  const durations = [];
  let shortest = null;
  for (const { dose, time, day } of datedDoses) {
    const { medicationId } = dose;
    const previousTime = previousTimes.get(medicationId);
    previousTimes.set(medicationId, time);
    if (previousTime !== undefined) {
      const durationMs = time - previousTime;
      durations.push(durationMs);
      if (shortest === null || durationMs <= shortest.durationMs) {
        shortest = { durationMs, day, medicationId };
      }
    }
  }
  return shortest && { medianMs: getMedian(durations), shortest };
}

/**
 * Returns [{ indication, doseCount }], most frequent first. Spellings that differ only in case, accents or spacing are
 * one entry, under the most frequent of them.
 */
export function countIndications(datedDoses) {
  const doseCounts = new Map();
  for (const { dose } of datedDoses) {
    if (dose.indication) {
      doseCounts.set(dose.indication, (doseCounts.get(dose.indication) ?? 0) + 1);
    }
  }

  const spellings = Array.from(doseCounts, ([indication, doseCount]) => ({ indication, doseCount }));
  const entries = Object.values(groupBy(spellings, ({ indication }) => normalizeText(indication))).map((group) => ({
    indication: maxBy(group, 'doseCount').indication,
    doseCount: sumBy(group, 'doseCount'),
  }));
  return orderBy(entries, ['doseCount', 'indication'], ['desc', 'asc']);
}

/** Returns the result of countIndications with at most maxCount entries. The last one sums those that do not fit. */
export function truncateIndications(entries, maxCount) {
  if (entries.length <= maxCount) {
    return entries;
  }
  const doseCount = sumBy(entries.slice(maxCount - 1), 'doseCount');
  return [...entries.slice(0, maxCount - 1), { indication: 'Other reasons', doseCount }];
}

/** Returns [{ reliefRating, doseCount }] for each rating, strongest first, or [] if no dose is rated. */
export function countReliefRatings(datedDoses) {
  const ratedDoses = datedDoses.filter(({ dose }) => dose.reliefRating !== null);
  if (ratedDoses.length === 0) {
    return [];
  }
  return RELIEF_RATINGS.map((reliefRating) => ({
    reliefRating,
    doseCount: ratedDoses.filter(({ dose }) => dose.reliefRating === reliefRating).length,
  })).reverse();
}
