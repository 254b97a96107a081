import { Banner } from 'components/ui';
import { useAppStore, useServices } from 'contexts/AppContext';
import { hasNotificationSetting, listNotificationSources } from 'domain/reminders/notificationSources';
import { useRunAction } from 'hooks/useRunAction';
import { selectData, selectNow } from 'store/selectors';

/** Shows the most serious reason why notifications would be missing or late, with its remedy. */
export function NotificationBanner() {
  const { notificationScheduler: scheduler } = useServices();
  const data = useAppStore(selectData);
  const now = useAppStore(selectNow);
  const { status, allowsExactAlarms = true } = useAppStore((state) => state.notificationPermission) ?? {};
  const hasUnscheduledSource = useAppStore((state) => state.unscheduledSourceIds.length > 0);
  const requestPermission = useAppStore((state) => state.requestNotificationPermission);
  const retryScheduling = useAppStore((state) => state.retryScheduling);
  const runAction = useRunAction();
  const createAction = (label, task) => ({ label, onPress: () => runAction(task) });

  if (status === 'denied' || (status === 'undetermined' && hasNotificationSetting(data))) {
    // iOS lists an app's notifications in its settings only after the app has asked.
    const action =
      status === 'denied'
        ? createAction('Open system settings', scheduler.openNotificationSettings)
        : createAction('Turn on notifications', requestPermission);
    return (
      <Banner
        icon="bell-slash"
        title="Notifications are off"
        message="Reminders and refill alerts can’t reach you."
        action={action}
      />
    );
  }
  if (hasUnscheduledSource) {
    return (
      <Banner
        title="Some notifications aren’t scheduled"
        message="Your phone didn’t accept them, so they won’t arrive."
        action={createAction('Try again', retryScheduling)}
      />
    );
  }
  if (!allowsExactAlarms && listNotificationSources(data, now).length > 0) {
    return (
      <Banner
        icon="clock"
        title="Reminders may be late"
        message="Without “Alarms & reminders” allowed, your phone can delay them by up to an hour."
        action={createAction('Allow exact timing', scheduler.openAlarmSettings)}
      />
    );
  }
  return null;
}
