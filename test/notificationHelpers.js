// Drives a test store and the fake notification system. The calling test runs on Jest's fake clock.

import { createTestStore } from 'test/createTestStore';
import { createFakeNotificationScheduler } from 'test/fakes/createFakeNotificationScheduler';
import { createFakeServices } from 'test/fakes/createFakeServices';
import { toTimestamp } from 'utils/time';

/** schedulerOptions is { platform?, status? }. */
export async function createStoreWithScheduler(collections, schedulerOptions) {
  const scheduler = createFakeNotificationScheduler(schedulerOptions);
  const { services, store } = await createTestStore(
    collections,
    createFakeServices({ notificationScheduler: scheduler }),
  );
  return { services, store, scheduler };
}

/** Calls the store's action named actionName, and resolves with its result when its effects have finished. */
export async function runAction(store, actionName, ...actionArguments) {
  const result = await store.getState()[actionName](...actionArguments);
  await store.getState().waitUntilIdle();
  return result;
}

/** Moves the clock to the soonest pending notification, delivers it and resolves with it. */
export function deliverNextNotification(scheduler) {
  jest.setSystemTime(Math.max(Date.now(), scheduler.listPending()[0].deliveryTime));
  return scheduler.deliverNotification();
}

/** Moves the clock to endTime, and delivers each notification on the way at its own time. */
export async function deliverNotificationsUntil(scheduler, endTime) {
  while (scheduler.listPending()[0]?.deliveryTime <= endTime) {
    await deliverNextNotification(scheduler);
  }
  jest.setSystemTime(endTime);
}

export function listDeliveryTimestamps(notifications) {
  return notifications.map(({ deliveryTime }) => toTimestamp(deliveryTime));
}
