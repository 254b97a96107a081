import isEqual from 'lodash/isEqual';

import { indexById } from 'domain/backup/collections';

/** Ignores osNotificationIds, which a file never holds. */
function areRecordsEqual(first, second) {
  const isFieldEqual = (field) =>
    first[field] === second[field] || field === 'osNotificationIds' || isEqual(first[field], second[field]);
  return first === second || Object.keys(first).every(isFieldEqual);
}

/** Returns { added, updated, removed }: the records that differ between previousRecords and records. */
export function diffRecords(previousRecords, records) {
  const unmatchedById = indexById(previousRecords);
  const added = [];
  const updated = [];
  for (const record of records) {
    const previousRecord = unmatchedById.get(record.id);
    unmatchedById.delete(record.id);
    if (!previousRecord) {
      added.push(record);
    } else if (!areRecordsEqual(previousRecord, record)) {
      updated.push(record);
    }
  }
  return { added, updated, removed: [...unmatchedById.values()] };
}
