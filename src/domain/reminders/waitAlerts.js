// A wait alert ("Tell me then") is one notification at the end of a medication's current wait.

import maxBy from 'lodash/maxBy';

import { listChangedDoses } from 'domain/companion/dataChanges';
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

/** A new dose's updatedAt is its loggedAt, which for a dose from Siri or the watch can be hours before now. */
function getChangeTime({ previousData, data }, now) {
  const dose = maxBy(listChangedDoses(previousData, data), 'updatedAt');
  return dose ? Date.parse(dose.updatedAt) : now;
}

/** Returns true if the alert's wait had already ended when change began a new one. */
function belongsToEarlierWait(change, medicationId, now) {
  const { previousData, data } = change;
  const previous = findMedication(previousData, medicationId);
  const medication = findMedication(data, medicationId);
  if (!previous?.waitAlertEnabled || !medication) {
    return false;
  }
  const beginsWait = !isWaiting(previousData, previous, now) && isWaiting(data, medication, now);
  return beginsWait && !isWaiting(previousData, previous, getChangeTime(change, now));
}

/** change is the { previousData, data } of one commit, which can be older than data. */
export function listMedicationsWithExpiredAlert(data, change, now) {
  return data.medications.filter(
    (medication) =>
      medication.waitAlertEnabled &&
      (getWaitAlertTime(data, medication, now) === null || belongsToEarlierWait(change, medication.id, now)),
  );
}

/** Disables each wait alert whose wait has ended, so that it does not fire again for the next wait. */
export function disableExpiredWaitAlerts(data, change, { now }) {
  let nextData = data;
  for (const { id } of listMedicationsWithExpiredAlert(data, change, now)) {
    nextData = setWaitAlertEnabled(nextData, id, false).data;
  }
  return { data: nextData };
}
