import { FormNumberField } from 'components/form';
import { formatAmount, getPluralUnit } from 'domain/units';
import { isUnitChanged } from 'features/medicationForm/medicationFormValues';

/** A number in the medication's unit. After a change of unit, its hint is the number that it held in the old one. */
export function UnitAmountField({ form, name, hint, ...props }) {
  const { control, values, storedMedication } = form;
  const previousAmount = isUnitChanged(values, storedMedication) ? storedMedication[name] : null;
  return (
    <FormNumberField
      control={control}
      name={name}
      suffix={getPluralUnit(values.unit)}
      hint={previousAmount === null ? hint : `Was ${formatAmount(previousAmount, storedMedication.unit)}`}
      {...props}
    />
  );
}
