import { moveFutureBackupsLast, parseBackupFiles } from 'domain/backup/backupFiles';
import { preferencesSchema } from 'domain/schemas';
import { salvagePreferences } from 'store/persistence/salvage';

async function readLatestBackupPreferences(files) {
  const [latestBackup] = moveFutureBackupsLast(parseBackupFiles(await files.listBackups()), Date.now());
  return latestBackup
    ? preferencesSchema.parse(JSON.parse(await files.readBackup(latestBackup.fileName)).preferences)
    : null;
}

/**
 * Resolves with the stored preferences, else those of the latest backup, else null. It never rejects.
 * They apply during a recovery, so that app lock still guards the backups.
 */
export async function readRecoveryPreferences({ storage, files }) {
  const storedPreferences = await salvagePreferences(storage).catch(() => null);
  return storedPreferences ?? readLatestBackupPreferences(files).catch(() => null);
}
