import { createContext, useContext, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from 'styles/theme';

const ScrollContext = createContext(null);

/** The padded scrolling column of a screen or a sheet. */
export function ScrollArea({ bottomPadding = SPACING.lg, children, ...props }) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(0);
  const scrollOffsetRef = useRef(0);

  function scrollToView(view) {
    view.measureLayout(contentRef.current, (left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SPACING.xxl), animated: !isMotionReduced });
    });
  }

  function revealView(view) {
    view.measureLayout(contentRef.current, (left, top, width, height) => {
      const minScrollOffset = top + height + bottomPadding - viewportHeightRef.current;
      if (minScrollOffset > scrollOffsetRef.current) {
        scrollViewRef.current?.scrollTo({ y: minScrollOffset, animated: !isMotionReduced });
      }
    });
  }

  function handleLayout({ nativeEvent }) {
    viewportHeightRef.current = nativeEvent.layout.height;
  }

  function handleScroll({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      onLayout={handleLayout}
      onScroll={handleScroll}
      scrollEventThrottle={16}
      {...props}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom: bottomPadding }]}>
        <ScrollContext value={{ scrollToView, revealView }}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}

/** Returns scrollToView(view), which scrolls the enclosing ScrollArea to a view inside it. */
export function useScrollToView() {
  return useContext(ScrollContext)?.scrollToView;
}

/** Returns revealView(view), which scrolls the enclosing ScrollArea down no further than it takes to show view. */
export function useRevealView() {
  return useContext(ScrollContext).revealView;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: 2 },
});
