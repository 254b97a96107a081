import { StyleSheet, View } from 'react-native';

import { listHeatmapBuckets } from 'components/charts/heatmapBuckets';
import { Row, Text } from 'components/ui';
import { useTheme } from 'contexts/ThemeContext';
import { SPACING } from 'styles/theme';

/** Hidden from screen readers, which get each day's exact count from the heatmap. */
export function HeatmapLegend({ color }) {
  const theme = useTheme();
  return (
    <Row aria-hidden gap="xs" style={styles.legend}>
      {listHeatmapBuckets(theme, color).map(({ label, background, foreground }) => (
        <View key={label} style={[styles.swatch, { backgroundColor: background }]}>
          <Text variant="fixed" color={foreground}>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { paddingVertical: SPACING.md },
  swatch: { minWidth: 24, alignItems: 'center', paddingHorizontal: SPACING.xs, paddingVertical: 2, borderRadius: 6 },
});
