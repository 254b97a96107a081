import * as z from 'zod';

import { textSchema } from 'domain/importers/textSchema';

const MAX_EPOCH_SECONDS = Date.UTC(9999, 0, 1) / 1000;

const epochSecondsSchema = z.int().max(MAX_EPOCH_SECONDS).default(0);

const medicineSchema = z.object({
  name: textSchema,
  color: z.int().nullish(),
  useColor: z.boolean().nullish(),
  amount: z.number().default(0),
  unit: textSchema,
  notes: textSchema,
  // Older versions keep the stock reminder here, and not among the reminders.
  outOfStockReminder: textSchema,
  outOfStockReminderThreshold: z.number().default(0),
});

const reminderSchema = z.object({
  reminderId: z.int().default(0),
  amount: textSchema,
  active: z.boolean().default(true),
  outOfStockReminderType: textSchema,
  outOfStockThreshold: z.number().default(0),
  expirationReminderType: textSchema,
});

const eventSchema = z.object({
  medicineName: textSchema,
  amount: textSchema,
  stockUnit: textSchema,
  status: textSchema,
  remindedTimestamp: epochSecondsSchema,
  processedTimestamp: epochSecondsSchema,
  reminderId: z.int().default(0),
  reminderType: textSchema,
  notes: textSchema,
});

const entrySchema = z.object({ medicine: medicineSchema, reminders: z.array(reminderSchema).default([]) });

/** Parsing drops `settings`, which can hold a home location. */
export const backupSchema = z.object({
  medicines: z.object({ list: z.array(entrySchema) }).optional(),
  events: z.object({ list: z.array(eventSchema) }).optional(),
});
