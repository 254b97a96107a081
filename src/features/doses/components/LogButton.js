import { Pressable, StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { InlineIcon, Text } from 'components/ui';
import { useMedicationColor, useTheme } from 'contexts/ThemeContext';
import { getDisplayName } from 'domain/records';
import { formatAmount, toSpokenText } from 'domain/units';
import { useDoseActions } from 'features/doses/useDoseActions';
import { RADII, SPACING } from 'styles/theme';

const LONG_PRESS_DURATION_MS = 500;

/** A press calls onPress. A long press fills the button, then saves the usual dose of medication. */
export function LogButton({ medication, showsName = false, onPress }) {
  const { colors } = useTheme();
  const color = useMedicationColor(medication);
  const { logUsualDose } = useDoseActions();
  const fillFraction = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fillFraction.get() }] }));
  const label = `Log ${getDisplayName(medication)}`;
  const usualDose = toSpokenText(formatAmount(medication.defaultAmount, medication.unit));

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'quickLog', label: `Save ${usualDose} now` }]}
      delayLongPress={LONG_PRESS_DURATION_MS}
      style={({ pressed }) => [styles.button, { backgroundColor: color }, pressed && styles.pressed]}
      onPressIn={() => fillFraction.set(withTiming(1, { duration: LONG_PRESS_DURATION_MS, easing: Easing.linear }))}
      onPressOut={() => fillFraction.set(0)}
      onPress={onPress}
      onLongPress={() => logUsualDose(medication)}
      onAccessibilityAction={() => logUsualDose(medication)}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.onSurface }, fillStyle]} />
      {!showsName && <InlineIcon name="plus" size={13} color="onPrimary" />}
      <Text weight="semibold" color="onPrimary" align="center" style={styles.label}>
        {showsName ? label : 'Log'}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 54,
    padding: SPACING.sm,
    borderRadius: RADII.button,
    overflow: 'hidden',
    userSelect: 'none',
  },
  label: { minWidth: 0 },
  pressed: { opacity: 0.9 },
  fill: { position: 'absolute', inset: 0, opacity: 0.35, transformOrigin: 'left' },
});
