// Merges two sets of collections: "local" is this phone's, and "imported" is a file's.

import { indexById, LIVE_COLLECTION_NAMES, mapCollections, removeObsoleteTombstones } from 'domain/backup/collections';
import { diffRecords } from 'domain/backup/diff';
import { mergeLimitGroups } from 'domain/backup/mergeLimitGroups';
import { isPlaceholder } from 'domain/backup/placeholders';
import { replayStocks } from 'domain/backup/stockReplay';

/** Returns one record for each id, local ones first. resolveConflict(local, imported) decides an id that both have. */
export function mergeById(localRecords, importedRecords, resolveConflict) {
  const recordsById = indexById(localRecords);
  for (const record of importedRecords) {
    const localRecord = recordsById.get(record.id);
    recordsById.set(record.id, localRecord ? resolveConflict(localRecord, record) : record);
  }
  return [...recordsById.values()];
}

const pickLocal = (local) => local;
export const pickNewer = (local, imported) => (imported.updatedAt > local.updatedAt ? imported : local);
const pickLaterTombstone = (local, imported) => (imported.deletedAt > local.deletedAt ? imported : local);

function resolveMedication(local, imported) {
  if (!isPlaceholder(local) && pickNewer(local, imported) === local) {
    return local;
  }
  return { ...imported, refillAlertSent: local.refillAlertSent, waitAlertEnabled: local.waitAlertEnabled };
}

/** Returns isDeleted(record). At equal times the local tombstone wins over a record, and the imported one loses. */
function createDeletionCheck(local, imported) {
  const localTombstones = indexById(local.tombstones);
  const importedTombstones = indexById(imported.tombstones);
  return ({ id, updatedAt }) =>
    (localTombstones.has(id) && localTombstones.get(id).deletedAt >= updatedAt) ||
    (importedTombstones.has(id) && importedTombstones.get(id).deletedAt > updatedAt);
}

/** A deleted medication returns, archived, if a dose of it was logged after the deletion. */
function mergeMedications(local, imported, isDeleted) {
  const doses = local.doseEvents.concat(imported.doseEvents);
  const hasDoseAfterDeletion = ({ id }) =>
    doses.some((dose) => dose.medicationId === id && !isDeleted(dose) && !isDeleted({ id, updatedAt: dose.loggedAt }));

  return mergeById(local.medications, imported.medications, resolveMedication)
    .filter((medication) => !isDeleted(medication) || hasDoseAfterDeletion(medication))
    .map((medication) => (isDeleted(medication) ? { ...medication, archived: true } : medication));
}

/** Returns collections without deleted records, and without whatever belongs to a medication outside medicationIds. */
function removeDeletedRecords(collections, isDeleted, medicationIds) {
  const hasMedication = ({ medicationId }) => !medicationId || medicationIds.has(medicationId);
  const records = mapCollections(LIVE_COLLECTION_NAMES, (name) =>
    collections[name].filter((record) => hasMedication(record) && !isDeleted(record)),
  );
  const limitGroups = records.limitGroups
    .map((group) => ({ ...group, members: group.members.filter(hasMedication) }))
    .filter((group) => group.members.length > 0);
  return { ...records, limitGroups };
}

/** Returns the ids of the medications whose record, doses or stock events differ between local and merged. */
function listChangedMedicationIds(local, merged) {
  const listChanges = (name) => Object.values(diffRecords(local[name], merged[name])).flat();
  const events = listChanges('doseEvents').concat(listChanges('stockEvents'));
  return new Set([...listChanges('medications').map(({ id }) => id), ...events.map((event) => event.medicationId)]);
}

/** Returns the merged collections, with the local preferences. Merging the same file again changes nothing. */
export function mergeCollections(local, imported) {
  const isDeleted = createDeletionCheck(local, imported);
  const tombstones = mergeById(local.tombstones, imported.tombstones, pickLaterTombstone);
  const medications = mergeMedications(local, imported, isDeleted);
  const medicationIds = new Set(medications.map(({ id }) => id));
  const localRecords = removeDeletedRecords(local, isDeleted, medicationIds);
  const importedRecords = removeDeletedRecords(imported, isDeleted, medicationIds);
  const mergeRecords = (name, resolveConflict) => mergeById(localRecords[name], importedRecords[name], resolveConflict);

  const merged = removeObsoleteTombstones({
    medications,
    doseEvents: mergeRecords('doseEvents', pickNewer),
    stockEvents: mergeRecords('stockEvents', pickLocal),
    reminders: mergeRecords('reminders', pickNewer),
    limitGroups: mergeLimitGroups(
      { limitGroups: localRecords.limitGroups, medications: local.medications },
      { limitGroups: importedRecords.limitGroups, medications: imported.medications },
      { medications, tombstones },
    ),
    tombstones,
    preferences: local.preferences,
  });
  return replayStocks(merged, listChangedMedicationIds(local, merged));
}
