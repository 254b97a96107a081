import { Button, EmptyState, IconButton, StackScreen } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { getDisplayName } from 'domain/records';
import { LogButton } from 'features/doses/components/LogButton';
import { DoseEditorSheet } from 'features/doses/DoseEditorSheet';
import { LogSheet } from 'features/doses/LogSheet';
import { RecentUsageCard } from 'features/insights/components/RecentUsageCard';
import { AdjustStockSheet } from 'features/medicationDetail/components/AdjustStockSheet';
import { DetailsCard } from 'features/medicationDetail/components/DetailsCard';
import { LimitsCard } from 'features/medicationDetail/components/LimitsCard';
import { RecentDosesCard } from 'features/medicationDetail/components/RecentDosesCard';
import { StatusCard } from 'features/medicationDetail/components/StatusCard';
import { StockCard } from 'features/medicationDetail/components/StockCard';
import { useModal } from 'hooks/useModal';
import { useRunAction } from 'hooks/useRunAction';
import { selectMedication } from 'store/selectors';

export function MedicationDetailScreen({ navigation, route }) {
  const medication = useAppStore((state) => selectMedication(state, route.params.medicationId));

  if (!medication) {
    return (
      <StackScreen title="Medication">
        <EmptyState
          icon="trash-alt"
          title="This medication was deleted"
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </StackScreen>
    );
  }
  return <MedicationDetail medication={medication} navigation={navigation} />;
}

function MedicationDetail({ medication, navigation }) {
  const updateMedication = useAppStore((state) => state.updateMedication);
  const runAction = useRunAction();
  const logSheet = useModal();
  const doseEditor = useModal();
  const stockSheet = useModal();
  const medicationId = medication.id;

  const actions = (
    <>
      {!medication.archived && (
        <IconButton
          icon="bell"
          label="Reminders"
          onPress={() => navigation.navigate('MedicationReminders', { medicationId })}
        />
      )}
      <IconButton icon="pen" label="Edit" onPress={() => navigation.navigate('MedicationForm', { medicationId })} />
    </>
  );
  const footer = medication.archived ? (
    <Button
      icon="undo"
      label="Restore from archive"
      onPress={() => runAction(() => updateMedication(medicationId, { archived: false }))}
    />
  ) : (
    <LogButton medication={medication} onPress={() => logSheet.open({ medicationId })} />
  );

  return (
    <>
      <StackScreen title={getDisplayName(medication)} actions={actions} footer={footer}>
        <StatusCard medication={medication} />
        <RecentUsageCard medication={medication} />
        <StockCard medication={medication} onAdjust={() => stockSheet.open()} />
        <RecentDosesCard medication={medication} onEditDose={doseEditor.open} />
        <LimitsCard medication={medication} />
        <DetailsCard medication={medication} />
      </StackScreen>
      <LogSheet modal={logSheet} />
      <DoseEditorSheet modal={doseEditor} />
      <AdjustStockSheet modal={stockSheet} medication={medication} />
    </>
  );
}
