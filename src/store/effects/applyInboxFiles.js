import sortBy from 'lodash/sortBy';

import { RecordNotFoundError } from 'domain/errors';
import { checkDose } from 'domain/limits/checkDose';

/** Logs request, and returns the type of the notice that it needs, or null. */
async function applyRequest(request, getState) {
  try {
    const { dose } = await getState().logDose(request);
    // logDose reports no violations for a duplicate, and the notice must survive a restart.
    return dose && checkDose(getState().data, dose, Date.now()).length > 0 ? 'limitCrossed' : null;
  } catch (error) {
    return error instanceof RecordNotFoundError ? 'medicationDeleted' : 'saveFailed';
  }
}

/** Logs the doses of files, which are results of parseInboxFile, oldest first. Returns their notices. */
export async function applyInboxFiles(files, getState) {
  const notices = [];
  for (const { fileName, request } of sortBy(files, (file) => file.request?.takenAt)) {
    const type = request ? await applyRequest(request, getState) : 'malformed';
    if (type) {
      notices.push({ type, fileName, request });
    }
  }
  return notices;
}
