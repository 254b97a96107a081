import { MedicationAvatar } from 'components/MedicationAvatar';
import { StatusBadge } from 'components/StatusBadge';
import { Column, Row, Text } from 'components/ui';
import { useLocale } from 'contexts/AppContext';
import { useTheme } from 'contexts/ThemeContext';
import { getMedicationStatus, getWaitProgress } from 'domain/limits/status';
import { NO_LIMITS_TEXT } from 'domain/limits/statusText';
import { getDisplayName } from 'domain/records';
import { formatTimeWithDay } from 'utils/timeFormat';

/** children wrap to the next line rather than leave the name less than this width. */
const MIN_TITLE_WIDTH = 150;

export function SheetHeader({ medication, subtitle, waitProgress, children }) {
  const { isStacked } = useTheme();
  return (
    <Row>
      {!isStacked && <MedicationAvatar medication={medication} waitProgress={waitProgress} size={48} />}
      <Row wraps isFlexible>
        <Column style={{ flexGrow: 1, flexBasis: isStacked ? '100%' : MIN_TITLE_WIDTH }}>
          <Text role="heading" variant="heading">
            {getDisplayName(medication)}
          </Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </Text>
        </Column>
        {children}
      </Row>
    </Row>
  );
}

/** A SheetHeader with the medication's last dose and badge. */
export function StatusHeader({ medication, data, now }) {
  const locale = useLocale();
  const status = getMedicationStatus(data, medication, now);
  const lastDoseText = status.lastDose
    ? `Last dose ${formatTimeWithDay(Date.parse(status.lastDose.takenAt), now, locale)}`
    : 'No doses yet';
  const subtitle = status.hasLimits ? lastDoseText : `${lastDoseText}\n${NO_LIMITS_TEXT}`;

  return (
    <SheetHeader medication={medication} subtitle={subtitle} waitProgress={getWaitProgress(status, now)}>
      <StatusBadge status={status} now={now} />
    </SheetHeader>
  );
}
