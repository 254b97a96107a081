// The parts that dose rows and stock rows share.

import { View } from 'react-native';

import { Column, Row, Text } from 'components/ui';
import { useStyles, useTheme } from 'contexts/ThemeContext';
import { createStyles } from 'features/history/components/EventRow.style';

/** One row's part of a day's card. A virtualised list cannot wrap several rows in one view. */
export function CardSegment({ isFirst, isLast, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

/** children are rendered below details. Large text drops leading, to leave the width to the text. */
export function EventSummary({ leading, name, timeText, details, children }) {
  const { isStacked } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <Row align="flex-start" style={styles.summary}>
      {!isStacked && leading}
      <Column isFlexible>
        <View style={styles.titleLine}>
          <Text weight="semibold">{name}</Text>
          <Text variant="secondary" color="onSurfaceVariant" style={styles.time}>
            {timeText}
          </Text>
        </View>
        <Text variant="secondary" color="onSurfaceVariant">
          {details}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
