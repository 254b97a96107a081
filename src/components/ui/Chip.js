import { StyleSheet, View } from 'react-native';

import { Text } from 'components/ui/Text';
import { Touchable } from 'components/ui/Touchable';
import { useStyles, useTheme } from 'contexts/ThemeContext';
import { getTextTint, MIN_TOUCH_SIZE, RADII, SPACING } from 'styles/theme';

/** role is 'radio' or 'checkbox'. color is a #RRGGBB value; hasDot shows it before the label. */
export function Chip({ label, isSelected, role = 'radio', color, hasDot = false, isDense = false, style, ...props }) {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const accentColor = color ?? theme.colors.primary;
  const selectedStyle = {
    borderColor: accentColor,
    backgroundColor: getTextTint(theme, accentColor),
    boxShadow: `0 0 0 1px ${accentColor}`,
  };

  return (
    <Touchable role={role} aria-label={label} aria-checked={isSelected} style={[styles.target, style]} {...props}>
      <View style={[styles.chip, isDense && styles.dense, isSelected && selectedStyle]}>
        {hasDot && <View style={[styles.dot, { backgroundColor: accentColor }]} />}
        <Text variant="secondary" weight="semibold" color={isSelected ? accentColor : 'onSurfaceVariant'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** The Chip of one option of a ChipGroup. It ignores any other field of the option. */
export function OptionChip({ value, label, spokenLabel = label, color, hasDot, isSelected, isDense, style, onSelect }) {
  return (
    <Chip
      label={label}
      aria-label={spokenLabel}
      color={color}
      hasDot={hasDot}
      isSelected={isSelected}
      isDense={isDense}
      style={style}
      onPress={() => onSelect(value)}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    target: { minWidth: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      minHeight: 40,
      paddingHorizontal: 14,
      paddingVertical: SPACING.xs,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.surface,
    },
    dense: { paddingHorizontal: SPACING.xs },
    dot: { width: 8, height: 8, borderRadius: RADII.full },
  });
