import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import { useEffect, useEffectEvent, useState } from 'react';

import { useSchemaForm } from 'components/form/useSchemaForm';
import { useAppStore, useLocale } from 'contexts/AppContext';
import { getNextColorHex } from 'domain/appearance';
import { listMedicationGroups } from 'domain/limitGroups/members';
import { findMedication } from 'domain/records';
import { createMedicationFormSchema } from 'features/medicationForm/medicationFormSchema';
import {
  createNewMedicationFields,
  getUnitFieldValues,
  toFormValues,
} from 'features/medicationForm/medicationFormValues';
import { selectData } from 'store/selectors';

/** The input of the medication form. productFields are the fields of the product that drug search last returned. */
export function useMedicationForm({ medicationId, productFields }) {
  const data = useAppStore(selectData);
  const locale = useLocale();
  const [storedMedication] = useState(() => findMedication(data, medicationId));
  const [initialValues] = useState(() =>
    toFormValues(
      storedMedication ?? createNewMedicationFields(productFields, getNextColorHex(data.medications)),
      locale,
    ),
  );
  const groups = listMedicationGroups(data, medicationId);
  const { control, handleSubmit, values, setValues } = useSchemaForm({
    defaultValues: initialValues,
    createSchema: (currentValues) => createMedicationFormSchema(currentValues, { storedMedication, groups, locale }),
  });

  const fillInProduct = useEffectEvent((fields) => setValues(mapValues(fields, (text) => text ?? '')));
  useEffect(() => {
    fillInProduct(productFields);
  }, [productFields]);

  /** The concept id holds only while the name is that of the picked or stored product. */
  function changeClinicalName(clinicalName) {
    const product = [productFields, storedMedication].find((fields) => fields?.clinicalName === clinicalName.trim());
    setValues({ clinicalName, conceptId: product?.conceptId ?? '' });
  }

  function changeUnit(unit) {
    setValues({
      unit,
      ...(storedMedication && getUnitFieldValues(unit, initialValues)),
      ...Object.fromEntries(groups.map((group) => [`amountsPerUnit.${group.id}`, ''])),
    });
  }

  return {
    control,
    handleSubmit,
    values,
    setValues,
    storedMedication,
    groups,
    // An amount per unit is asked for only after a change to another field.
    isDirty: !isEqual({ ...values, amountsPerUnit: {} }, initialValues),
    changeClinicalName,
    changeUnit,
  };
}
