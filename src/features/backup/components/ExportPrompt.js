import { Banner } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { shouldPromptExport } from 'domain/backup/exportPrompt';
import { useExport } from 'features/backup/useExport';
import { useRunAction } from 'hooks/useRunAction';

export function ExportPrompt() {
  const isVisible = useAppStore((state) => shouldPromptExport(state.data, state.now));
  const dismissExportPrompt = useAppStore((state) => state.dismissExportPrompt);
  const runAction = useRunAction();
  const { exportData, isExporting } = useExport();

  if (!isVisible) {
    return null;
  }
  return (
    <Banner
      tone="success"
      icon="file-export"
      title="Keep a copy of your history"
      message="Doses from over a month ago exist only on this phone."
      action={{ label: isExporting ? 'Preparing your file…' : 'Export now', onPress: exportData }}
      onDismiss={() => runAction(dismissExportPrompt)}
    />
  );
}
