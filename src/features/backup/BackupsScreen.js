import { Button, EmptyState, ListCard, ListRow, LoadingState, Section, StackScreen } from 'components/ui';
import { useAppStore, useLocale } from 'contexts/AppContext';
import { MAX_BACKUP_COUNTS } from 'domain/backup/backupFiles';
import { BACKUP_KINDS, formatFileSize } from 'features/backup/backupText';
import { BackupSheet } from 'features/backup/components/BackupSheet';
import { useBackupListing } from 'features/backup/useBackupListing';
import { usePickImportFile } from 'features/backup/usePickImportFile';
import { useModal } from 'hooks/useModal';
import { selectNow, selectPreferences } from 'store/selectors';
import { formatDayAndTime } from 'utils/timeFormat';

const SECTIONS = [
  {
    title: 'Daily',
    footnote: `The latest ${MAX_BACKUP_COUNTS.daily} are kept. A day without changes is skipped.`,
    includesBackup: ({ kind, isRetained }) => kind === 'daily' && !isRetained,
  },
  {
    title: 'Before an import or restore',
    footnote: `The latest ${MAX_BACKUP_COUNTS.safety} are kept. Restore one to undo.`,
    includesBackup: ({ kind, isRetained }) => kind === 'safety' && !isRetained,
  },
  {
    title: 'Kept after a recovery',
    footnote: 'These stay until you delete them.',
    includesBackup: ({ kind, isRetained }) => kind === 'recovery' || isRetained,
    showsKind: true,
  },
];

export function BackupsScreen() {
  const backups = useAppStore((state) => state.backups);
  const { status, retryListing } = useBackupListing();
  const pickImportFile = usePickImportFile();
  const sheet = useModal();
  const footer = <Button variant="outlined" icon="file-import" label="Import a file" onPress={pickImportFile} />;

  return (
    <StackScreen title="Backups" footer={footer}>
      {backups.length === 0 && <NoBackups status={status} onRetry={retryListing} />}
      {SECTIONS.filter(({ includesBackup }) => backups.some(includesBackup)).map((section) => (
        <BackupSection key={section.title} section={section} backups={backups} onSelect={sheet.open} />
      ))}
      <BackupSheet modal={sheet} />
    </StackScreen>
  );
}

function NoBackups({ status, onRetry }) {
  const { autoBackup } = useAppStore(selectPreferences);

  if (status === 'loading') {
    return <LoadingState message="Looking for backups…" />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        icon="exclamation-circle"
        color="error"
        title="Couldn’t list your backups"
        message="None of them has been changed."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  const message = autoBackup
    ? 'Once you have a medication, one is saved each day you open Sincedose.'
    : 'Automatic backup is off. You can turn it on in Settings.';
  return <EmptyState icon="history" title="No backups on this phone" message={message} />;
}

function BackupSection({ section, backups, onSelect }) {
  const now = useAppStore(selectNow);
  const locale = useLocale();

  return (
    <Section title={section.title} footnote={section.footnote}>
      <ListCard>
        {backups.filter(section.includesBackup).map((backup) => (
          <ListRow
            key={backup.id}
            icon={BACKUP_KINDS[backup.kind].icon}
            title={formatDayAndTime(Date.parse(backup.createdAt), now, locale)}
            subtitle={section.showsKind && BACKUP_KINDS[backup.kind].label}
            value={formatFileSize(backup.sizeBytes)}
            onPress={() => onSelect(backup)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
