import { StyleSheet } from 'react-native';

import { Caption, Card, Row, Text } from 'components/ui';
import { useStyles } from 'contexts/ThemeContext';
import { toSpokenText } from 'domain/units';
import { SPACING } from 'styles/theme';

const MIN_TILE_WIDTH = 102;

/** A row of StatisticTiles. Those that do not fit wrap to the next line. */
export function TileRow({ children }) {
  const styles = useStyles(createStyles);
  return (
    <Row wraps gap="sm" align="stretch" style={styles.row}>
      {children}
    </Row>
  );
}

/** A value of more than maxFigureLength characters is drawn smaller. */
export function StatisticTile({ label, value, spokenValue = value, detail, maxFigureLength = 5 }) {
  const styles = useStyles(createStyles);
  return (
    <Card
      accessible
      role="group"
      aria-label={toSpokenText(`${label}, ${spokenValue} ${detail}`)}
      gap="none"
      style={styles.tile}
    >
      <Caption style={styles.label}>{label}</Caption>
      <Text variant={value.length > maxFigureLength ? 'heading' : 'figure'} style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {detail}
      </Text>
    </Card>
  );
}

const createStyles = ({ fontScale, font, isStacked, typography }) =>
  StyleSheet.create({
    row: { rowGap: SPACING.sm },
    tile: {
      flexGrow: 1,
      flexBasis: isStacked ? '100%' : MIN_TILE_WIDTH * fontScale * font.widthFactor,
      paddingVertical: SPACING.md,
      paddingLeft: SPACING.md,
      paddingRight: SPACING.xs,
    },
    label: { letterSpacing: 0.2 },
    value: { lineHeight: typography.figure.lineHeight },
  });
