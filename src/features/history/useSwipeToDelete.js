import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from 'contexts/AppContext';

const ACTIVATION_DISTANCE = 12;
const DELETION_DISTANCE = 110;
const SLIDE_OPTIONS = { duration: 180 };

/**
 * Returns the gesture and the style of a row that slides out to the left and then calls onDelete, which is async and
 * must not reject. ReanimatedSwipeable mounts six animated views and two gestures a row; this needs one of each.
 */
export function useSwipeToDelete(itemId, onDelete) {
  const { haptics } = useServices();
  const { width: windowWidth } = useWindowDimensions();
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const swipedItemId = useSharedValue(null);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  async function deleteRow() {
    haptics.playFeedback('selection');
    await onDelete();
    // After a failure the row must return. After a deletion the list reuses this view for another row.
    offset.set(0);
    setIsSwiping(false);
  }

  const endSwipe = () => setIsSwiping(false);

  const gesture = Gesture.Pan()
    .withTestId('swipeToDelete')
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      swipedItemId.set(itemId);
      scheduleOnRN(setIsSwiping, true);
    })
    .onUpdate((event) => offset.set(Math.min(0, event.translationX)))
    .onEnd((event, isReleased) => {
      // The list can reuse this view for another item during the swipe.
      const isSameItem = swipedItemId.get() === itemId;
      const shouldDelete = isReleased && isSameItem && event.translationX < -DELETION_DISTANCE;
      const slide = withTiming(shouldDelete ? -windowWidth : 0, SLIDE_OPTIONS, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(shouldDelete ? deleteRow : endSwipe);
        }
      });
      offset.set(slide);
    });

  return { gesture, slideStyle, isSwiping };
}
