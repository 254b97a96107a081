import isEqual from 'lodash/isEqual';
import { useContext, useState } from 'react';
import { Keyboard } from 'react-native';

import { useSchemaForm } from 'components/form/useSchemaForm';
import { AppContext, useAppStore, useLocale } from 'contexts/AppContext';
import { pickChangedFields } from 'domain/formFields';
import { isMemberWithDoses } from 'domain/limitGroups/members';
import { findLimitGroup } from 'domain/limitGroups/transitions';
import {
  createInitialValues,
  createSharedLimitFormSchema,
  listRecountedMemberIds,
} from 'features/sharedLimits/sharedLimitFormValues';
import { useModal } from 'hooks/useModal';
import { selectData } from 'store/selectors';

/** The input of the shared limit form, and its save. */
export function useSharedLimitForm({ groupId, name, medicationIds }) {
  const { store } = useContext(AppContext);
  const locale = useLocale();
  const [initialData] = useState(useAppStore(selectData));
  const { medications } = initialData;
  const storedGroup = findLimitGroup(initialData, groupId);
  const [initialValues] = useState(() =>
    createInitialValues({ storedGroup, name, medicationIds, medications, locale }),
  );
  const productChangeDialog = useModal();
  const [isCommitted, setIsCommitted] = useState(false);
  const { control, handleSubmit, values, setValues } = useSchemaForm({
    defaultValues: initialValues,
    createSchema: (currentValues) => createSharedLimitFormSchema(currentValues, { storedGroup, medications, locale }),
  });
  const finishForm = () => setIsCommitted(true);

  /** Another unit for a stored total asks for its amounts again, and its own unit brings them back. */
  function changeUnit(unit) {
    setValues({ unit });
    if (storedGroup?.unit) {
      const getText = (initialText) => (unit === initialValues.unit ? initialText : '');
      const amountEntries = medications.map(({ id }) => [
        `amountsPerUnit.${id}`,
        getText(initialValues.amountsPerUnit[id]),
      ]);
      setValues({ dailyMax: getText(initialValues.dailyMax), ...Object.fromEntries(amountEntries) });
    }
  }

  async function saveGroup(fields) {
    const { data, addLimitGroup, updateLimitGroup, updateLimitGroupWithNewProducts } = store.getState();
    Keyboard.dismiss();
    if (!storedGroup) {
      await addLimitGroup(fields);
      finishForm();
      return;
    }
    const changes = pickChangedFields(fields, storedGroup);
    const recountedIds = listRecountedMemberIds(fields, storedGroup).filter((id) => isMemberWithDoses(data, id));
    const saveCorrection = () => updateLimitGroup(groupId, changes).then(finishForm);
    const saveNewProduct = () => updateLimitGroupWithNewProducts(groupId, changes, recountedIds).then(finishForm);
    if (recountedIds.length > 0) {
      const recounted = medications.filter(({ id }) => recountedIds.includes(id));
      const endsStockTracking = recounted.some(({ stock }) => stock !== null);
      productChangeDialog.open({ medications: recounted, endsStockTracking, saveCorrection, saveNewProduct });
    } else {
      await saveCorrection();
    }
  }

  return {
    control,
    values,
    medications,
    storedGroup,
    productChangeDialog,
    isDirty: !isEqual(values, initialValues),
    isFinished: isCommitted && productChangeDialog.phase === 'closed',
    changeUnit,
    submitForm: () => handleSubmit(saveGroup)(),
    finishForm,
  };
}
