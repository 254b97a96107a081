import { ConfirmDialog, ListRow } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { useModal } from 'hooks/useModal';

export function EraseDataRow() {
  const eraseAllData = useAppStore((state) => state.eraseAllData);
  const dialog = useModal();

  return (
    <>
      <ListRow icon="trash-alt" color="error" title="Erase all data" onPress={() => dialog.open()} />
      <ConfirmDialog
        modal={dialog}
        icon="trash-alt"
        color="error"
        title="Erase all data?"
        message="This removes every medication, dose, reminder, setting and backup from this phone. It can’t be undone. Copies you shared elsewhere stay there."
        actions={[{ label: 'Erase everything', onPress: eraseAllData }]}
      />
    </>
  );
}
