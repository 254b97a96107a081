import { StyleSheet } from 'react-native';

import { createFieldStyles, Field } from 'components/ui/Field';
import { Icon } from 'components/ui/Icon';
import { Text } from 'components/ui/Text';
import { Touchable } from 'components/ui/Touchable';
import { useStyles } from 'contexts/ThemeContext';
import { SPACING } from 'styles/theme';

/** A field that shows valueText and opens a picker. children stand under the box. */
export function SelectField({
  label,
  isLabelHidden = false,
  valueText,
  icon,
  hint,
  error,
  isExpanded = false,
  containerRef,
  onPress,
  children,
}) {
  const fieldStyles = useStyles(createFieldStyles);
  return (
    <Field ref={containerRef} label={!isLabelHidden && label} hint={hint} error={error}>
      <Touchable
        aria-label={isLabelHidden ? `${valueText}, ${label}` : `${label}, ${valueText}`}
        style={[fieldStyles.box, isExpanded && fieldStyles.focused, error && fieldStyles.invalid]}
        onPress={onPress}
      >
        {icon && <Icon name={icon} size={15} color="onSurfaceVariant" />}
        <Text style={styles.value}>{valueText}</Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={12} color="onSurfaceVariant" />
      </Touchable>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.sm },
});
