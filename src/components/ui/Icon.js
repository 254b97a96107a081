import FontAwesome5 from '@expo/vector-icons/FontAwesome5';

import { useTheme } from 'contexts/ThemeContext';

export const ICON_FONT_ASSETS = FontAwesome5.font;

const MAX_INLINE_SCALE = 1.75;

/** A decorative solid FontAwesome 5 icon. color is a key of theme.colors or a colour value. */
export function Icon({ name, size = 16, color = 'onSurface', style }) {
  const { colors } = useTheme();
  return <FontAwesome5 solid aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />;
}

/** An Icon beside a label, which grows with the user's text size. */
export function InlineIcon({ size, ...props }) {
  const { fontScale } = useTheme();
  return <Icon size={size * Math.min(fontScale, MAX_INLINE_SCALE)} {...props} />;
}
