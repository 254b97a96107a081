// Builders of valid records. Drug names and figures are test inputs, not dosing advice.

import { doseEventSchema, limitGroupSchema, medicationSchema, reminderSchema, stockEventSchema } from 'domain/schemas';
import { getUtcOffsetMinutes, HOUR_MS, toTimestamp } from 'utils/time';

/** Saturday 2027-01-09 at 15:40 in New York, the default time zone of the tests. */
export const NOW = Date.parse('2027-01-09T20:40:00.000Z');

export const US_LOCALE = { uses24HourClock: false, firstWeekday: 0, decimalSeparator: '.' };
export const GERMAN_LOCALE = { uses24HourClock: true, firstWeekday: 1, decimalSeparator: ',' };

let idCount = 0;

export function createSequentialId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function getTimestampHoursAgo(hourCount) {
  return toTimestamp(NOW - hourCount * HOUR_MS);
}

export function buildMedication(fields = {}) {
  return medicationSchema.parse({
    id: createSequentialId(),
    clinicalName: 'ibuprofen 200 MG Oral Tablet',
    nickname: 'Ibuprofen',
    defaultAmount: 2,
    unit: 'tablet',
    colorHex: '#1D63C9',
    symbol: 'tablets',
    createdAt: '2026-01-01T12:00:00.000Z',
    updatedAt: '2026-01-01T12:00:00.000Z',
    ...fields,
  });
}

/** Builds the usual dose of medication, taken and logged at takenAt, or else hoursAgo before NOW. */
export function buildDose(medication, { hoursAgo = 0, takenAt = getTimestampHoursAgo(hoursAgo), ...fields } = {}) {
  return doseEventSchema.parse({
    id: createSequentialId(),
    medicationId: medication.id,
    amount: medication.defaultAmount,
    unit: medication.unit,
    strength: medication.strength,
    takenAt,
    utcOffsetMinutes: getUtcOffsetMinutes(Date.parse(takenAt)),
    loggedAt: takenAt,
    updatedAt: takenAt,
    source: 'app',
    ...fields,
  });
}

export function buildStockEvent(medication, { hoursAgo = 0, ...fields } = {}) {
  return stockEventSchema.parse({
    id: createSequentialId(),
    medicationId: medication.id,
    delta: 20,
    reason: 'refill',
    at: getTimestampHoursAgo(hoursAgo),
    ...fields,
  });
}

/** medication is null for a reminder without one. */
export function buildReminder(medication, fields = {}) {
  return reminderSchema.parse({
    id: createSequentialId(),
    medicationId: medication?.id,
    kind: 'daily',
    time: '09:00',
    updatedAt: '2026-01-01T12:00:00.000Z',
    ...fields,
  });
}

/** amountsPerUnit lists the amountPerUnit of each of medications. */
export function buildLimitGroup(medications, { amountsPerUnit = [], ...fields } = {}) {
  return limitGroupSchema.parse({
    id: createSequentialId(),
    name: 'Painkillers',
    members: medications.map(({ id }, index) => ({ medicationId: id, amountPerUnit: amountsPerUnit[index] })),
    updatedAt: '2026-01-01T12:00:00.000Z',
    ...fields,
  });
}
