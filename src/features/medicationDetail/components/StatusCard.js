import { MedicationAvatar } from 'components/MedicationAvatar';
import { MixedUnitsNote } from 'components/MixedUnitsNote';
import { StatusBadge } from 'components/StatusBadge';
import { AdaptiveCell, AdaptiveRow, Badge, Card, Text } from 'components/ui';
import { getUsageKey, UsageMeter } from 'components/UsageMeter';
import { useAppStore, useLocale } from 'contexts/AppContext';
import { useMedicationColor } from 'contexts/ThemeContext';
import { getMedicationStatus, getWaitProgress } from 'domain/limits/status';
import { explainStatus } from 'domain/limits/violationText';
import { WaitAlertButton } from 'features/reminders/components/WaitAlertButton';
import { selectDataWithPendingDoses, selectNow } from 'store/selectors';

export function StatusCard({ medication }) {
  const now = useAppStore(selectNow);
  const locale = useLocale();
  const color = useMedicationColor(medication);
  const status = getMedicationStatus(useAppStore(selectDataWithPendingDoses), medication, now);

  return (
    <Card>
      <AdaptiveRow gap="lg">
        <MedicationAvatar medication={medication} waitProgress={getWaitProgress(status, now)} size={76} />
        <AdaptiveCell gap="xs" align="flex-start">
          {medication.archived && <Badge tone="neutral" icon="archive" label="Archived" />}
          <StatusBadge status={status} now={now} />
          <Text variant="secondary" color="onSurfaceVariant">
            {explainStatus(status, { now, locale })}
          </Text>
          {status.kind !== 'ok' && !medication.archived && <WaitAlertButton medication={medication} />}
        </AdaptiveCell>
      </AdaptiveRow>
      {status.usages.map((usage) => (
        <UsageMeter key={getUsageKey(usage)} usage={usage} color={color} />
      ))}
      {status.hasMixedUnits && <MixedUnitsNote />}
    </Card>
  );
}
