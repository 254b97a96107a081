// Data is immutable, so these compare references first and read only what a commit replaced.

import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

/** The fields of a medication that a dose can change. No limit reads them. */
const DOSE_DEPENDENT_FIELDS = ['stock', 'refillAlertSent', 'waitAlertEnabled'];

function hasSameFields(previous, medication) {
  return (
    previous === medication || isEqual(omit(previous, DOSE_DEPENDENT_FIELDS), omit(medication, DOSE_DEPENDENT_FIELDS))
  );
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
  return difference(data.doseEvents.partitions, otherData.doseEvents.partitions).flatMap(({ events }) => events);
}

/** Returns the doses that were added or deleted between previousData and data, and both versions of an edited one. */
export function listChangedDoses(previousData, data) {
  const previousDoses = new Set(listUnsharedDoses(previousData, data));
  const doses = new Set(listUnsharedDoses(data, previousData));
  return [...previousDoses, ...doses].filter((dose) => previousDoses.has(dose) !== doses.has(dose));
}
