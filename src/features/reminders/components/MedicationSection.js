import { useFormField } from 'components/form';
import { Card, ChipGroup, Field, Section } from 'components/ui';
import { useTheme } from 'contexts/ThemeContext';
import { getDisplayName } from 'domain/records';
import { getMedicationColor } from 'styles/theme';

export function MedicationSection({ control, medications }) {
  const theme = useTheme();
  const { value, onChange, error, containerRef } = useFormField({ control, name: 'medicationId' });
  const medicationOptions = medications.map((medication) => ({
    value: medication.id,
    label: getDisplayName(medication),
    color: getMedicationColor(theme, medication),
    hasDot: true,
  }));
  const hint = value === null && 'Without a medication there is no “Mark as taken”.';

  return (
    <Section title="Medication">
      <Card>
        <Field ref={containerRef} error={error} hint={hint}>
          <ChipGroup
            layout="wrap"
            label="Medication"
            options={[...medicationOptions, { value: null, label: 'None' }]}
            value={value}
            onChange={onChange}
          />
        </Field>
      </Card>
    </Section>
  );
}
