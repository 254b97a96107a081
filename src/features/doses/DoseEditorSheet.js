import isEmpty from 'lodash/isEmpty';

import { Sheet } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { pickChangedFields } from 'domain/formFields';
import { DoseForm } from 'features/doses/components/DoseForm';
import { useDoseActions } from 'features/doses/useDoseActions';
import { selectMedication } from 'store/selectors';

/** Open it with modal.open(dose). */
export function DoseEditorSheet({ modal }) {
  return (
    <Sheet modal={modal} label="Edit dose">
      <StoredDoseForm modal={modal} />
    </Sheet>
  );
}

function StoredDoseForm({ modal }) {
  const dose = modal.value;
  const medication = useAppStore((state) => selectMedication(state, dose.medicationId));
  const updateDose = useAppStore((state) => state.updateDose);
  const { deleteDoseWithUndo } = useDoseActions();

  async function saveDose(fields) {
    const changes = pickChangedFields(fields, dose);
    if (!isEmpty(changes)) {
      await updateDose(dose.id, { ...changes, utcOffsetMinutes: fields.utcOffsetMinutes });
    }
    modal.close();
  }

  async function deleteDose(doseId) {
    await deleteDoseWithUndo(doseId);
    modal.close();
  }

  return medication && <DoseForm medication={medication} storedDose={dose} onSave={saveDose} onDelete={deleteDose} />;
}
