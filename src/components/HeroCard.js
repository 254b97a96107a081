import { StyleSheet, View } from 'react-native';

import { AdaptiveCell, AdaptiveRow, Icon, Text } from 'components/ui';
import { useStyles, useTheme } from 'contexts/ThemeContext';
import { RADII, SPACING } from 'styles/theme';

/** The tinted card that opens a screen. graphic replaces the icon. Large text drops both, to leave the space to the text. */
export function HeroCard({ icon, graphic, title, message }) {
  const styles = useStyles(createStyles);
  const { isStacked } = useTheme();
  const iconCircle = (
    <View style={styles.iconCircle}>
      <Icon name={icon} size={26} color="onPrimary" />
    </View>
  );

  return (
    <AdaptiveRow gap="lg" style={styles.card}>
      {!isStacked && (graphic ?? iconCircle)}
      <AdaptiveCell gap="xs">
        <Text role="heading" aria-level={2} variant={isStacked ? 'heading' : 'figure'} color="onPrimaryContainer">
          {title}
        </Text>
        <Text variant="secondary" color="onPrimaryContainer">
          {message}
        </Text>
      </AdaptiveCell>
    </AdaptiveRow>
  );
}

const createStyles = ({ colors, isStacked }) =>
  StyleSheet.create({
    card: {
      padding: isStacked ? SPACING.lg : SPACING.xl,
      borderRadius: RADII.sheet,
      backgroundColor: colors.primaryContainer,
    },
    iconCircle: {
      width: 64,
      height: 64,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.full,
      backgroundColor: colors.primary,
    },
  });
