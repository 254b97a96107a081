import noop from 'lodash/noop';
import * as z from 'zod';

import { COLLECTION_NAMES, mapCollections, removeObsoleteTombstones } from 'domain/backup/collections';
import { APP_ID } from 'domain/backup/exportFile';
import { addMissingStockCounts } from 'domain/backup/stockReplay';
import { UnsupportedFileError } from 'domain/backup/UnsupportedFileError';
import { assertIntegrity, parseFileValue, parseRecords } from 'domain/backup/validation';
import { SCHEMA_VERSION } from 'domain/constants';
import { UserFacingError } from 'domain/errors';
import { convertForeignBackup } from 'domain/importers/convertForeignBackup';
import { preferencesSchema, timestampSchema } from 'domain/schemas';

const MAX_IMPORT_MEGABYTES = 64;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

const documentSchema = z.object({
  exportedAt: timestampSchema,
  ...mapCollections(COLLECTION_NAMES, () => z.custom(Array.isArray).default([])),
  preferences: preferencesSchema.nullable().default(null),
});

export function assertImportSize(sizeBytes) {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new UnsupportedFileError(`The file is larger than ${MAX_IMPORT_MEGABYTES} MB.`);
  }
}

function parseJson(text) {
  // trim also removes a byte order mark.
  const json = text.trim();
  if (json === '') {
    throw new UnsupportedFileError('The file is empty.');
  }
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new UnsupportedFileError('The file isn’t valid JSON. It may be cut short, or be another kind of file.', {
      cause: error,
    });
  }
}

/** Returns { sourceName, document, notices }, where document has the shape of an export. */
function convertToDocument(value) {
  if (value?.app === APP_ID) {
    return { sourceName: 'Sincedose', document: value, notices: [] };
  }
  let conversion;
  try {
    conversion = convertForeignBackup(value);
  } catch (error) {
    throw error instanceof UserFacingError ? new UnsupportedFileError(error.message, { cause: error }) : error;
  }
  if (!conversion) {
    throw new UnsupportedFileError('The file wasn’t made by Sincedose, As Needed or MedTimer.');
  }
  return conversion;
}

function assertSchemaVersion(document) {
  if (Number.isInteger(document.schemaVersion) && document.schemaVersion > SCHEMA_VERSION) {
    throw new UnsupportedFileError('The file was made by a newer version of Sincedose. Update the app to import it.');
  }
  parseFileValue(z.object({ schemaVersion: z.literal(SCHEMA_VERSION) }), document, () => 'The file');
}

/**
 * Validates the whole text of an export, a backup or another app's backup, or rejects with an UnsupportedFileError.
 * Resolves with { sourceName, exportedAt, notices, collections }. collections.preferences is null if the file has none.
 * It awaits onProgress(fraction) after each batch of records.
 */
export async function parseImportFile(text, onProgress = noop) {
  const { sourceName, document, notices } = convertToDocument(parseJson(text));
  assertSchemaVersion(document);
  const { exportedAt, preferences, ...unparsedRecords } = parseFileValue(documentSchema, document, () => 'The file');
  const records = await parseRecords(unparsedRecords, onProgress);
  assertIntegrity(records);
  const collections = addMissingStockCounts(removeObsoleteTombstones({ ...records, preferences }), exportedAt);
  return { sourceName, exportedAt, notices, collections };
}
