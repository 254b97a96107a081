import { createAppData } from 'domain/appData';
import { createFailureHandler, FREE_SPACE_HINT } from 'store/backup/createFailureHandler';
import { listUnreadKeys, salvageRecords } from 'store/persistence/salvage';

/** Creates the two steps by which a recovery ends without the stored data. Call them inside the action queue. */
export function createRecovery({ services, persistence, log, getState, commitData, runEffects }, repository) {
  const handleReadFailure = createFailureHandler(
    () => log.error('Salvage failed'),
    'Your phone’s storage isn’t responding, so nothing was changed. Restart your phone and try again.',
  );
  const handleBackupFailure = createFailureHandler(
    () => log.error('Recovery backup failed'),
    `Couldn’t save a copy of your data first, so nothing was changed. ${FREE_SPACE_HINT}`,
  );

  /** Resolves with { data, salvagedKeys }, where data is whatever is still readable. It writes nothing. */
  async function readSalvage() {
    const { collections, salvagedKeys } = await salvageRecords(services.storage).catch(handleReadFailure);
    return { data: createAppData({ ...collections, preferences: getState().data.preferences }), salvagedKeys };
  }

  async function backUpSalvage(salvage) {
    await repository.retainBackups();
    await repository.saveBackup('recovery', salvage.data);
  }

  /** Saves salvage as a backup, retains the existing backups and the unread shards, and starts the app on data. */
  async function endRecovery(salvage, data) {
    await repository.enqueueTask(() => backUpSalvage(salvage)).catch(handleBackupFailure);
    const unreadKeys = await listUnreadKeys(services.storage, salvage.salvagedKeys).catch(handleReadFailure);
    await commitData(data, 'replace', () => persistence.overwriteData(data, unreadKeys));
    log.info('Recovery ended', { retainedKeyCount: unreadKeys.length });
    runEffects('launch');
  }

  return { readSalvage, endRecovery };
}
