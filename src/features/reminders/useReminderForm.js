import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { useAppStore, useLocale } from 'contexts/AppContext';
import { pickChangedFields } from 'domain/formFields';
import { createReminderFormSchema, createReminderFormValues } from 'domain/reminders/reminderForm';
import { selectNow } from 'store/selectors';

/** Validates against the moment of the call, since the time of a one-time reminder can pass while the form is open. */
function resolveValues(values, context, options) {
  const schema = createReminderFormSchema(values, { now: Date.now(), locale: context.locale });
  return zodResolver(schema)(values, context, options);
}

/** reminder is null for a new one. initialFields are the fields that the form opens with. */
export function useReminderForm({ reminder, initialFields }) {
  const addReminder = useAppStore((state) => state.addReminder);
  const updateReminder = useAppStore((state) => state.updateReminder);
  const deleteReminder = useAppStore((state) => state.deleteReminder);
  const [isFinished, setIsFinished] = useState(false);
  const { control, handleSubmit, clearErrors } = useForm({
    defaultValues: createReminderFormValues(initialFields, useAppStore(selectNow)),
    context: { locale: useLocale() },
    resolver: resolveValues,
  });
  const { isDirty } = useFormState({ control });
  const [kind, date] = useWatch({ control, name: ['kind', 'date'] });
  const reminderId = reminder?.id;

  // A time or a date that has passed can be corrected in another field, which does not revalidate it.
  useEffect(() => {
    clearErrors(['time', 'date']);
  }, [kind, date, clearErrors]);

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

  return { control, isDirty, isFinished, submitForm: handleSubmit(saveFields), confirmDelete };
}
