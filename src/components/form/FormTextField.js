import { useFormField } from 'components/form/useFormField';
import { TextField } from 'components/ui';

export function FormTextField({ control, name, ...props }) {
  const { value, onChange, onBlur, error, containerRef, inputRef } = useFormField({ control, name });
  return (
    <TextField
      ref={inputRef}
      containerRef={containerRef}
      value={value}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}

/** Its form value is text. Parse it with createNumberFieldSchema, and fill it with formatNumberInput. */
export function FormNumberField(props) {
  return <FormTextField inputMode="decimal" enterKeyHint="done" {...props} />;
}
