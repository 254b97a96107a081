import { useState } from 'react';

import { useFormField } from 'components/form';
import { Caption, ChipGroup, Column, TextField } from 'components/ui';
import { listRecentIndications } from 'domain/indications';

const OTHER_OPTION = { value: null, label: 'Other…' };

/** The earlier reasons as chips, and a text field for any other. */
export function IndicationField({ control, data, medicationId, color }) {
  const { value, onChange, error, containerRef, inputRef } = useFormField({ control, name: 'indication' });
  const indications = listRecentIndications(data, medicationId);
  const [isTyping, setIsTyping] = useState(indications.length === 0 || (value !== '' && !indications.includes(value)));

  function selectOption(indication) {
    setIsTyping(indication === OTHER_OPTION.value);
    if (indication !== OTHER_OPTION.value) {
      onChange(indication === value && !isTyping ? '' : indication);
    } else if (!isTyping) {
      onChange('');
    }
  }

  return (
    <Column gap="sm">
      <Caption>Reason and note (optional)</Caption>
      {indications.length > 0 && (
        <ChipGroup
          layout="scroll"
          label="Earlier reasons"
          color={color}
          options={[...indications.map((label) => ({ value: label, label })), OTHER_OPTION]}
          value={isTyping ? OTHER_OPTION.value : value}
          onChange={selectOption}
        />
      )}
      {isTyping && (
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
      )}
    </Column>
  );
}
