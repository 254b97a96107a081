import { useWindowDimensions } from 'react-native';

import { useTheme } from 'contexts/ThemeContext';
import { SPACING } from 'styles/theme';

/** The padding of the screen, and the border and padding of a card. */
const CHART_INSET = 2 * SPACING.lg + 1;
/** An upper bound of the width of a digit in Inter, as a fraction of the font size. */
const DIGIT_WIDTH_FACTOR = 0.7;

/** Returns the width of a chart that fills a card, and the fontSize and approximate digitWidth of its labels. */
export function useChartMetrics() {
  const { typography, fontScale, font } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  // The system's text size does not reach SVG text.
  const fontSize = typography.fixed.fontSize * fontScale;
  return {
    width: windowWidth - 2 * CHART_INSET,
    fontSize,
    digitWidth: fontSize * DIGIT_WIDTH_FACTOR * font.widthFactor,
  };
}
