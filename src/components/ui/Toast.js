import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, FadeInDown, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Button } from 'components/ui/Button';
import { Icon } from 'components/ui/Icon';
import { IconButton } from 'components/ui/IconButton';
import { Column, Row } from 'components/ui/Layout';
import { Text } from 'components/ui/Text';
import { useTheme } from 'contexts/ThemeContext';
import { RADII, SPACING } from 'styles/theme';

const TOAST_DURATION_MS = 5000;
const ICONS_BY_TONE = { success: 'check-circle', warning: 'exclamation-triangle', error: 'exclamation-circle' };

function getToastColors({ inverseColors, tones }, tone) {
  if (tone === 'success') {
    const { surface, onSurface, onSurfaceVariant, primary } = inverseColors;
    return { background: surface, border: surface, title: onSurface, message: onSurfaceVariant, accent: primary };
  }
  const { background, foreground } = tones[tone];
  return { background, border: foreground, title: foreground, message: foreground, accent: foreground };
}

/** Calls onElapsed after TOAST_DURATION_MS, and draws the remaining time. */
function Countdown({ color, onElapsed }) {
  const remainingFraction = useSharedValue(1);
  const widthStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: remainingFraction.get() }] }));
  const handleElapsed = useEffectEvent(onElapsed);

  useEffect(() => {
    remainingFraction.set(withTiming(0, { duration: TOAST_DURATION_MS, easing: Easing.linear }));
    const timer = setTimeout(() => handleElapsed(), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [remainingFraction]);

  return <Animated.View style={[styles.countdown, { backgroundColor: color }, widthStyle]} />;
}

export function Toast({ toast, onDismiss }) {
  const theme = useTheme();
  const colors = getToastColors(theme, toast.tone);
  const dismissToast = () => onDismiss(toast.id);
  // A warning or an error is too long for the space beside the buttons.
  const isMessageBelow = toast.tone !== 'success' && !theme.isStacked;
  const message = toast.message && (
    <Text variant="secondary" color={colors.message}>
      {toast.message}
    </Text>
  );

  function handleActionPress() {
    dismissToast();
    toast.action.onPress();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.toast, { backgroundColor: colors.background, borderColor: colors.border }]}
    >
      <Row wraps={theme.isStacked} justify="flex-end">
        {!theme.isStacked && <Icon name={ICONS_BY_TONE[toast.tone]} size={20} color={colors.accent} />}
        <Column accessible style={theme.isStacked ? styles.fullWidth : styles.flexible}>
          <Text weight="semibold" color={colors.title}>
            {toast.title}
          </Text>
          {!isMessageBelow && message}
        </Column>
        {toast.action && (
          <Button
            variant="text"
            label={toast.action.label}
            color={colors.accent}
            style={styles.action}
            onPress={handleActionPress}
          />
        )}
        {toast.isPersistent && (
          <IconButton
            variant="plain"
            icon="times"
            label="Dismiss"
            color={colors.message}
            style={styles.dismiss}
            onPress={dismissToast}
          />
        )}
      </Row>
      {isMessageBelow && <Column style={styles.messageBelow}>{message}</Column>}
      {!toast.isPersistent && <Countdown color={colors.accent} onElapsed={dismissToast} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    justifyContent: 'center',
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
    overflow: 'hidden',
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.2)',
  },
  flexible: { flex: 1 },
  fullWidth: { width: '100%' },
  action: { justifyContent: 'flex-end' },
  dismiss: { marginHorizontal: -SPACING.sm },
  messageBelow: { paddingBottom: SPACING.sm },
  countdown: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3, transformOrigin: 'left' },
});
