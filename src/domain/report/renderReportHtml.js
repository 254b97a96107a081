import { renderChart } from 'domain/report/renderChart';
import { renderDoseTable } from 'domain/report/renderDoseTable';
import { renderMedicationName } from 'domain/report/renderMedicationName';
import { renderMonthTables, renderTotalsTable } from 'domain/report/renderSummaryTables';
import { REPORT_STYLES } from 'domain/report/reportStyles';
import { describeProduct, formatRange, listSectionFacts } from 'domain/report/reportText';
import { countRangeDays } from 'domain/statistics/datedDoses';
import { html } from 'utils/html';
import { formatCount } from 'utils/text';
import { formatFullDate } from 'utils/timeFormat';

const TITLE = 'As-needed medication report';
const NO_DOSES_TEXT = 'No doses were logged on these dates.';

function renderFact({ label, text }) {
  return html`
    <tr>
      <th>${label}</th>
      <td>${text}</td>
    </tr>
  `;
}

function renderSection(section, report) {
  const { medication, totals } = section;
  return html`
    <section class="medication">
      <h3>
        <strong>${renderMedicationName(medication)}</strong>
        <span class="secondary">${describeProduct(medication)}</span>
      </h3>
      <div class="columns">
        <div class="column">
          <table class="facts">
            ${listSectionFacts(section, report).map(renderFact)}
          </table>
        </div>
        <div class="column">${totals.doseCount > 0 ? renderChart(totals, medication) : NO_DOSES_TEXT}</div>
      </div>
    </section>
  `;
}

/** Returns the result of createReport as an HTML document for printing. It loads no other resource. */
export function renderReportHtml(report, locale) {
  const { range, today, sections, datedDoses } = report;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${TITLE}</title>
        ${REPORT_STYLES}
      </head>
      <body>
        <header>
          <h1>${TITLE}</h1>
          <p class="period"><strong>${formatRange(range)}</strong> · ${formatCount(countRangeDays(range), 'day')}</p>
          <p class="secondary">
            Made with Sincedose on ${formatFullDate(today)}. The patient entered every dose and limit. The limits shown
            are the current ones. Times are local to where each dose was taken. This is not medical advice.
          </p>
        </header>
        <h2>Totals</h2>
        ${renderTotalsTable(report)}
        <h2>Days of use in each calendar month</h2>
        ${renderMonthTables(report)}
        <h2>Limits and pattern of use</h2>
        ${sections.map((section) => renderSection(section, report))}
        <h2>Every dose (${datedDoses.length})</h2>
        ${datedDoses.length > 0 ? renderDoseTable(report, locale) : NO_DOSES_TEXT}
      </body>
    </html>`.source;
}
