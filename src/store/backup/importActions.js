import { createAppData, toCollections } from 'domain/appData';
import { assertImportSize, parseImportFile } from 'domain/backup/importFile';
import { applyImport, previewImport } from 'domain/backup/importPlan';
import { assertIntegrity } from 'domain/backup/validation';
import { UserFacingError } from 'domain/errors';
import { createFailureHandler, FREE_SPACE_HINT } from 'store/backup/createFailureHandler';
import { createTimeSlicer } from 'utils/timeSlicing';

const STALE_PREVIEW_MESSAGE =
  'A dose was logged after this preview was made, so nothing was changed. Go back and start again.';

/** Resolves with data after the import. The preview's result holds only if data has not changed since it was made. */
async function createImportedData(data, { file, localData, previews }, mode) {
  const yieldThread = createTimeSlicer();
  const collections = data === localData ? previews[mode].collections : applyImport(toCollections(data), file, mode);
  await yieldThread();
  assertIntegrity(collections);
  await yieldThread();
  return createAppData(collections);
}

export function createImportActions({ services, log, getState, enqueueAction, commitData }, repository, recovery) {
  const handleReadFailure = createFailureHandler(
    () => log.error('Reading an import failed'),
    'The file couldn’t be read. Try again.',
  );
  const handleBackupFailure = createFailureHandler(
    () => log.error('Safety backup failed'),
    `Couldn’t back up your current data first, so nothing was changed. ${FREE_SPACE_HINT}`,
  );
  const isRecovering = () => getState().loadStatus === 'recovery';

  async function readFile({ pickedFile, backupId }, onProgress) {
    assertImportSize(pickedFile?.sizeBytes ?? 0);
    const pendingText = pickedFile
      ? services.files.readPickedFile(pickedFile.uri)
      : repository.enqueueTask(() => repository.readBackup(backupId));
    return parseImportFile(await pendingText.catch(handleReadFailure), onProgress);
  }

  /**
   * Validates source, which is { pickedFile } or { backupId }, and changes nothing. It calls onProgress(fraction).
   * Resolves with the argument of commitImport. During a recovery, its localData is whatever is still readable.
   */
  async function prepareImport(source, onProgress) {
    const reportProgress = createTimeSlicer(onProgress);
    const file = await readFile(source, reportProgress).catch((error) => {
      log.warn('Import refused');
      throw error;
    });
    const salvage = await enqueueAction(() => (isRecovering() ? recovery.readSalvage() : null));
    const localData = salvage?.data ?? getState().data;
    const previews = {};
    for (const mode of ['merge', 'replace']) {
      await reportProgress(1);
      previews[mode] = previewImport(toCollections(localData), file, mode);
    }
    return { source, file, localData, salvage, previews };
  }

  async function importIntoCurrentData(preparedImport, mode) {
    const { source, localData } = preparedImport;
    const { data } = getState();
    // Replace may remove only the doses that the user saw in the preview.
    if (mode === 'replace' && data.doseEvents !== localData.doseEvents) {
      throw new UserFacingError(STALE_PREVIEW_MESSAGE);
    }
    await repository
      .enqueueTask(() => repository.saveBackup('safety', data, source.backupId))
      .catch(handleBackupFailure);
    await commitData(await createImportedData(data, preparedImport, mode), 'replace');
  }

  /** Backs up the current data, then commits preparedImport once. mode is 'merge' or 'replace'. */
  function commitImport(preparedImport, mode) {
    const { file, salvage } = preparedImport;
    return enqueueAction(async () => {
      if (isRecovering()) {
        await recovery.endRecovery(salvage, await createImportedData(salvage.data, preparedImport, mode));
      } else {
        await importIntoCurrentData(preparedImport, mode);
      }
      log.info('Import committed', { doseCount: file.collections.doseEvents.length });
    });
  }

  return {
    pickImportFile: () => services.files.pickFile().catch(handleReadFailure),
    prepareImport,
    commitImport,
  };
}
