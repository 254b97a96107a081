import { getBackupDay } from 'domain/backup/backupFiles';
import { formatCount } from 'utils/text';
import { getLocalDay } from 'utils/time';

export const BACKUP_KINDS = {
  daily: { icon: 'calendar-check', label: 'Daily backup' },
  safety: { icon: 'undo-alt', label: 'Before an import or restore' },
  recovery: { icon: 'life-ring', label: 'Recovered data' },
};

/** Returns "today", "yesterday" or "12 days ago". */
function formatDaysAgo(day, today) {
  const dayCount = Math.max(0, today - day);
  return ['today', 'yesterday'][dayCount] ?? `${formatCount(dayCount, 'day')} ago`;
}

/** Returns "12 KB" or "3.4 MB". */
export function formatFileSize(sizeBytes) {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

export function describeLastExport(lastExportAt, today) {
  return lastExportAt ? `Last shared ${formatDaysAgo(getLocalDay(Date.parse(lastExportAt)), today)}` : 'Not shared yet';
}

/** backups are sorted latest first. */
export function describeBackups(backups, today) {
  return backups.length > 0
    ? `${backups.length} saved · latest ${formatDaysAgo(getBackupDay(backups[0]), today)}`
    : 'None yet';
}
