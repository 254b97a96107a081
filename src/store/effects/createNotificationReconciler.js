import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';

import { listNotificationSources } from 'domain/reminders/notificationSources';
import { planNotifications } from 'domain/reminders/planNotifications';
import { setNotificationIds } from 'domain/reminders/reminders';
import { selectDataWithPendingDoses } from 'store/selectors';

const listIds = (items) => items.map(({ id }) => id);

/**
 * Returns reconcileNotifications(), which makes the system's queue match the plan for the latest data, and publishes
 * notificationPermission and unscheduledSourceIds. It never rejects. The caller runs one call at a time.
 */
export function createNotificationReconciler({ services, log, getState, setState, applyTransition }) {
  const { notificationScheduler: scheduler } = services;
  // What this process has scheduled under the current permission. Anything else is scheduled again under the same id,
  // because Android still lists a notification as pending after a force stop has removed its alarm.
  const scheduledById = new Map();

  async function refreshPermission() {
    const notificationPermission = await scheduler.getPermissionStatus();
    if (!isEqual(notificationPermission, getState().notificationPermission)) {
      scheduledById.clear();
      setState({ notificationPermission });
    }
  }

  async function cancelNotifications(ids) {
    if (ids.length > 0) {
      await scheduler.cancel(ids);
    }
  }

  function needsScheduling(notification, { now, pendingNotifications }) {
    const { id, title, body, time } = notification;
    if (scheduledById.has(id)) {
      return !isEqual(scheduledById.get(id), notification);
    }
    // Scheduling an overdue notification again could show it twice, so only a change of its text does that.
    const hasSameText = (pending) => pending.id === id && pending.title === title && pending.body === body;
    return time > now || !pendingNotifications.some(hasSameText);
  }

  /** Resolves with true if the system now holds all the notifications of one source. */
  async function scheduleSource({ id, notifications }, queueState) {
    const changedNotifications = notifications.filter((notification) => needsScheduling(notification, queueState));
    if (changedNotifications.length === 0) {
      return notifications.length > 0;
    }
    const result = await scheduler.schedule({ id, notifications: changedNotifications }).catch(() => {
      log.warn('Notifications could not be scheduled', { count: changedNotifications.length });
      return 'failed';
    });
    if (result !== 'scheduled') {
      // An earlier version can be pending, with a name that is now hidden or a time that has moved.
      await cancelNotifications(listIds(changedNotifications));
      return false;
    }
    changedNotifications.forEach((notification) => scheduledById.set(notification.id, notification));
    return true;
  }

  function listSources(now) {
    return listNotificationSources(selectDataWithPendingDoses(getState()), now);
  }

  /** Resolves with the plan, split into the entries that are scheduled and those that are not. */
  async function applyPlan() {
    await refreshPermission();
    const pendingNotifications = await scheduler.getPendingNotifications();
    // Read last, so that a notification that is delivered between the two calls is not planned again.
    const pendingIds = await scheduler.getPendingIds();
    const now = Date.now();
    const sources = listSources(now);
    const plan = planNotifications(sources, { now, pendingIds, ...scheduler.capabilities });
    const plannedIds = plan.flatMap(({ notifications }) => listIds(notifications));

    difference([...scheduledById.keys()], pendingIds).forEach((id) => scheduledById.delete(id));
    // Cancelling first keeps the queue within its budget.
    await cancelNotifications(difference(pendingIds, plannedIds));
    const scheduled = [];
    for (const entry of plan) {
      if (await scheduleSource(entry, { now, pendingNotifications })) {
        scheduled.push(entry);
      }
    }
    return { scheduled, unscheduled: difference(plan, scheduled) };
  }

  async function reconcileNotifications() {
    const { scheduled, unscheduled } = await applyPlan().catch(() => {
      log.warn('The notification queue could not be updated');
      return { scheduled: [], unscheduled: listSources(Date.now()) };
    });
    setState({ unscheduledSourceIds: listIds(unscheduled) });

    const idsBySourceId = Object.fromEntries(scheduled.map(({ id, notifications }) => [id, listIds(notifications)]));
    await applyTransition((data) => setNotificationIds(data, idsBySourceId)).catch(() =>
      log.warn('Notification ids could not be stored'),
    );
  }

  return reconcileNotifications;
}
