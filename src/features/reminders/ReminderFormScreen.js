import { useState } from 'react';

import { FormScreen } from 'components/form';
import { ConfirmDialog, ListCard, ListRow } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { getDefaultMedicationId } from 'domain/reminders/reminderForm';
import { findReminder } from 'domain/reminders/reminders';
import { MedicationSection } from 'features/reminders/components/MedicationSection';
import { NotificationSection } from 'features/reminders/components/NotificationSection';
import { ScheduleSection } from 'features/reminders/components/ScheduleSection';
import { useReminderForm } from 'features/reminders/useReminderForm';
import { useModal } from 'hooks/useModal';
import { selectActiveMedications } from 'store/selectors';

/** Its params are { reminderId, shouldEnable? } to edit a reminder, or optionally { medicationId } to add one. */
export function ReminderFormScreen({ route }) {
  const { reminderId, shouldEnable = false, medicationId } = route.params ?? {};
  const medications = useAppStore(selectActiveMedications);
  // The screen keeps the reminder that it opened with, also while it closes after a deletion.
  const [reminder] = useState(useAppStore((state) => findReminder(state.data, reminderId)));
  const initialFields = reminder
    ? { ...reminder, enabled: reminder.enabled || shouldEnable }
    : { medicationId: medicationId ?? getDefaultMedicationId(medications) };
  const form = useReminderForm({ reminder, initialFields });
  const deleteDialog = useModal();

  return (
    <>
      <FormScreen
        title={reminder ? 'Edit reminder' : 'Add reminder'}
        isDirty={form.isDirty}
        isFinished={form.isFinished && deleteDialog.phase === 'closed'}
        onSubmit={form.submitForm}
      >
        {medications.length > 0 && <MedicationSection control={form.control} medications={medications} />}
        <ScheduleSection control={form.control} values={form.values} />
        <NotificationSection control={form.control} medicationId={form.values.medicationId} />
        {reminder && (
          <ListCard>
            <ListRow
              icon="trash-alt"
              color="error"
              title="Delete reminder"
              trailing={null}
              onPress={() => deleteDialog.open()}
            />
          </ListCard>
        )}
      </FormScreen>
      <ConfirmDialog
        modal={deleteDialog}
        icon="trash-alt"
        color="error"
        title="Delete this reminder?"
        message="Its notifications will stop. The doses you logged stay in History."
        actions={[{ label: 'Delete', onPress: form.confirmDelete }]}
      />
    </>
  );
}
