import { BarChart } from 'components/charts/BarChart';
import { DaySelector } from 'components/charts/DaySelector';
import { useBarChartLayout } from 'components/charts/useBarChartLayout';
import { useTheme } from 'contexts/ThemeContext';
import { summarizeDailyTotals } from 'domain/statistics/statisticsText';
import { formatDay } from 'utils/timeFormat';

/** Labels each day of a week, or the first, middle and last day of a longer range. */
function listDayLabels(days, weekdayTemplate) {
  if (days.length <= 7) {
    return days.map(({ day }, index) => ({ text: formatDay(day, weekdayTemplate), position: index + 0.5 }));
  }
  const middleIndex = Math.floor(days.length / 2);
  return [
    { text: formatDay(days[0].day, 'MMM D'), position: 0, anchor: 'start' },
    { text: formatDay(days[middleIndex].day, 'MMM D'), position: middleIndex + 0.5 },
    { text: 'Today', position: days.length, anchor: 'end' },
  ];
}

/** totals is the result of getDailyTotals for a range that ends today. title begins the accessible name. */
export function DailyTotalsChart({ title, totals, color, plotHeight, onOpenDay }) {
  const { isStacked } = useTheme();
  const { days, unit, limit } = totals;
  const layout = useBarChartLayout({ values: days.map(({ total }) => total), limit, plotHeight });
  const labels = listDayLabels(days, isStacked ? 'dd' : 'ddd');

  return (
    <DaySelector
      label={`${title}. ${summarizeDailyTotals(totals)}`}
      days={days}
      unit={unit}
      getIndexAt={(x) => Math.floor((x - layout.plot.left) / layout.slotWidth)}
      renderChart={(index) => <BarChart layout={layout} labels={labels} color={color} selectedIndex={index} />}
      onOpenDay={onOpenDay}
    />
  );
}
