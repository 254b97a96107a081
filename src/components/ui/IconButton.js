import { StyleSheet } from 'react-native';

import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { useStyles } from 'contexts/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from 'styles/theme';

const ICON_COLORS = { surface: 'onSurface', filled: 'onPrimary', plain: 'onSurfaceVariant' };

/** variant is 'surface', 'filled' or 'plain'. label is the accessible name. */
export function IconButton({ icon, label, variant = 'surface', color = ICON_COLORS[variant], style, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable aria-label={label} style={[styles.base, styles[variant], style]} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    base: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.button,
    },
    surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outlineVariant },
    filled: { backgroundColor: colors.primary },
  });
