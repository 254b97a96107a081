import max from 'lodash/max';

import { DAY_MS, toTimestamp } from 'utils/time';

const UNEXPORTED_DOSE_AGE_MS = 30 * DAY_MS;

/** Returns true if a dose that was taken after the latest export and the latest dismissal is over 30 days old. */
export function shouldPromptExport({ doseEvents, preferences }, now) {
  const coveredUntil = max([preferences.lastExportAt, preferences.exportPromptDismissedAt]) ?? '';
  const isUncovered = (dose) => dose.takenAt > coveredUntil;
  const partition = doseEvents.partitions.find(({ events }) => isUncovered(events.at(-1)));
  return (
    partition !== undefined && partition.events.find(isUncovered).takenAt < toTimestamp(now - UNEXPORTED_DOSE_AGE_MS)
  );
}
