// Notifee's JavaScript layer, with its validators, runs unchanged. Only its native module is a mock.

import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { AppRegistry, DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';

import { createNotifeeScheduler } from 'services/createNotifeeScheduler';
import { NOW } from 'test/builders';
import { HOUR_MS } from 'utils/time';

jest.mock('@notifee/react-native', () => {
  const reactNative = require('react-native');
  reactNative.NativeModules.NotifeeApiModule = { ANDROID_API_LEVEL: 35, addListener() {}, removeListeners() {} };
  jest.spyOn(reactNative.AppRegistry, 'registerHeadlessTask');
  return jest.requireActual('@notifee/react-native');
});

const EVENT_NAME = 'app.notifee.notification-event';
const NATIVE_METHOD_NAMES = [
  'cancelAllNotificationsWithIds',
  'cancelDisplayedNotification',
  'cancelDisplayedNotificationsWithIds',
  'cancelTriggerNotificationsWithIds',
  'createChannel',
  'createTriggerNotification',
  'displayNotification',
  'getDisplayedNotifications',
  'getInitialNotification',
  'getNotificationSettings',
  'getTriggerNotifications',
  'isChannelBlocked',
  'isChannelCreated',
  'requestPermission',
  'setNotificationCategories',
];

const nativeModule = NativeModules.NotifeeApiModule;
const action = { reminderId: 'r', medicationId: 'm', occurrenceTime: NOW + HOUR_MS };
const text = { id: 'reminder:r', title: 'Sincedose', body: 'Medication reminder' };
const data = { action: JSON.stringify(action) };
const pressEvent = {
  type: EventType.ACTION_PRESS,
  detail: { notification: { ...text, data }, pressAction: { id: 'mark-as-taken' } },
};

const scheduler = createNotifeeScheduler();
const handleAction = jest.fn();

function setSettings({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
}) {
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });
  nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });
}

/** Schedules one notification, and resolves with what the native module received. */
async function scheduleNotification(fields) {
  await scheduler.schedule({ notifications: [{ ...text, time: NOW + HOUR_MS, repeat: null, action, ...fields }] });
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

async function emitEvent(eventName, event) {
  DeviceEventEmitter.emit(eventName, event);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  for (const methodName of NATIVE_METHOD_NAMES) {
    nativeModule[methodName] = jest.fn().mockResolvedValue(null);
  }
  setSettings({});
  handleAction.mockReset();
  scheduler.onAction(handleAction);
});

