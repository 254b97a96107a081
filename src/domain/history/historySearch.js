// An event matches a query if each word of the query occurs in its medication's names or in its reason or note.

import { listPartitionEventsWhere } from 'domain/eventSeries';
import { memoizeByReference } from 'utils/memoize';
import { normalizeText } from 'utils/text';

/** A query word holds no space, so it cannot match across two of texts. */
function toSearchText(texts) {
  return normalizeText([...new Set(texts)].join(' '));
}

const getMedicationText = memoizeByReference(({ nickname, clinicalName }) => toSearchText([nickname, clinicalName]));
const getDoseText = memoizeByReference(({ indication, note }) => toSearchText([indication, note]));
const getPartitionText = memoizeByReference(({ events }) =>
  toSearchText(events.map((dose) => dose.indication).concat(events.map((dose) => dose.note))),
);
const listRefillsAndCounts = memoizeByReference(({ events }) => events.filter((event) => event.reason !== 'dose'));

/** Returns the doses of a medication in partition whose reason and note hold all of words. */
function listDosesWithWords(partition, medicationId, words) {
  // One search of the whole month's text rules out most months.
  if (!words.every((word) => getPartitionText(partition).includes(word))) {
    return [];
  }
  return listPartitionEventsWhere(partition, 'medicationId', medicationId).filter((dose) =>
    words.every((word) => getDoseText(dose).includes(word)),
  );
}

/** Creates the functions that list the matching events of one partition. medicationId is null for all medications. */
export function createHistorySearch(medications, { medicationId, query }) {
  const words = normalizeText(query).split(' ');
  const candidates = medications
    .filter(({ id }) => medicationId === null || id === medicationId)
    .map((medication) => ({
      id: medication.id,
      unmatchedWords: words.filter((word) => !getMedicationText(medication).includes(word)),
    }));
  const idsMatchedByName = new Set(
    candidates.filter(({ unmatchedWords }) => unmatchedWords.length === 0).map(({ id }) => id),
  );

  return {
    listDoses: (partition) =>
      candidates.flatMap(({ id, unmatchedWords }) => listDosesWithWords(partition, id, unmatchedWords)),
    listStockEvents: (partition) =>
      idsMatchedByName.size > 0
        ? listRefillsAndCounts(partition).filter((event) => idsMatchedByName.has(event.medicationId))
        : [],
  };
}
