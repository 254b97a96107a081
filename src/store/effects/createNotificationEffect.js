import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';

import {
  hasNewNotificationSetting,
  listNotificationSources,
  listRefillAlerts,
} from 'domain/reminders/notificationSources';
import { listAllowedNameKeys } from 'domain/reminders/notificationText';
import { disableExpiredWaitAlerts, listMedicationsWithExpiredAlert } from 'domain/reminders/waitAlerts';
import { createNotificationReconciler } from 'store/effects/createNotificationReconciler';
import { selectHasPendingDoses } from 'store/selectors';

function haveSourcesChanged(previousData, data) {
  const now = Date.now();
  return !isEqual(listNotificationSources(previousData, now), listNotificationSources(data, now));
}

function hasNewlyHiddenName(previousData, data) {
  return difference(listAllowedNameKeys(previousData), listAllowedNameKeys(data)).length > 0;
}

/**
 * Creates the effect that requests permission, shows refill alerts and reconciles. A failed step stops no other.
 * Beside the store's triggers it takes 'reconcile', and 'prompt', which requests permission first.
 */
export function createNotificationEffect(context) {
  const { services, log, getState, applyTransition } = context;
  const { notificationScheduler: scheduler } = services;
  const reconcileNotifications = createNotificationReconciler(context);

  async function expireWaitAlerts(change) {
    if (listMedicationsWithExpiredAlert(getState().data, change, Date.now()).length === 0) {
      return;
    }
    // A dose in the inbox can have extended the wait, whether or not its commit succeeds.
    await getState().drainInbox();
    if (!selectHasPendingDoses(getState())) {
      await applyTransition((data, environment) => disableExpiredWaitAlerts(data, change, environment));
    }
  }

  /** Displaying them again without the name would sound again and, on iOS, replace the repeat with the same id. */
  async function clearNotificationsWithHiddenName() {
    const notifications = await scheduler.getDisplayedNotifications();
    const allowedKeys = listAllowedNameKeys(getState().data);
    const ids = notifications.filter(({ nameKey }) => nameKey && !allowedKeys.includes(nameKey)).map(({ id }) => id);
    if (ids.length > 0) {
      await scheduler.clearDisplayedNotifications(ids);
    }
  }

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
    await expireWaitAlerts({ previousData, data }).catch(() => log.warn('Expired wait alerts could not be disabled'));
    if (trigger !== 'commit' || shouldRequestPermission || haveSourcesChanged(previousData, data)) {
      await reconcileNotifications();
    }
    if (trigger !== 'commit' || hasNewlyHiddenName(previousData, data)) {
      await clearNotificationsWithHiddenName().catch(() => log.warn('Notifications could not be cleared'));
    }
  };
}
