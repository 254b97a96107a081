import { StyleSheet } from 'react-native';

import { Button } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { getWaitAlertId } from 'domain/reminders/waitAlerts';
import { useOpenTab } from 'hooks/useOpenTab';
import { useRunAction } from 'hooks/useRunAction';
import { SPACING } from 'styles/theme';

/** Turns the alert for the end of the current wait on or off. Render it only while medication is waiting. */
export function WaitAlertButton({ medication }) {
  const setWaitAlertEnabled = useAppStore((state) => state.setWaitAlertEnabled);
  const isUnscheduled = useAppStore((state) => state.unscheduledSourceIds.includes(getWaitAlertId(medication.id)));
  const runAction = useRunAction();
  const openTab = useOpenTab();
  const setEnabled = (isEnabled) => runAction(() => setWaitAlertEnabled(medication.id, isEnabled));

  function getButtonProps() {
    if (!medication.waitAlertEnabled) {
      return { icon: 'bell', label: 'Tell me then', onPress: () => setEnabled(true) };
    }
    if (isUnscheduled) {
      return {
        icon: 'exclamation-triangle',
        color: 'onWarningContainer',
        label: 'Alert not set · See why',
        onPress: () => openTab('Reminders'),
      };
    }
    return { icon: 'bell', label: 'Alert on · Cancel', onPress: () => setEnabled(false) };
  }

  return <Button variant="text" style={styles.button} {...getButtonProps()} />;
}

const styles = StyleSheet.create({
  // The negative margins cancel the part of the touch target that is outside the text.
  button: { marginVertical: -SPACING.md, paddingVertical: SPACING.md },
});
