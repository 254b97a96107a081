import { Text as SvgText } from 'react-native-svg';

import { useChartMetrics } from 'components/charts/useChartMetrics';
import { useTheme } from 'contexts/ThemeContext';

/** Half the height of a digit, as a fraction of the font size. */
const BASELINE_OFFSET_FACTOR = 0.36;

/** SVG text in the user's font, centred vertically on y. color is a key of theme.colors or a colour value. */
export function ChartLabel({ x, y, anchor = 'middle', weight = 'regular', color = 'onSurfaceVariant', text }) {
  const { colors, font } = useTheme();
  const { fontSize } = useChartMetrics();
  return (
    <SvgText
      x={x}
      y={y + fontSize * BASELINE_OFFSET_FACTOR}
      textAnchor={anchor}
      fill={colors[color] ?? color}
      fontSize={fontSize}
      fontFamily="System"
      {...font.weights[weight]}
    >
      {text}
    </SvgText>
  );
}
