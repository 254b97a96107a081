import { createAppData } from 'domain/appData';
import { hasDailyBackup } from 'domain/backup/backupFiles';
import { UserFacingError } from 'domain/errors';
import { createBackupRepository } from 'store/backup/createBackupRepository';
import { createFailureHandler } from 'store/backup/createFailureHandler';
import { createRecovery } from 'store/backup/createRecovery';
import { createExportActions } from 'store/backup/exportActions';
import { createImportActions } from 'store/backup/importActions';
import { createCleanupEffect } from 'store/effects/createCleanupEffect';
import { EMPTY_APP_DATA } from 'store/persistence/createPersistence';
import { getLocalDay } from 'utils/time';

export function createBackupSlice(context) {
  const { services, persistence, log, getState, addEffect, enqueueAction, readStoredData, commitData } = context;
  const repository = createBackupRepository(context);
  const recovery = createRecovery(context, repository);
  const handleDeleteFailure = createFailureHandler(
    () => log.error('Deleting a backup failed'),
    'Couldn’t delete the backup. Try again.',
  );
  const handleEraseFailure = createFailureHandler(
    () => log.error('Erase failed'),
    'Couldn’t erase everything. Try again.',
  );
  const handleListFailure = createFailureHandler(
    () => log.error('Listing backups failed'),
    'Your backups couldn’t be listed.',
  );
  /** The data that the latest daily backup is known to hold, so that it is not serialised again on each foreground. */
  let backedUpData = null;

  addEffect(createCleanupEffect(context, repository));

  async function saveDailyBackup() {
    const { data, loadStatus } = getState();
    if (loadStatus !== 'ready' || !data.preferences.autoBackup || data === backedUpData) {
      return;
    }
    if (!hasDailyBackup(await repository.refreshBackups(), getLocalDay(Date.now()))) {
      await repository.saveBackup('daily', data);
      backedUpData = data;
    }
  }

  // The files go first: after a failure the app must not look empty while copies of the data remain.
  async function eraseFilesAndData() {
    await repository.removeBackups(await services.files.listBackups());
    await services.files.removeTemporaryFiles();
    await commitData(EMPTY_APP_DATA, 'erase', persistence.overwriteData);
    await log.clearEntries();
  }

  async function deleteBackup(backup) {
    backedUpData = null;
    await repository.removeBackups([backup]);
  }

  /** Does nothing if the recovery has ended by the time that task would run. */
  function enqueueRecoveryAction(task) {
    return enqueueAction(() => (getState().loadStatus === 'recovery' ? task() : undefined));
  }

  async function retryLoad() {
    await readStoredData();
    if (getState().loadStatus === 'recovery') {
      throw new UserFacingError('It still can’t be read.');
    }
  }

  async function startEmpty() {
    await recovery.endRecovery(
      await recovery.readSalvage(),
      createAppData({ preferences: getState().data.preferences }),
    );
  }

  return {
    /** [{ id, createdAt, fileName, sizeBytes, kind, isRetained }], latest first. */
    backups: [],
    ...createExportActions(context, repository),
    ...createImportActions(context, repository, recovery),
    refreshBackups: () => repository.enqueueTask(repository.refreshBackups).catch(handleListFailure),
    saveDailyBackup: () => repository.enqueueTask(saveDailyBackup).catch(() => log.error('Daily backup failed')),
    deleteBackup: (backup) => repository.enqueueTask(() => deleteBackup(backup)).catch(handleDeleteFailure),
    eraseAllData: () => enqueueAction(() => repository.enqueueTask(eraseFilesAndData)).catch(handleEraseFailure),
    retryLoad: () => enqueueRecoveryAction(retryLoad),
    startEmpty: () => enqueueRecoveryAction(startEmpty),
  };
}
