import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useSchemaForm } from 'components/form/useSchemaForm';
import { useAppStore, useLocale } from 'contexts/AppContext';
import { pickChangedFields } from 'domain/formFields';
import { createReminderFormSchema, createReminderFormValues } from 'domain/reminders/reminderForm';
import { selectNow } from 'store/selectors';

/** reminder is null for a new one. initialFields are the fields that the form opens with. */
export function useReminderForm({ reminder, initialFields }) {
  const addReminder = useAppStore((state) => state.addReminder);
  const updateReminder = useAppStore((state) => state.updateReminder);
  const deleteReminder = useAppStore((state) => state.deleteReminder);
  const now = useAppStore(selectNow);
  const locale = useLocale();
  const [isFinished, setIsFinished] = useState(false);
  const { control, handleSubmit, values } = useSchemaForm({
    defaultValues: createReminderFormValues(initialFields, now),
    createSchema: (currentValues) => createReminderFormSchema(currentValues, { now, locale }),
  });
  const { isDirty } = useFormState({ control });
  const reminderId = reminder?.id;

  async function saveFields(fields) {
    if (reminder) {
      await updateReminder(reminderId, pickChangedFields(fields, reminder));
    } else {
      await addReminder(fields);
    }
    setIsFinished(true);
  }

  async function confirmDelete() {
    await deleteReminder(reminderId);
    setIsFinished(true);
  }

  return { control, values, isDirty, isFinished, submitForm: handleSubmit(saveFields), confirmDelete };
}
