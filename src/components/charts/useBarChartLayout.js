import { useChartMetrics } from 'components/charts/useChartMetrics';
import { getAxisLabelLength, layOutBars, listAxisTicks } from 'utils/barChartLayout';

export const AXIS_GAP = 8;

/** Returns the layout that BarChart draws. limit is the value of the user's maximum, or null. */
export function useBarChartLayout({ values, limit = null, plotHeight }) {
  const { width, fontSize, digitWidth } = useChartMetrics();
  const ticks = listAxisTicks([...values, limit ?? 0]);
  const labelHeight = fontSize + AXIS_GAP;
  const left = getAxisLabelLength(ticks) * digitWidth + AXIS_GAP;
  const top = limit === null ? labelHeight / 2 : labelHeight;
  const plot = { left, right: width, top, bottom: top + plotHeight };
  const height = plot.bottom + labelHeight + AXIS_GAP / 2;
  return { width, height, plot, ticks, limit, labelHeight, ...layOutBars(values, ticks.at(-1), plot) };
}
