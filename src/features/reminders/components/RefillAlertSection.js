import { useNavigation } from '@react-navigation/native';

import { MedicationAvatar } from 'components/MedicationAvatar';
import { ListCard, ListRow, Section } from 'components/ui';
import { getDisplayName } from 'domain/records';
import { formatAmount } from 'domain/units';
import { formatNumber } from 'utils/numbers';

function describeRefillAlert({ stock, refillThreshold, unit }) {
  return `${formatAmount(stock, unit)} left · Alert at ${formatNumber(refillThreshold)}`;
}

/** Lists those of medications that have a refill alert. Each leads to the form that holds its threshold. */
export function RefillAlertSection({ medications }) {
  const navigation = useNavigation();
  const trackedMedications = medications.filter(
    ({ stock, refillThreshold }) => stock !== null && refillThreshold !== null,
  );

  if (trackedMedications.length === 0) {
    return null;
  }
  return (
    <Section title="Refill alerts">
      <ListCard>
        {trackedMedications.map((medication) => (
          <ListRow
            key={medication.id}
            leading={<MedicationAvatar medication={medication} size={44} />}
            title={getDisplayName(medication)}
            subtitle={describeRefillAlert(medication)}
            onPress={() => navigation.navigate('MedicationForm', { medicationId: medication.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
