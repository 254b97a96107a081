import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from 'components/ui/Button';
import { IconTile } from 'components/ui/IconTile';
import { Column } from 'components/ui/Layout';
import { Text } from 'components/ui/Text';
import { useTheme } from 'contexts/ThemeContext';
import { SPACING } from 'styles/theme';

/** An empty, no-results, error or permission state. action holds the props of a Button. */
export function EmptyState({ icon, color, title, message, action }) {
  const { isStacked } = useTheme();
  return (
    <Column gap="lg" align="center" style={[styles.container, isStacked && styles.compact]}>
      {!isStacked && <IconTile icon={icon} color={color} size={80} />}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        {message && (
          <Text variant={isStacked ? 'secondary' : 'body'} color="onSurfaceVariant" align="center">
            {message}
          </Text>
        )}
      </Column>
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

export function LoadingState({ message }) {
  const { colors } = useTheme();
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <ActivityIndicator aria-label={message} size="large" color={colors.primary} />
      <Text color="onSurfaceVariant" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xxl },
  compact: { paddingVertical: 0 },
  text: { width: '100%', maxWidth: 310 },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});
