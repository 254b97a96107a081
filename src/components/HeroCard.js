import { StyleSheet } from 'react-native';

import { AdaptiveCell, AdaptiveRow, Text } from 'components/ui';
import { useStyles, useTheme } from 'contexts/ThemeContext';
import { RADII, SPACING } from 'styles/theme';

/** The tinted card that opens a screen. Large text drops graphic, to leave the space to the text. */
export function HeroCard({ graphic, title, message }) {
  const styles = useStyles(createStyles);
  const { isStacked } = useTheme();
  return (
    <AdaptiveRow gap="lg" style={styles.card}>
      {!isStacked && graphic}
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
  });
