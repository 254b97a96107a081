import {
  formatBackupFileName,
  listExpiredBackups,
  listRotatingBackups,
  moveFutureBackupsLast,
  parseBackupFiles,
} from 'domain/backup/backupFiles';
import { hasRecords } from 'domain/backup/collections';
import { haveEqualContent, serializeExport } from 'domain/backup/exportFile';
import { requireRecord } from 'domain/records';
import { createTimeSlicer } from 'store/timeSlicing';
import { createTaskQueue } from 'utils/taskQueue';
import { toTimestamp } from 'utils/time';

/**
 * Creates the operations on the backup directory, which state.backups mirrors. Call them inside enqueueTask. Its queue
 * is separate from the action queue, so that a dose does not wait for a backup. A task must not await an action.
 */
export function createBackupRepository({ services, log, setState }) {
  const queue = createTaskQueue();

  async function refreshBackups() {
    const backups = moveFutureBackupsLast(parseBackupFiles(await services.files.listBackups()), Date.now());
    setState({ backups });
    return backups;
  }

  async function matchesLatestBackup(backups, kind, text) {
    const [latestBackup] = listRotatingBackups(backups, kind);
    // An unreadable backup matches nothing, so a new one is written.
    const latestText = latestBackup ? await services.files.readBackup(latestBackup.fileName).catch(() => '') : '';
    return haveEqualContent(latestText, text);
  }

  async function removeBackups(backups) {
    try {
      for (const { fileName } of backups) {
        await services.files.removeBackup(fileName);
      }
    } finally {
      await refreshBackups();
    }
  }

  /**
   * Writes data as a backup of kind, unless it has no records or equals the latest one. Then it removes the expired
   * backups of that kind, except the one with protectedBackupId. It rejects only if data is not backed up.
   */
  async function saveBackup(kind, data, protectedBackupId = null) {
    if (!hasRecords(data)) {
      return;
    }
    const now = Date.now();
    const earlierBackups = await refreshBackups();
    const text = await serializeExport(data, now, createTimeSlicer());
    if (await matchesLatestBackup(earlierBackups, kind, text)) {
      return;
    }
    const fileName = formatBackupFileName({ kind, createdAt: toTimestamp(now), id: services.createId() });
    await services.files.writeBackup(fileName, text);
    log.info('Backup written', { characterCount: text.length });
    const expiredBackups = listExpiredBackups(earlierBackups, kind).filter(({ id }) => id !== protectedBackupId);
    await removeBackups(expiredBackups).catch(() => log.warn('Expired backups could not be removed'));
  }

  /** Exempts every existing backup from rotation. */
  async function retainBackups() {
    const backups = await refreshBackups();
    for (const backup of [...listRotatingBackups(backups, 'daily'), ...listRotatingBackups(backups, 'safety')]) {
      await services.files.renameBackup(backup.fileName, formatBackupFileName({ ...backup, isRetained: true }));
    }
    await refreshBackups();
  }

  /** Finds the file by backupId, because retainBackups changes file names. */
  async function readBackup(backupId) {
    const backups = await refreshBackups();
    return services.files.readBackup(
      requireRecord(
        backups.find(({ id }) => id === backupId),
        'backup',
      ).fileName,
    );
  }

  return { enqueueTask: queue.enqueueTask, refreshBackups, saveBackup, readBackup, retainBackups, removeBackups };
}
