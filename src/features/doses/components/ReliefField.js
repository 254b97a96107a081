import { useFormField } from 'components/form';
import { Caption, ChipGroup, Column } from 'components/ui';
import { RELIEF_LABELS } from 'domain/doseText';

const RELIEF_OPTIONS = Object.entries(RELIEF_LABELS).map(([value, label]) => ({ value, label }));

export function ReliefField({ control, color }) {
  const { value, onChange } = useFormField({ control, name: 'reliefRating' });
  return (
    <Column gap="sm">
      <Caption>Did it help?</Caption>
      <ChipGroup
        label="Did it help?"
        color={color}
        options={RELIEF_OPTIONS}
        value={value}
        onChange={(reliefRating) => onChange(reliefRating === value ? null : reliefRating)}
      />
    </Column>
  );
}
