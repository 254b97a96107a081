// Data is immutable, so these compare references first and read only what a commit replaced.

import { listEvents } from 'domain/eventSeries';
import { subtractItems } from 'utils/arrays';

/** The fields of a medication that a dose can change. No limit reads them. */
const DOSE_DEPENDENT_FIELDS = ['stock', 'refillAlertSent', 'waitAlertEnabled'];

function hasSameFields(previous, medication) {
  const isSameField = (field) => previous[field] === medication[field] || DOSE_DEPENDENT_FIELDS.includes(field);
  return previous === medication || Object.keys(medication).every(isSameField);
}

/** Returns true if no medication or shared limit was added, edited or deleted between previousData and data. */
export function hasSameDefinitions(previousData, data) {
  return (
    previousData.limitGroups === data.limitGroups &&
    previousData.medications.length === data.medications.length &&
    data.medications.every((medication, index) => hasSameFields(previousData.medications[index], medication))
  );
}

function listUnsharedDoses(data, otherData) {
  return listEvents({ partitions: subtractItems(data.doseEvents.partitions, otherData.doseEvents.partitions) });
}

/** Returns the doses that were added or deleted between previousData and data, and both versions of an edited one. */
export function listChangedDoses(previousData, data) {
  const previousDoses = listUnsharedDoses(previousData, data);
  const doses = listUnsharedDoses(data, previousData);
  return [...subtractItems(previousDoses, doses), ...subtractItems(doses, previousDoses)];
}
