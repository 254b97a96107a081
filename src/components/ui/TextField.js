import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { createFieldStyles, Field } from 'components/ui/Field';
import { Icon } from 'components/ui/Icon';
import { IconButton } from 'components/ui/IconButton';
import { Text } from 'components/ui/Text';
import { useStyles, useTheme } from 'contexts/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from 'styles/theme';

/** label is also the accessible name. suffix is a unit shown inside the box. Other props go to TextInput. */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  icon,
  suffix,
  trailing,
  containerRef,
  onBlur,
  ...inputProps
}) {
  const { colors, isDark, isStacked } = useTheme();
  const fieldStyles = useStyles(createFieldStyles);
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const labelWithSuffix = suffix ? `${label}, ${suffix}` : label;
  // Large text moves suffix into the label, unless the label starts with it, as "Doses per 24 hours" does.
  const [firstWord] = label.toLowerCase().split(' ');
  const visibleLabel = isStacked && firstWord !== suffix ? labelWithSuffix : label;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field ref={containerRef} label={!isLabelHidden && visibleLabel} hint={hint} error={error}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focused, error && fieldStyles.invalid]}>
        {icon && (
          <Icon name={icon} size={15} color="onSurfaceVariant" style={inputProps.multiline && styles.firstLineIcon} />
        )}
        <TextInput
          aria-label={labelWithSuffix}
          accessibilityHint={error ?? hint}
          autoComplete="off"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          style={styles.input}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
        />
        {suffix && !isStacked && (
          <Text aria-hidden variant="secondary" color="onSurfaceVariant">
            {suffix}
          </Text>
        )}
        {trailing}
      </View>
    </Field>
  );
}

export function SearchField({ label, value, onChangeText, ...props }) {
  const styles = useStyles(createStyles);
  const clearButton = value !== '' && (
    <IconButton
      variant="plain"
      icon="times-circle"
      label="Clear search"
      style={styles.clearButton}
      onPress={() => onChangeText('')}
    />
  );
  return (
    <TextField
      isLabelHidden
      label={label}
      placeholder={label}
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      trailing={clearButton}
      onChangeText={onChangeText}
      {...props}
    />
  );
}

const createStyles = ({ colors, typography, font }) =>
  StyleSheet.create({
    // No lineHeight: on iOS it moves the text of a single-line input off centre.
    input: {
      ...font.weights.regular,
      fontSize: typography.body.fontSize,
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: 0,
      paddingVertical: SPACING.md + 2,
      color: colors.onSurface,
      // The box shows the focus.
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    firstLineIcon: { alignSelf: 'flex-start', marginTop: 17 },
    clearButton: { marginRight: -SPACING.md },
  });
