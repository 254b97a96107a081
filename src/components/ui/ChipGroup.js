import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from 'components/ui/Chip';
import { SPACING } from 'styles/theme';

/**
 * A choice of one of options: [{ value, label, spokenLabel?, color?, hasDot? }]. label names the group.
 * layout is 'fill' (segments that share the width), 'wrap', or 'scroll' (one line that reaches the screen's edges).
 */
export function ChipGroup({ label, options, value, onChange, color, layout = 'fill' }) {
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, layout !== 'scroll' && styles.wrappingGroup]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          aria-label={option.spokenLabel ?? option.label}
          color={option.color ?? color}
          hasDot={option.hasDot}
          isDense={layout === 'fill'}
          isSelected={option.value === value}
          style={[layout !== 'scroll' && styles.wrappingChip, layout === 'fill' && styles.segment]}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );

  if (layout !== 'scroll') {
    return group;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: SPACING.sm },
  // The negative margins cancel the part of each touch target that is outside its chip.
  wrappingGroup: { flexWrap: 'wrap', marginVertical: -SPACING.xs },
  wrappingChip: { maxWidth: '100%' },
  segment: { flexGrow: 1, minWidth: 60 },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  scrollContent: { paddingHorizontal: SPACING.lg },
});
