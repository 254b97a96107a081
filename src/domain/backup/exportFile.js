import chunk from 'lodash/chunk';
import noop from 'lodash/noop';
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

/** Resolves with data as the JSON of an export or backup. It awaits onProgress() after each batch of records. */
export async function serializeExport(data, now, onProgress = noop) {
  const reminders = data.reminders.map((reminder) => omit(reminder, 'osNotificationIds'));
  const collections = { ...toCollections(data), reminders };
  // The parts are joined once, because each join copies tens of megabytes in a long history.
  const parts = [`{"app":"${APP_ID}","schemaVersion":${SCHEMA_VERSION},"exportedAt":"${toTimestamp(now)}"`];
  for (const name of COLLECTION_NAMES) {
    parts.push(`,"${name}":[`);
    for (const [index, batch] of chunk(collections[name], BATCH_SIZE).entries()) {
      parts.push(index > 0 ? ',' : '', JSON.stringify(batch).slice(1, -1));
      await onProgress();
    }
    parts.push(']');
  }
  parts.push(`,"preferences":${JSON.stringify(data.preferences)}}`);
  return parts.join('');
}

/** Returns true if two results of serializeExport differ only in exportedAt. */
export function haveEqualContent(firstText, secondText) {
  const removeHeader = (text) => text.slice(text.indexOf(`"${COLLECTION_NAMES[0]}"`));
  return removeHeader(firstText) === removeHeader(secondText);
}
