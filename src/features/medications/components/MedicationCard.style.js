import { StyleSheet } from 'react-native';

import { SPACING } from 'styles/theme';

const LOG_BUTTON_WIDTH = 88;

export const createStyles = ({ isStacked }) =>
  StyleSheet.create({
    card: { padding: 0 },
    summary: { gap: 10, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
    header: { paddingRight: isStacked ? 0 : LOG_BUTTON_WIDTH + SPACING.sm },
    logButton: isStacked
      ? { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg }
      : { position: 'absolute', top: 13, right: SPACING.lg, width: LOG_BUTTON_WIDTH },
  });
