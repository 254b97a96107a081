import { StyleSheet } from 'react-native';

import { Column } from 'components/ui/Layout';
import { Text } from 'components/ui/Text';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { CONTROL_HEIGHT, RADII, SPACING } from 'styles/theme';

/** The label over a control, and its error or hint under it. */
export function Field({ label, hint, error, ref, children }) {
  useAnnouncement(error);
  return (
    <Column ref={ref} collapsable={false} gap="xs">
      {label && (
        <Text variant="secondary" color="onSurfaceVariant">
          {label}
        </Text>
      )}
      {children}
      {error && (
        <Text variant="secondary" color="error">
          {error}
        </Text>
      )}
      {hint && !error && (
        <Text variant="caption" color="onSurfaceVariant">
          {hint}
        </Text>
      )}
    </Column>
  );
}

/** The outlined box that text and select fields share. */
export const createFieldStyles = ({ colors }) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      columnGap: 10,
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: SPACING.md + 2,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  });
