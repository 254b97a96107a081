import { EXPORT_MIME_TYPE, getExportFileName, serializeExport } from 'domain/backup/exportFile';
import { createFailureHandler, FREE_SPACE_HINT } from 'store/backup/createFailureHandler';
import { toTimestamp } from 'utils/time';

export function createExportActions({ services, log, getState }, repository) {
  const handleFailure = createFailureHandler(
    () => log.error('Sharing an export failed'),
    `Couldn’t share the file. ${FREE_SPACE_HINT}`,
  );

  function shareExport(chunks, time) {
    return services.files.shareText({ fileName: getExportFileName(time), mimeType: EXPORT_MIME_TYPE, chunks });
  }

  async function exportData() {
    const now = Date.now();
    await shareExport(serializeExport(getState().data, now), now).catch(handleFailure);
    await getState().updatePreferences({ lastExportAt: toTimestamp(now) });
  }

  async function shareBackup(backup) {
    const text = await repository.enqueueTask(() => repository.readBackup(backup.id)).catch(handleFailure);
    await shareExport([text], Date.parse(backup.createdAt)).catch(handleFailure);
  }

  return {
    exportData,
    shareBackup,
    dismissExportPrompt: () => getState().updatePreferences({ exportPromptDismissedAt: toTimestamp(Date.now()) }),
  };
}
