// A backup's file name holds its record, so the list of backups does not depend on storage.
// A 'daily' backup is automatic, a 'safety' backup precedes an import, and a 'recovery' backup holds salvaged data.

import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';

import { getLocalDay, toTimestamp } from 'utils/time';

export const MAX_BACKUP_COUNTS = { daily: 7, safety: 3, recovery: Infinity };

const FILE_NAME_PATTERN = /^(daily|safety|recovery)_(\d{1,14})_([0-9a-f-]{36})(_retained)?\.json$/;

/** A retained backup is exempt from rotation. */
export function formatBackupFileName({ kind, createdAt, id, isRetained = false }) {
  return `${kind}_${Date.parse(createdAt)}_${id}${isRetained ? '_retained' : ''}.json`;
}

function parseBackupFile({ fileName, sizeBytes }) {
  const [, kind, time, id, retainedSuffix] = FILE_NAME_PATTERN.exec(fileName);
  return { id, createdAt: toTimestamp(Number(time)), fileName, sizeBytes, kind, isRetained: Boolean(retainedSuffix) };
}

/** Returns the backup records of a directory listing, latest first. It ignores other files. */
export function parseBackupFiles(files) {
  const backups = files.filter(({ fileName }) => FILE_NAME_PATTERN.test(fileName)).map(parseBackupFile);
  return orderBy(backups, ['createdAt', 'id'], ['desc', 'desc']);
}

/** A backup dated after now was made while the clock was wrong, so it must not count as the latest. */
export function moveFutureBackupsLast(backups, now) {
  return partition(backups, ({ createdAt }) => Date.parse(createdAt) <= now).flat();
}

export function listRotatingBackups(backups, kind) {
  return backups.filter((backup) => backup.kind === kind && !backup.isRetained);
}

/**
 * Returns the backups to remove to make room for a new one of kind. earlierBackups excludes the new backup, so that
 * it stays even if the phone's clock was set back.
 */
export function listExpiredBackups(earlierBackups, kind) {
  return listRotatingBackups(earlierBackups, kind).slice(MAX_BACKUP_COUNTS[kind] - 1);
}

export function getBackupDay(backup) {
  return getLocalDay(Date.parse(backup.createdAt));
}

export function hasDailyBackup(backups, day) {
  return listRotatingBackups(backups, 'daily').some((backup) => getBackupDay(backup) === day);
}
