import { v5 as createNameBasedUuid } from 'uuid';

import { listOccurrenceTimes, WEEKDAY_COUNT } from 'domain/reminders/schedule';
import { DAY_MS, toTimestamp } from 'utils/time';

const DOSE_ID_NAMESPACE = '6f0c3b0e-5d0a-4c56-9a53-2b1f7e84c9d1';
/** A week and a margin for a clock change. */
const LOOKBACK_DAY_COUNT = WEEKDAY_COUNT + 1;

/** A repeating notification has the same payload at each occurrence, so it stands for the latest one. */
function getOccurrenceTime({ occurrenceTime, schedule }, pressTime) {
  if (!schedule) {
    return occurrenceTime;
  }
  const recentTimes = listOccurrenceTimes(schedule, pressTime - LOOKBACK_DAY_COUNT * DAY_MS, LOOKBACK_DAY_COUNT + 1);
  return recentTimes.findLast((time) => time <= pressTime);
}

/** Returns the logDose request for a press of "Mark as taken". Every press on one occurrence gives the same id. */
export function createDoseRequest(action, pressTime) {
  return {
    id: createNameBasedUuid(`${action.reminderId}:${getOccurrenceTime(action, pressTime)}`, DOSE_ID_NAMESPACE),
    medicationId: action.medicationId,
    takenAt: toTimestamp(pressTime),
    source: 'notification',
  };
}
