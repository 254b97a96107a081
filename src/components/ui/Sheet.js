import { createContext, useContext, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppModal } from 'components/ui/AppModal';
import { Button } from 'components/ui/Button';
import { Column } from 'components/ui/Layout';
import { ScrollArea } from 'components/ui/ScrollArea';
import { createStyles } from 'components/ui/Sheet.style';
import { Text } from 'components/ui/Text';
import { useStyles } from 'contexts/ThemeContext';
import { SPACING } from 'styles/theme';

const CLOSING_DRAG_DISTANCE = 80;

const UnsavedInputContext = createContext(null);

/** A bottom sheet. modal is the result of useModal, and label is its accessible name. Render SheetContent in it. */
export function Sheet({ modal, ...props }) {
  return modal.phase === 'closed' ? null : <VisibleSheet modal={modal} {...props} />;
}

function VisibleSheet({ modal, label, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const insetStyle = { marginTop: insets.top + SPACING.sm, paddingBottom: Math.max(insets.bottom, SPACING.lg) };

  function requestClose() {
    Keyboard.dismiss();
    if (hasUnsavedInput) {
      dragOffset.set(withTiming(0));
      setIsAskingToDiscard(!isAskingToDiscard);
    } else {
      modal.close();
    }
  }

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => {
      'worklet';
      dragOffset.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      'worklet';
      if (event.translationY > CLOSING_DRAG_DISTANCE) {
        scheduleOnRN(requestClose);
      } else {
        dragOffset.set(withTiming(0));
      }
    });

  return (
    <AppModal isSheet modal={modal} label={label} onRequestClose={requestClose}>
      <Animated.View style={[styles.sheet, insetStyle, dragStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.handleArea}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
        <View style={[styles.body, isAskingToDiscard && styles.hidden]}>
          <UnsavedInputContext value={setHasUnsavedInput}>{children}</UnsavedInputContext>
        </View>
        {isAskingToDiscard && <DiscardQuestion onKeep={() => setIsAskingToDiscard(false)} onDiscard={modal.close} />}
      </Animated.View>
    </AppModal>
  );
}

function DiscardQuestion({ onKeep, onDiscard }) {
  const footer = (
    <>
      <Button label="Discard" color="error" onPress={onDiscard} />
      <Button label="Keep editing" variant="outlined" onPress={onKeep} />
    </>
  );
  return (
    <SheetContent title="Discard changes?" footer={footer}>
      <Text color="onSurfaceVariant">What you entered hasn’t been saved.</Text>
    </SheetContent>
  );
}

/** The scrolling body of a sheet, and the buttons that stay under it. */
export function SheetContent({ title, footer, children }) {
  const styles = useStyles(createStyles);
  return (
    <>
      <ScrollArea style={styles.scroll} bottomPadding={SPACING.md}>
        {title && (
          <Text role="heading" variant="heading">
            {title}
          </Text>
        )}
        {children}
      </ScrollArea>
      {footer && (
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      )}
    </>
  );
}

/** Makes the enclosing sheet ask before the user closes it while hasUnsavedInput is true. */
export function useSheetDiscardGuard(hasUnsavedInput) {
  const setHasUnsavedInput = useContext(UnsavedInputContext);
  useEffect(() => {
    setHasUnsavedInput(hasUnsavedInput);
  }, [setHasUnsavedInput, hasUnsavedInput]);
}
