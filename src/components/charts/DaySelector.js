import clamp from 'lodash/clamp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectedDayButton } from 'components/charts/SelectedDayButton';
import { usePointResponder } from 'components/charts/usePointResponder';
import { Column } from 'components/ui';
import { useServices } from 'contexts/AppContext';
import { describeDayTotal } from 'domain/statistics/statisticsText';
import { toSpokenText } from 'domain/units';
import { formatDay } from 'utils/timeFormat';

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment', label: 'Next day' },
  { name: 'decrement', label: 'Previous day' },
  { name: 'activate', label: 'Open this day in History' },
];
const NAMES_BY_DAYS_AGO = ['Today', 'Yesterday'];

/**
 * Makes a chart one touch target that selects a day, and shows that day's value in unit under it. For a screen reader
 * the chart is adjustable, one day a step. days is [{ day, doseCount, total }] and ends today.
 *
 * getIndexAt(x, y) returns the index in days at a point, which may be out of bounds.
 * renderChart(selectedIndex) draws the chart. selectedIndex is -1 while no day is selected.
 */
export function DaySelector({ label, days, unit, getIndexAt, renderChart, onOpenDay }) {
  const { haptics } = useServices();
  const [selectedDay, setSelectedDay] = useState(null);
  const selectedIndex = days.findIndex(({ day }) => day === selectedDay);
  const lastIndex = days.length - 1;
  const index = selectedIndex === -1 ? lastIndex : selectedIndex;
  const { day } = days[index];
  const formatDayName = (template) => NAMES_BY_DAYS_AGO[lastIndex - index] ?? formatDay(day, template);
  const valueText = describeDayTotal(days[index], unit);

  function selectIndex(nextIndex) {
    const nextDay = days[clamp(nextIndex, 0, lastIndex)].day;
    if (nextDay !== selectedDay) {
      haptics.playFeedback('selection');
      setSelectedDay(nextDay);
    }
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'activate') {
      onOpenDay(day);
    } else {
      selectIndex(index + (actionName === 'increment' ? 1 : -1));
    }
  }

  const responderProps = usePointResponder((x, y) => selectIndex(getIndexAt(x, y)));

  return (
    <Column gap="sm">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={toSpokenText(label)}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={index}
        aria-valuetext={toSpokenText(`${formatDayName('dddd, MMMM D')}, ${valueText}`)}
        accessibilityHint="Opens this day in History"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        // iOS reports a double tap here, and not as the activate action.
        onAccessibilityTap={() => onOpenDay(day)}
        {...responderProps}
      >
        <View aria-hidden style={styles.drawing}>
          {renderChart(selectedIndex)}
        </View>
      </View>
      {selectedIndex !== -1 && (
        <SelectedDayButton dayName={formatDayName('ddd, MMM D')} valueText={valueText} onPress={() => onOpenDay(day)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
