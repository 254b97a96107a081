import * as z from 'zod';

import { textSchema } from 'domain/importers/textSchema';
import { idSchema, timestampSchema } from 'domain/schemas';

const numberSchema = z.number().nullable().default(null);

export const medicationSchema = z.object({
  id: idSchema,
  clinicalName: textSchema,
  nickname: textSchema,
  rxNormCode: textSchema,
  prescribedUnit: textSchema,
  prescribedDoseAmount: numberSchema,
  minimumHoursBetweenDoses: numberSchema,
  maximumDailyDoseAmount: numberSchema,
  maximumDoseAmount: numberSchema,
  quantity: numberSchema,
  displayColorHex: textSchema,
  symbolInfo: z.object({ name: textSchema }).nullish(),
  isArchived: z.boolean().nullish(),
});

const eventSchema = z.object({
  id: idSchema,
  eventType: textSchema,
  date: timestampSchema.catch(''),
  // The embedded copy is as old as its event, so its stock and limits are not read.
  medication: medicationSchema.pick({ id: true, clinicalName: true, nickname: true }).nullish(),
  dose: z.object({ amount: numberSchema, unit: textSchema }).nullish(),
  note: textSchema,
});

const safetyProfileSchema = z.object({
  minimumHoursBetweenDoses: numberSchema,
  maxDailyAmount: numberSchema,
  lowStockThreshold: numberSchema,
});

export const backupSchema = z.object({
  exportDate: timestampSchema,
  medications: z.array(medicationSchema),
  events: z.array(eventSchema),
  settings: z.object({ medicationSafetyProfiles: z.record(idSchema, safetyProfileSchema).nullish() }).nullish(),
});

export const reflectionSchema = z.object({
  reason: textSchema,
  symptomSeverityBefore: numberSchema,
  symptomSeverityAfter: numberSchema,
  effectiveness: numberSchema,
  sideEffects: z.array(z.string()).default([]),
  note: textSchema,
});
