import isEqual from 'lodash/isEqual';

import { indexById } from 'domain/backup/collections';

/** Ignores osNotificationIds, which a file never holds. */
function areRecordsEqual(first, second) {
  const isFieldEqual = (field) =>
    first[field] === second[field] || field === 'osNotificationIds' || isEqual(first[field], second[field]);
  return first === second || Object.keys(first).every(isFieldEqual);
}

function countLeadingEqualIds(firstRecords, secondRecords) {
  const index = firstRecords.findIndex(({ id }, recordIndex) => id !== secondRecords[recordIndex]?.id);
  return index < 0 ? firstRecords.length : index;
}

/** Returns { added, updated, removed }: the records that differ between previousRecords and records. */
export function diffRecords(previousRecords, records) {
  // Two copies of a history usually start with the same records, which need no index.
  const prefixLength = countLeadingEqualIds(previousRecords, records);
  const unmatchedById = indexById(previousRecords.slice(prefixLength));
  const added = [];
  const updated = [];
  records.forEach((record, index) => {
    const previousRecord = index < prefixLength ? previousRecords[index] : unmatchedById.get(record.id);
    unmatchedById.delete(record.id);
    if (!previousRecord) {
      added.push(record);
    } else if (!areRecordsEqual(previousRecord, record)) {
      updated.push(record);
    }
  });
  return { added, updated, removed: [...unmatchedById.values()] };
}
