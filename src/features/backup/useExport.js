import { useAppStore } from 'contexts/AppContext';
import { useRunAction } from 'hooks/useRunAction';
import { useSubmit } from 'hooks/useSubmit';

/** Returns { exportData, isExporting }. A failure shows in a toast. */
export function useExport() {
  const exportData = useAppStore((state) => state.exportData);
  const runAction = useRunAction();
  const { submit, isSubmitting } = useSubmit(() => runAction(exportData));
  return { exportData: submit, isExporting: isSubmitting };
}
