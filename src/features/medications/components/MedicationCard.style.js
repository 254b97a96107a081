import { StyleSheet } from 'react-native';

import { SPACING } from 'styles/theme';

const LOG_BUTTON_WIDTH = 88;

export const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { gap: 10, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  headerBesideButton: { paddingRight: LOG_BUTTON_WIDTH + SPACING.sm },
  buttonBeside: { position: 'absolute', top: 13, right: SPACING.lg, width: LOG_BUTTON_WIDTH },
  buttonBelow: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  figuresBelowButton: { paddingTop: 0 },
});
