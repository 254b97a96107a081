import { StyleSheet } from 'react-native';

import { RADII, SPACING } from 'styles/theme';

export const createStyles = ({ colors }) =>
  StyleSheet.create({
    hero: {
      marginTop: SPACING.md,
      padding: SPACING.xl,
      borderRadius: RADII.sheet,
      backgroundColor: colors.primaryContainer,
    },
    title: { marginTop: SPACING.sm, letterSpacing: -0.5 },
    features: { paddingHorizontal: SPACING.xs },
  });
