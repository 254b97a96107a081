import { createContext, useContext, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from 'styles/theme';

const ScrollContext = createContext(null);

/** The padded scrolling column of a screen or a sheet. */
export function ScrollArea({ bottomPadding = SPACING.lg, children, ...props }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  function scrollToView(view) {
    view.measureLayout(contentRef.current, (left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SPACING.xxl) });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...props}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom: bottomPadding }]}>
        <ScrollContext value={scrollToView}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}

/** Returns scrollToView(view), which scrolls the enclosing ScrollArea to a view inside it. */
export function useScrollToView() {
  return useContext(ScrollContext);
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: 2 },
});
