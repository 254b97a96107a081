import chunk from 'lodash/chunk';
import Papa from 'papaparse';

import { formatDoseTime, RELIEF_LABELS } from 'domain/doseText';
import { getDisplayName } from 'domain/records';
import { formatNumberInput } from 'utils/numberInput';
import { MINUTE_MS, toIsoDate } from 'utils/time';
import { formatClockTime } from 'utils/timeFormat';

const LINE_BREAK = '\r\n';
const ROWS_PER_CHUNK = 200;
const LOCALE_24_HOUR = { uses24HourClock: true };
/** The default pattern of papaparse misses a formula that is followed by a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const DATE_LIKE_PATTERN = /^\d+([-/:.]\d+)+$/;

/** Prefixes text such as the pain score "7/10", which a spreadsheet would convert to a date. */
function toTextCell(text) {
  return text !== null && DATE_LIKE_PATTERN.test(text) ? `'${text}` : text;
}

/** Returns "UTC-05:00". */
function formatUtcOffset(utcOffsetMinutes) {
  const duration = formatClockTime(Math.abs(utcOffsetMinutes) * MINUTE_MS, LOCALE_24_HOUR, 0);
  return `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${duration}`;
}

const COLUMNS = [
  { title: 'Date', getValue: ({ day }) => toIsoDate(day) },
  { title: 'Time', getValue: ({ dose }) => formatDoseTime(dose, LOCALE_24_HOUR) },
  { title: 'Time zone', getValue: ({ dose }) => formatUtcOffset(dose.utcOffsetMinutes) },
  { title: 'Medication', getValue: ({ medication }) => toTextCell(getDisplayName(medication)) },
  { title: 'Clinical name', getValue: ({ medication }) => toTextCell(medication.clinicalName) },
  { title: 'Strength', getValue: ({ dose }) => toTextCell(dose.strength) },
  { title: 'Amount', getValue: ({ dose, locale }) => formatNumberInput(dose.amount, locale) },
  { title: 'Unit', getValue: ({ dose }) => dose.unit },
  { title: 'Reason', getValue: ({ dose }) => toTextCell(dose.indication) },
  { title: 'Did it help?', getValue: ({ dose }) => RELIEF_LABELS[dose.reliefRating] },
];
const NOTE_COLUMN = { title: 'Note', getValue: ({ dose }) => toTextCell(dose.note) };

/**
 * Yields the doses of the result of createReport as chunks of CSV, oldest first. Excel needs the byte order mark to read
 * UTF-8, and expects semicolons where the decimal separator is a comma.
 */
export function* renderReportCsv({ datedDoses, medicationsById, includesNotes }, locale) {
  const columns = includesNotes ? [...COLUMNS, NOTE_COLUMN] : COLUMNS;
  const options = {
    delimiter: locale.decimalSeparator === ',' ? ';' : ',',
    newline: LINE_BREAK,
    quotes: true,
    escapeFormulae: FORMULA_PATTERN,
  };
  function createRow({ dose, day }) {
    const source = { dose, day, medication: medicationsById[dose.medicationId], locale };
    return columns.map(({ getValue }) => getValue(source));
  }

  yield Papa.BYTE_ORDER_MARK + Papa.unparse([columns.map(({ title }) => title)], options);
  for (const batch of chunk(datedDoses, ROWS_PER_CHUNK)) {
    yield LINE_BREAK + Papa.unparse(batch.map(createRow), options);
  }
}