it('returns "denied" and creates no trigger without permission', async () => {
  setSettings({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await scheduler.schedule({ notifications: [{ ...text, time: NOW + HOUR_MS }] })).toBe('denied');
  expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
});

it('schedules a time that passed since planning for the next second', async () => {
  const { trigger } = await scheduleNotification({ time: NOW - 5 });

  expect(trigger.timestamp).toBe(NOW + 1000);
});

it('rounds a fraction of a second up, so that a wait alert is never early', async () => {
  const { trigger } = await scheduleNotification({ time: NOW + HOUR_MS + 1 });

  expect(trigger.timestamp).toBe(NOW + HOUR_MS + 1000);
});

it('gives a notification without an action no button and no payload', async () => {
  await scheduler.displayNotification(text);

  const [notification] = nativeModule.displayNotification.mock.lastCall;
  expect(notification.data).toEqual({});
  expect(notification).not.toHaveProperty(Platform.select({ ios: 'ios.categoryId', android: 'android.actions' }));
});

it.each([
  ['getPendingNotifications', 'getTriggerNotifications'],
  ['getDisplayedNotifications', 'getDisplayedNotifications'],
])('reads the text and nameKey back with %s', async (methodName, nativeMethodName) => {
  nativeModule[nativeMethodName].mockResolvedValue([await scheduleNotification({ nameKey: 'r:m' })]);

  expect(await scheduler[methodName]()).toEqual([{ ...text, nameKey: 'r:m' }]);
});

it('does not prompt when permission is already granted', async () => {
  await scheduler.requestPermission();

  expect(nativeModule.requestPermission).not.toHaveBeenCalled();
});

it('reports "Mark as taken" in the foreground', async () => {
  await emitEvent(EVENT_NAME, pressEvent);

  expect(handleAction.mock.calls).toEqual([[{ action, pressTime: NOW }]]);
});

it('does not report a tap on the body', async () => {
  await emitEvent(EVENT_NAME, {
    type: EventType.PRESS,
    detail: { ...pressEvent.detail, pressAction: { id: 'default' } },
  });

  expect(handleAction).not.toHaveBeenCalled();
});

function defineIosTests() {
  it('sends the exact notification and trigger', async () => {
    expect(await scheduleNotification({ subtitle: 'Open the app' })).toStrictEqual({
      notification: {
        ...text,
        subtitle: 'Open the app',
        data,
        ios: {
          categoryId: 'reminder',
          sound: 'default',
          foregroundPresentationOptions: { alert: true, badge: true, banner: true, list: true, sound: true },
        },
      },
      trigger: { type: TriggerType.TIMESTAMP, timestamp: NOW + HOUR_MS, repeatFrequency: RepeatFrequency.NONE },
    });
  });

  it.each([
    ['daily', RepeatFrequency.DAILY],
    ['weekly', RepeatFrequency.WEEKLY],
  ])('uses a repeating trigger for repeat=%s', async (repeat, expectedFrequency) => {
    const { trigger } = await scheduleNotification({ repeat });

    expect(trigger.repeatFrequency).toBe(expectedFrequency);
  });

  it.each([
    ['keeps the first', '2027-11-07T01:30:00-04:00', '2027-11-07T01:30:00-04:00'],
    ['delays the second', '2027-11-07T01:30:00-05:00', '2027-11-07T02:30:00-05:00'],
  ])('%s 01:30 of the night on which clocks go back', async (_, timestamp, expectedTimestamp) => {
    const { trigger } = await scheduleNotification({ time: Date.parse(timestamp) });

    expect(trigger.timestamp).toBe(Date.parse(expectedTimestamp));
  });

  it('registers an action that unlocks the phone and opens the app', async () => {
    await scheduleNotification();

    expect(nativeModule.setNotificationCategories).toHaveBeenCalledWith([
      {
        id: 'reminder',
        actions: [{ id: 'mark-as-taken', title: 'Mark as taken', foreground: true, authenticationRequired: true }],
      },
    ]);
  });

  it.each([
    ['undetermined', AuthorizationStatus.NOT_DETERMINED],
    ['denied', AuthorizationStatus.DENIED],
    ['granted', AuthorizationStatus.AUTHORIZED],
  ])('reports the permission status %s', async (status, authorizationStatus) => {
    setSettings({ authorizationStatus });

    expect(await scheduler.getPermissionStatus()).toEqual({ status, allowsExactAlarms: true });
  });

  it('reports a press that arrives while the app is still in the background', async () => {
    await emitEvent(`${EVENT_NAME}-background`, pressEvent);

    expect(handleAction).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['mark-as-taken', 1],
    ['default', 0],
  ])('reports a launch by the press "%s" %i times', async (id, expectedCount) => {
    nativeModule.getInitialNotification.mockResolvedValue({ ...pressEvent.detail, pressAction: { id } });

    scheduler.onAction(handleAction);
    await jest.advanceTimersByTimeAsync(0);

    expect(handleAction).toHaveBeenCalledTimes(expectedCount);
  });

  it('does not report a handled press again after a reload', async () => {
    nativeModule.getInitialNotification.mockResolvedValueOnce(pressEvent.detail);
    await emitEvent(EVENT_NAME, pressEvent);

    scheduler.onAction(handleAction);
    await jest.advanceTimersByTimeAsync(0);

    expect(handleAction).toHaveBeenCalledTimes(1);
  });

  it('clears displayed notifications by id', async () => {
    await scheduler.clearDisplayedNotifications([text.id]);

    expect(nativeModule.cancelDisplayedNotificationsWithIds).toHaveBeenCalledWith([text.id]);
  });

  it('removes only the displayed notification after a press, so that its repeat continues', async () => {
    await emitEvent(EVENT_NAME, pressEvent);

    expect(nativeModule.cancelDisplayedNotification).toHaveBeenCalledWith(text.id);
  });

  it('cancels only triggers, so that a displayed reminder can still be marked as taken', async () => {
    await scheduler.cancel([text.id]);

    expect(nativeModule.cancelTriggerNotificationsWithIds).toHaveBeenCalledWith([text.id]);
  });

  it("opens the app's page in the system settings", async () => {
    await scheduler.openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
}

function defineAndroidTests() {
  const [, createHeadlessTask] = AppRegistry.registerHeadlessTask.mock.calls.find(([name]) => name === EVENT_NAME);
  const runHeadlessTask = createHeadlessTask();

  it('sends the exact notification and trigger', async () => {
    await notifee.displayNotification({ android: { channelId: 'reminders' } });
    const [{ android: notifeeDefaults }] = nativeModule.displayNotification.mock.lastCall;

    expect(await scheduleNotification()).toStrictEqual({
      notification: {
        ...text,
        data,
        android: {
          ...notifeeDefaults,
          category: 'reminder',
          smallIcon: 'notification_icon',
          color: '#2E7D32',
          showTimestamp: true,
          importance: AndroidImportance.HIGH,
          sound: 'default',
          pressAction: { id: 'default', launchActivity: 'default' },
          actions: [{ title: 'Mark as taken', pressAction: { id: 'mark-as-taken' } }],
        },
      },
      trigger: {
        type: TriggerType.TIMESTAMP,
        timestamp: NOW + HOUR_MS,
        repeatFrequency: RepeatFrequency.NONE,
        alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
      },
    });
  });

  it('uses an inexact alarm when exact alarms are denied', async () => {
    setSettings({ alarm: AndroidNotificationSetting.DISABLED });

    const { trigger } = await scheduleNotification();

    expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
  });

  it('creates a channel with sound', async () => {
    await scheduleNotification();

    expect(nativeModule.createChannel.mock.lastCall).toMatchObject([
      { id: 'reminders', name: 'Reminders and alerts', importance: AndroidImportance.HIGH, sound: 'default' },
    ]);
  });

  it('reports DENIED as undetermined until the user has been asked', async () => {
    setSettings({ authorizationStatus: AuthorizationStatus.DENIED });
    nativeModule.isChannelCreated.mockImplementation(async () => nativeModule.createChannel.mock.calls.length > 0);
    expect(await scheduler.getPermissionStatus()).toMatchObject({ status: 'undetermined' });

    await scheduler.requestPermission();

    expect(await scheduler.getPermissionStatus()).toMatchObject({ status: 'denied' });
  });

  it('reports a blocked channel as denied', async () => {
    nativeModule.isChannelBlocked.mockResolvedValue(true);

    expect(await scheduler.getPermissionStatus()).toMatchObject({ status: 'denied' });
  });

  it('keeps the headless task running until the action handler has finished', async () => {
    handleAction.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    const handleTaskEnd = jest.fn();

    runHeadlessTask(pressEvent).then(handleTaskEnd);

    await jest.advanceTimersByTimeAsync(999);
    expect(handleTaskEnd).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleTaskEnd).toHaveBeenCalled();
  });

  it('reports a delivery in the background', async () => {
    const handleDelivery = jest.fn();
    scheduler.onDelivery(handleDelivery);

    await runHeadlessTask({ type: EventType.DELIVERED, detail: { notification: text } });

    expect(handleDelivery).toHaveBeenCalledTimes(1);
  });
}

describe(`on ${Platform.OS}`, Platform.select({ ios: defineIosTests, android: defineAndroidTests }));
