export { FormScreen } from './FormScreen';
export { FormNumberField, FormTextField } from './FormTextField';
export { useFormField } from './useFormField';
