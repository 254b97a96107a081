import { View } from 'react-native';

import { BarChart } from 'components/charts/BarChart';
import { useBarChartLayout } from 'components/charts/useBarChartLayout';
import { useLocale } from 'contexts/AppContext';
import { formatCount } from 'utils/text';
import { HOUR_MS } from 'utils/time';
import { formatClockTime } from 'utils/timeFormat';

const PLOT_HEIGHT = 72;
const AXIS_HOURS = [0, 6, 12, 18];

/** Returns "6 PM" or "18:00". */
function formatHour(hour, locale) {
  return formatClockTime(hour * HOUR_MS, locale, 0).replace(':00 ', ' ');
}

/** doseCounts has one value for each hour of the day. */
export function HourChart({ doseCounts, color }) {
  const locale = useLocale();
  const layout = useBarChartLayout({ values: doseCounts, plotHeight: PLOT_HEIGHT });
  const labels = AXIS_HOURS.map((hour) => ({ text: formatHour(hour, locale), position: hour, anchor: 'start' }));
  const hourTexts = layout.bars.map(
    ({ index }) => `${formatHour(index, locale)}, ${formatCount(doseCounts[index], 'dose')}.`,
  );

  return (
    <View accessible role="img" aria-label={`Doses by hour. ${hourTexts.join(' ')}`}>
      <BarChart layout={layout} labels={labels} color={color} />
    </View>
  );
}
