import { useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Row, Text } from 'components/ui';
import { useServices } from 'contexts/AppContext';
import { useStyles } from 'contexts/ThemeContext';
import { SPACING } from 'styles/theme';

const DELETING_DRAG_DISTANCE = 140;
/** A quarter of the default mass, which halves the time that the row takes to slide out. */
const SPRING_OPTIONS = { mass: 0.5 };
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/**
 * A button that a swipe to the left or an accessibility action deletes. onDelete is async and must not reject.
 * Other props go to Pressable.
 */
export function DeletableRow({ onDelete, ...props }) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);

  async function handleOpen() {
    haptics.playFeedback('selection');
    await onDelete();
    // After a failure the row returns. After a deletion the list reuses this view for another row.
    swipeableRef.current?.close();
  }

  const renderAction = () => (
    <Row aria-hidden isFlexible gap="sm" justify="flex-end" style={styles.action}>
      {isSwiping && (
        <>
          <Icon name="trash-alt" color="onPrimary" />
          <Text weight="semibold" color="onPrimary">
            Delete
          </Text>
        </>
      )}
    </Row>
  );
  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETING_DRAG_DISTANCE}
      animationOptions={SPRING_OPTIONS}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableOpen={handleOpen}
      onSwipeableClose={() => setIsSwiping(false)}
    >
      <Pressable
        role="button"
        disabled={isSwiping}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={({ pressed }) => (pressed ? styles.pressedRow : styles.row)}
        onAccessibilityAction={onDelete}
        {...props}
      />
    </Swipeable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    action: { paddingHorizontal: SPACING.xl, backgroundColor: colors.error },
    row: { backgroundColor: colors.surface },
    pressedRow: { backgroundColor: colors.surfaceVariant },
  });
