import { StyleSheet } from 'react-native';

import { Column } from 'components/ui/Layout';
import { Text } from 'components/ui/Text';
import { SPACING } from 'styles/theme';

export function Caption({ style, ...props }) {
  return (
    <Text variant="caption" weight="semibold" color="onSurfaceVariant" style={[styles.caption, style]} {...props} />
  );
}

/** A group of cards under a capital caption, with an optional footnote. */
export function Section({ title, footnote, children }) {
  return (
    <Column gap="sm" style={styles.section}>
      <Caption role="heading" aria-level={2} style={styles.inset}>
        {title}
      </Caption>
      {children}
      {footnote && (
        <Text variant="caption" color="onSurfaceVariant" style={styles.inset}>
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.xs },
  caption: { textTransform: 'uppercase', letterSpacing: 0.5 },
  inset: { paddingHorizontal: SPACING.xs },
});
