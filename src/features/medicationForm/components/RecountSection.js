import { FormNumberField } from 'components/form';
import { Card, Section } from 'components/ui';
import { findGroupMember } from 'domain/limitGroups/members';
import { formatAmount, getPluralUnit } from 'domain/units';
import { listGroupsToRecount } from 'features/medicationForm/medicationFormValues';

function describePreviousAmount(group, storedMedication) {
  const { amountPerUnit } = findGroupMember(group, storedMedication.id);
  return amountPerUnit ? `Was ${formatAmount(amountPerUnit, group.unit)} per ${storedMedication.unit}` : undefined;
}

/** Asks again for each amount per unit after a change of unit, strength or product. */
export function RecountSection({ form }) {
  const { control, values, storedMedication } = form;
  const groups = listGroupsToRecount(values, storedMedication, form.groups);

  if (groups.length === 0) {
    return null;
  }
  return (
    <Section title="Shared totals" footnote={`Enter again how much one ${values.unit} adds to each shared total.`}>
      <Card>
        {groups.map((group) => (
          <FormNumberField
            key={group.id}
            control={control}
            name={`amountsPerUnit.${group.id}`}
            value={values.amountsPerUnit[group.id] ?? ''}
            label={group.name}
            suffix={`${getPluralUnit(group.unit)} per ${values.unit}`}
            hint={describePreviousAmount(group, storedMedication)}
          />
        ))}
      </Card>
    </Section>
  );
}
