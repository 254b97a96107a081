import { addReminder, deleteReminder, updateReminder } from 'domain/reminders/reminders';
import { setWaitAlertEnabled } from 'domain/reminders/waitAlerts';
import { createMarkAsTakenHandler } from 'store/effects/createMarkAsTakenHandler';
import { createNotificationEffect } from 'store/effects/createNotificationEffect';

export function createReminderSlice(context) {
  const { services, addEffect, applyTransition, loadData, waitUntilIdle } = context;
  const { notificationScheduler: scheduler } = services;
  const startEffect = addEffect(createNotificationEffect(context));

  scheduler.onAction(createMarkAsTakenHandler(context));
  scheduler.onDelivery(async () => {
    await loadData();
    startEffect('reconcile');
    await waitUntilIdle();
  });

  return {
    /** The latest result of getPermissionStatus, or null before the first. */
    notificationPermission: null,
    /** The ids of the reminders and wait alerts that should be scheduled and are not. */
    unscheduledSourceIds: [],
    addReminder: (fields) => applyTransition((data, environment) => addReminder(data, fields, environment)),
    updateReminder: (reminderId, changes) =>
      applyTransition((data, environment) => updateReminder(data, reminderId, changes, environment)),
    deleteReminder: (reminderId) =>
      applyTransition((data, environment) => deleteReminder(data, reminderId, environment)),
    setWaitAlertEnabled: (medicationId, isEnabled) =>
      applyTransition((data) => setWaitAlertEnabled(data, medicationId, isEnabled)),
    retryScheduling: () => startEffect('reconcile'),
    requestNotificationPermission: () => startEffect('prompt'),
  };
}
