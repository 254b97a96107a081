import sortBy from 'lodash/sortBy';

import { RecordNotFoundError } from 'domain/errors';
import { checkDose } from 'domain/limits/checkDose';
import { findDose } from 'domain/records';

/** Logs request, and returns the type of the notice that it needs, or null. */
async function applyRequest(request, savedIds, getState) {
  try {
    // A file outlives its commit while its notice shows. Replace and deleteMedication leave no tombstone for the dose.
    if (!savedIds.has(request.id)) {
      await getState().logDose(request);
      savedIds.add(request.id);
    }
    const { data } = getState();
    const dose = findDose(data, request.id);
    return dose && checkDose(data, dose, Date.now()).length > 0 ? 'limitCrossed' : null;
  } catch (error) {
    return error instanceof RecordNotFoundError ? 'medicationDeleted' : 'saveFailed';
  }
}

/**
 * Logs the doses of files, which are results of parseInboxFile, oldest first. Returns their notices.
 * It logs no dose whose id is in the Set savedIds, and adds the id of each dose that it logs.
 */
export async function applyInboxFiles(files, savedIds, getState) {
  const notices = [];
  for (const { fileName, request } of sortBy(files, (file) => file.request?.takenAt)) {
    const type = request ? await applyRequest(request, savedIds, getState) : 'malformed';
    if (type) {
      notices.push({ type, fileName, request });
    }
  }
  return notices;
}
