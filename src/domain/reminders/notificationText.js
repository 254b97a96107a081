// The { title, body } of every kind of notification. Only this module decides whether a notification shows a name.
// A text with a name also has a nameKey, which identifies the setting that allowed the name.

import { formatDoseDayAndTime, formatDoseTime } from 'domain/doseText';
import { getErrorMessage } from 'domain/errors';
import { getViolationTitle } from 'domain/limits/violationText';
import { findMedication, getDisplayName } from 'domain/records';
import { findReminder } from 'domain/reminders/reminders';
import { formatAmount } from 'domain/units';
import { formatClockTime } from 'utils/timeFormat';

const HIDDEN_NAME_TITLE = 'Sincedose';

/** The subtitle of the last scheduled occurrence, on a system that does not run the app to schedule more. */
export const LAST_OCCURRENCE_SUBTITLE = 'Open the app to keep this reminder on';

function getReminderNameKey({ id, medicationId }) {
  return `${id}:${medicationId}`;
}

/** medication is null for a reminder without one. */
export function getReminderText(medication, reminder) {
  if (reminder.hideName || !medication) {
    return { title: HIDDEN_NAME_TITLE, body: 'Medication reminder' };
  }
  const amount = formatAmount(medication.defaultAmount, medication.unit);
  return {
    title: getDisplayName(medication),
    body: `Medication reminder. “Mark as taken” logs ${amount}.`,
    nameKey: getReminderNameKey(reminder),
  };
}

function isAlertNameHidden({ preferences, reminders }, medication) {
  return (
    preferences.hideAlertNames ||
    reminders.some((reminder) => reminder.medicationId === medication.id && reminder.hideName)
  );
}

/** A notification with any other nameKey shows a name that has since been hidden or deleted. */
export function listAllowedNameKeys(data) {
  return [
    ...data.reminders.filter(({ hideName }) => !hideName).map(getReminderNameKey),
    ...data.medications.filter((medication) => !isAlertNameHidden(data, medication)).map(({ id }) => id),
  ];
}

export function getWaitAlertText(data, medication) {
  const body = 'Your wait was set to end now. Open Sincedose to check.';
  if (isAlertNameHidden(data, medication)) {
    return { title: HIDDEN_NAME_TITLE, body };
  }
  return { title: getDisplayName(medication), body, nameKey: medication.id };
}

export function getRefillAlertText(data, medication) {
  if (isAlertNameHidden(data, medication)) {
    return { title: 'Refill reminder', body: 'One of your medications is running low.' };
  }
  const stock = formatAmount(medication.stock, medication.unit);
  return { title: 'Refill reminder', body: `${getDisplayName(medication)}: ${stock} left.`, nameKey: medication.id };
}

/** Confirms the result of logDose. The name is hidden unless the reminder still exists and shows it. */
export function getDoseLoggedText(data, { reminderId, dose, violations }, locale) {
  const reminder = findReminder(data, reminderId);
  const hideName = reminder?.hideName ?? true;
  const subject = hideName ? 'Taken' : `${getDisplayName(findMedication(data, dose.medicationId))}, taken`;
  const warnings = violations.map((violation) => `${getViolationTitle(violation, { hideName })}.`);
  return {
    title: `Logged ${formatAmount(dose.amount, dose.unit)}`,
    // Warnings come first, because a collapsed notification shows only the start of its body.
    body: [...warnings, `${subject} at ${formatDoseTime(dose, locale)}.`].join(' '),
    ...(!hideName && { nameKey: getReminderNameKey(reminder) }),
  };
}

/** dose is the dose that the occurrence logged earlier, or null if the user deleted it. */
export function getAlreadyLoggedText(dose, now, locale) {
  const detail = dose ? ` (${formatDoseDayAndTime(dose, now, locale)})` : ', and that dose was deleted';
  return {
    title: 'No new dose logged',
    body: `This reminder was already marked as taken${detail}. Open Sincedose to log another dose.`,
  };
}

export function getDoseNotLoggedText(error, pressTime, locale) {
  return { title: `Your ${formatClockTime(pressTime, locale)} dose was not logged`, body: getErrorMessage(error) };
}
