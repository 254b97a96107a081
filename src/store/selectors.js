import { findMedication } from 'domain/records';
import { memoizeByReference } from 'utils/memoize';
import { getLocalDay } from 'utils/time';

// A selector must return the same reference for the same state, so derived arrays are memoized.
const listActiveMedications = memoizeByReference((medications) => medications.filter(({ archived }) => !archived));
const listArchivedMedications = memoizeByReference((medications) => medications.filter(({ archived }) => archived));

export const selectData = (state) => state.data;
export const selectPreferences = (state) => state.data.preferences;
export const selectNow = (state) => state.now;
export const selectToday = (state) => getLocalDay(state.now);
export const selectMedication = (state, medicationId) => findMedication(state.data, medicationId);
export const selectActiveMedications = (state) => listActiveMedications(state.data.medications);
export const selectArchivedMedications = (state) => listArchivedMedications(state.data.medications);
