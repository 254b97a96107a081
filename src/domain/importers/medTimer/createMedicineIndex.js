// MedTimer exports no medicine ids, so a medication's id derives from its normalized name.

import memoize from 'lodash/memoize';

import { deriveId } from 'domain/importers/identity';
import { readMedication } from 'domain/importers/medTimer/readMedication';
import { normalizeText } from 'utils/text';

const MANUAL_REMINDER_ID = -1;
/** The day of a cycle, as in "Prednisolone (2/21)". */
const CYCLE_SUFFIX_PATTERN = / \(\d+\/\d+\)$/;

/**
 * Indexes the entries of medicines.list. resolveEvent(event) returns { medication, unitName, isRenamed, isAmbiguous },
 * and appends a deleted medication to `medications` if the event matches no entry.
 */
export function createMedicineIndex(entries) {
  const medications = [];
  const matchesByName = new Map();
  const matchByReminderId = new Map();

  function addMedication(name, unitName, createDraft) {
    const key = normalizeText(name);
    const earlierMatches = matchesByName.get(key) ?? [];
    const match = { medication: createDraft(deriveId(['medTimer', 'medicine', key, earlierMatches.length])), unitName };
    matchesByName.set(key, [...earlierMatches, match]);
    medications.push(match.medication);
    return match;
  }

  entries.forEach((entry) => {
    const match = addMedication(entry.medicine.name, entry.medicine.unit, (id) => readMedication(entry, id));
    entry.reminders
      .filter(({ reminderId }) => reminderId > 0)
      .forEach(({ reminderId }) => matchByReminderId.set(reminderId, match));
  });
  const listedNames = new Set(matchesByName.keys());

  function resolveName(name) {
    if (!matchesByName.has(normalizeText(name))) {
      addMedication(name, '', (id) => ({ id, clinicalName: name, usualQuantities: [], isDeleted: true }));
    }
    const matches = matchesByName.get(normalizeText(name));
    return { ...matches[0], isAmbiguous: matches.length > 1 };
  }

  function resolveEvent({ medicineName, reminderId }) {
    const baseName = medicineName.replace(CYCLE_SUFFIX_PATTERN, '');
    const names = [medicineName, baseName];
    const match = matchByReminderId.get(reminderId);
    if (match) {
      const hasCurrentName = names.map(normalizeText).includes(normalizeText(match.medication.clinicalName));
      return { ...match, isRenamed: medicineName !== '' && !hasCurrentName };
    }
    // A strength, as in "Co-codamol (8/500)", looks like a cycle suffix, which MedTimer never adds to a manual dose.
    const unlistedName = reminderId === MANUAL_REMINDER_ID ? medicineName : baseName;
    return resolveName(names.find((name) => listedNames.has(normalizeText(name))) ?? unlistedName);
  }

  return { medications, resolveEvent: memoize(resolveEvent, (event) => `${event.reminderId} ${event.medicineName}`) };
}
