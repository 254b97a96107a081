import { MedicationChoices } from 'components/MedicationChoices';
import { EmptyState, StackScreen, Text } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { selectArchivedMedications } from 'store/selectors';

export function ArchivedMedicationsScreen({ navigation }) {
  const medications = useAppStore(selectArchivedMedications);

  if (medications.length === 0) {
    return (
      <StackScreen title="Archived">
        <EmptyState
          icon="archive"
          title="Nothing archived"
          message="All your medications are on your list."
          action={{ label: 'Go to Medications', onPress: () => navigation.goBack() }}
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Archived">
      <MedicationChoices
        medications={medications}
        onSelect={({ id }) => navigation.navigate('MedicationDetail', { medicationId: id })}
      />
      <Text variant="secondary" color="onSurfaceVariant" align="center">
        These stay in History, Insights and exports. Open one to restore it.
      </Text>
    </StackScreen>
  );
}
