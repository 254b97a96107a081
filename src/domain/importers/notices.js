import { MAX_NOTE_LENGTH } from 'domain/constants';
import { getDisplayName } from 'domain/records';
import { formatCount, formatList } from 'utils/text';

const MAX_LISTED_NAME_COUNT = 5;

/** The sentence for each flag of convertDose, given "1 dose" or "3 doses". */
const DOSE_NOTICES = {
  isSkipped: (doses) => `${doses} without a valid time will be left out.`,
  isAmountReplaced: (doses) =>
    `No amount could be read for ${doses}. Each such dose will show as “1 dose”, with any original text in the note.`,
  isUnitReplaced: (doses) =>
    `${doses} with a missing or unknown unit will show in “units”, with the original in the note.`,
  hasUnreadText: (doses) =>
    `${doses} with extra text in the amount will use the first number, with the full text in the note.`,
  isNoteShortened: (doses) => `The note on ${doses} will be cut to ${MAX_NOTE_LENGTH} characters.`,
};

/** The sentence for each flag of convertMedication, given the names of the medications. */
const MEDICATION_NOTICES = {
  hasUnsetField: (names) =>
    `${names}: a limit or stock figure is outside what Sincedose accepts. It will be kept in the notes, and not checked.`,
  isUnnamed: (names) => `${names}: the file gives no name. You can add one after the import.`,
  isDeleted: (names, sourceName) => `${names}: not in your ${sourceName} list, so will be added as archived.`,
  isUnitReplaced: (names) => `${names}: amounts will show in “units”, with the original unit in the notes.`,
  isUnitMissing: (names) => `${names}: the file gives no unit, so amounts will show in “units”.`,
  isUsualDoseFromHistory: (names) =>
    `${names}: the usual dose will be the amount you logged most often. Check it before you log.`,
  isUsualDoseUnknown: (names) => `${names}: no usual dose could be read, so it will show as 1. Set it before you log.`,
  isNameShortened: (names) => `${names}: the name will be shortened, and kept in full in the notes.`,
  areNotesShortened: (names) => `${names}: the notes will be cut to ${MAX_NOTE_LENGTH} characters.`,
};

/** Returns "a and b", or "a, b, c, d, e and 2 more". */
function formatNames(names) {
  const omittedCount = names.length - MAX_LISTED_NAME_COUNT;
  return formatList(omittedCount > 0 ? [...names.slice(0, MAX_LISTED_NAME_COUNT), `${omittedCount} more`] : names);
}

function listNotices(noticesByFlag, results, formatSubject, sourceName) {
  return Object.entries(noticesByFlag).flatMap(([flag, describeChange]) => {
    const flaggedResults = results.filter(({ changes }) => changes[flag]);
    return flaggedResults.length > 0 ? [describeChange(formatSubject(flaggedResults), sourceName)] : [];
  });
}

/** Returns one sentence for each kind of change among the results of convertMedication and convertDose. */
export function describeChanges(medicationResults, doseResults, sourceName) {
  const formatDoseCount = (results) => formatCount(results.length, 'dose');
  const formatMedicationNames = (results) => formatNames(results.map(({ record }) => getDisplayName(record)));
  return [
    ...listNotices(DOSE_NOTICES, doseResults, formatDoseCount, sourceName),
    ...listNotices(MEDICATION_NOTICES, medicationResults, formatMedicationNames, sourceName),
  ];
}
