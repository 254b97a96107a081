import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import range from 'lodash/range';

import { getDoseDay } from 'domain/doseDays';
import { findEarliestEvent } from 'domain/eventSeries';
import { listScopes } from 'domain/limits/scopes';
import { getDailyTotals } from 'domain/statistics/dailyTotals';
import { listDatedDoses, toIsoMonth } from 'domain/statistics/datedDoses';
import { countIndications, countReliefRatings, getDoseGaps } from 'domain/statistics/patterns';

/** Returns the part of each calendar month that is inside the range, as a range. */
function listMonths({ firstDay, lastDay }) {
  const daysByMonth = groupBy(range(firstDay, lastDay + 1), toIsoMonth);
  return Object.values(daysByMonth).map((days) => ({ firstDay: days[0], lastDay: days.at(-1) }));
}

/** Returns the number of days with a dose in each of months. */
function countActiveDays(datedDoses, months) {
  const activeDays = new Set(datedDoses.map(({ day }) => day));
  return months.map(
    ({ firstDay, lastDay }) => range(firstDay, lastDay + 1).filter((day) => activeDays.has(day)).length,
  );
}

/**
 * Returns the content of a report, for renderReportHtml and renderReportCsv. It has one section for each medication.
 * A section's firstDoseDay is the day of the medication's first dose ever, or null.
 */
export function createReport(data, { medicationIds, firstDay, lastDay, includesNotes }, today) {
  const reportRange = { firstDay, lastDay };
  const months = listMonths(reportRange);
  const medications = data.medications.filter(({ id }) => medicationIds.includes(id));
  const datedDoses = listDatedDoses(data, reportRange, today).filter(({ dose }) =>
    medicationIds.includes(dose.medicationId),
  );
  const dosesByMedicationId = groupBy(datedDoses, ({ dose }) => dose.medicationId);

  function createSection(medication) {
    const medicationDoses = dosesByMedicationId[medication.id] ?? [];
    const firstDose = findEarliestEvent(data.doseEvents, 'medicationId', medication.id);
    return {
      medication,
      scopes: listScopes(data, medication),
      firstDoseDay: firstDose && getDoseDay(firstDose, today),
      doses: medicationDoses.map(({ dose }) => dose),
      totals: getDailyTotals(medicationDoses, medication, reportRange),
      activeDayCounts: countActiveDays(medicationDoses, months),
      gaps: getDoseGaps(medicationDoses),
      indications: countIndications(medicationDoses),
      reliefRatings: countReliefRatings(medicationDoses),
    };
  }

  return {
    range: reportRange,
    today,
    includesNotes,
    months,
    datedDoses,
    activeDayCounts: countActiveDays(datedDoses, months),
    medicationsById: keyBy(medications, 'id'),
    sections: medications.map(createSection),
  };
}
