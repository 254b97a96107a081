import { findNearestColor } from 'domain/appearance';
import { getPluralUnit } from 'domain/units';
import { getAxisLabelLength, layOutBars, listAxisTicks } from 'utils/barChartLayout';
import { html } from 'utils/html';
import { formatNumber } from 'utils/numbers';
import { formatFullDate } from 'utils/timeFormat';

const WIDTH = 250;
const HEIGHT = 82;
const DIGIT_WIDTH = 5;
const LABEL_GAP = 3;
const TOP_LABEL_Y = 9;
const BOTTOM_LABEL_Y = HEIGHT - 2;
/** Keeps the bars of a range of years visible. */
const MIN_BAR_WIDTH = 0.5;

/** Renders the result of getDailyTotals as an SVG bar chart. */
export function renderChart({ days, unit, limit }, medication) {
  const values = days.map(({ total }) => total);
  const ticks = listAxisTicks([...values, limit ?? 0]);
  const plot = {
    left: getAxisLabelLength(ticks) * DIGIT_WIDTH + LABEL_GAP,
    right: WIDTH - LABEL_GAP,
    top: 18,
    bottom: HEIGHT - 13,
  };
  const { bars, getY } = layOutBars(values, ticks.at(-1), plot);
  const getLinePath = (value) => `M${plot.left} ${getY(value)}H${plot.right}`;

  const renderTick = (tick) => html`
    <path d="${getLinePath(tick)}" stroke="#E5E7EB" stroke-width="0.5" />
    <text x="${plot.left - LABEL_GAP}" y="${getY(tick)}" dy="0.35em" text-anchor="end">${formatNumber(tick)}</text>
  `;
  const renderBar = ({ x, y, width, height }) =>
    html`<rect x="${x}" y="${y}" width="${Math.max(width, MIN_BAR_WIDTH)}" height="${height}" />`;
  const renderLimit = () => html`
    <path d="${getLinePath(limit)}" stroke="#B91C1C" stroke-width="0.6" stroke-dasharray="3 2" />
    <text x="${plot.right}" y="${TOP_LABEL_Y}" text-anchor="end" fill="#B91C1C"
      >Maximum set: ${formatNumber(limit)}</text
    >
  `;

  return html`
    <svg class="chart" viewBox="0 0 ${WIDTH} ${HEIGHT}">
      <text y="${TOP_LABEL_Y}">Daily total, in ${getPluralUnit(unit ?? 'dose')}</text>
      ${ticks.map(renderTick)}
      <g fill="${findNearestColor(medication.colorHex).light}">${bars.map(renderBar)}</g>
      ${limit !== null && renderLimit()}
      <text x="${plot.left}" y="${BOTTOM_LABEL_Y}">${formatFullDate(days[0].day)}</text>
      <text x="${plot.right}" y="${BOTTOM_LABEL_Y}" text-anchor="end">${formatFullDate(days.at(-1).day)}</text>
    </svg>
  `;
}
