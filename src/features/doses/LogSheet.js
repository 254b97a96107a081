import { Sheet } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { DoseForm } from 'features/doses/components/DoseForm';
import { useDoseActions } from 'features/doses/useDoseActions';
import { selectMedication } from 'store/selectors';

/** Open it with modal.open({ medicationId, amount?, unit?, source? }). amount and unit default to the usual dose. */
export function LogSheet({ modal }) {
  return (
    <Sheet modal={modal} label="Log a dose">
      <NewDoseForm modal={modal} />
    </Sheet>
  );
}

function NewDoseForm({ modal }) {
  const request = modal.value;
  const medication = useAppStore((state) => selectMedication(state, request.medicationId));
  const logDose = useAppStore((state) => state.logDose);
  const { showLoggedToast } = useDoseActions();

  async function saveDose(fields, { wasWarned }) {
    const { dose, violations } = await logDose({ ...fields, source: request.source ?? 'app' });
    modal.close();
    showLoggedToast({ dose, violations: wasWarned ? [] : violations });
  }

  return medication && <DoseForm medication={medication} prefill={request} onSave={saveDose} />;
}
