// preview is a result of previewImport.

import upperFirst from 'lodash/upperFirst';

import { LIVE_COLLECTION_NAMES, RECORD_LABELS } from 'domain/backup/collections';
import { formatCount, formatList } from 'utils/text';

/** Returns [{ label: 'Doses', value: '8 added, 2 removed', hasRemovals }] for each collection that would change. */
export function describeChanges({ changeCounts, hasPreferenceChanges }) {
  const changes = LIVE_COLLECTION_NAMES.map((name) => ({
    label: `${upperFirst(RECORD_LABELS[name])}s`,
    value: Object.entries(changeCounts[name])
      .filter(([, count]) => count > 0)
      .map(([change, count]) => `${count} ${change}`)
      .join(', '),
    hasRemovals: changeCounts[name].removed > 0,
  })).filter(({ value }) => value !== '');
  return hasPreferenceChanges ? [...changes, { label: 'Settings', value: 'As in the file' }] : changes;
}

function describeRemovedNewerDoses(doseCount) {
  return {
    tone: 'error',
    title: `${formatCount(doseCount, 'newer dose')} will be removed`,
    message: `You logged ${doseCount === 1 ? 'it' : 'them'} after this file was made.`,
  };
}

function describeSkippedRecords(countTexts) {
  return {
    icon: 'trash-alt',
    title: 'What you deleted stays deleted',
    message: `Merge leaves out ${formatList(countTexts)}. Replace brings back everything in the file.`,
  };
}

function describeDuplicateNames(names) {
  return {
    icon: 'clone',
    title: 'Medications with the same name',
    message: `You will have more than one ${formatList(names.map((name) => `“${name}”`))}. Each counts only its own doses, unless you give them a shared limit.`,
  };
}

/** Returns the props of a Banner for each thing that the user should know before importing. */
export function describeWarnings({ removedNewerDoseCount, skippedCounts, duplicateNames }) {
  const skippedTexts = Object.entries(skippedCounts)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => formatCount(count, RECORD_LABELS[name]));
  return [
    removedNewerDoseCount > 0 && describeRemovedNewerDoses(removedNewerDoseCount),
    skippedTexts.length > 0 && describeSkippedRecords(skippedTexts),
    duplicateNames.length > 0 && describeDuplicateNames(duplicateNames),
  ].filter(Boolean);
}
