import { StyleSheet } from 'react-native';

import { Button, Column } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { getWaitAlertId } from 'domain/reminders/waitAlerts';
import { useOpenTab } from 'hooks/useOpenTab';
import { useRunAction } from 'hooks/useRunAction';
import { SPACING } from 'styles/theme';

/** Turns the alert for the end of the current wait on or off. Render it only while medication is waiting. */
export function WaitAlertButton({ medication }) {
  const { id, waitAlertEnabled } = medication;
  const setWaitAlertEnabled = useAppStore((state) => state.setWaitAlertEnabled);
  const isUnscheduled = useAppStore((state) => state.unscheduledSourceIds.includes(getWaitAlertId(id)));
  const runAction = useRunAction();
  const openTab = useOpenTab();

  return (
    <Column align="flex-start" style={styles.container}>
      <Button
        variant="text"
        icon={waitAlertEnabled ? 'check-circle' : 'bell'}
        label={waitAlertEnabled ? 'Alert on · Cancel' : 'Tell me then'}
        onPress={() => runAction(() => setWaitAlertEnabled(id, !waitAlertEnabled))}
      />
      {waitAlertEnabled && isUnscheduled && (
        <Button
          variant="text"
          icon="exclamation-triangle"
          color="onWarningContainer"
          label="Not scheduled · See why"
          onPress={() => openTab('Reminders')}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the part of the touch target that is outside the text.
  container: { maxWidth: '100%', marginVertical: -SPACING.md },
});
