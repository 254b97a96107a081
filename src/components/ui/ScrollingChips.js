import clamp from 'lodash/clamp';
import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { OptionChip } from 'components/ui/Chip';
import { SPACING } from 'styles/theme';

function ScrollingChip({ onMeasure, ...props }) {
  return (
    <View onLayout={(event) => onMeasure(props.value, props.isSelected, event.nativeEvent.layout)}>
      <OptionChip {...props} />
    </View>
  );
}

// A dose changes stock, and so gives a filter by medication new options with the same content.
const MemoizedScrollingChip = memo(ScrollingChip);

/** Scrolls no further than it takes to show the whole chip and the start of the next. */
function scrollToChip(scrollView, { x, width }, windowWidth, animated) {
  scrollView?.scrollTo({ x: clamp(x + width + 3 * SPACING.lg - windowWidth, 0, x), animated });
}

/** The 'scroll' layout of ChipGroup. */
export function ScrollingChips({ label, options, value, color, onChange }) {
  const { width: windowWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const layoutsByValueRef = useRef(new Map());

  useEffect(() => {
    const chipLayout = layoutsByValueRef.current.get(value);
    if (chipLayout) {
      scrollToChip(scrollViewRef.current, chipLayout, windowWidth, !isMotionReduced);
    }
  }, [value, windowWidth, isMotionReduced]);

  function handleChipLayout(optionValue, isSelected, chipLayout) {
    layoutsByValueRef.current.set(optionValue, chipLayout);
    if (isSelected) {
      scrollToChip(scrollViewRef.current, chipLayout, windowWidth, false);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => (
          <MemoizedScrollingChip
            key={String(option.value)}
            color={color}
            {...option}
            isSelected={option.value === value}
            onSelect={onChange}
            onMeasure={handleChipLayout}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: SPACING.sm },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  scrollContent: { paddingHorizontal: SPACING.lg },
});
