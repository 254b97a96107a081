// A source is anything that needs scheduled notifications. It is one of:
//   an enabled reminder: { id, text, medicationId, schedule }
//   a wait alert:        { id, text, time }

import difference from 'lodash/difference';
import pick from 'lodash/pick';

import { findMedication, listActiveMedications } from 'domain/records';
import { getRefillAlertText, getReminderText, getWaitAlertText } from 'domain/reminders/notificationText';
import { listActiveReminders } from 'domain/reminders/reminders';
import { SCHEDULE_FIELDS } from 'domain/reminders/schedule';
import { getWaitAlertId, getWaitAlertTime } from 'domain/reminders/waitAlerts';

function listEnabledReminders(data) {
  return listActiveReminders(data).filter(({ enabled }) => enabled);
}

export function listNotificationSources(data, now) {
  const reminderSources = listEnabledReminders(data).map((reminder) => ({
    id: reminder.id,
    text: getReminderText(findMedication(data, reminder.medicationId), reminder),
    medicationId: reminder.medicationId,
    schedule: pick(reminder, SCHEDULE_FIELDS),
  }));
  const waitAlertSources = data.medications.flatMap((medication) => {
    const time = getWaitAlertTime(data, medication, now);
    return time === null ? [] : { id: getWaitAlertId(medication.id), text: getWaitAlertText(data, medication), time };
  });
  return [...reminderSources, ...waitAlertSources];
}

/** Returns a notification to show at once for each medication whose refillAlertSent changed from false to true. */
export function listRefillAlerts(previousData, data) {
  return data.medications
    .filter(({ id, refillAlertSent }) => refillAlertSent && findMedication(previousData, id)?.refillAlertSent === false)
    .filter(({ archived }) => !archived)
    .map((medication) => ({ id: `refill:${medication.id}`, ...getRefillAlertText(data, medication) }));
}

/** Returns one key for each saved setting that depends on notifications. Editing the setting changes its key. */
function listNotificationSettingKeys(data) {
  const medications = listActiveMedications(data.medications);
  return [
    ...listEnabledReminders(data).map(({ id, updatedAt }) => `${id}:${updatedAt}`),
    ...medications
      .filter(({ refillThreshold }) => refillThreshold !== null)
      .map(({ id, refillThreshold }) => `${id}:${refillThreshold}`),
    ...medications.filter(({ waitAlertEnabled }) => waitAlertEnabled).map(({ id }) => getWaitAlertId(id)),
  ];
}

export function hasNotificationSetting(data) {
  return listNotificationSettingKeys(data).length > 0;
}

/** Returns true if the change from previousData saved a reminder, a refill threshold or a wait alert. */
export function hasNewNotificationSetting(previousData, data) {
  return difference(listNotificationSettingKeys(data), listNotificationSettingKeys(previousData)).length > 0;
}
