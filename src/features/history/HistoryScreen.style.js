import { StyleSheet } from 'react-native';

import { SPACING } from 'styles/theme';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: 2 },
  hint: { marginTop: SPACING.lg },
});
