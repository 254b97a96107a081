import { EmptyState, IconButton, TabScreen } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { listActiveReminders } from 'domain/reminders/reminders';
import { NotificationBanner } from 'features/reminders/components/NotificationBanner';
import { RefillAlertSection } from 'features/reminders/components/RefillAlertSection';
import { ReminderList } from 'features/reminders/components/ReminderList';
import { selectActiveMedications, selectData } from 'store/selectors';

export function RemindersScreen({ navigation }) {
  const reminders = listActiveReminders(useAppStore(selectData));
  const medications = useAppStore(selectActiveMedications);
  const hasReminders = reminders.length > 0;
  const addAction = { icon: 'plus', label: 'Add reminder', onPress: () => navigation.navigate('ReminderForm') };

  return (
    <TabScreen title="Reminders" action={hasReminders && <IconButton variant="filled" {...addAction} />}>
      <NotificationBanner />
      {hasReminders ? (
        <ReminderList reminders={reminders} />
      ) : (
        <EmptyState
          icon="bell"
          title="No reminders yet"
          message="Get a notification at a time you choose, and log the dose straight from it."
          action={addAction}
        />
      )}
      <RefillAlertSection medications={medications} />
    </TabScreen>
  );
}
