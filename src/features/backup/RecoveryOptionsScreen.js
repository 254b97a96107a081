import { Button, ConfirmDialog, EmptyState, ErrorBanner, ListCard, ListRow, Screen } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { describeBackups } from 'features/backup/backupText';
import { useBackupListing } from 'features/backup/useBackupListing';
import { useModal } from 'hooks/useModal';
import { useSubmit } from 'hooks/useSubmit';
import { selectToday } from 'store/selectors';

export function RecoveryOptionsScreen({ navigation }) {
  const backups = useAppStore((state) => state.backups);
  const today = useAppStore(selectToday);
  const startEmpty = useAppStore((state) => state.startEmpty);
  const { submit: retryLoad, isSubmitting, errorMessage } = useSubmit(useAppStore((state) => state.retryLoad));
  const dialog = useModal();
  useBackupListing();

  const footer = (
    <>
      <ErrorBanner message={errorMessage} />
      <Button icon="redo-alt" label="Try again" isLoading={isSubmitting} onPress={retryLoad} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        icon="life-ring"
        color="onWarningContainer"
        title="Your data couldn’t be read"
        message="Sincedose changes nothing until you choose. If trying again doesn’t help, restart your phone."
      />
      <ListCard>
        <ListRow
          icon="history"
          title="Restore a backup"
          subtitle={backups.length > 0 ? describeBackups(backups, today) : 'From a file you exported'}
          onPress={() => navigation.navigate('Backups')}
        />
        <ListRow
          icon="file"
          color="onSurfaceVariant"
          title="Start empty"
          subtitle="Backs up whatever is readable"
          onPress={() => dialog.open()}
        />
      </ListCard>
      <ConfirmDialog
        modal={dialog}
        icon="file"
        title="Start empty?"
        message="You start with no medications, doses or reminders. Whatever can still be read is saved under Backups in Settings, with the backups you already have."
        actions={[{ label: 'Back up and start empty', onPress: startEmpty }]}
      />
    </Screen>
  );
}
