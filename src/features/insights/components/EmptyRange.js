import { EmptyState } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { useMedicationColor } from 'contexts/ThemeContext';
import { findLastDoseDay } from 'domain/statistics/insights';
import { RANGE_OPTIONS } from 'features/insights/rangeOptions';
import { useOpenTab } from 'hooks/useOpenTab';
import { selectToday } from 'store/selectors';
import { formatFullDate } from 'utils/timeFormat';

/** The state of a range without doses. Its action leads to the last dose, if there is one. */
export function EmptyRange({ medication, dayCount, onChangeDayCount }) {
  const openTab = useOpenTab();
  const color = useMedicationColor(medication);
  const medicationId = medication?.id ?? null;
  const today = useAppStore(selectToday);
  const lastDoseDay = useAppStore((state) => findLastDoseDay(state.data, medicationId, today));

  if (lastDoseDay === null) {
    return (
      <EmptyState
        icon="chart-bar"
        color={color}
        title="No doses of this medication yet"
        action={{ label: 'Show all medications', onPress: () => openTab('Insights', { medicationId: null }) }}
      />
    );
  }

  const longerRange = RANGE_OPTIONS.find(({ value }) => lastDoseDay > today - value);
  const action = longerRange
    ? { label: `Show ${longerRange.label}`, onPress: () => onChangeDayCount(longerRange.value) }
    : { label: 'Open History', onPress: () => openTab('History', { medicationId, day: lastDoseDay }) };
  return (
    <EmptyState
      icon="calendar-day"
      color={color}
      title={`No doses in the last ${dayCount} days`}
      message={`The last one was on ${formatFullDate(lastDoseDay)}.`}
      action={action}
    />
  );
}
