import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from 'components/ui/Icon';
import { Text } from 'components/ui/Text';
import { Touchable } from 'components/ui/Touchable';
import { useStyles, useTheme } from 'contexts/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from 'styles/theme';

/** variant is 'filled', 'outlined' or 'text'. color is a key of theme.colors or a colour value. */
export function Button({ label, icon, variant = 'filled', color, isLoading = false, style, ...props }) {
  const { colors, isStacked } = useTheme();
  const styles = useStyles(createStyles);
  const accentColor = colors[color] ?? color ?? (variant === 'outlined' ? colors.onSurface : colors.primary);
  const contentColor = variant === 'filled' ? colors.onPrimary : accentColor;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.base, styles[variant], variant === 'filled' && { backgroundColor: accentColor }, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={contentColor} />}
      {icon && !isLoading && !isStacked && <Icon name={icon} size={14} color={contentColor} />}
      <Text
        variant={variant === 'text' ? 'secondary' : 'body'}
        weight="semibold"
        color={contentColor}
        align={variant === 'text' ? 'left' : 'center'}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const BOX_STYLE = {
  minHeight: 54,
  justifyContent: 'center',
  paddingHorizontal: SPACING.lg,
  paddingVertical: SPACING.sm,
  borderRadius: RADII.button,
};

const createStyles = ({ colors }) =>
  StyleSheet.create({
    base: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
    filled: BOX_STYLE,
    outlined: { ...BOX_STYLE, borderWidth: 1, borderColor: colors.outline },
    text: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  });
