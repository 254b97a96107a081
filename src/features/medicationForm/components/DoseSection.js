import { FieldRow } from 'components/form/FieldRow';
import { Banner, Card, Section } from 'components/ui';
import { UnitField } from 'components/UnitField';
import { classifyDosageForm } from 'domain/drugs/dosageForms';
import { getPluralUnit } from 'domain/units';
import { UnitAmountField } from 'features/medicationForm/components/UnitAmountField';
import { isUnitChanged } from 'features/medicationForm/medicationFormValues';

export function DoseSection({ form }) {
  const { values, storedMedication } = form;
  return (
    <Section title="Usual dose">
      <Card>
        <FieldRow>
          <UnitAmountField form={form} name="defaultAmount" label="Amount" suffix={null} />
          <UnitField
            unit={values.unit}
            likelyUnits={classifyDosageForm(values.form).units}
            onChange={form.changeUnit}
          />
        </FieldRow>
      </Card>
      {isUnitChanged(values, storedMedication) && (
        <Banner
          icon="exchange-alt"
          title={`Enter your amounts again in ${getPluralUnit(values.unit)}`}
          message={`Past doses stay in ${getPluralUnit(storedMedication.unit)}, so they won’t count towards a daily maximum.`}
        />
      )}
    </Section>
  );
}
