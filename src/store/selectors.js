import { addPendingDoses, listPendingRequests } from 'domain/companion/pendingDoses';
import { findMedication, listActiveMedications } from 'domain/records';
import { memoizeByReference } from 'utils/memoize';
import { getLocalDay } from 'utils/time';

// A selector must return the same reference for the same state, so derived values are memoized.
const getActiveMedications = memoizeByReference(listActiveMedications);
const getArchivedMedications = memoizeByReference((medications) => medications.filter(({ archived }) => archived));
const getPendingDoseAdder = memoizeByReference((notices) =>
  memoizeByReference((data) => addPendingDoses(data, notices)),
);

export const selectData = (state) => state.data;
/** Badges and limit checks read this, because a dose from Siri or a watch was taken even if its commit failed. */
export const selectDataWithPendingDoses = (state) => getPendingDoseAdder(state.inboxNotices)(state.data);
export const selectHasPendingDoses = (state) => listPendingRequests(state.inboxNotices).length > 0;
export const selectPreferences = (state) => state.data.preferences;
export const selectNow = (state) => state.now;
export const selectToday = (state) => getLocalDay(state.now);
export const selectMedication = (state, medicationId) => findMedication(state.data, medicationId);
export const selectActiveMedications = (state) => getActiveMedications(state.data.medications);
export const selectArchivedMedications = (state) => getArchivedMedications(state.data.medications);
