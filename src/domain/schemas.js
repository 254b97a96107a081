// Schema version 1. Forms, actions and import all validate with these schemas, so messages are written for the user.
// A parsed record has every field: an unset one is null.

import * as z from 'zod';

import {
  DEFAULT_FONT_FAMILY,
  DOSE_SOURCES,
  MAX_AMOUNT,
  MAX_CLINICAL_NAME_LENGTH,
  MAX_INTERVAL_HOURS,
  MAX_LABEL_LENGTH,
  MAX_NICKNAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  MIN_AMOUNT,
  RELIEF_RATINGS,
  REMINDER_KINDS,
  THEMES,
} from 'domain/constants';
import { UNITS } from 'domain/units';
import { toTimestamp } from 'utils/time';

export const EPOCH_TIMESTAMP = toTimestamp(0);

function allowUnset(schema) {
  return schema.nullable().default(null);
}

function createTextSchema(maxLength) {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

function createIntegerSchema(minimum, maximum) {
  const message = `Enter a whole number from ${minimum} to ${maximum}.`;
  return z.int(message).min(minimum, message).max(maximum, message);
}

export const idSchema = z.guid().toLowerCase();

/** text is a valid ISO 8601 time. This app's own files already hold the toISOString form, which needs no Date. */
function normalizeTimestamp(text) {
  return text.length === EPOCH_TIMESTAMP.length && text.endsWith('Z') ? text : toTimestamp(text);
}

/** Accepts any UTC offset, also as +0100, and a space for the T. Yields the toISOString form, which sorts as text. */
export const timestampSchema = z
  .string()
  .overwrite((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .check(z.iso.datetime({ offset: true }))
  .transform(normalizeTimestamp)
  .refine((timestamp) => timestamp >= EPOCH_TIMESTAMP, 'Choose a date from 1970 to 9999.');

export const amountSchema = z
  .number('Enter an amount.')
  .min(MIN_AMOUNT, 'Enter an amount above 0.')
  .max(MAX_AMOUNT, `Enter ${MAX_AMOUNT} or less.`);

const boundedNumberSchema = z.number('Enter a number.').max(MAX_QUANTITY, 'Enter a smaller number.');
export const quantitySchema = boundedNumberSchema.min(0, 'Enter 0 or more.');
export const positiveQuantitySchema = boundedNumberSchema.min(MIN_AMOUNT, 'Enter a number above 0.');

const unitSchema = z.enum(UNITS, 'Choose a unit.');
const updatedAtSchema = timestampSchema.default(EPOCH_TIMESTAMP);
const INTERVAL_MESSAGE = `Enter 0 to ${MAX_INTERVAL_HOURS} hours.`;

const limitFields = {
  minIntervalHours: allowUnset(z.number().min(0, INTERVAL_MESSAGE).max(MAX_INTERVAL_HOURS, INTERVAL_MESSAGE)),
  dailyMax: allowUnset(positiveQuantitySchema),
  maxDosesPer24Hours: allowUnset(createIntegerSchema(1, 1000)),
  maxDaysPer30Days: allowUnset(createIntegerSchema(1, 30)),
};

export const medicationSchema = z.object({
  id: idSchema,
  clinicalName: createTextSchema(MAX_CLINICAL_NAME_LENGTH).min(1, 'Enter the medication’s name.'),
  conceptId: allowUnset(createTextSchema(MAX_LABEL_LENGTH)),
  nickname: allowUnset(createTextSchema(MAX_NICKNAME_LENGTH)),
  strength: allowUnset(createTextSchema(MAX_LABEL_LENGTH)),
  form: allowUnset(createTextSchema(MAX_LABEL_LENGTH)),
  defaultAmount: amountSchema,
  unit: unitSchema,
  ...limitFields,
  maxDoseAmount: allowUnset(positiveQuantitySchema),
  colorHex: z.string().regex(/^#[0-9a-f]{6}$/i, 'Choose a colour.'),
  symbol: createTextSchema(MAX_LABEL_LENGTH),
  stock: allowUnset(quantitySchema),
  refillThreshold: allowUnset(quantitySchema),
  notes: allowUnset(createTextSchema(MAX_NOTE_LENGTH)),
  archived: z.boolean().default(false),
  /** The products that this one replaced, oldest first. The doses of each count toward the own limits of all. */
  replacedMedicationIds: z.array(idSchema).max(1000).default([]),
  refillAlertSent: z.boolean().default(false),
  waitAlertEnabled: z.boolean().default(false),
  createdAt: timestampSchema,
  updatedAt: updatedAtSchema,
});

export const doseEventSchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  amount: amountSchema,
  unit: unitSchema,
  takenAt: timestampSchema,
  utcOffsetMinutes: createIntegerSchema(-14 * 60, 14 * 60),
  loggedAt: timestampSchema,
  updatedAt: timestampSchema,
  source: z.enum(DOSE_SOURCES),
  strength: allowUnset(createTextSchema(MAX_LABEL_LENGTH)),
  note: allowUnset(createTextSchema(MAX_NOTE_LENGTH)),
  indication: allowUnset(createTextSchema(MAX_LABEL_LENGTH)),
  reliefRating: allowUnset(z.enum(RELIEF_RATINGS)),
});

export const stockEventSchema = z.object({
  id: idSchema,
  medicationId: idSchema,
  delta: z.number(),
  unit: allowUnset(unitSchema),
  reason: z.enum(['dose', 'refill', 'adjust']),
  at: timestampSchema,
  doseId: allowUnset(idSchema),
  countedStock: allowUnset(quantitySchema),
});

export const reminderSchema = z.object({
  id: idSchema,
  medicationId: allowUnset(idSchema),
  kind: z.enum(REMINDER_KINDS),
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.'),
  date: allowUnset(z.iso.date('Choose a date.')),
  weekdays: z.array(createIntegerSchema(0, 6)).max(7).default([]),
  intervalDays: allowUnset(createIntegerSchema(1, 365)),
  hideName: z.boolean().default(true),
  enabled: z.boolean().default(true),
  osNotificationIds: z.array(z.string()).default([]),
  updatedAt: updatedAtSchema,
});

const limitGroupMemberSchema = z.object({
  medicationId: idSchema,
  amountPerUnit: allowUnset(positiveQuantitySchema),
});

export const limitGroupSchema = z.object({
  id: idSchema,
  name: createTextSchema(MAX_NICKNAME_LENGTH).min(1, 'Enter a name.'),
  members: z.array(limitGroupMemberSchema).max(1000),
  unit: allowUnset(unitSchema),
  ...limitFields,
  updatedAt: updatedAtSchema,
});

export const tombstoneSchema = z.object({ id: idSchema, deletedAt: timestampSchema });

export const preferencesSchema = z.object({
  theme: z.enum(THEMES).default('system'),
  fontFamily: createTextSchema(MAX_LABEL_LENGTH).default(DEFAULT_FONT_FAMILY),
  autoBackup: z.boolean().default(true),
  disclaimerAcceptedAt: allowUnset(timestampSchema),
  hideAlertNames: z.boolean().default(true),
  appLockEnabled: z.boolean().default(false),
  lastExportAt: allowUnset(timestampSchema),
  exportPromptDismissedAt: allowUnset(timestampSchema),
});
