import { StyleSheet } from 'react-native';

import { SPACING } from 'styles/theme';

export const AVATAR_SIZE = 44;
const SWITCH_AREA_WIDTH = 72;

export const createStyles = ({ isStacked }) =>
  StyleSheet.create({
    card: { padding: 0, justifyContent: 'center' },
    summary: { padding: SPACING.lg, paddingRight: isStacked ? SPACING.lg : SWITCH_AREA_WIDTH },
    details: { rowGap: 0 },
    detail: { columnGap: 5, maxWidth: '100%' },
    // Large text puts the switch beside the avatar, and leaves the whole width to the text.
    switch: { position: 'absolute', right: SPACING.lg, top: isStacked ? SPACING.lg : undefined },
  });
