import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Icon, Row, Text } from 'components/ui';
import { useStyles } from 'contexts/ThemeContext';
import { useSwipeToDelete } from 'features/history/useSwipeToDelete';
import { SPACING } from 'styles/theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** A button that a swipe to the left or an accessibility action deletes. Other props go to Pressable. */
export function DeletableRow({ itemId, onDelete, ...props }) {
  const styles = useStyles(createStyles);
  const { gesture, slideStyle, isSwiping } = useSwipeToDelete(itemId, onDelete);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <Row aria-hidden gap="sm" justify="flex-end" style={styles.action}>
            <Icon name="trash-alt" color="onPrimary" />
            <Text weight="semibold" color="onPrimary">
              Delete
            </Text>
          </Row>
        )}
        <Animated.View style={slideStyle}>
          <Pressable
            role="button"
            disabled={isSwiping}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            style={({ pressed }) => (pressed && !isSwiping ? styles.pressedRow : styles.row)}
            onAccessibilityAction={onDelete}
            {...props}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    action: { position: 'absolute', inset: 0, paddingHorizontal: SPACING.lg, backgroundColor: colors.error },
    row: { backgroundColor: colors.surface },
    pressedRow: { backgroundColor: colors.surfaceVariant },
  });
