import { FormNumberField } from 'components/form';
import { FieldRow } from 'components/form/FieldRow';

/** The limits by dose count and by days of use, which a medication and a shared limit both have. */
export function CountLimitFields({ control }) {
  return (
    <FieldRow>
      <FormNumberField
        control={control}
        name="maxDosesPer24Hours"
        label="Doses per 24 hours"
        suffix="doses"
        inputMode="numeric"
      />
      <FormNumberField
        control={control}
        name="maxDaysPer30Days"
        label="Days per 30 days"
        suffix="days"
        inputMode="numeric"
      />
    </FieldRow>
  );
}
