import { StyleSheet, View } from 'react-native';

import { OptionChip } from 'components/ui/Chip';
import { ScrollingChips } from 'components/ui/ScrollingChips';
import { SPACING } from 'styles/theme';

/**
 * A choice of one of options: [{ value, label, spokenLabel?, color?, hasDot? }]. label names the group.
 * layout is 'fill' (segments that share the width), 'wrap', or 'scroll' (one line that reaches the screen's edges).
 */
export function ChipGroup({ label, options, value, onChange, color, layout = 'fill' }) {
  if (layout === 'scroll') {
    return <ScrollingChips label={label} options={options} value={value} color={color} onChange={onChange} />;
  }
  // Segments are equal until a label needs more than its share. The rest of the width is for the gaps.
  const segmentStyle = layout === 'fill' && { flexGrow: 1, minWidth: `${80 / options.length}%` };
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <OptionChip
          key={String(option.value)}
          color={color}
          {...option}
          isSelected={option.value === value}
          isDense={layout === 'fill'}
          style={[styles.chip, segmentStyle]}
          onSelect={onChange}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the part of each touch target that is outside its chip.
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginVertical: -SPACING.xs },
  chip: { maxWidth: '100%' },
});
