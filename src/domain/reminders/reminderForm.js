// Converts between a reminder and the values of its form. The form holds the fields of every kind at once.

import * as z from 'zod';

import { createNumberFieldSchema } from 'domain/formFields';
import { findNextOccurrenceTime, findScheduleIssue, toTimeOfDay } from 'domain/reminders/schedule';
import { reminderSchema } from 'domain/schemas';
import { getLocalDay, HOUR_MS, toIsoDate } from 'utils/time';

const DEFAULT_INTERVAL_DAYS = 2;

/** The medicationId of a form in which the user has yet to choose. null is the choice of no medication. */
const UNCHOSEN_MEDICATION_ID = '';

/** With several medications the user chooses, because a hidden name would not reveal a wrong default. */
export function getDefaultMedicationId(medications) {
  return medications.length > 1 ? UNCHOSEN_MEDICATION_ID : (medications[0]?.id ?? null);
}

/** fields is a stored reminder, or { medicationId } for a new one, which starts as daily at the next full hour. */
export function createReminderFormValues(fields, now) {
  const nextHourTime = new Date(now + HOUR_MS).setMinutes(0);
  return {
    medicationId: fields.medicationId,
    kind: fields.kind ?? 'daily',
    time: fields.time ?? toTimeOfDay(nextHourTime),
    date: fields.date ?? toIsoDate(getLocalDay(nextHourTime)),
    weekdays: fields.weekdays ?? [],
    intervalDays: String(fields.intervalDays ?? DEFAULT_INTERVAL_DAYS),
    hideName: fields.hideName ?? true,
    enabled: fields.enabled ?? true,
  };
}

/** Returns the schema that parses form values of one kind into reminder fields. It clears the fields of other kinds. */
export function createReminderFormSchema({ kind }, { now, locale }) {
  const { shape } = reminderSchema;
  const replaceWith = (value) => z.transform(() => value);
  return z
    .object({
      medicationId: z.guid('Choose a medication, or None.').nullable(),
      kind: shape.kind,
      time: shape.time,
      date: kind === 'once' || kind === 'custom' ? shape.date : replaceWith(null),
      weekdays: kind === 'weekly' ? shape.weekdays : replaceWith([]),
      intervalDays: kind === 'custom' ? createNumberFieldSchema(shape.intervalDays, locale) : replaceWith(null),
      hideName: shape.hideName,
      enabled: shape.enabled,
    })
    .transform((fields, context) => {
      const issue = findScheduleIssue(fields, now);
      if (issue) {
        context.addIssue({ code: 'custom', path: [issue.field], message: issue.message });
      }
      return fields;
    });
}

/** Returns the next occurrence of the schedule in values, or null while that schedule is invalid. */
export function findNextTimeOfForm(values, options) {
  const { data: fields } = createReminderFormSchema(values, options).safeParse({ ...values, medicationId: null });
  return fields ? findNextOccurrenceTime(fields, options.now) : null;
}
