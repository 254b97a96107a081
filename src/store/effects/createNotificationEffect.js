import isEqual from 'lodash/isEqual';

import {
  hasNewNotificationSetting,
  listNotificationSources,
  listRefillAlerts,
} from 'domain/reminders/notificationSources';
import { disableExpiredWaitAlerts } from 'domain/reminders/waitAlerts';
import { createNotificationReconciler } from 'store/effects/createNotificationReconciler';

function haveSourcesChanged(previousData, data) {
  const now = Date.now();
  return !isEqual(listNotificationSources(previousData, now), listNotificationSources(data, now));
}

/**
 * Creates the effect that requests permission, shows refill alerts and reconciles. A failed step stops no other.
 * Beside the store's triggers it takes 'reconcile', and 'prompt', which requests permission first.
 */
export function createNotificationEffect(context) {
  const { services, log, applyTransition } = context;
  const { notificationScheduler: scheduler } = services;
  const reconcileNotifications = createNotificationReconciler(context);

  return async ({ trigger, previousData, data }) => {
    const shouldRequestPermission = trigger === 'prompt' || hasNewNotificationSetting(previousData, data);
    if (shouldRequestPermission) {
      await scheduler.requestPermission().catch(() => log.warn('Notification permission request failed'));
    }
    if (trigger === 'commit') {
      for (const alert of listRefillAlerts(previousData, data)) {
        await scheduler.displayNotification(alert).catch(() => log.warn('A refill alert could not be shown'));
      }
    }
    if (trigger === 'erase') {
      await scheduler.clearDisplayedNotifications().catch(() => log.warn('Notifications could not be cleared'));
    }
    if (data.medications.some(({ waitAlertEnabled }) => waitAlertEnabled)) {
      await applyTransition((latestData, environment) =>
        disableExpiredWaitAlerts(latestData, previousData, environment),
      ).catch(() => log.warn('Expired wait alerts could not be disabled'));
    }
    if (trigger !== 'commit' || shouldRequestPermission || haveSourcesChanged(previousData, data)) {
      await reconcileNotifications();
    }
  };
}
