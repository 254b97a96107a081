import { useContext } from 'react';

import { Banner, ConfirmDialog, ListCard, ListRow, Section } from 'components/ui';
import { AppContext, useAppStore } from 'contexts/AppContext';
import { useToast } from 'contexts/ToastContext';
import { describeDeletion } from 'domain/medicationDeletion';
import { getDisplayName } from 'domain/records';
import { useModal } from 'hooks/useModal';
import { useOpenTab } from 'hooks/useOpenTab';
import { useRunAction } from 'hooks/useRunAction';
import { selectMedication } from 'store/selectors';

/** Archive, restore and delete. onDeleted is called once the medication is deleted and the dialog has closed. */
export function ManageSection({ medication, onDeleted }) {
  const { store } = useContext(AppContext);
  const isArchived = useAppStore((state) => (selectMedication(state, medication.id) ?? medication).archived);
  const openTab = useOpenTab();
  const showToast = useToast();
  const runAction = useRunAction();
  const deleteDialog = useModal();
  const name = getDisplayName(medication);

  function toggleArchived() {
    runAction(async () => {
      await store.getState().updateMedication(medication.id, { archived: !isArchived });
      showToast({ title: `${name} ${isArchived ? 'restored' : 'archived'}` });
      openTab('Medications');
    });
  }

  function askToDelete() {
    const { data, now } = store.getState();
    deleteDialog.open(describeDeletion(data, medication, now));
  }

  async function deleteMedication() {
    await store.getState().deleteMedication(medication.id);
    deleteDialog.closeThen(onDeleted);
  }

  const deleteAction = { label: 'Delete', onPress: deleteMedication };
  const archiveAction = {
    label: 'Archive instead',
    variant: 'outlined',
    color: 'onSurface',
    onPress: () => deleteDialog.closeThen(toggleArchived),
  };
  const { message, warning } = deleteDialog.value ?? {};

  return (
    <Section title="Manage">
      <ListCard>
        <ListRow
          icon={isArchived ? 'undo' : 'archive'}
          title={isArchived ? 'Restore' : 'Archive'}
          subtitle={isArchived ? 'Put it back on your list' : 'Keeps its history, pauses reminders'}
          trailing={null}
          onPress={toggleArchived}
        />
        <ListRow icon="trash-alt" color="error" title="Delete medication" trailing={null} onPress={askToDelete} />
      </ListCard>
      <ConfirmDialog
        modal={deleteDialog}
        icon="trash-alt"
        color="error"
        title={`Delete ${name}?`}
        message={message}
        actions={isArchived ? [deleteAction] : [deleteAction, archiveAction]}
      >
        {warning && <Banner message={warning} />}
      </ConfirmDialog>
    </Section>
  );
}
