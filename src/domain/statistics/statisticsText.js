import maxBy from 'lodash/maxBy';
import round from 'lodash/round';

import { formatAmount, getPluralUnit } from 'domain/units';
import { formatNumber } from 'utils/numbers';
import { formatCount } from 'utils/text';
import { formatDay } from 'utils/timeFormat';

/** Returns "40 tablets", or "20 doses" if unit is null. */
export function formatTotal(total, unit) {
  return formatAmount(total, unit ?? 'dose');
}

/** Returns "No doses", "2 doses" or "4 tablets in 2 doses". */
export function describeDayTotal({ doseCount, total }, unit) {
  if (doseCount === 0) {
    return 'No doses';
  }
  const countText = formatCount(doseCount, 'dose');
  return unit === null ? countText : `${formatAmount(total, unit)} in ${countText}`;
}

/** Returns { value: "1.3", detail: "tablets a day" }. A small average keeps one significant digit, so it is not 0. */
export function describeAverage({ averagePerDay, unit }) {
  const decimalCount = averagePerDay < 100 ? 1 : 0;
  const average = averagePerDay < 0.1 ? Number(averagePerDay.toPrecision(1)) : round(averagePerDay, decimalCount);
  const unitName = unit ?? 'dose';
  return { value: formatNumber(average), detail: `${average === 1 ? unitName : getPluralUnit(unitName)} a day` };
}

/** Returns { value: "−17%", spokenValue: "down 17%", detail: "from 48 tablets" }. */
export function describeTrend({ percentChange, previousTotal, unit }, dayCount) {
  if (percentChange === null) {
    return { value: '–', spokenValue: 'no comparison', detail: `none in the ${dayCount} days before` };
  }
  const percent = Math.round(Math.abs(percentChange));
  const detail = `from ${formatTotal(previousTotal, unit)}`;
  if (percent === 0) {
    return { value: '0%', spokenValue: 'no change', detail };
  }
  const [sign, direction] = percentChange > 0 ? ['+', 'up'] : ['−', 'down'];
  return { value: `${sign}${percent}%`, spokenValue: `${direction} ${percent}%`, detail };
}

/** Returns the sentences that stand in for the bar chart of totals. */
export function summarizeDailyTotals({ days, total, unit, limit }) {
  const peak = maxBy(days, 'total');
  return [
    `${formatTotal(total, unit)} in ${formatCount(days.length, 'day')}.`,
    peak.total > 0 && `The most was ${formatTotal(peak.total, unit)}, on ${formatDay(peak.day, 'MMMM D')}.`,
    limit !== null && `The maximum you set is ${formatTotal(limit, unit)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns the sentence that stands in for the heatmap of totals. */
export function summarizeDoseCounts({ days, doseCount, activeDayCount }) {
  return `${formatCount(doseCount, 'dose')} on ${activeDayCount} of ${formatCount(days.length, 'day')}.`;
}
