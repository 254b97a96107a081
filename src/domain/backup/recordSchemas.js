import {
  doseEventSchema,
  limitGroupSchema,
  medicationSchema,
  reminderSchema,
  stockEventSchema,
  tombstoneSchema,
} from 'domain/schemas';
import { getUtcOffsetMinutes } from 'utils/time';

const importedDoseSchema = doseEventSchema.partial({ updatedAt: true, utcOffsetMinutes: true }).transform((dose) => ({
  ...dose,
  updatedAt: dose.updatedAt ?? dose.loggedAt,
  utcOffsetMinutes: dose.utcOffsetMinutes ?? getUtcOffsetMinutes(Date.parse(dose.takenAt)),
}));

const importedReminderSchema = reminderSchema
  .omit({ osNotificationIds: true })
  .transform((reminder) => ({ ...reminder, osNotificationIds: [] }));

/** The schema of one record of each collection in a file. Its output is a complete record. */
export const RECORD_SCHEMAS = {
  medications: medicationSchema,
  doseEvents: importedDoseSchema,
  stockEvents: stockEventSchema,
  reminders: importedReminderSchema,
  limitGroups: limitGroupSchema,
  tombstones: tombstoneSchema,
};
