import { View } from 'react-native';

import { BarChart } from 'components/charts/BarChart';
import { useBarChartLayout } from 'components/charts/useBarChartLayout';
import { useLocale } from 'contexts/AppContext';
import { useTheme } from 'contexts/ThemeContext';
import { formatCount } from 'utils/text';
import { HOUR_MS } from 'utils/time';
import { formatClockTime } from 'utils/timeFormat';

const PLOT_HEIGHT = 72;

/** Returns "6 PM" or "18:00". */
function formatHour(hour, locale) {
  return formatClockTime(hour * HOUR_MS, locale, 0).replace(':00 ', ' ');
}

/** doseCounts has one value for each hour of the day. */
export function HourChart({ doseCounts, color }) {
  const locale = useLocale();
  const { isStacked } = useTheme();
  const layout = useBarChartLayout({ values: doseCounts, plotHeight: PLOT_HEIGHT });
  const labels = (isStacked ? [6, 12, 18] : [0, 6, 12, 18]).map((hour) => ({
    text: formatHour(hour, locale),
    position: hour,
    anchor: hour === 0 ? 'start' : 'middle',
  }));
  const hourTexts = layout.bars.map(
    ({ index }) => `${formatHour(index, locale)}, ${formatCount(doseCounts[index], 'dose')}.`,
  );

  return (
    <View accessible role="img" aria-label={`Doses by hour. ${hourTexts.join(' ')}`}>
      <BarChart layout={layout} labels={labels} color={color} />
    </View>
  );
}
