import { insertEvent } from 'domain/eventSeries';
import { findDose, findMedication } from 'domain/records';

/** Returns the requests of the inbox notices whose commit failed. */
export function listPendingRequests(notices) {
  return notices.filter(({ type }) => type === 'saveFailed').map(({ request }) => request);
}

/** Returns data with the doses of listPendingRequests added, for the limit rules only. It must not be committed. */
export function addPendingDoses(data, notices) {
  let nextData = data;
  for (const request of listPendingRequests(notices)) {
    // A notice outlives the commit of its dose, or the deletion of its medication, until the next drain ends.
    if (findMedication(data, request.medicationId) && !findDose(data, request.id)) {
      nextData = { ...nextData, doseEvents: insertEvent(nextData.doseEvents, request) };
    }
  }
  return nextData;
}
