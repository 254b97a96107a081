import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Row, Text, Touchable, useRevealView } from 'components/ui';
import { useTheme } from 'contexts/ThemeContext';
import { toSpokenText } from 'domain/units';
import { MIN_TOUCH_SIZE, RADII, SPACING } from 'styles/theme';

/** Shows the value of the selected day. It scrolls into view, since the end of its chart can be off the screen. */
export function SelectedDayButton({ dayName, valueText, onPress }) {
  const { colors } = useTheme();
  const revealView = useRevealView();
  const buttonRef = useRef(null);
  const revealButton = useEffectEvent(() => revealView(buttonRef.current));

  useEffect(() => {
    revealButton();
  }, [dayName]);

  return (
    <Touchable
      ref={buttonRef}
      aria-label={toSpokenText(`${dayName}, ${valueText}, History`)}
      style={[styles.button, { backgroundColor: colors.surfaceVariant }]}
      onPress={onPress}
    >
      <Row wraps justify="space-between">
        <Column style={styles.dayText}>
          <Text variant="secondary" weight="semibold">
            {dayName}
          </Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {valueText}
          </Text>
        </Column>
        <Row gap="sm">
          <Text variant="secondary" weight="semibold" color="primary">
            History
          </Text>
          <Icon name="chevron-right" size={12} color="primary" />
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  dayText: { maxWidth: '100%' },
});
