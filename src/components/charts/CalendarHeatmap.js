import Svg, { Rect } from 'react-native-svg';

import { layOutCalendar } from 'components/charts/calendarLayout';
import { ChartLabel } from 'components/charts/ChartLabel';
import { DaySelector } from 'components/charts/DaySelector';
import { findHeatmapBucket, listHeatmapBuckets } from 'components/charts/heatmapBuckets';
import { useChartMetrics } from 'components/charts/useChartMetrics';
import { useLocale } from 'contexts/AppContext';
import { useTheme } from 'contexts/ThemeContext';
import { summarizeDoseCounts } from 'domain/statistics/statisticsText';
import { DAY_MS } from 'utils/time';
import { formatDay } from 'utils/timeFormat';

const CELL_RADIUS = 8;

/** totals is the result of getDailyTotals for a range that ends today. title begins the accessible name. */
export function CalendarHeatmap({ title, totals, color, onOpenDay }) {
  const { firstWeekday } = useLocale();
  const { width } = useChartMetrics();
  const { days } = totals;
  const layout = layOutCalendar({ firstDay: days[0].day, dayCount: days.length, firstWeekday, width });

  return (
    <DaySelector
      label={`${title}. ${summarizeDoseCounts(totals)}`}
      days={days}
      unit={null}
      getIndexAt={layout.getIndexAt}
      renderChart={(index) => <CalendarGrid layout={layout} days={days} color={color} selectedIndex={index} />}
      onOpenDay={onOpenDay}
    />
  );
}

/** Outlines the selected day, or today while none is selected. */
function CalendarGrid({ layout, days, color, selectedIndex }) {
  const theme = useTheme();
  const buckets = listHeatmapBuckets(theme, color);
  const outlinedCell = layout.getCell(selectedIndex === -1 ? days.length - 1 : selectedIndex);

  return (
    <Svg width={layout.width} height={layout.height}>
      {layout.headings.map(({ day, x, y }) => (
        <ChartLabel key={x} x={x} y={y} text={formatDay(day, 'dd')[0]} />
      ))}
      {days.map(({ day, doseCount }, index) => (
        <DayCell key={day} day={day} cell={layout.getCell(index)} bucket={findHeatmapBucket(buckets, doseCount)} />
      ))}
      <Rect {...outlinedCell} rx={CELL_RADIUS} fill="none" stroke={theme.colors.onSurface} strokeWidth={2} />
    </Svg>
  );
}

/** The first day of a month shows the month's name instead of its number. */
function DayCell({ day, cell, bucket }) {
  const dayOfMonth = new Date(day * DAY_MS).getUTCDate();
  return (
    <>
      <Rect {...cell} rx={CELL_RADIUS} fill={bucket.background} />
      <ChartLabel
        x={cell.x + cell.width / 2}
        y={cell.y + cell.height / 2}
        weight={bucket.minDoseCount > 0 ? 'semibold' : 'regular'}
        color={bucket.foreground}
        text={dayOfMonth === 1 ? formatDay(day, 'MMM') : String(dayOfMonth)}
      />
    </>
  );
}
