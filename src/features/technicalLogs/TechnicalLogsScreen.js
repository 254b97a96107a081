import { Banner, Button, ConfirmDialog, EmptyState, ErrorBanner, IconButton, StackScreen } from 'components/ui';
import { LogDay } from 'features/technicalLogs/components/LogDay';
import { useTechnicalLogs } from 'features/technicalLogs/useTechnicalLogs';
import { useModal } from 'hooks/useModal';

export function TechnicalLogsScreen() {
  const { days, hasOlderEntries, shareErrorMessage, showOlderEntries, shareEntries, clearEntries } = useTechnicalLogs();
  const clearDialog = useModal();
  const hasEntries = days.length > 0;
  const clearButton = <IconButton icon="trash" label="Clear logs" onPress={() => clearDialog.open()} />;
  const footer = (
    <>
      <ErrorBanner message={shareErrorMessage} />
      <Button icon="share-square" label="Share logs" onPress={shareEntries} />
    </>
  );

  return (
    <>
      <StackScreen title="Technical logs" actions={hasEntries && clearButton} footer={hasEntries && footer}>
        {hasEntries ? (
          <Banner
            tone="success"
            icon="lock"
            message="Logs hold no names or notes, and leave this phone only if you share them."
          />
        ) : (
          <EmptyState
            icon="clipboard-check"
            title="No log entries"
            message="If something goes wrong, it’s recorded here so that you can share it."
          />
        )}
        {days.map(({ day, entries }) => (
          <LogDay key={day} day={day} entries={entries} />
        ))}
        {hasOlderEntries && <Button variant="outlined" label="Show older entries" onPress={showOlderEntries} />}
      </StackScreen>
      <ConfirmDialog
        modal={clearDialog}
        icon="trash"
        color="error"
        title="Clear the logs?"
        message="Your medications and doses stay as they are."
        actions={[{ label: 'Clear', onPress: clearEntries }]}
      />
    </>
  );
}
