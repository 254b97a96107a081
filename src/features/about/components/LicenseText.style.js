import { StyleSheet } from 'react-native';

import { SPACING } from 'styles/theme';

export const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
  heading: { marginTop: SPACING.md },
});
