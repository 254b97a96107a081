import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useWindowDimensions, View } from 'react-native';

import { Icon, Row, Text, Touchable } from 'components/ui';
import { useAppStore, useLocale } from 'contexts/AppContext';
import { useMedicationColor, useStyles, useTheme } from 'contexts/ThemeContext';
import { getSymbolIcon } from 'domain/appearance';
import { findMedication } from 'domain/records';
import { listTimelineDoses, listTimelineMarkers, listTimelineTicks } from 'domain/timeline';
import { createStyles, MARKER_SIZE } from 'features/medications/components/DoseTimeline.style';
import { selectDataWithPendingDoses, selectNow } from 'store/selectors';
import { SPACING } from 'styles/theme';
import { formatCount } from 'utils/text';

const NOW_LABEL_CLEARANCE = 42;

export function DoseTimeline() {
  const navigation = useNavigation();
  const { isStacked } = useTheme();
  const styles = useStyles(createStyles);
  const data = useAppStore(selectDataWithPendingDoses);
  const now = useAppStore(selectNow);
  const { uses24HourClock } = useLocale();
  // The window, less the padding of the screen and of this card on both sides.
  const trackWidth = useWindowDimensions().width - 4 * SPACING.lg - MARKER_SIZE;

  const doses = listTimelineDoses(data, now);
  const markers = listTimelineMarkers(doses, now, MARKER_SIZE / trackWidth);
  const ticks = listTimelineTicks(now)
    .filter((tick, index) => !isStacked || index % 2 === 0)
    .filter(({ position }) => (1 - position) * trackWidth > NOW_LABEL_CLEARANCE);
  const countText = doses.length > 0 ? formatCount(doses.length, 'dose') : 'No doses';

  return (
    <Touchable
      aria-label={`Last 24 hours, ${countText}`}
      accessibilityHint="Opens History"
      style={styles.card}
      onPress={() => navigation.navigate('History', { medicationId: null })}
    >
      <Row wraps justify="space-between">
        <Text weight="semibold" color="onPrimaryContainer">
          Last 24 hours
        </Text>
        <Text variant="secondary" color="onPrimaryContainer">
          {countText}
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={styles.line} />
        {markers.map((marker) => (
          <Marker
            key={marker.doses[0].id}
            medication={findOnlyMedication(data, marker.doses)}
            doseCount={marker.doses.length}
            left={Math.round(marker.position * trackWidth)}
          />
        ))}
      </View>
      <View>
        {ticks.map(({ time, position }) => (
          <Text
            key={time}
            variant="fixed"
            color="onPrimaryContainer"
            style={[styles.tick, { left: position * trackWidth }]}
          >
            {dayjs(time).format(uses24HourClock ? 'HH:mm' : 'h A')}
          </Text>
        ))}
        <Text variant="fixed" weight="semibold" color="onPrimaryContainer" align="right">
          Now
        </Text>
      </View>
    </Touchable>
  );
}

/** Returns the medication of doses, or null if they are of several. */
function findOnlyMedication(data, doses) {
  const { medicationId } = doses[0];
  return doses.every((dose) => dose.medicationId === medicationId) ? findMedication(data, medicationId) : null;
}

function Marker({ medication, doseCount, left }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const medicationColor = useMedicationColor(medication);

  return (
    <View style={[styles.marker, { left, backgroundColor: medication ? medicationColor : colors.onPrimaryContainer }]}>
      {doseCount === 1 ? (
        <Icon name={getSymbolIcon(medication.symbol)} size={12} color="onPrimary" />
      ) : (
        <Text variant="fixed" weight="bold" color="onPrimary">
          {doseCount}
        </Text>
      )}
    </View>
  );
}
