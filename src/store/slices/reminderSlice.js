import { addReminder, deleteReminder, updateReminder } from 'domain/reminders/reminders';
import { setWaitAlertEnabled } from 'domain/reminders/waitAlerts';
import { createMarkAsTakenHandler } from 'store/effects/createMarkAsTakenHandler';
import { createNotificationEffect } from 'store/effects/createNotificationEffect';
import { createNotificationReconciler } from 'store/effects/createNotificationReconciler';

export function createReminderSlice(context) {
  const { services, log, addEffect, applyTransition, loadData, waitUntilIdle } = context;
  const { notificationScheduler: scheduler } = services;
  const reconcileNotifications = createNotificationReconciler(context);
  const requestPermission = () =>
    scheduler.requestPermission().catch(() => log.warn('Notification permission request failed'));

  addEffect(createNotificationEffect(context, { requestPermission, reconcileNotifications }));
  scheduler.onAction(createMarkAsTakenHandler(context));
  scheduler.onDelivery(async () => {
    await loadData();
    await reconcileNotifications();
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
    reconcileNotifications,
    async requestNotificationPermission() {
      await requestPermission();
      await reconcileNotifications();
    },
  };
}
