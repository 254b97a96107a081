import { StyleSheet } from 'react-native';

import { RADII, SPACING } from 'styles/theme';

export const MARKER_SIZE = 30;
const TICK_WIDTH = 60;

export const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      gap: 6,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADII.card,
      backgroundColor: colors.primaryContainer,
    },
    track: { height: MARKER_SIZE, justifyContent: 'center' },
    line: { height: 2, borderRadius: RADII.full, backgroundColor: colors.onPrimaryContainer, opacity: 0.22 },
    marker: {
      position: 'absolute',
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.full,
      borderWidth: 2,
      borderColor: colors.primaryContainer,
    },
    tick: { position: 'absolute', width: TICK_WIDTH, marginLeft: (MARKER_SIZE - TICK_WIDTH) / 2, textAlign: 'center' },
  });
