import xor from 'lodash/xor';

import { useFormField } from 'components/form';
import { MedicationAvatar } from 'components/MedicationAvatar';
import { Field, ListCard, OptionRow, Section } from 'components/ui';
import { describeUsualDose } from 'domain/doseText';
import { getNameWithArchiveState } from 'domain/records';

export function MembersField({ control, medications }) {
  const { value: selectedIds, onChange, error, containerRef } = useFormField({ control, name: 'medicationIds' });
  return (
    <Section title="Counted together">
      <Field ref={containerRef} error={error}>
        <ListCard>
          {medications.map((medication) => (
            <OptionRow
              key={medication.id}
              role="checkbox"
              leading={<MedicationAvatar medication={medication} size={40} />}
              title={getNameWithArchiveState(medication)}
              subtitle={describeUsualDose(medication)}
              isSelected={selectedIds.includes(medication.id)}
              onPress={() => onChange(xor(selectedIds, [medication.id]))}
            />
          ))}
        </ListCard>
      </Field>
    </Section>
  );
}
