import { StyleSheet } from 'react-native';

import { SPACING } from 'styles/theme';

export const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.lg },
  footnote: { paddingHorizontal: SPACING.xs },
});
