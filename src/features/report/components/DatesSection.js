import { useState } from 'react';

import { DayField } from 'components/DayField';
import { useFormField } from 'components/form';
import { Card, ChipGroup, Section } from 'components/ui';
import { useAppStore } from 'contexts/AppContext';
import { formatRange } from 'domain/report/reportText';
import { createRange } from 'domain/statistics/datedDoses';
import { DEFAULT_DAY_COUNT } from 'features/report/useReportForm';
import { selectToday } from 'store/selectors';
import { formatFullDate } from 'utils/timeFormat';

/** value is the number of days up to today, or null for dates that the user picks. */
const PRESET_OPTIONS = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: '1 year' },
  { value: null, label: 'Custom' },
];

export function DatesSection({ control, range, onChange }) {
  const today = useAppStore(selectToday);
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const isCustom = dayCount === null;
  // A failed submit scrolls to the invalid field that was registered first, so these are registered while hidden too.
  const firstDayField = useFormField({ control, name: 'firstDay' });
  const lastDayField = useFormField({ control, name: 'lastDay' });

  function selectPreset(nextDayCount) {
    setDayCount(nextDayCount);
    if (nextDayCount !== null) {
      onChange(createRange(today, nextDayCount));
    }
  }

  return (
    <Section title="Dates" footnote={isCustom ? null : formatRange(range)}>
      <ChipGroup label="Dates" options={PRESET_OPTIONS} value={dayCount} onChange={selectPreset} />
      {isCustom && (
        <Card>
          <RangeBoundField
            label="From"
            field={firstDayField}
            onChange={(firstDay) => onChange({ ...range, firstDay })}
          />
          <RangeBoundField label="To" field={lastDayField} onChange={(lastDay) => onChange({ ...range, lastDay })} />
        </Card>
      )}
    </Section>
  );
}

function RangeBoundField({ label, field: { value: day, error, containerRef }, onChange }) {
  const today = useAppStore(selectToday);
  return (
    <DayField
      label={label}
      valueText={formatFullDate(day)}
      day={day}
      maximumDay={today}
      error={error}
      containerRef={containerRef}
      onChange={onChange}
    />
  );
}
