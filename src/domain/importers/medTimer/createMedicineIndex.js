// MedTimer exports no medicine ids, so a medication's id derives from its name.

import { deriveId } from 'domain/importers/identity';
import { readMedication } from 'domain/importers/medTimer/readMedication';

const MANUAL_REMINDER_ID = -1;

/** Removes the day of a cycle, as in "Prednisolone (2/21)". */
export function removeCycleSuffix(medicineName) {
  return medicineName.replace(/ \(\d+\/\d+\)$/, '');
}

function deriveMedicationId(name, namesakeIndex) {
  return deriveId(['medTimer', 'medicine', name, namesakeIndex]);
}

/**
 * Indexes the entries of medicines.list. resolveEvent(event) returns { medication, unitName, isAmbiguous }, and adds a
 * deleted medication to `medications` if the event matches no entry. isAmbiguous means that several entries match.
 */
export function createMedicineIndex(entries) {
  const medications = [];
  const matchesByName = new Map();
  const matchByReminderId = new Map();

  function addMedication(name, unitName, createDraft) {
    const namesakes = matchesByName.get(name) ?? [];
    const match = { medication: createDraft(deriveMedicationId(name, namesakes.length)), unitName };
    matchesByName.set(name, [...namesakes, match]);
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

  /** A strength such as "Co-codamol (8/500)" looks like a cycle suffix, which MedTimer never adds to a manual dose. */
  function getLookupName({ medicineName, reminderId }) {
    if (listedNames.has(medicineName)) {
      return medicineName;
    }
    const baseName = removeCycleSuffix(medicineName);
    return listedNames.has(baseName) || reminderId !== MANUAL_REMINDER_ID ? baseName : medicineName;
  }

  function resolveByName(name) {
    if (!matchesByName.has(name)) {
      addMedication(name, '', (id) => ({ id, clinicalName: name, usualQuantities: [], isDeleted: true }));
    }
    const matches = matchesByName.get(name);
    return { ...matches[0], isAmbiguous: matches.length > 1 };
  }

  return {
    medications,
    resolveEvent: (event) => matchByReminderId.get(event.reminderId) ?? resolveByName(getLookupName(event)),
  };
}
