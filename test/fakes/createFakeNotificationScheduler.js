import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import { createStore } from 'zustand/vanilla';

const MAX_PENDING_COUNTS = { ios: 64, android: 500 };

/** An iOS repeat matches the local clock time, and if weekly the weekday, of its timestamp. It ignores the date. */
function findNextRepeatTime({ time, repeat }, afterTime) {
  const pattern = new Date(time);
  const start = new Date(afterTime);
  for (let date = start.getDate(); ; date += 1) {
    const match = new Date(start.getFullYear(), start.getMonth(), date, pattern.getHours(), pattern.getMinutes());
    if (match > afterTime && (repeat === 'daily' || match.getDay() === pattern.getDay())) {
      return match.getTime();
    }
  }
}

const omitIds = (notifications, ids) => notifications.filter(({ id }) => !ids.includes(id));
const pickListedFields = ({ id, title, body, nameKey }) => ({ id, title, body, nameKey });

/**
 * Creates an in-memory notification system with the limits of platform, 'ios' or 'android'.
 * systemStore holds { pending, displayed, permission }. pending is sorted by each notification's deliveryTime.
 */
export function createFakeNotificationScheduler({ platform = 'ios', status = 'granted' } = {}) {
  const systemStore = createStore(() => ({
    pending: [],
    displayed: [],
    permission: { status, allowsExactAlarms: true },
  }));
  const { getState, setState } = systemStore;
  const capabilities = { supportsRepeats: platform === 'ios', runsOnDelivery: platform === 'android' };
  const isGranted = () => getState().permission.status === 'granted';
  let handleAction = noop;
  let handleDelivery = noop;
  let promptResult = 'granted';
  let shouldFail = () => false;

  /** Wraps a method so that it is async and rejects on an injected failure. */
  function createMethod(methodName, run) {
    return async (argument) => {
      if (shouldFail(methodName, argument)) {
        throw new Error(`Injected failure: methodName=${methodName}, argument=${JSON.stringify(argument)}`);
      }
      return run(argument);
    };
  }

  function addPending(notification) {
    if (notification.repeat && !capabilities.supportsRepeats) {
      throw new Error(`repeat=${notification.repeat} would shift at a clock change on platform=${platform}`);
    }
    const deliveryTime = notification.repeat ? findNextRepeatTime(notification, Date.now()) : notification.time;
    const pending = [...omitIds(getState().pending, [notification.id]), { ...notification, deliveryTime }];
    setState({ pending: sortBy(pending, 'deliveryTime').slice(0, MAX_PENDING_COUNTS[platform]) });
  }

  function showNotification(notification) {
    if (isGranted()) {
      scheduler.history.push({ ...notification, deliveryTime: Date.now() });
      setState({ displayed: [...omitIds(getState().displayed, [notification.id]), notification] });
    }
  }

  const scheduler = {
    capabilities,
    getPermissionStatus: createMethod('getPermissionStatus', () => getState().permission),
    requestPermission: createMethod('requestPermission', () => {
      if (getState().permission.status === 'undetermined') {
        scheduler.promptCount += 1;
        scheduler.setPermission({ status: promptResult });
      }
    }),
    schedule: createMethod('schedule', ({ notifications }) => {
      if (!isGranted()) {
        return 'denied';
      }
      notifications.forEach(addPending);
      return 'scheduled';
    }),
    cancel: createMethod('cancel', (ids) => setState({ pending: omitIds(getState().pending, ids) })),
    getPendingIds: createMethod('getPendingIds', () => getState().pending.map(({ id }) => id)),
    getPendingNotifications: createMethod('getPendingNotifications', () => getState().pending.map(pickListedFields)),
    displayNotification: createMethod('displayNotification', showNotification),
    getDisplayedNotifications: createMethod('getDisplayedNotifications', () =>
      getState().displayed.map(pickListedFields),
    ),
    clearDisplayedNotifications: createMethod('clearDisplayedNotifications', (ids) =>
      setState({ displayed: ids ? omitIds(getState().displayed, ids) : [] }),
    ),
    openNotificationSettings: async () => scheduler.openedSettings.push('notifications'),
    openAlarmSettings: async () => scheduler.openedSettings.push('alarms'),
    onAction(handler) {
      handleAction = handler;
    },
    onDelivery(handler) {
      handleDelivery = handler;
    },

    systemStore,
    /** Every notification shown so far, oldest first. */
    history: [],
    openedSettings: [],
    promptCount: 0,
    listPending: () => getState().pending,
    listDisplayed: () => getState().displayed,
    /** changes holds status or allowsExactAlarms. */
    setPermission: (changes) => setState({ permission: { ...getState().permission, ...changes } }),
    setPromptResult(nextStatus) {
      promptResult = nextStatus;
    },
    /** Fails each call for which predicate(methodName, argument) is true. */
    failWhen(predicate) {
      shouldFail = predicate;
    },
    stopFailing: () => scheduler.failWhen(() => false),
    /** An Android force stop removes the alarms, while their notifications stay listed as pending. */
    removeAlarms: () => setState({ pending: getState().pending.map((item) => ({ ...item, deliveryTime: Infinity })) }),
    /** Shows a pending notification now, by default the soonest, and resolves with it. */
    async deliverNotification(notification = getState().pending[0]) {
      setState({ pending: omitIds(getState().pending, [notification.id]) });
      if (notification.repeat) {
        addPending(notification);
      }
      showNotification(notification);
      if (capabilities.runsOnDelivery) {
        await handleDelivery();
      }
      return notification;
    },
    dismissNotification: ({ id }) => setState({ displayed: omitIds(getState().displayed, [id]) }),
    /** Presses "Mark as taken" on notification, and resolves when the app's handler has. */
    async pressAction(notification) {
      if (!notification.action) {
        throw new Error(`Notification id=${notification.id} has no action`);
      }
      scheduler.dismissNotification(notification);
      await handleAction({ action: notification.action, pressTime: Date.now() });
    },
  };
  return scheduler;
}
