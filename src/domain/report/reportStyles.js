import { html } from 'utils/html';

export const PAGE_MARGIN_POINTS = 40;

// Colour is drawn only with text, borders and SVG, since printing can leave backgrounds out.
export const REPORT_STYLES = html`<style>
  @page {
    margin: ${PAGE_MARGIN_POINTS}pt;
    @bottom-right {
      content: counter(page);
      font: 8pt sans-serif;
      color: #565f6d;
    }
  }
  body {
    max-width: 540pt;
    margin: 0 auto;
    padding: 0 1pt;
    font:
      9pt/1.35 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    color: #1a1a1a;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  header {
    padding-bottom: 8pt;
    border-bottom: 2pt solid #2e7d32;
  }
  h1 {
    margin: 0;
    font-size: 19pt;
  }
  h2 {
    margin: 16pt 0 4pt;
    font-size: 12pt;
    color: #1b5e20;
    break-after: avoid;
  }
  h3 {
    margin: 0 0 4pt;
    font-size: 10.5pt;
    font-weight: normal;
  }
  p {
    margin: 2pt 0 0;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr,
  section {
    break-inside: avoid;
  }
  th,
  td {
    box-sizing: border-box;
    padding: 3pt 6pt 3pt 0;
    text-align: left;
    vertical-align: top;
    font-weight: normal;
  }
  thead th {
    font-size: 8pt;
    color: #565f6d;
    border-bottom: 0.75pt solid #868e9b;
  }
  .period {
    font-size: 11pt;
  }
  .secondary {
    font-size: 8pt;
    color: #565f6d;
  }
  .number {
    padding: 3pt 0 3pt 3pt;
    text-align: right;
  }
  .summary {
    margin-bottom: 6pt;
  }
  .summary tbody tr {
    border-bottom: 0.5pt solid #e5e7eb;
  }
  .marker {
    display: inline-block;
    margin-right: 4pt;
    border: 3pt solid;
    border-radius: 50%;
  }
  .medication {
    margin-top: 8pt;
    padding: 9pt 11pt;
    border: 0.75pt solid #d1d5db;
    border-radius: 8pt;
  }
  .columns {
    display: flex;
    gap: 14pt;
  }
  .column {
    flex: 1;
    min-width: 0;
  }
  .facts th,
  .facts td {
    padding: 1pt 0;
  }
  .facts th {
    width: 70pt;
    color: #565f6d;
  }
  .chart {
    display: block;
    width: 100%;
    font-size: 8px;
    fill: #565f6d;
  }
  .doses td {
    padding: 2pt 6pt 2pt 0;
    font-size: 8.5pt;
  }
  .doses tbody {
    border-bottom: 0.5pt solid #e5e7eb;
    break-inside: avoid;
  }
  .note {
    white-space: pre-wrap;
    font-style: italic;
    color: #565f6d;
  }
</style>`;
