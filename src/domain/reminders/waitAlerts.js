// A wait alert ("Tell me then") is one notification at the end of a medication's current wait.

import { getMedicationStatus } from 'domain/limits/status';
import { findMedication, putRecord, requireMedication } from 'domain/records';
import { MAX_DELIVERY_DELAY_MS } from 'domain/reminders/schedule';

/** Returns the notification id. It does not depend on the time, so that native code can cancel the alert. */
export function getWaitAlertId(medicationId) {
  return `wait:${medicationId}`;
}

function isWaiting(data, medication, now) {
  return getMedicationStatus(data, medication, now).kind !== 'ok';
}

/** Returns the end of the current wait, or of one so recent that its alert can still be pending, or else null. */
export function getWaitAlertTime(data, medication, now) {
  if (!medication.waitAlertEnabled || medication.archived) {
    return null;
  }
  const getEndTime = (time) => getMedicationStatus(data, medication, time).endTime;
  return getEndTime(now) ?? getEndTime(now - MAX_DELIVERY_DELAY_MS);
}

export function setWaitAlertEnabled(data, medicationId, waitAlertEnabled) {
  return { data: putRecord(data, 'medications', { ...requireMedication(data, medicationId), waitAlertEnabled }) };
}

/** Returns true if the alert's wait had already ended when the change from previousData began a new one. */
function belongsToEarlierWait(data, previousData, medication, now) {
  const previous = findMedication(previousData, medication.id);
  return (
    Boolean(previous?.waitAlertEnabled) && !isWaiting(previousData, previous, now) && isWaiting(data, medication, now)
  );
}

/** Disables each wait alert whose wait has ended, so that it does not fire again for the next wait. */
export function disableExpiredWaitAlerts(data, previousData, { now }) {
  const isExpired = (medication) =>
    medication.waitAlertEnabled &&
    (getWaitAlertTime(data, medication, now) === null || belongsToEarlierWait(data, previousData, medication, now));

  let nextData = data;
  for (const { id } of data.medications.filter(isExpired)) {
    nextData = setWaitAlertEnabled(nextData, id, false).data;
  }
  return { data: nextData };
}
