import { Fragment } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';

import { ChartLabel } from 'components/charts/ChartLabel';
import { AXIS_GAP } from 'components/charts/useBarChartLayout';
import { useTheme } from 'contexts/ThemeContext';
import { formatNumber } from 'utils/numbers';

const LIMIT_KEY_WIDTH = 20;
const MAX_BAR_RADIUS = 5;
const UNSELECTED_OPACITY = 0.45;

/**
 * Draws the result of useBarChartLayout. labels is [{ text, position, anchor? }] for the horizontal axis, where
 * position counts slots from its left end. selectedIndex is the slot to highlight, or -1.
 */
export function BarChart({ layout, labels, color, selectedIndex = -1 }) {
  const { colors } = useTheme();
  const { width, height, plot, ticks, limit, labelHeight, bars, slotWidth, getY } = layout;
  const getX = (position) => plot.left + position * slotWidth;
  const getLineProps = (value) => ({ x1: plot.left, x2: plot.right, y1: getY(value), y2: getY(value) });
  const limitLineProps = { stroke: colors.error, strokeDasharray: [4, 4] };
  // The label stays above the bars, so it needs a key when its line is lower.
  const hasLimitKey = getY(limit) - plot.top > labelHeight / 2;
  const selectedX = getX(selectedIndex + 0.5);

  return (
    <Svg width={width} height={height}>
      {ticks.map((tick) => (
        <Fragment key={tick}>
          <Line {...getLineProps(tick)} stroke={colors.outlineVariant} />
          <ChartLabel x={plot.left - AXIS_GAP} y={getY(tick)} anchor="end" text={formatNumber(tick)} />
        </Fragment>
      ))}
      {selectedIndex !== -1 && (
        <Line x1={selectedX} x2={selectedX} y1={plot.top} y2={plot.bottom + AXIS_GAP / 2} stroke={colors.outline} />
      )}
      {bars.map(({ index, ...rectProps }) => (
        <Rect
          key={index}
          {...rectProps}
          rx={Math.min(rectProps.width / 2, MAX_BAR_RADIUS)}
          fill={color}
          fillOpacity={selectedIndex === -1 || selectedIndex === index ? 1 : UNSELECTED_OPACITY}
        />
      ))}
      {limit !== null && (
        <>
          <Line {...getLineProps(limit)} {...limitLineProps} />
          <ChartLabel
            x={plot.right - (hasLimitKey ? LIMIT_KEY_WIDTH + AXIS_GAP : 0)}
            y={labelHeight / 2}
            anchor="end"
            color="error"
            text={`Your max: ${formatNumber(limit)}`}
          />
          {hasLimitKey && (
            <Line
              x1={plot.right - LIMIT_KEY_WIDTH}
              x2={plot.right}
              y1={labelHeight / 2}
              y2={labelHeight / 2}
              {...limitLineProps}
            />
          )}
        </>
      )}
      {labels.map(({ text, position, anchor }) => (
        <ChartLabel key={position} x={getX(position)} y={height - labelHeight / 2} anchor={anchor} text={text} />
      ))}
    </Svg>
  );
}
