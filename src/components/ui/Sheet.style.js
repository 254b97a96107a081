import { StyleSheet } from 'react-native';

import { RADII, SPACING } from 'styles/theme';

export const createStyles = ({ colors }) =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.surface,
    },
    handleArea: { height: 26, alignItems: 'center', justifyContent: 'center' },
    handle: { width: 40, height: 4, borderRadius: RADII.full, backgroundColor: colors.outlineVariant },
    body: { flexShrink: 1 },
    hidden: { display: 'none' },
    scroll: { flexGrow: 0 },
    footer: {
      paddingHorizontal: SPACING.lg,
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.outlineVariant,
    },
  });
