import { useToast } from 'contexts/ToastContext';
import { getErrorMessage } from 'domain/errors';

async function runWithErrorToast(task, errorTitle, showToast) {
  try {
    await task();
  } catch (error) {
    showToast({
      tone: 'error',
      title: errorTitle,
      message: getErrorMessage(error),
      action: { label: 'Retry', onPress: () => runWithErrorToast(task, errorTitle, showToast) },
    });
  }
}

/** Returns runAction(task, errorTitle?), which shows the failure of an async task in a toast. Forms use useSubmit. */
export function useRunAction() {
  const showToast = useToast();
  return (task, errorTitle = 'That didn’t work') => runWithErrorToast(task, errorTitle, showToast);
}
