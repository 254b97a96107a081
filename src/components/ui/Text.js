import { Text as NativeText } from 'react-native';

import { useTheme } from 'contexts/ThemeContext';

/**
 * variant is a key of theme.typography, and weight is 'regular', 'semibold' or 'bold'.
 * color is a key of theme.colors or a colour value. font, an entry of FONTS, overrides the user's font.
 */
export function Text({ variant = 'body', color = 'onSurface', weight, align, font, style, ...props }) {
  const theme = useTheme();
  const { weight: variantWeight, ...sizeStyle } = theme.typography[variant];
  return (
    <NativeText
      style={[
        sizeStyle,
        (font ?? theme.font).weights[weight ?? variantWeight],
        { color: theme.colors[color] ?? color, textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}
