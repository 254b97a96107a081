import {
  formatBackupFileName,
  listExpiredBackups,
  listRotatingBackups,
  moveFutureBackupsLast,
  parseBackupFiles,
} from 'domain/backup/backupFiles';
import { hasRecords } from 'domain/backup/collections';
import { serializeExport } from 'domain/backup/exportFile';
import { countEvents } from 'domain/eventSeries';
import { requireRecord } from 'domain/records';
import { createTaskQueue } from 'utils/taskQueue';
import { countUtf8Bytes } from 'utils/text';
import { toTimestamp } from 'utils/time';
import { createTimeSlicer } from 'utils/timeSlicing';

async function countChunkBytes(chunks) {
  const yieldThread = createTimeSlicer();
  let byteCount = 0;
  for (const chunk of chunks) {
    byteCount += countUtf8Bytes(chunk);
    await yieldThread();
  }
  return byteCount;
}

async function matchesText(chunks, text) {
  const yieldThread = createTimeSlicer();
  let offset = 0;
  for (const chunk of chunks) {
    if (chunk !== text.slice(offset, offset + chunk.length)) {
      return false;
    }
    offset += chunk.length;
    await yieldThread();
  }
  return offset === text.length;
}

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

  /** Compares the sizes first, because reading a backup takes as much memory as the whole history. */
  async function matchesBackup(data, { fileName, createdAt, sizeBytes }) {
    const serializeData = () => serializeExport(data, Date.parse(createdAt));
    if ((await countChunkBytes(serializeData())) !== sizeBytes) {
      return false;
    }
    // An unreadable backup matches nothing, so a new one is written.
    return matchesText(serializeData(), await services.files.readBackup(fileName).catch(() => ''));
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
    const [latestBackup] = listRotatingBackups(earlierBackups, kind);
    if (latestBackup && (await matchesBackup(data, latestBackup))) {
      return;
    }
    const fileName = formatBackupFileName({ kind, createdAt: toTimestamp(now), id: services.createId() });
    await services.files.writeBackup(fileName, serializeExport(data, now));
    log.info('Backup written', { doseCount: countEvents(data.doseEvents) });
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
