import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { MedicationAvatar } from 'components/MedicationAvatar';
import { AdaptiveCell, AdaptiveRow, Card, Icon, IconTile, Row, Switch, Text, Touchable } from 'components/ui';
import { useAppStore, useLocale } from 'contexts/AppContext';
import { useStyles } from 'contexts/ThemeContext';
import { AVATAR_SIZE, createStyles } from 'features/reminders/components/ReminderCard.style';
import { describeReminderCard } from 'features/reminders/describeReminderCard';
import { useRunAction } from 'hooks/useRunAction';
import { selectMedication, selectNow } from 'store/selectors';

export function ReminderCard({ reminder }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const runAction = useRunAction();
  const updateReminder = useAppStore((state) => state.updateReminder);
  const medication = useAppStore((state) => selectMedication(state, reminder.medicationId));
  const card = describeReminderCard(reminder, medication, {
    isUnscheduled: useAppStore((state) => state.unscheduledSourceIds.includes(reminder.id)),
    now: useAppStore(selectNow),
    locale: useLocale(),
  });

  function setEnabled(enabled) {
    if (card.hasNextOccurrence) {
      runAction(() => updateReminder(reminder.id, { enabled }));
    } else {
      navigation.navigate('ReminderForm', { reminderId: reminder.id, shouldEnable: true });
    }
  }

  // The switch is a sibling of the summary, because a screen reader cannot reach a control inside a button.
  return (
    <Card gap="none" style={styles.card}>
      <Touchable
        aria-label={card.spokenSummary}
        style={styles.summary}
        onPress={() => navigation.navigate('ReminderForm', { reminderId: reminder.id })}
      >
        <AdaptiveRow>
          {medication ? (
            <MedicationAvatar medication={medication} size={AVATAR_SIZE} />
          ) : (
            <IconTile isRound icon="bell" color="onSurfaceVariant" size={AVATAR_SIZE} />
          )}
          <AdaptiveCell>
            <Text variant="figure" color={card.isOn ? 'onSurface' : 'onSurfaceVariant'}>
              {card.clockTime}
            </Text>
            <Text variant="secondary" weight="semibold" color={card.isOn ? 'onSurface' : 'onSurfaceVariant'}>
              {card.summary}
            </Text>
            <Row wraps style={styles.details}>
              {card.status.isWarning ? (
                <Detail icon="exclamation-triangle" color="onWarningContainer" label={card.status.label} />
              ) : (
                <Detail label={card.status.label} />
              )}
              {card.isNameHidden && <Detail icon="eye-slash" label="Name hidden" />}
            </Row>
          </AdaptiveCell>
        </AdaptiveRow>
      </Touchable>
      <View style={styles.switch}>
        <Switch label={card.switchLabel} isOn={card.isOn} onChange={setEnabled} />
      </View>
    </Card>
  );
}

function Detail({ icon, color = 'onSurfaceVariant', label }) {
  const styles = useStyles(createStyles);
  return (
    <Row style={styles.detail}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="secondary" color={color}>
        {label}
      </Text>
    </Row>
  );
}
