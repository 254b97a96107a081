import notifee, { AndroidNotificationSetting, AuthorizationStatus, EventType } from '@notifee/react-native';
import noop from 'lodash/noop';
import { Linking, Platform } from 'react-native';

import {
  ACTION_ID,
  ANDROID_CHANNEL,
  fromNotifeeEntry,
  IOS_CATEGORY,
  toAndroidTrigger,
  toIosTrigger,
  toNotifeeNotification,
} from 'services/notifeePayloads';

const isAndroid = Platform.OS === 'android';

/** Registers what a notification refers to. Repeating the call changes nothing. */
function registerChannelOrCategory() {
  return isAndroid ? notifee.createChannel(ANDROID_CHANNEL) : notifee.setNotificationCategories([IOS_CATEGORY]);
}

async function getAndroidStatus(authorizationStatus) {
  if (authorizationStatus === AuthorizationStatus.AUTHORIZED) {
    return (await notifee.isChannelBlocked(ANDROID_CHANNEL.id)) ? 'denied' : 'granted';
  }
  // Android also reports DENIED before the user was asked. The channel exists once the app has asked.
  return (await notifee.isChannelCreated(ANDROID_CHANNEL.id)) ? 'denied' : 'undetermined';
}

function getIosStatus(authorizationStatus) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Resolves with { status, allowsExactAlarms }. status is 'granted', 'denied' or 'undetermined'. */
async function getPermissionStatus() {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  return {
    status: isAndroid ? await getAndroidStatus(authorizationStatus) : getIosStatus(authorizationStatus),
    allowsExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

/** Shows the system's prompt, if the system still allows one. */
async function requestPermission() {
  if ((await getPermissionStatus()).status !== 'granted') {
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
    await registerChannelOrCategory();
  }
}

/** Schedules one reminder's notifications, replacing any with the same id. Resolves with 'scheduled' or 'denied'. */
async function schedule({ notifications }) {
  const { status, allowsExactAlarms } = await getPermissionStatus();
  if (status !== 'granted') {
    return 'denied';
  }
  await registerChannelOrCategory();
  const toTrigger = isAndroid ? toAndroidTrigger : toIosTrigger;
  for (const notification of notifications) {
    const trigger = toTrigger(notification, { now: Date.now(), allowsExactAlarms });
    await notifee.createTriggerNotification(toNotifeeNotification(notification), trigger);
  }
  return 'scheduled';
}

async function displayNotification(notification) {
  if ((await getPermissionStatus()).status === 'granted') {
    await registerChannelOrCategory();
    await notifee.displayNotification(toNotifeeNotification(notification));
  }
}

/** Creates the NotificationScheduler. Call it and onAction while the entry file loads: Android can run without a UI. */
export function createNotifeeScheduler() {
  let handleAction = noop;
  let handleDelivery = noop;

  async function handlePress({ notification, pressAction }) {
    if (pressAction.id === ACTION_ID) {
      await handleAction({ action: JSON.parse(notification.data.action), pressTime: Date.now() });
      // cancelNotification would also cancel a repeating trigger.
      await notifee.cancelDisplayedNotification(notification.id);
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.ACTION_PRESS) {
      await handlePress(detail);
      if (!isAndroid) {
        // Notifee keeps the latest press until this reads it, and would report it as a new one after a reload.
        await notifee.getInitialNotification();
      }
    } else if (type === EventType.DELIVERED) {
      await handleDelivery();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    // Android's repeats add a fixed 24 hours, so they would shift at a clock change.
    capabilities: { supportsRepeats: !isAndroid, runsOnDelivery: isAndroid },
    getPermissionStatus,
    requestPermission,
    schedule,
    cancel: (ids) => notifee.cancelTriggerNotifications(ids),
    getPendingIds: () => notifee.getTriggerNotificationIds(),
    getPendingNotifications: async () => (await notifee.getTriggerNotifications()).map(fromNotifeeEntry),
    displayNotification,
    getDisplayedNotifications: async () => (await notifee.getDisplayedNotifications()).map(fromNotifeeEntry),
    /** Without ids, it clears them all. */
    clearDisplayedNotifications: (ids) => notifee.cancelDisplayedNotifications(ids),
    openNotificationSettings: () => (isAndroid ? notifee.openNotificationSettings() : Linking.openSettings()),
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    /** handler({ action, pressTime }) receives each press of "Mark as taken", possibly twice. */
    onAction(handler) {
      handleAction = handler;
      if (!isAndroid) {
        // The press that launched the app can precede the event listeners.
        notifee.getInitialNotification().then((detail) => detail && handlePress(detail), noop);
      }
    },
    onDelivery(handler) {
      handleDelivery = handler;
    },
  };
}
