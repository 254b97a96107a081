import { v5 as createNameBasedUuid } from 'uuid';

import { findMedication } from 'domain/records';
import { listOccurrenceTimes, WEEKDAY_COUNT } from 'domain/reminders/schedule';
import { DAY_MS, getUtcOffsetMinutes, MINUTE_MS, toTimestamp } from 'utils/time';

const DOSE_ID_NAMESPACE = '6f0c3b0e-5d0a-4c56-9a53-2b1f7e84c9d1';
/** A week and a margin for a clock change. */
const LOOKBACK_DAY_COUNT = WEEKDAY_COUNT + 1;

/** The press of a repeating notification has no delivery date, so it stands for the latest occurrence. */
function getOccurrenceTime({ occurrenceTime, schedule }, pressTime, utcOffsetMinutes) {
  if (!schedule) {
    return occurrenceTime;
  }
  // The repeat follows the phone's zone, and Date keeps the old one after travel. Otherwise zoneShiftMs is 0.
  const zoneShiftMs = (utcOffsetMinutes - getUtcOffsetMinutes(pressTime)) * MINUTE_MS;
  const shiftedTime = pressTime + zoneShiftMs;
  const recentTimes = listOccurrenceTimes(schedule, shiftedTime - LOOKBACK_DAY_COUNT * DAY_MS, LOOKBACK_DAY_COUNT + 1);
  return recentTimes.findLast((time) => time <= shiftedTime) - zoneShiftMs;
}

/** Returns medicationId or, if that medication is no longer active, the id of the active product that replaced it. */
function getCurrentProductId(data, medicationId) {
  if (findMedication(data, medicationId)?.archived === false) {
    return medicationId;
  }
  const isReplacement = ({ archived, replacedMedicationIds }) =>
    !archived && replacedMedicationIds.includes(medicationId);
  return data.medications.findLast(isReplacement)?.id ?? medicationId;
}

/** Returns the logDose request for a press of "Mark as taken". Every press on one occurrence gives the same id. */
export function createDoseRequest(data, { action, pressTime }, utcOffsetMinutes) {
  const occurrenceTime = getOccurrenceTime(action, pressTime, utcOffsetMinutes);
  return {
    id: createNameBasedUuid(`${action.reminderId}:${occurrenceTime}`, DOSE_ID_NAMESPACE),
    medicationId: getCurrentProductId(data, action.medicationId),
    takenAt: toTimestamp(pressTime),
    utcOffsetMinutes,
    source: 'notification',
  };
}
