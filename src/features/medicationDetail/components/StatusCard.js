import { MedicationAvatar } from 'components/MedicationAvatar';
import { MixedUnitsNote } from 'components/MixedUnitsNote';
import { StatusBadge } from 'components/StatusBadge';
import { AdaptiveCell, AdaptiveRow, Badge, Card, LabeledValue, Text } from 'components/ui';
import { getUsageKey, UsageMeter } from 'components/UsageMeter';
import { useAppStore, useLocale } from 'contexts/AppContext';
import { useMedicationColor, useTheme } from 'contexts/ThemeContext';
import { describeDoseAge } from 'domain/doseText';
import { getMedicationStatus, getWaitProgress } from 'domain/limits/status';
import { explainStatus } from 'domain/limits/violationText';
import { WaitAlertButton } from 'features/reminders/components/WaitAlertButton';
import { selectDataWithPendingDoses, selectNow } from 'store/selectors';

export function StatusCard({ medication }) {
  const now = useAppStore(selectNow);
  const locale = useLocale();
  const { isStacked } = useTheme();
  const color = useMedicationColor(medication);
  const status = getMedicationStatus(useAppStore(selectDataWithPendingDoses), medication, now);
  // An archived medication may be one that the user was told to stop.
  const showsStatus = !medication.archived || status.kind !== 'ok';

  return (
    <Card>
      <AdaptiveRow gap="lg">
        {!isStacked && (
          <MedicationAvatar medication={medication} waitProgress={getWaitProgress(status, now)} size={76} />
        )}
        <AdaptiveCell gap="xs" align="flex-start">
          {medication.archived && <Badge tone="neutral" icon="archive" label="Archived" />}
          {showsStatus && <StatusBadge status={status} now={now} />}
          <Text variant="secondary" color="onSurfaceVariant">
            {showsStatus ? explainStatus(status, { now, locale }) : 'Not in your list. Its history is kept.'}
          </Text>
          {status.kind !== 'ok' && !medication.archived && <WaitAlertButton medication={medication} />}
        </AdaptiveCell>
      </AdaptiveRow>
      {status.lastDose && (
        <LabeledValue
          label="Last dose"
          value={describeDoseAge(status.lastDose, now)}
          spokenValue={describeDoseAge(status.lastDose, now, { isSpoken: true })}
        />
      )}
      {status.usages.map((usage) => (
        <UsageMeter key={getUsageKey(usage)} usage={usage} color={color} />
      ))}
      {status.hasMixedUnits && <MixedUnitsNote />}
    </Card>
  );
}
