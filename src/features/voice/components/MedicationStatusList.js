import { MedicationAvatar } from 'components/MedicationAvatar';
import { StatusBadge } from 'components/StatusBadge';
import { ListCard, ListRow } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { useTheme } from 'contexts/ThemeContext';
import { describeUsualDose } from 'domain/doseText';
import { getMedicationStatus } from 'domain/limits/status';
import { getBadge } from 'domain/limits/statusText';
import { getDisplayName } from 'domain/records';
import { selectData, selectNow } from 'store/selectors';

/** With onSelect, each row is a button. Otherwise each row shows its badge. */
export function MedicationStatusList({ medications, onSelect }) {
  const data = useAppStore(selectData);
  const now = useAppStore(selectNow);
  const { isStacked } = useTheme();

  function getStatusProps(medication) {
    const status = getMedicationStatus(data, medication, now);
    return isStacked
      ? { value: getBadge(status, { now }).label }
      : { trailing: <StatusBadge status={status} now={now} /> };
  }

  return (
    <ListCard>
      {medications.map((medication) => (
        <ListRow
          key={medication.id}
          leading={<MedicationAvatar medication={medication} size={40} />}
          title={getDisplayName(medication)}
          {...(onSelect
            ? { subtitle: describeUsualDose(medication), onPress: () => onSelect(medication) }
            : getStatusProps(medication))}
        />
      ))}
    </ListCard>
  );
}
