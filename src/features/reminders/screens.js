import { MedicationRemindersScreen } from 'features/reminders/MedicationRemindersScreen';
import { ReminderFormScreen } from 'features/reminders/ReminderFormScreen';

export const REMINDER_SCREENS = {
  MedicationReminders: MedicationRemindersScreen,
  ReminderForm: ReminderFormScreen,
};
