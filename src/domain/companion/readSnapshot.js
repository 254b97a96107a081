import { parseInboxFile } from 'domain/companion/inboxEntries';
import { createEventSeries } from 'domain/eventSeries';
import { parseJsonOrNull } from 'utils/json';

export const SNAPSHOT_VERSION = 1;

/** Returns the snapshot in text, or null if text is null, malformed or of another version. */
export function parseSnapshot(text) {
  const snapshot = parseJsonOrNull(text);
  return snapshot?.version === SNAPSHOT_VERSION ? snapshot : null;
}

/** Returns the part of the app data that the limit rules read, with the pending doses of inboxFiles added. */
export function readSnapshotData({ voice, processedIds }, inboxFiles) {
  const doses = voice.medications.flatMap((medication) => medication.doses);
  const knownIds = new Set([...processedIds, ...doses.map(({ id }) => id)]);
  const pendingDoses = inboxFiles
    .map((file) => parseInboxFile(file).request)
    .filter((request) => request && !knownIds.has(request.id));
  return {
    medications: voice.medications,
    limitGroups: voice.limitGroups,
    doseEvents: createEventSeries('takenAt', [...doses, ...pendingDoses]),
  };
}
