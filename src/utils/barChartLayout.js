// The geometry of a bar chart, shared by the screens and the printed report.

import range from 'lodash/range';

import { formatNumber, roundAmount } from 'utils/numbers';

const MAX_TICK_INTERVAL_COUNT = 4;
/** The smallest step that roundAmount keeps. */
const MIN_TICK_STEP = 1e-6;
const BAR_WIDTH_FRACTION = 0.7;
const MAX_BAR_WIDTH = 26;
const MIN_BAR_HEIGHT = 2;

/** Returns round, evenly spaced values from 0 to at least the largest of values. Integers get integer ticks. */
export function listAxisTicks(values) {
  const maxValue = roundAmount(Math.max(...values)) || 1;
  const minStep = Math.max(maxValue / MAX_TICK_INTERVAL_COUNT, values.every(Number.isInteger) ? 1 : MIN_TICK_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = [1, 2, 5, 10].map((factor) => factor * magnitude).find((candidate) => candidate >= minStep);
  return range(Math.ceil(roundAmount(maxValue / step)) + 1).map((index) => roundAmount(index * step));
}

/** Returns the number of characters in the longest label of ticks. */
export function getAxisLabelLength(ticks) {
  return Math.max(...ticks.map((tick) => formatNumber(tick).length));
}

/**
 * Lays out one slot for each of values inside plot, which is { left, right, top, bottom } with maxValue at its top.
 * Returns { bars, slotWidth, getY }. bars is [{ index, x, y, width, height }] for the values above 0.
 */
export function layOutBars(values, maxValue, plot) {
  const slotWidth = (plot.right - plot.left) / values.length;
  const width = Math.min(slotWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  const getY = (value) => plot.bottom - (value / maxValue) * (plot.bottom - plot.top);
  const bars = values.flatMap((value, index) => {
    const x = plot.left + (index + 0.5) * slotWidth - width / 2;
    const y = Math.min(getY(value), plot.bottom - MIN_BAR_HEIGHT);
    return value > 0 ? { index, x, y, width, height: plot.bottom - y } : [];
  });
  return { bars, slotWidth, getY };
}
