import { useRef, useState } from 'react';

import { getErrorMessage } from 'domain/errors';

/**
 * Returns { submit, isSubmitting, errorMessage } for an async task whose failure is shown beside its button.
 * submit does nothing while an earlier call is running, so a double tap runs task once.
 */
export function useSubmit(task) {
  const isRunningRef = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function submit(...taskArguments) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsSubmitting(true);
    setErrorMessage(null);
    try {
      await task(...taskArguments);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    isRunningRef.current = false;
    setIsSubmitting(false);
  }

  return { submit, isSubmitting, errorMessage };
}
