import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

/**
 * Returns { control, handleSubmit, values, setValues } for a form whose rules depend on its values: it validates with
 * createSchema(values). After the first submit, a change to any field validates all of them again.
 */
export function useSchemaForm({ defaultValues, createSchema }) {
  const { control, handleSubmit, setValue, trigger } = useForm({
    defaultValues,
    resolver: (values, context, options) => zodResolver(createSchema(values))(values, context, options),
  });
  const values = useWatch({ control });
  const { isSubmitted } = useFormState({ control });

  useEffect(() => {
    if (isSubmitted) {
      trigger();
    }
  }, [values, isSubmitted, trigger]);

  function setValues(valuesByName) {
    Object.entries(valuesByName).forEach(([name, value]) => setValue(name, value));
  }

  return { control, handleSubmit, values, setValues };
}
