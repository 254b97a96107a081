// Each format reads its file into a draft, which holds the other app's values under this app's field names:
//   { exportTime, medications, doses, notices }
// The draft is then fitted to this app's bounds, with a notice for whatever that skips or changes.

import groupBy from 'lodash/groupBy';
import * as z from 'zod';

import { APP_ID } from 'domain/backup/exportFile';
import { parseFileValue } from 'domain/backup/validation';
import { SCHEMA_VERSION } from 'domain/constants';
import { AS_NEEDED_FORMAT } from 'domain/importers/asNeeded/format';
import { convertDose } from 'domain/importers/convertDose';
import { convertMedication } from 'domain/importers/convertMedication';
import { MED_TIMER_FORMAT } from 'domain/importers/medTimer/format';
import { describeChanges } from 'domain/importers/notices';
import { toTimestamp } from 'utils/time';

const FORMATS = [AS_NEEDED_FORMAT, MED_TIMER_FORMAT];
const REPEATED_IMPORT_NOTICE =
  'Merging a later backup adds what’s new, and leaves the doses and limits already imported as they are.';

function convertDraft(draft, sourceName) {
  const source = { sourceName, exportTime: draft.exportTime };
  const dosesByMedicationId = groupBy(draft.doses, (dose) => dose.medicationId);
  const medicationResults = draft.medications.map((medication, index) =>
    convertMedication(medication, dosesByMedicationId[medication.id] ?? [], index, source),
  );
  const originalUnits = new Map(medicationResults.map(({ record, originalUnit }) => [record.id, originalUnit]));
  const doseResults = draft.doses.map((dose) => convertDose(dose, originalUnits.get(dose.medicationId), source));

  return {
    sourceName,
    // The import fills in each dose's UTC offset from the phone's zone, and a stock count at exportedAt.
    document: {
      app: APP_ID,
      schemaVersion: SCHEMA_VERSION,
      exportedAt: toTimestamp(draft.exportTime),
      medications: medicationResults.map(({ record }) => record),
      doseEvents: doseResults.map(({ record }) => record).filter(Boolean),
    },
    notices: [...describeChanges(medicationResults, doseResults, sourceName), ...draft.notices, REPEATED_IMPORT_NOTICE],
  };
}

/**
 * Returns { sourceName, document, notices } for another app's backup, or null if parsedJson is in no known format.
 * document has this app's export shape. Throws a UserFacingError if the format is known but the file is unusable.
 */
export function convertForeignBackup(parsedJson) {
  const format = FORMATS.find(({ isRecognized }) => isRecognized(parsedJson));
  if (!format) {
    return null;
  }
  const { sourceName, schema, readDraft } = format;
  const backup = parseFileValue(z.compile(schema), parsedJson, () => `This ${sourceName} backup`);
  return convertDraft(readDraft(backup), sourceName);
}
