import { zodResolver } from '@hookform/resolvers/zod';
import { useContext, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useSheetDiscardGuard } from 'components/ui';
import { AppContext, useAppStore, useLocale } from 'contexts/AppContext';
import { checkDose } from 'domain/limits/checkDose';
import { createDoseFormSchema, createInitialValues, toDoseFields } from 'features/doses/doseFormValues';
import { useSubmit } from 'hooks/useSubmit';
import { selectDataWithPendingDoses, selectNow } from 'store/selectors';

const CHECKED_FIELDS = ['amount', 'unit', 'takenAt'];

function listViolations(data, dose, storedDose, now) {
  const needsCheck = !storedDose || CHECKED_FIELDS.some((field) => dose[field] !== storedDose[field]);
  return needsCheck ? checkDose(data, dose, now) : [];
}

/** The state of the Log sheet and the dose editor. storedDose is absent for a new dose. */
export function useDoseForm({ medication, storedDose, prefill, onSave }) {
  const { services, store } = useContext(AppContext);
  const currentData = useAppStore(selectDataWithPendingDoses);
  const now = useAppStore(selectNow);
  const locale = useLocale();
  const [warning, setWarning] = useState(null);
  // From Save until the sheet has closed, it shows the data from before the save. Otherwise it would count the dose twice.
  const [dataBeforeSave, setDataBeforeSave] = useState(null);

  const schema = createDoseFormSchema(storedDose, locale);
  const defaultValues = createInitialValues({ medication, storedDose, prefill, locale });
  const { control, handleSubmit, setValue } = useForm({ defaultValues, resolver: zodResolver(schema) });
  const { amount: amountText, unit, when, indication, note } = useWatch({ control });
  const { data: amount } = schema.shape.amount.safeParse(amountText);
  useSheetDiscardGuard(note !== defaultValues.note || indication !== defaultValues.indication);

  async function saveOrWarn(values) {
    store.getState().refreshNow();
    const state = store.getState();
    const data = selectDataWithPendingDoses(state);
    const dose = toDoseFields(values, { medication, storedDose, now: state.now });
    const violations = listViolations(data, dose, storedDose, state.now);
    if (!warning && violations.length > 0) {
      services.haptics.playFeedback('warning');
      setWarning({ dose, violations });
      return;
    }
    // An error message needs the room that the keyboard takes.
    Keyboard.dismiss();
    setDataBeforeSave(data);
    await onSave(dose, { wasWarned: warning !== null });
  }

  const { submit, isSubmitting, errorMessage } = useSubmit(() => handleSubmit(saveOrWarn)());

  return {
    control,
    unit,
    setUnit: (nextUnit) => setValue('unit', nextUnit),
    data: dataBeforeSave && !errorMessage ? dataBeforeSave : currentData,
    now,
    /** The dose that Save would store, or null while the amount is invalid. */
    previewDose: amount ? toDoseFields({ amount, unit, when }, { medication, storedDose, now }) : null,
    /** { dose, violations } while the form asks "Log anyway?". submit then saves. */
    warning,
    cancelWarning: () => setWarning(null),
    submit,
    isSubmitting,
    errorMessage,
  };
}
