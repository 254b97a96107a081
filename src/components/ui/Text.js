import { Text as NativeText } from 'react-native';

import { useTheme } from 'contexts/ThemeContext';

/** Matches the space inside "3h 40m", "11:00 AM", "24 h" or "200 mg", after its first capture group. */
const QUANTITY_SPACE_PATTERN = /(\d[dh]?) (?=(?:\d+[hm]|[AP]M|h|mg|mcg|g|mL|IU)\b)/g;

function preventBreaksInQuantities(children) {
  return typeof children === 'string' ? children.replace(QUANTITY_SPACE_PATTERN, '$1\u00A0') : children;
}

/**
 * variant is a key of theme.typography, and weight is 'regular', 'semibold' or 'bold'.
 * color is a key of theme.colors or a colour value. font, an entry of FONTS, overrides the user's font.
 */
export function Text({ variant = 'body', color = 'onSurface', weight, align, font, style, children, ...props }) {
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
    >
      {preventBreaksInQuantities(children)}
    </NativeText>
  );
}
