import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';

import { useScrollToView } from 'components/ui';

/**
 * Connects one control to react-hook-form. Pass containerRef to its Field, and inputRef to its TextInput if it has one:
 * a failed submit scrolls to the first invalid field and focuses it.
 */
export function useFormField({ control, name }) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref: registerHandle } = field;
  const scrollToView = useScrollToView();
  const containerRef = useRef(null);
  const inputRef = useRef(null);

  useImperativeHandle(registerHandle, () => ({
    focus() {
      inputRef.current?.focus();
      if (containerRef.current) {
        scrollToView(containerRef.current);
      }
    },
  }));

  return { value, onChange, onBlur, error: fieldState.error?.message, containerRef, inputRef };
}
