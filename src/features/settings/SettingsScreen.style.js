import { StyleSheet } from 'react-native';

import { SPACING } from 'styles/theme';

export const styles = StyleSheet.create({
  themeChoice: { paddingVertical: SPACING.md },
});
