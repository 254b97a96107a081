import { MedicationAvatar } from 'components/MedicationAvatar';
import { ListCard, ListRow } from 'components/ui';
import { describeUsualDose } from 'domain/doseText';
import { getDisplayName } from 'domain/records';

export function MedicationChoices({ medications, onSelect }) {
  return (
    <ListCard>
      {medications.map((medication) => (
        <ListRow
          key={medication.id}
          leading={<MedicationAvatar medication={medication} size={40} />}
          title={getDisplayName(medication)}
          subtitle={describeUsualDose(medication)}
          onPress={() => onSelect(medication)}
        />
      ))}
    </ListCard>
  );
}
