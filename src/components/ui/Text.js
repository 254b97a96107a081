import { Text as NativeText } from 'react-native';

import { useTheme } from 'contexts/ThemeContext';

/** Matches the space inside "3h 40m", "2d 3h" or "11:00 AM", after its first capture group. */
const TIME_SPACE_PATTERN = /(\d[dh]|:\d\d) (?=\d+[hm]\b|[AP]M\b)/g;

function preventBreaksInTimes(children) {
  return typeof children === 'string' ? children.replace(TIME_SPACE_PATTERN, '$1\u00A0') : children;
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
      {preventBreaksInTimes(children)}
    </NativeText>
  );
}
