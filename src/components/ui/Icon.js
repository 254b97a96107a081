import FontAwesome5 from '@expo/vector-icons/FontAwesome5';

import { useTheme } from 'contexts/ThemeContext';

export const ICON_FONT_ASSETS = FontAwesome5.font;

/** A decorative solid FontAwesome 5 icon. color is a key of theme.colors or a colour value. */
export function Icon({ name, size = 16, color = 'onSurface', style }) {
  const { colors } = useTheme();
  return <FontAwesome5 solid aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />;
}
