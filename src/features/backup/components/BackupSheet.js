import { useNavigation } from '@react-navigation/native';

import { Column, ConfirmDialog, Divider, ListRow, Sheet, SheetContent, Text } from 'components/ui';
import { useAppStore, useLocale } from 'contexts/AppContext';
import { BACKUP_KINDS, formatFileSize } from 'features/backup/backupText';
import { useModal } from 'hooks/useModal';
import { useRunAction } from 'hooks/useRunAction';
import { selectNow } from 'store/selectors';
import { formatDayAndTime } from 'utils/timeFormat';

/** The actions on one backup. modal.value is its record. */
export function BackupSheet({ modal }) {
  const deleteBackup = useAppStore((state) => state.deleteBackup);
  const deleteDialog = useModal();

  return (
    <>
      <Sheet modal={modal} label="Backup">
        <BackupActions backup={modal.value} closeThen={modal.closeThen} onDelete={deleteDialog.open} />
      </Sheet>
      <ConfirmDialog
        modal={deleteDialog}
        icon="trash-alt"
        color="error"
        title="Delete this backup?"
        message="It can’t be undone. Your current data and your other backups stay as they are."
        actions={[{ label: 'Delete backup', onPress: () => deleteBackup(deleteDialog.value) }]}
      />
    </>
  );
}

function BackupActions({ backup, closeThen, onDelete }) {
  const navigation = useNavigation();
  const now = useAppStore(selectNow);
  const locale = useLocale();
  const isRecovering = useAppStore((state) => state.loadStatus === 'recovery');
  const shareBackup = useAppStore((state) => state.shareBackup);
  const runAction = useRunAction();

  return (
    <SheetContent>
      <Column>
        <Text role="heading" variant="heading">
          {formatDayAndTime(Date.parse(backup.createdAt), now, locale)}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {`${BACKUP_KINDS[backup.kind].label} · ${formatFileSize(backup.sizeBytes)}`}
        </Text>
      </Column>
      <Column>
        <ListRow
          icon="history"
          title="Restore"
          subtitle="See what changes first"
          onPress={() => closeThen(() => navigation.navigate('Import', { backupId: backup.id }))}
        />
        <Divider />
        <ListRow
          icon="share-square"
          title="Share"
          subtitle="Keep a copy somewhere else"
          onPress={() => closeThen(() => runAction(() => shareBackup(backup)))}
        />
        {!isRecovering && (
          <>
            <Divider />
            <ListRow icon="trash-alt" color="error" title="Delete" onPress={() => closeThen(() => onDelete(backup))} />
          </>
        )}
      </Column>
    </SheetContent>
  );
}
