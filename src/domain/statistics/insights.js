import { getDoseDay } from 'domain/doseDays';
import { findLatestEvent } from 'domain/eventSeries';
import { findMedication } from 'domain/records';
import { getDailyTotals, getTrend } from 'domain/statistics/dailyTotals';
import { createRange, listDatedDoses } from 'domain/statistics/datedDoses';
import { countDosesByHour, countIndications, countReliefRatings, getDoseGaps } from 'domain/statistics/patterns';

function listMedicationDoses(data, medicationId, range, today) {
  const datedDoses = listDatedDoses(data, range, today);
  return medicationId === null ? datedDoses : datedDoses.filter(({ dose }) => dose.medicationId === medicationId);
}

/** Returns the statistics of today and the dayCount - 1 days before it. medicationId is null for all medications. */
export function getInsights(data, { medicationId, dayCount, today }) {
  const medication = findMedication(data, medicationId);
  const range = createRange(today, dayCount);
  const datedDoses = listMedicationDoses(data, medicationId, range, today);
  const previousDatedDoses = listMedicationDoses(data, medicationId, createRange(today - dayCount, dayCount), today);

  return {
    totals: getDailyTotals(datedDoses, medication, range),
    trend: getTrend(datedDoses, previousDatedDoses, medication),
    doseCountsByHour: countDosesByHour(datedDoses),
    gaps: getDoseGaps(datedDoses),
    indications: countIndications(datedDoses),
    reliefRatings: countReliefRatings(datedDoses),
  };
}

/** Returns the day of the latest dose, or null if there is none. medicationId is null for all medications. */
export function findLastDoseDay({ doseEvents }, medicationId, today) {
  const dose =
    medicationId === null
      ? doseEvents.partitions.at(-1)?.events.at(-1)
      : findLatestEvent(doseEvents, 'medicationId', medicationId);
  return dose ? getDoseDay(dose, today) : null;
}
