import chunk from 'lodash/chunk';
import omit from 'lodash/omit';

import { toCollections } from 'domain/appData';
import { BATCH_SIZE, COLLECTION_NAMES } from 'domain/backup/collections';
import { SCHEMA_VERSION } from 'domain/constants';
import { getLocalDay, toIsoDate, toTimestamp } from 'utils/time';

export const APP_ID = 'sincedose';
export const EXPORT_MIME_TYPE = 'application/json';

export function getExportFileName(time) {
  return `sincedose-${toIsoDate(getLocalDay(time))}.json`;
}

/** Yields data as the JSON of an export or backup, in chunks, because the whole text can be tens of megabytes. */
export function* serializeExport(data, exportTime) {
  const reminders = data.reminders.map((reminder) => omit(reminder, 'osNotificationIds'));
  const collections = { ...toCollections(data), reminders };
  yield `{"app":"${APP_ID}","schemaVersion":${SCHEMA_VERSION},"exportedAt":"${toTimestamp(exportTime)}"`;
  for (const name of COLLECTION_NAMES) {
    yield `,"${name}":[`;
    for (const [index, batch] of chunk(collections[name], BATCH_SIZE).entries()) {
      yield (index > 0 ? ',' : '') + JSON.stringify(batch).slice(1, -1);
    }
    yield ']';
  }
  yield `,"preferences":${JSON.stringify(data.preferences)}}`;
}
