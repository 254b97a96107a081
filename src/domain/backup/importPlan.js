// An import has a mode, 'merge' or 'replace'. "file" is a result of parseImportFile.

import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';

import { COLLECTION_NAMES, indexById, mapCollections } from 'domain/backup/collections';
import { diffRecords } from 'domain/backup/diff';
import { mergeCollections } from 'domain/backup/merge';
import { getDisplayName, listActiveMedications } from 'domain/records';
import { normalizeText } from 'utils/text';

function replaceCollections(local, imported) {
  const preferences = imported.preferences ?? local.preferences;
  return {
    ...imported,
    preferences: {
      ...preferences,
      appLockEnabled: local.preferences.appLockEnabled,
      disclaimerAcceptedAt: preferences.disclaimerAcceptedAt ?? local.preferences.disclaimerAcceptedAt,
    },
  };
}

/** Returns the collections that importing file into the collections local gives. */
export function applyImport(local, file, mode) {
  return (mode === 'merge' ? mergeCollections : replaceCollections)(local, file.collections);
}

/** Returns each name that two or more active medications have. */
function listDuplicateNames(medications) {
  const names = listActiveMedications(medications).map(getDisplayName);
  return Object.values(groupBy(names, normalizeText))
    .filter((equalNames) => equalNames.length > 1)
    .map(([name]) => name);
}

function countMissingRecords(records, resultRecords) {
  const resultById = indexById(resultRecords);
  return records.filter(({ id }) => !resultById.has(id)).length;
}

/** Returns the result of applyImport as collections, with a summary of what it changes. */
export function previewImport(local, file, mode) {
  const result = applyImport(local, file, mode);
  const diffs = mapCollections(COLLECTION_NAMES, (name) => diffRecords(local[name], result[name]));
  const changeCounts = mapValues(diffs, (diff) => mapValues(diff, 'length'));
  const hasRecordChanges = Object.values(changeCounts).some(
    ({ added, updated, removed }) => added + updated + removed > 0,
  );
  const hasPreferenceChanges = !isEqual(local.preferences, result.preferences);

  return {
    collections: result,
    /** { added, updated, removed } for each collection. */
    changeCounts,
    hasPreferenceChanges,
    hasChanges: hasRecordChanges || hasPreferenceChanges,
    /** The doses that would be removed and were logged after the file was made. */
    removedNewerDoseCount: diffs.doseEvents.removed.filter((dose) => dose.loggedAt > file.exportedAt).length,
    /** The medications and doses of the file that would not be imported, because they were deleted. */
    skippedCounts: mapCollections(['medications', 'doseEvents'], (name) =>
      countMissingRecords(file.collections[name], result[name]),
    ),
    duplicateNames: listDuplicateNames(result.medications),
  };
}
