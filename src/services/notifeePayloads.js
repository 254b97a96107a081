import { AlarmType, AndroidCategory, AndroidImportance, RepeatFrequency, TriggerType } from '@notifee/react-native';

import { LIGHT_COLORS } from 'styles/theme';
import { getUtcOffsetMinutes, HOUR_MS, MINUTE_MS } from 'utils/time';

const SECOND_MS = 1000;
const ACTION_TITLE = 'Mark as taken';
const REPEAT_FREQUENCIES = { daily: RepeatFrequency.DAILY, weekly: RepeatFrequency.WEEKLY };

export const ACTION_ID = 'mark-as-taken';

export const ANDROID_CHANNEL = {
  id: 'reminders',
  name: 'Reminders and alerts',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

// iOS does not wait for a background handler, so the action opens the app, where the commit can finish.
export const IOS_CATEGORY = {
  id: 'reminder',
  actions: [{ id: ACTION_ID, title: ACTION_TITLE, foreground: true, authenticationRequired: true }],
};

export function toNotifeeNotification({ id, title, subtitle, body, nameKey, action }) {
  return {
    id,
    title,
    ...(subtitle && { subtitle }),
    body,
    data: { ...(action && { action: JSON.stringify(action) }), ...(nameKey && { nameKey }) },
    android: {
      channelId: ANDROID_CHANNEL.id,
      category: AndroidCategory.REMINDER,
      smallIcon: 'notification_icon',
      color: LIGHT_COLORS.primary,
      showTimestamp: true,
      // Android 7 has no channels, and reads these two from the notification.
      importance: ANDROID_CHANNEL.importance,
      sound: ANDROID_CHANNEL.sound,
      pressAction: { id: 'default' },
      ...(action && { actions: [{ title: ACTION_TITLE, pressAction: { id: ACTION_ID } }] }),
    },
    ios: { sound: 'default', ...(action && { categoryId: IOS_CATEGORY.id }) },
  };
}

/** A notification that the system created, such as Android's group summary, has no data. */
export function fromNotifeeEntry({ notification: { id, title, body, data } }) {
  return { id, title, body, nameKey: data?.nameKey };
}

/** Notifee rejects a time that has passed since planning, and iOS would truncate a fraction of a second. */
function toTriggerTimestamp(time, now) {
  return Math.ceil(Math.max(time, now + SECOND_MS) / SECOND_MS) * SECOND_MS;
}

/** Without permission for exact alarms, Notifee sets no alarm for an exact trigger and still resolves. */
export function toAndroidTrigger({ time }, { now, allowsExactAlarms }) {
  const type = allowsExactAlarms ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return { type: TriggerType.TIMESTAMP, timestamp: toTriggerTimestamp(time, now), alarmManager: { type } };
}

export function toIosTrigger({ time, repeat }, { now }) {
  // Notifee gives iOS only the local date and time. In the hour that repeats when clocks go back, that would end a
  // wait an hour early, so such a time moves past the repeated hour.
  const repeatedMinutes = Math.max(0, getUtcOffsetMinutes(time - HOUR_MS) - getUtcOffsetMinutes(time));
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: toTriggerTimestamp(time + repeatedMinutes * MINUTE_MS, now),
    repeatFrequency: REPEAT_FREQUENCIES[repeat],
  };
}
