import isEqual from 'lodash/isEqual';

import {
  hasNewNotificationSetting,
  listNotificationSources,
  listRefillAlerts,
} from 'domain/reminders/notificationSources';
import { disableExpiredWaitAlerts } from 'domain/reminders/waitAlerts';

function haveSourcesChanged(previousData, data) {
  const now = Date.now();
  return !isEqual(listNotificationSources(previousData, now), listNotificationSources(data, now));
}

/** Creates the effect that requests permission, shows refill alerts and reconciles. A failed step stops no other. */
export function createNotificationEffect(
  { services, log, applyTransition },
  { requestPermission, reconcileNotifications },
) {
  const { notificationScheduler: scheduler } = services;

  return async ({ trigger, previousData, data }) => {
    const shouldRequestPermission = hasNewNotificationSetting(previousData, data);
    if (shouldRequestPermission) {
      await requestPermission();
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
