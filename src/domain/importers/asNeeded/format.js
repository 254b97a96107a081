// The JSON export of As Needed 1.x (github.com/dan-hart/AsNeeded).

import compact from 'lodash/compact';
import differenceBy from 'lodash/differenceBy';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';

import { readMedication, REDACTED_NAME } from 'domain/importers/asNeeded/readMedication';
import { readNote } from 'domain/importers/asNeeded/readNote';
import { readQuantity } from 'domain/importers/asNeeded/readQuantity';
import { backupSchema, medicationSchema } from 'domain/importers/asNeeded/schema';
import { deriveId } from 'domain/importers/identity';
import { formatCount } from 'utils/text';

/** Holds the doses whose event embeds no medication. */
const PLACEHOLDER_MEDICATION = { id: deriveId(['asNeeded', 'placeholder']) };

function getEventMedication(event) {
  return event.medication ?? PLACEHOLDER_MEDICATION;
}

function readDose(event) {
  return {
    id: event.id,
    medicationId: getEventMedication(event).id,
    time: Date.parse(event.date),
    quantity: readQuantity(event.dose?.amount ?? null, event.dose?.unit ?? ''),
    ...readNote(event.note),
  };
}

function listNotices({ medications, settings }, otherEvents) {
  const sideEffectCount = otherEvents.filter(({ eventType }) => eventType === 'suspected_side_effect').length;
  const correctionCount = otherEvents.filter(({ eventType }) => eventType === 'reconcile').length;
  const unknownCount = otherEvents.length - sideEffectCount - correctionCount;
  return compact([
    medications.some(({ clinicalName }) => clinicalName === REDACTED_NAME) &&
      'To bring the names over, cancel and export again from As Needed with name redaction off.',
    unknownCount > 0 && `${formatCount(unknownCount, 'entry', 'entries')} of an unknown kind will be left out.`,
    sideEffectCount > 0 && `${formatCount(sideEffectCount, 'side effect')} recorded without a dose will be left out.`,
    correctionCount > 0 && `${formatCount(correctionCount, 'past stock correction')} will be left out.`,
    !settings &&
      'This file was exported without app settings, which hold refill thresholds and can hold limits. Check yours after the import.',
    'As Needed doesn’t export reminders or time zones. Doses will show in this phone’s time zone.',
  ]);
}

function readDraft(backup) {
  const [doseEvents, otherEvents] = partition(backup.events, ({ eventType }) => eventType === 'dose_taken');
  const profiles = backup.settings?.medicationSafetyProfiles ?? {};
  const deletedMedications = differenceBy(uniqBy(doseEvents.map(getEventMedication), 'id'), backup.medications, 'id');
  return {
    exportTime: Date.parse(backup.exportDate),
    medications: [
      ...backup.medications.map((medication) => readMedication(medication, profiles[medication.id])),
      ...deletedMedications.map((copy) => ({ ...readMedication(medicationSchema.parse(copy)), isDeleted: true })),
    ],
    doses: doseEvents.map(readDose),
    notices: listNotices(backup, otherEvents),
  };
}

export const AS_NEEDED_FORMAT = {
  sourceName: 'As Needed',
  isRecognized: (parsedJson) => Boolean(parsedJson?.medications && parsedJson.events && parsedJson.exportDate),
  schema: backupSchema,
  readDraft,
};
