import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from 'contexts/ThemeContext';
import { SPACING } from 'styles/theme';

/** A longer suffix, such as "suppositories", leaves no room for the number in a field of half the width. */
const MAX_HALF_WIDTH_SUFFIX_LENGTH = 8;

/** Fields of equal width side by side. They stack at large text, or if suffix, the unit inside them, is long. */
export function FieldRow({ suffix = '', children }) {
  const isStacked = useTheme().isStacked || suffix.length > MAX_HALF_WIDTH_SUFFIX_LENGTH;
  return (
    <View style={[styles.fields, !isStacked && styles.row]}>
      {Children.map(children, (field) => (
        <View style={!isStacked && styles.cell}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0 },
});
