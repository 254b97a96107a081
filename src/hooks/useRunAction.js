import { useToast } from 'contexts/ToastContext';
import { getErrorMessage } from 'domain/errors';

async function runWithErrorToast(task, showToast) {
  try {
    await task();
  } catch (error) {
    showToast({
      tone: 'error',
      title: 'That didn’t work',
      message: getErrorMessage(error),
      action: { label: 'Retry', onPress: () => runWithErrorToast(task, showToast) },
    });
  }
}

/** Returns runAction(task), which runs an async task and shows its failure in a toast. In a form, use useSubmit. */
export function useRunAction() {
  const showToast = useToast();
  return (task) => runWithErrorToast(task, showToast);
}
