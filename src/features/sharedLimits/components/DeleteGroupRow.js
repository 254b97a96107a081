import { ConfirmDialog, ListCard, ListRow } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { useModal } from 'hooks/useModal';

/** onDeleted is called once the group is deleted and the dialog has closed. */
export function DeleteGroupRow({ group, onDeleted }) {
  const deleteLimitGroup = useAppStore((state) => state.deleteLimitGroup);
  const dialog = useModal();

  async function deleteGroup() {
    await deleteLimitGroup(group.id);
    dialog.closeThen(onDeleted);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="trash-alt"
          color="error"
          title="Delete shared limit"
          trailing={null}
          onPress={() => dialog.open()}
        />
      </ListCard>
      <ConfirmDialog
        modal={dialog}
        icon="trash-alt"
        color="error"
        title={`Delete the ${group.name} limit?`}
        message="Its medications and their doses stay. Each is then checked without this limit."
        actions={[{ label: 'Delete', onPress: deleteGroup }]}
      />
    </>
  );
}
