import { StyleSheet } from 'react-native';

import { RADII, SPACING } from 'styles/theme';

export const createStyles = ({ colors, isStacked }) =>
  StyleSheet.create({
    segment: {
      overflow: 'hidden',
      // It equals the first segment's border, so that a row's height does not depend on its index.
      paddingTop: 1,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    firstSegment: {
      paddingTop: 0,
      borderTopWidth: 1,
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
    },
    lastSegment: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
    divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.outlineVariant },
    summary: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
    titleLine: isStacked
      ? {}
      : { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: SPACING.sm },
    time: { flexShrink: 0 },
  });
