import { useRef } from 'react';

const MIN_DRAG_DISTANCE = 10;

/**
 * Returns the props of a View that calls onPoint(x, y), in its own coordinates, for a tap and during a sideways drag.
 * A vertical drag is left to the enclosing ScrollView. The View's children must not receive touches.
 */
export function usePointResponder(onPoint) {
  const gestureRef = useRef(null);

  // Page coordinates stay valid when the touch leaves the view.
  function reportPoint({ nativeEvent: { pageX, pageY } }) {
    onPoint(pageX - gestureRef.current.viewLeft, pageY - gestureRef.current.viewTop);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent: { pageX, pageY, locationX, locationY } }) => {
      gestureRef.current = {
        startX: pageX,
        viewLeft: pageX - locationX,
        viewTop: pageY - locationY,
        isDragging: false,
      };
    },
    onResponderMove: (event) => {
      if (Math.abs(event.nativeEvent.pageX - gestureRef.current.startX) >= MIN_DRAG_DISTANCE) {
        gestureRef.current.isDragging = true;
      }
      if (gestureRef.current.isDragging) {
        reportPoint(event);
      }
    },
    onResponderRelease: reportPoint,
  };
}
