import * as fc from 'fast-check';

import { DOSE_SOURCES, RELIEF_RATINGS, THEMES } from 'domain/constants';
import { UNITS } from 'domain/units';
import { createSequentialId, NOW } from 'test/builders';
import { DAY_MS, toTimestamp } from 'utils/time';

const createRecord = (fields) => fc.record(fields, { noNullPrototype: true });
const createRecords = (fields, minLength = 0) =>
  fc.array(
    createRecord(fields).map((record) => ({ id: createSequentialId(), ...record })),
    { minLength, maxLength: 4 },
  );

const text = fc.string({ unit: 'grapheme', maxLength: 8 }).map((value) => `"${value}"`);
const timestamp = fc.integer({ min: NOW - 400 * DAY_MS, max: NOW }).map(toTimestamp);
const amount = fc.integer({ min: 1, max: 10_000 }).map((value) => value / 8);
const count = fc.integer({ min: 1, max: 30 });
const unit = fc.constantFrom(...UNITS);
const limits = { minIntervalHours: count, dailyMax: amount, maxDosesPer24Hours: count, maxDaysPer30Days: count };

const medicationFields = {
  clinicalName: text,
  conceptId: text,
  nickname: text,
  strength: text,
  form: text,
  defaultAmount: amount,
  unit,
  ...limits,
  maxDoseAmount: amount,
  colorHex: fc.constantFrom('#1D63C9', '#abcdef'),
  symbol: text,
  stock: amount,
  refillThreshold: amount,
  notes: text,
  archived: fc.boolean(),
  replacedMedicationIds: fc.tuple(fc.uuid()),
  refillAlertSent: fc.boolean(),
  waitAlertEnabled: fc.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
};

const doseFields = {
  amount,
  unit,
  takenAt: timestamp,
  utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  loggedAt: timestamp,
  updatedAt: timestamp,
  source: fc.constantFrom(...DOSE_SOURCES),
  strength: text,
  note: text,
  indication: text,
  reliefRating: fc.constantFrom(...RELIEF_RATINGS),
};

const createMember = (medication) => createRecord({ medicationId: fc.constant(medication.id), amountPerUnit: amount });

const createStockCount = (medication) =>
  createRecord({
    id: fc.constant(null).map(createSequentialId),
    medicationId: fc.constant(medication.id),
    delta: amount,
    unit: fc.constant(medication.unit),
    reason: fc.constant('adjust'),
    at: timestamp,
    doseId: fc.uuid(),
    countedStock: amount,
  });

const reminderFields = {
  kind: fc.constantFrom('once', 'daily', 'weekly', 'custom'),
  time: fc.constantFrom('00:00', '23:59'),
  date: timestamp.map((value) => value.slice(0, 10)),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  intervalDays: count,
  hideName: fc.boolean(),
  enabled: fc.boolean(),
  osNotificationIds: fc.constant([]),
  updatedAt: timestamp,
};

const preferenceFields = {
  theme: fc.constantFrom(...THEMES),
  fontFamily: text,
  autoBackup: fc.boolean(),
  disclaimerAcceptedAt: timestamp,
  hideAlertNames: fc.boolean(),
  appLockEnabled: fc.boolean(),
  lastExportAt: timestamp,
  exportPromptDismissedAt: timestamp,
};

/** Generates valid collections in which every field of every record is set. */
export const collectionsArbitrary = createRecords(medicationFields, 1).chain((medications) => {
  const medicationId = fc.constantFrom(...medications.map(({ id }) => id));
  const members = fc.tuple(...medications.map(createMember));

  return createRecord({
    medications: fc.constant(medications),
    doseEvents: createRecords({ medicationId, ...doseFields }),
    stockEvents: fc.tuple(...medications.map(createStockCount)),
    reminders: createRecords({ medicationId, ...reminderFields }),
    limitGroups: createRecords({ name: text, members, unit, ...limits, updatedAt: timestamp }),
    tombstones: createRecords({ deletedAt: timestamp }),
    preferences: createRecord(preferenceFields),
  });
});
