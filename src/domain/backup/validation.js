// Each function here throws an UnsupportedFileError that names the record and the cause.

import get from 'lodash/get';
import sumBy from 'lodash/sumBy';
import truncate from 'lodash/truncate';
import uniqBy from 'lodash/uniqBy';
import upperFirst from 'lodash/upperFirst';
import * as z from 'zod';

import { BATCH_SIZE, COLLECTION_NAMES, LIVE_COLLECTION_NAMES, RECORD_LABELS } from 'domain/backup/collections';
import { RECORD_SCHEMAS } from 'domain/backup/recordSchemas';
import { UnsupportedFileError } from 'domain/backup/UnsupportedFileError';

const MAX_QUOTED_VALUE_LENGTH = 40;
const TIMESTAMP_HINT = ' A time needs its offset from UTC, as in 2027-01-09T15:40:00-05:00.';

/** Returns "Dose 12". */
function describeRecord(collectionName, index) {
  return `${upperFirst(RECORD_LABELS[collectionName])} ${index + 1}`;
}

function describeIssue(subject, input, { path, format }) {
  if (path.length === 0) {
    return `${subject} isn’t a record.`;
  }
  const field = path.join('.');
  const value = get(input, path);
  if (value === undefined) {
    return `${subject} has no “${field}”.`;
  }
  const valueText = typeof value === 'object' && value !== null ? '' : `: ${JSON.stringify(value)}`;
  const hint = format === 'datetime' ? TIMESTAMP_HINT : '';
  return `${subject} has an invalid “${field}”${truncate(valueText, { length: MAX_QUOTED_VALUE_LENGTH, omission: '…' })}.${hint}`;
}

/** Returns schema.parse(input). getSubject returns the start of the error message. */
export function parseFileValue(schema, input, getSubject) {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new UnsupportedFileError(describeIssue(getSubject(), input, result.error.issues[0]));
  }
  return result.data;
}

/** Resolves with the parsed records of each collection. It awaits onProgress(fraction) after each batch. */
export async function parseRecords(document, onProgress) {
  const totalCount = sumBy(COLLECTION_NAMES, (name) => document[name].length);
  const collections = {};
  let parsedCount = 0;
  for (const name of COLLECTION_NAMES) {
    const schema = z.compile(RECORD_SCHEMAS[name]);
    collections[name] = [];
    for (const [index, record] of document[name].entries()) {
      collections[name].push(parseFileValue(schema, record, () => describeRecord(name, index)));
      parsedCount += 1;
      if (parsedCount % BATCH_SIZE === 0) {
        await onProgress(parsedCount / totalCount);
      }
    }
  }
  return collections;
}

function assertEveryRecord(collections, collectionNames, isValid, cause) {
  for (const name of collectionNames) {
    const index = collections[name].findIndex((record) => !isValid(record));
    if (index >= 0) {
      throw new UnsupportedFileError(`${describeRecord(name, index)} ${cause}.`);
    }
  }
}

function assertUniqueIds(collections, collectionNames) {
  const seenIds = new Set();
  function isFirstWithId({ id }) {
    const isFirst = !seenIds.has(id);
    seenIds.add(id);
    return isFirst;
  }
  assertEveryRecord(collections, collectionNames, isFirstWithId, 'has the same id as an earlier record');
}

/** Checks what the rest of the app assumes across records: ids are unique, and each medicationId exists. */
export function assertIntegrity(collections) {
  const medicationIds = new Set(collections.medications.map(({ id }) => id));
  const hasMedication = ({ medicationId }) => medicationId === null || medicationIds.has(medicationId);
  const missingCause = 'belongs to a medication that isn’t in the file';
  const assertEveryGroup = (isValid, cause) =>
    assertEveryRecord(collections, ['limitGroups'], ({ members }) => isValid(members), cause);

  assertUniqueIds(collections, LIVE_COLLECTION_NAMES);
  assertUniqueIds(collections, ['tombstones']);
  assertEveryRecord(collections, ['doseEvents', 'stockEvents', 'reminders'], hasMedication, missingCause);
  assertEveryGroup((members) => members.length > 0, 'has no medications');
  assertEveryGroup((members) => members.every(hasMedication), 'includes a medication that isn’t in the file');
  assertEveryGroup(
    (members) => uniqBy(members, 'medicationId').length === members.length,
    'includes a medication twice',
  );
}
