import { useFormField } from 'components/form';
import { Caption, ChipGroup, Column, TextField } from 'components/ui';
import { listRecentIndications } from 'domain/indications';

export function IndicationField({ control, data, medicationId, color }) {
  const { value, onChange, error, containerRef, inputRef } = useFormField({ control, name: 'indication' });
  const options = listRecentIndications(data, medicationId).map((label) => ({ value: label, label }));

  return (
    <Column gap="sm">
      <Caption>Reason and note (optional)</Caption>
      {options.length > 0 && (
        <ChipGroup
          layout="scroll"
          label="Earlier reasons"
          color={color}
          options={options}
          value={value}
          onChange={(indication) => onChange(indication === value ? '' : indication)}
        />
      )}
      <TextField
        ref={inputRef}
        containerRef={containerRef}
        label="Reason"
        isLabelHidden
        icon="tag"
        placeholder="Reason"
        value={value}
        error={error}
        onChangeText={onChange}
      />
    </Column>
  );
}
