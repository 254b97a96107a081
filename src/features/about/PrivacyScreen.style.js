import { StyleSheet } from 'react-native';

import { SPACING } from 'styles/theme';

export const styles = StyleSheet.create({
  topic: { paddingVertical: SPACING.lg },
});
