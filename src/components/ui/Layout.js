// Flexbox containers. gap is a key of SPACING, or 'none'. isFlexible shares the free width of a parent row.

import { View } from 'react-native';

import { useTheme } from 'contexts/ThemeContext';
import { SPACING } from 'styles/theme';

const FLEXIBLE_STYLE = { flex: 1, minWidth: 0 };

export function Column({ gap = 'none', align, isFlexible = false, style, ...props }) {
  return <View style={[{ gap: SPACING[gap], alignItems: align }, isFlexible && FLEXIBLE_STYLE, style]} {...props} />;
}

export function Row({ gap = 'md', align = 'center', justify, wraps = false, isFlexible = false, style, ...props }) {
  const rowStyle = {
    flexDirection: 'row',
    flexWrap: wraps ? 'wrap' : 'nowrap',
    columnGap: SPACING[gap],
    rowGap: SPACING.xs,
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[rowStyle, isFlexible && FLEXIBLE_STYLE, style]} {...props} />;
}

/** A Row that becomes a Column when text is too large for its children to stand side by side. */
export function AdaptiveRow({ gap = 'md', align, justify, ...props }) {
  const { isStacked } = useTheme();
  return isStacked ? <Column gap={gap} {...props} /> : <Row gap={gap} align={align} justify={justify} {...props} />;
}

/** A child of AdaptiveRow that takes an equal share of the row, or the whole width of the column. */
export function AdaptiveCell(props) {
  const { isStacked } = useTheme();
  return <Column isFlexible={!isStacked} {...props} />;
}
