import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from 'components/ui/Layout';
import { Text } from 'components/ui/Text';
import { useTheme } from 'contexts/ThemeContext';
import { RADII } from 'styles/theme';

/** A label at the left and its value at the right, or under it when both do not fit. */
export function LabeledValue({ label, value, spokenValue, valueColor, style }) {
  const spokenProps = spokenValue && { role: 'group', 'aria-label': `${label}, ${spokenValue}` };
  return (
    <Row accessible wraps justify="space-between" style={style} {...spokenProps}>
      <Text variant="secondary" color="onSurfaceVariant">
        {label}
      </Text>
      <Text variant="secondary" weight="semibold" color={valueColor}>
        {value}
      </Text>
    </Row>
  );
}

/** A labelled bar. fraction is drawn solid, and previewFraction, which is not less, lighter behind it. */
export function Meter({ label, value, valueColor, fraction, previewFraction = 0, color = 'primary' }) {
  const { colors } = useTheme();
  const createFillStyle = (fillFraction) => ({
    width: `${clamp(fillFraction, 0, 1) * 100}%`,
    backgroundColor: colors[color] ?? color,
  });

  return (
    <Column gap="xs">
      <LabeledValue label={label} value={value} valueColor={valueColor} />
      <View style={[styles.track, { backgroundColor: colors.outlineVariant }]}>
        <View style={[styles.fill, styles.preview, createFillStyle(previewFraction)]} />
        <View style={[styles.fill, createFillStyle(fraction)]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.full },
  fill: { position: 'absolute', height: 8, borderRadius: RADII.full },
  preview: { opacity: 0.35 },
});
