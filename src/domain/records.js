import { RecordNotFoundError } from 'domain/errors';
import { findLatestEvent, insertEvent } from 'domain/eventSeries';
import { toTimestamp } from 'utils/time';

export function findMedication(data, medicationId) {
  return data.medications.find(({ id }) => id === medicationId) ?? null;
}

export function findDose(data, doseId) {
  return findLatestEvent(data.doseEvents, 'id', doseId);
}

export function findTombstone(data, recordId) {
  return findLatestEvent(data.tombstones, 'id', recordId);
}

/** Returns record, or throws a RecordNotFoundError that names recordLabel. */
export function requireRecord(record, recordLabel) {
  if (!record) {
    throw new RecordNotFoundError(recordLabel);
  }
  return record;
}

export function requireMedication(data, medicationId) {
  return requireRecord(findMedication(data, medicationId), 'medication');
}

export function listActiveMedications(medications) {
  return medications.filter(({ archived }) => !archived);
}

export function getDisplayName(medication) {
  return medication.nickname || medication.clinicalName;
}

/** For a list that includes archived medications, since a new product often has the name of the one it replaced. */
export function getNameWithArchiveState(medication) {
  return medication.archived ? `${getDisplayName(medication)} (archived)` : getDisplayName(medication);
}

/** Returns data with record replacing the one with its id in a list collection, or appended to it. */
export function putRecord(data, collectionName, record) {
  const records = data[collectionName];
  const nextRecords = records.some(({ id }) => id === record.id)
    ? records.map((item) => (item.id === record.id ? record : item))
    : [...records, record];
  return { ...data, [collectionName]: nextRecords };
}

export function addTombstone(data, recordId, now) {
  return { ...data, tombstones: insertEvent(data.tombstones, { id: recordId, deletedAt: toTimestamp(now) }) };
}

/** Returns data without the record recordId of a list collection, and with its tombstone. */
export function deleteRecord(data, collectionName, recordId, now) {
  const records = data[collectionName].filter(({ id }) => id !== recordId);
  return addTombstone({ ...data, [collectionName]: records }, recordId, now);
}
