import { StyleSheet } from 'react-native';

import { InlineIcon } from 'components/ui/Icon';
import { Row } from 'components/ui/Layout';
import { Text } from 'components/ui/Text';
import { useTheme } from 'contexts/ThemeContext';
import { RADII, SPACING } from 'styles/theme';

const ICONS_BY_TONE = { success: 'check', neutral: 'info-circle', warning: 'hourglass-half', error: 'hand-paper' };

/** tone is a key of theme.tones. */
export function Badge({ tone, label, spokenLabel, icon = ICONS_BY_TONE[tone], ...props }) {
  const { background, foreground } = useTheme().tones[tone];
  return (
    <Row
      accessible
      role="group"
      aria-label={spokenLabel ?? label}
      style={[styles.badge, { backgroundColor: background }]}
      {...props}
    >
      <InlineIcon name={icon} size={12} color={foreground} />
      <Text variant="secondary" weight="bold" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    columnGap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
});
