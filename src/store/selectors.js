import { findMedication, listActiveMedications } from 'domain/records';
import { memoizeByReference } from 'utils/memoize';
import { getLocalDay } from 'utils/time';

// A selector must return the same reference for the same state, so derived arrays are memoized.
const getActiveMedications = memoizeByReference(listActiveMedications);
const getArchivedMedications = memoizeByReference((medications) => medications.filter(({ archived }) => archived));

export const selectData = (state) => state.data;
export const selectPreferences = (state) => state.data.preferences;
export const selectNow = (state) => state.now;
export const selectToday = (state) => getLocalDay(state.now);
export const selectMedication = (state, medicationId) => findMedication(state.data, medicationId);
export const selectActiveMedications = (state) => getActiveMedications(state.data.medications);
export const selectArchivedMedications = (state) => getArchivedMedications(state.data.medications);
