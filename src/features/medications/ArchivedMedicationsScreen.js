import { MedicationAvatar } from 'components/MedicationAvatar';
import { EmptyState, ListCard, ListRow, StackScreen, Text } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { describeUsualDose } from 'domain/doseText';
import { getDisplayName } from 'domain/records';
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
      <ListCard>
        {medications.map((medication) => (
          <ListRow
            key={medication.id}
            leading={<MedicationAvatar medication={medication} size={40} />}
            title={getDisplayName(medication)}
            subtitle={describeUsualDose(medication)}
            onPress={() => navigation.navigate('MedicationDetail', { medicationId: medication.id })}
          />
        ))}
      </ListCard>
      <Text variant="secondary" color="onSurfaceVariant" align="center">
        These stay in History, Insights and exports. Open one to restore it.
      </Text>
    </StackScreen>
  );
}
