import { StyleSheet, View } from 'react-native';

import { MedicationAvatar } from 'components/MedicationAvatar';
import { InlineIcon, Row, Text } from 'components/ui';
import { useLocale } from 'contexts/AppContext';
import { useStyles } from 'contexts/ThemeContext';
import { describeCrossedLimits, describeDoseDetails, formatDoseTimeWithZone } from 'domain/history/historyText';
import { findMedication, getDisplayName } from 'domain/records';
import { toSpokenText } from 'domain/units';
import { useDoseActions } from 'features/doses/useDoseActions';
import { DeletableRow } from 'features/history/components/DeletableRow';
import { CardSegment, EventSummary } from 'features/history/components/EventRow';
import { useRunAction } from 'hooks/useRunAction';
import { RADII, SPACING } from 'styles/theme';

export function DoseRow({ dose, data, today, isFirst, isLast, onEdit }) {
  const styles = useStyles(createStyles);
  const locale = useLocale();
  const { deleteDoseWithUndo } = useDoseActions();
  const runAction = useRunAction();

  const medication = findMedication(data, dose.medicationId);
  const name = getDisplayName(medication);
  const timeText = formatDoseTimeWithZone(dose, locale);
  const details = describeDoseDetails(dose);
  const crossedLimits = describeCrossedLimits(data, dose, today);
  const spokenParts = [name, timeText, toSpokenText(details), toSpokenText(crossedLimits), dose.note];
  const avatar = <MedicationAvatar medication={medication} size={40} />;

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <DeletableRow
        itemId={dose.id}
        aria-label={spokenParts.filter(Boolean).join(', ')}
        accessibilityHint="Edits this dose"
        onPress={() => onEdit(dose)}
        onDelete={() => runAction(() => deleteDoseWithUndo(dose.id))}
      >
        <EventSummary leading={avatar} name={name} timeText={timeText} details={details}>
          {crossedLimits !== '' && (
            <Row align="baseline" style={styles.mark}>
              <InlineIcon name="flag" size={10} color="onWarningContainer" />
              <Text variant="caption" color="onWarningContainer">
                {crossedLimits}
              </Text>
            </Row>
          )}
          {Boolean(dose.note) && (
            <View style={styles.note}>
              <Text variant="secondary">{dose.note}</Text>
            </View>
          )}
        </EventSummary>
      </DeletableRow>
    </CardSegment>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    mark: { columnGap: 6, marginTop: SPACING.xs },
    note: {
      marginTop: 6,
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderRadius: RADII.control,
      backgroundColor: colors.surfaceVariant,
    },
  });
