import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';

import { parseOrThrow, UserFacingError } from 'domain/errors';
import { deleteRecord, findMedication, putRecord, requireMedication, requireRecord } from 'domain/records';
import { findScheduleIssue } from 'domain/reminders/schedule';
import { reminderSchema } from 'domain/schemas';
import { toTimestamp } from 'utils/time';

export function findReminder(data, reminderId) {
  return data.reminders.find(({ id }) => id === reminderId) ?? null;
}

/** Returns the reminders that do not belong to an archived medication. */
export function listActiveReminders(data) {
  return data.reminders.filter(({ medicationId }) => !findMedication(data, medicationId)?.archived);
}

function saveReminder(data, fields, now) {
  const reminder = parseOrThrow(reminderSchema, { ...fields, updatedAt: toTimestamp(now) });
  if (reminder.medicationId) {
    requireMedication(data, reminder.medicationId);
  }
  const issue = reminder.enabled && findScheduleIssue(reminder, now);
  if (issue) {
    throw new UserFacingError(issue.message);
  }
  return { data: putRecord(data, 'reminders', reminder), reminder };
}

/** Returns { data, reminder }. */
export function addReminder(data, fields, { now, createId }) {
  return saveReminder(data, { ...fields, id: createId() }, now);
}

/** Returns { data, reminder }. changes holds only the edited fields. */
export function updateReminder(data, reminderId, changes, { now }) {
  const reminder = requireRecord(findReminder(data, reminderId), 'reminder');
  return isEmpty(changes) ? { data, reminder } : saveReminder(data, { ...reminder, ...changes }, now);
}

export function deleteReminder(data, reminderId, { now }) {
  requireRecord(findReminder(data, reminderId), 'reminder');
  return { data: deleteRecord(data, 'reminders', reminderId, now) };
}

/** Stores each reminder's osNotificationIds. A reminder that is absent from idsByReminderId has none. */
export function setNotificationIds(data, idsByReminderId) {
  const reminders = data.reminders.map((reminder) => ({
    ...reminder,
    osNotificationIds: idsByReminderId[reminder.id] ?? [],
  }));
  return { data: isEqual(reminders, data.reminders) ? data : { ...data, reminders } };
}
