import chunk from 'lodash/chunk';
import maxBy from 'lodash/maxBy';
import range from 'lodash/range';

import { renderMedicationName } from 'domain/report/renderMedicationName';
import { describeProduct, describeTotals } from 'domain/report/reportText';
import { countRangeDays } from 'domain/statistics/datedDoses';
import { formatTotal } from 'domain/statistics/statisticsText';
import { html } from 'utils/html';
import { formatCount } from 'utils/text';
import { formatDay } from 'utils/timeFormat';

/** A year can have days in 13 months, which then fit in two tables. */
const MONTHS_PER_TABLE = 7;

function renderTotalsRow({ medication, doses, totals }) {
  const peak = maxBy(totals.days, 'total');
  return html`
    <tr>
      <th>
        <strong>${renderMedicationName(medication)}</strong>
        <div class="secondary">${describeProduct(medication)}</div>
      </th>
      <td class="number">${describeTotals(medication, doses)}</td>
      <td class="number">${totals.doseCount}</td>
      <td class="number">${totals.activeDayCount} of ${totals.days.length}</td>
      <td class="number">${totals.doseCount > 0 ? formatTotal(peak.total, totals.unit) : '–'}</td>
    </tr>
  `;
}

export function renderTotalsTable({ sections }) {
  return html`
    <table class="summary">
      <thead>
        <tr>
          <th style="width: 44%">Medication</th>
          <th class="number" style="width: 19%">Total taken</th>
          <th class="number" style="width: 10%">Doses</th>
          <th class="number">Days used</th>
          <th class="number">Most in a day</th>
        </tr>
      </thead>
      <tbody>
        ${sections.map(renderTotalsRow)}
      </tbody>
    </table>
  `;
}

function renderMonthHeading(month) {
  return html`
    <th class="number">
      <strong>${formatDay(month.firstDay, 'MMM YYYY')}</strong>
      <div>${formatCount(countRangeDays(month), 'day')}</div>
    </th>
  `;
}

function renderMonthTable({ months, sections, activeDayCounts }, monthIndexes) {
  const renderRow = (heading, counts) => html`
    <tr>
      <th>${heading}</th>
      ${monthIndexes.map((index) => html`<td class="number">${counts[index]}</td>`)}
    </tr>
  `;
  const renderBold = (value) => html`<strong>${value}</strong>`;

  return html`
    <table class="summary">
      <thead>
        <tr>
          <th style="width: 32%">Medication</th>
          ${monthIndexes.map((index) => renderMonthHeading(months[index]))}
        </tr>
      </thead>
      <tbody>
        ${sections.map((section) => renderRow(renderMedicationName(section.medication), section.activeDayCounts))}
        ${sections.length > 1 && renderRow(renderBold('Any of these'), activeDayCounts.map(renderBold))}
      </tbody>
    </table>
  `;
}

export function renderMonthTables(report) {
  return chunk(range(report.months.length), MONTHS_PER_TABLE).map((indexes) => renderMonthTable(report, indexes));
}
