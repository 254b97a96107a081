import groupBy from 'lodash/groupBy';

import { formatDoseTime, RELIEF_LABELS } from 'domain/doseText';
import { renderMedicationName } from 'domain/report/renderMedicationName';
import { formatAmount } from 'domain/units';
import { html } from 'utils/html';
import { formatDay } from 'utils/timeFormat';

function renderNoteRow(note) {
  return html`
    <tr>
      <td colspan="2"></td>
      <td colspan="5"><span class="note">${note}</span></td>
    </tr>
  `;
}

/** Renders the doses of one day. Only the first row has the date. */
function renderDayRows(datedDoses, { medicationsById, includesNotes }, locale) {
  const rows = datedDoses.map(
    ({ dose, day }, index) => html`
      <tr>
        <td>${index === 0 && formatDay(day, 'ddd, MMM D, YYYY')}</td>
        <td>${formatDoseTime(dose, locale)}</td>
        <td>${renderMedicationName(medicationsById[dose.medicationId])}</td>
        <td>${dose.strength}</td>
        <td>${formatAmount(dose.amount, dose.unit)}</td>
        <td>${dose.indication}</td>
        <td>${dose.reliefRating && RELIEF_LABELS[dose.reliefRating]}</td>
      </tr>
      ${includesNotes && dose.note && renderNoteRow(dose.note)}
    `,
  );
  return html`
    <tbody>
      ${rows}
    </tbody>
  `;
}

export function renderDoseTable(report, locale) {
  const dayGroups = Object.values(groupBy(report.datedDoses, 'day'));
  return html`
    <table class="doses">
      <thead>
        <tr>
          <th style="width: 17%">Date</th>
          <th style="width: 10%">Time</th>
          <th style="width: 23%">Medication</th>
          <th style="width: 11%">Strength</th>
          <th style="width: 14%">Amount</th>
          <th>Reason</th>
          <th style="width: 8%">Helped</th>
        </tr>
      </thead>
      ${dayGroups.map((datedDoses) => renderDayRows(datedDoses, report, locale))}
    </table>
  `;
}
