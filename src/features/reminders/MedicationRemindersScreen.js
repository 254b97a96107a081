import { Button, EmptyState, StackScreen } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { useMedicationColor } from 'contexts/ThemeContext';
import { getDisplayName } from 'domain/records';
import { NotificationBanner } from 'features/reminders/components/NotificationBanner';
import { RefillAlertSection } from 'features/reminders/components/RefillAlertSection';
import { ReminderList } from 'features/reminders/components/ReminderList';
import { selectMedication } from 'store/selectors';

export function MedicationRemindersScreen({ navigation, route }) {
  const { medicationId } = route.params ?? {};
  const medication = useAppStore((state) => selectMedication(state, medicationId));
  // The medication form, which opens above this screen, can delete the medication.
  return medication ? (
    <MedicationReminders medication={medication} navigation={navigation} />
  ) : (
    <StackScreen title="Reminders">
      <EmptyState icon="trash-alt" title="This medication was deleted" />
    </StackScreen>
  );
}

function MedicationReminders({ medication, navigation }) {
  const allReminders = useAppStore((state) => state.data.reminders);
  const reminders = allReminders.filter(({ medicationId }) => medicationId === medication.id);
  const color = useMedicationColor(medication);
  const addButton = (
    <Button
      icon="plus"
      label="Add reminder"
      color={color}
      onPress={() => navigation.navigate('ReminderForm', { medicationId: medication.id })}
    />
  );

  return (
    <StackScreen title={`Reminders for ${getDisplayName(medication)}`} footer={addButton}>
      <NotificationBanner />
      {reminders.length > 0 ? (
        <ReminderList reminders={reminders} />
      ) : (
        <EmptyState
          icon="bell"
          color={color}
          title="No reminders yet"
          message="Add one to get a notification for this medication at a time you choose."
        />
      )}
      <RefillAlertSection medications={[medication]} />
    </StackScreen>
  );
}
