import clamp from 'lodash/clamp';
import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from 'components/ui/Chip';
import { SPACING } from 'styles/theme';

/**
 * A choice of one of options: [{ value, label, spokenLabel?, color?, hasDot? }]. label names the group.
 * layout is 'fill' (segments that share the width), 'wrap', or 'scroll' (one line that reaches the screen's edges).
 */
export function ChipGroup({ label, options, value, onChange, color, layout = 'fill' }) {
  const renderChip = (option, layoutProps) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      aria-label={option.spokenLabel ?? option.label}
      color={option.color ?? color}
      hasDot={option.hasDot}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
      {...layoutProps}
    />
  );

  if (layout === 'scroll') {
    return <ScrollingChips label={label} options={options} value={value} renderChip={renderChip} />;
  }
  // Segments are equal until a label needs more than its share. The rest of the width is for the gaps.
  const segmentStyle = layout === 'fill' && { flexGrow: 1, minWidth: `${80 / options.length}%` };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, styles.wrappingGroup]}>
      {options.map((option) =>
        renderChip(option, { isDense: layout === 'fill', style: [styles.wrappingChip, segmentStyle] }),
      )}
    </View>
  );
}

/** Scrolls no further than it takes to show the whole chip and the start of the next. */
function scrollToChip(scrollView, { x, width }, windowWidth, animated) {
  scrollView?.scrollTo({ x: clamp(x + width + 3 * SPACING.lg - windowWidth, 0, x), animated });
}

function ScrollingChips({ label, options, value, renderChip }) {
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

  function handleChipLayout(optionValue, chipLayout) {
    layoutsByValueRef.current.set(optionValue, chipLayout);
    if (optionValue === value) {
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
          <View
            key={String(option.value)}
            onLayout={(event) => handleChipLayout(option.value, event.nativeEvent.layout)}
          >
            {renderChip(option)}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: SPACING.sm },
  // The negative margins cancel the part of each touch target that is outside its chip.
  wrappingGroup: { flexWrap: 'wrap', marginVertical: -SPACING.xs },
  wrappingChip: { maxWidth: '100%' },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  scrollContent: { paddingHorizontal: SPACING.lg },
});
