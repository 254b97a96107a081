import { Platform, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from 'styles/theme';

const INDICATOR_WIDTH = 40;
const TOP_CORNERS = { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet };

export const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: {
      ...TOP_CORNERS,
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      boxShadow: '0 -2px 12px rgba(0, 0, 0, 0.1)',
    },
    background: {
      ...TOP_CORNERS,
      position: 'absolute',
      inset: 0,
      overflow: 'hidden',
      borderTopWidth: 1,
      borderColor: colors.outlineVariant,
    },
    // On iOS the blur shows through.
    surface: { flex: 1, backgroundColor: colors.surface, opacity: Platform.OS === 'ios' ? 0.88 : 1 },
    tabs: { flexDirection: 'row', paddingHorizontal: 6, paddingTop: SPACING.sm },
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      minWidth: MIN_TOUCH_SIZE,
      minHeight: 52,
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.button,
    },
    selectedTab: { backgroundColor: colors.primaryContainer },
    indicator: {
      position: 'absolute',
      top: 0,
      left: -INDICATOR_WIDTH / 2,
      width: INDICATOR_WIDTH,
      height: 3,
      borderRadius: RADII.full,
      backgroundColor: colors.primary,
    },
  });
