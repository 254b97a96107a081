import noop from 'lodash/noop';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ControlGroup } from './ControlGroup';

const POLL_INTERVAL_MS = 1000;

/** Stands in for the system's notification tray: it delivers the fake's notifications on time and shows them. */
export function NotificationTray({ services }) {
  const { notificationScheduler: scheduler } = services;
  const displayed = useStore(scheduler.systemStore, (state) => state.displayed);

  useEffect(() => {
    const timer = setInterval(() => {
      if (scheduler.listPending()[0]?.deliveryTime <= Date.now()) {
        scheduler.deliverNotification();
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [scheduler]);

  return (
    <View style={styles.tray}>
      {displayed.map((notification) => (
        <TrayItem key={notification.id} notification={notification} scheduler={scheduler} />
      ))}
    </View>
  );
}

function TrayItem({ notification, scheduler }) {
  const { title, subtitle, body, action } = notification;
  const actions = [
    action && { label: 'Mark as taken', onPress: () => scheduler.pressAction(notification) },
    { label: 'Clear notification', onPress: () => scheduler.dismissNotification(notification) },
  ];
  return (
    <View style={styles.item}>
      <ControlGroup
        title={[title, subtitle, body].filter(Boolean).join('\n')}
        actions={actions.filter(Boolean)}
        onDone={noop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { position: 'absolute', top: 56, left: 12, right: 24, gap: 6 },
  item: { padding: 12, borderRadius: 12, backgroundColor: '#18181B' },
});
