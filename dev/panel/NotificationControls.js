import { useStore } from 'zustand';

import { formatTimeWithDay } from 'utils/timeFormat';

import { ControlGroup } from './ControlGroup';

const MAX_LISTED_COUNT = 6;

export function NotificationControls({ services, store, onDone }) {
  const { notificationScheduler: scheduler, device } = services;
  const pending = useStore(scheduler.systemStore, (state) => state.pending);
  const locale = useStore(device.settingsStore, (settings) => settings.locale);
  const now = useStore(store, (state) => state.now);

  /** The app reads a system setting when it returns to the foreground. */
  function createSettingAction(label, { status = 'granted', allowsExactAlarms = true, shouldFail = false }) {
    function onPress() {
      scheduler.setPermission({ status, allowsExactAlarms });
      scheduler.failWhen((methodName) => shouldFail && methodName === 'schedule');
      store.getState().handleForeground();
    }
    return { label, onPress };
  }

  const settingActions = [
    createSettingAction('Allowed', {}),
    createSettingAction('Denied', { status: 'denied' }),
    createSettingAction('Never asked', { status: 'undetermined' }),
    createSettingAction('No exact alarms', { allowsExactAlarms: false }),
    createSettingAction('Scheduling fails', { shouldFail: true }),
  ];
  const deliveryActions = pending.slice(0, MAX_LISTED_COUNT).map((notification, index) => ({
    label: `${index + 1}. ${notification.title}, ${formatTimeWithDay(notification.deliveryTime, now, locale)}`,
    onPress: () => scheduler.deliverNotification(notification),
  }));

  return (
    <>
      <ControlGroup title="Notifications" actions={settingActions} onDone={onDone} />
      <ControlGroup title={`Fire now (${pending.length} pending)`} actions={deliveryActions} onDone={onDone} />
    </>
  );
}
