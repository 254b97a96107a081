import { StyleSheet } from 'react-native';

import { Icon } from 'components/ui/Icon';
import { IconButton } from 'components/ui/IconButton';
import { Column, Row } from 'components/ui/Layout';
import { Text } from 'components/ui/Text';
import { Touchable } from 'components/ui/Touchable';
import { useTheme } from 'contexts/ThemeContext';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, RADII, SPACING } from 'styles/theme';

/** A tinted message. tone is a key of theme.tones, and action is { label, onPress }. */
export function Banner({ tone = 'warning', icon = 'exclamation-triangle', title, message, action, onDismiss }) {
  const { tones, isStacked } = useTheme();
  const { background, foreground } = tones[tone];

  return (
    <Row align="flex-start" style={[styles.banner, { backgroundColor: background }]}>
      {!isStacked && <Icon name={icon} size={16} color={foreground} style={styles.icon} />}
      <Column isFlexible gap="xs">
        {title && (
          <Text weight="bold" color={foreground}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant="secondary" color={foreground}>
            {message}
          </Text>
        )}
        {action && (
          <Touchable aria-label={action.label} style={styles.action} onPress={action.onPress}>
            <Text variant="secondary" weight="bold" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
      {onDismiss && (
        <IconButton
          variant="plain"
          icon="times"
          label="Dismiss"
          color={foreground}
          style={styles.dismiss}
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}

/** Shows and announces message. It renders nothing while message is null. */
export function ErrorBanner({ title, message }) {
  useAnnouncement(title && message ? `${title}. ${message}` : message);
  return message ? <Banner tone="error" icon="exclamation-circle" title={title} message={message} /> : null;
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.lg, borderRadius: RADII.card },
  icon: { marginTop: 2 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { margin: -SPACING.md },
});
