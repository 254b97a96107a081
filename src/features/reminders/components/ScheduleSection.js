import { DayField } from 'components/DayField';
import { FormNumberField, useFormField } from 'components/form';
import { Card, ChipGroup, DateTimeField, Field, Section } from 'components/ui';
import { useAppStore, useLocale } from 'contexts/AppContext';
import { findNextTimeOfForm } from 'domain/reminders/reminderForm';
import { formatTimeOfDay, getTimeOnDay, toTimeOfDay } from 'domain/reminders/schedule';
import { formatOccurrenceDay } from 'domain/reminders/scheduleText';
import { WeekdayField } from 'features/reminders/components/WeekdayField';
import { selectNow } from 'store/selectors';
import { DAY_MS, getDayStartTime, getLocalDay, parseIsoDate, toIsoDate } from 'utils/time';
import { formatClockTime, formatRelativeDay } from 'utils/timeFormat';

const KIND_OPTIONS = [
  { value: 'once', label: 'Once' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'custom', label: 'Custom' },
];

/** Returns a day without a clock change, on which the picker can offer every time of day. */
function getTimePickerDay(today) {
  return getDayStartTime(today + 1) - getDayStartTime(today) === DAY_MS ? today : today + 1;
}

export function ScheduleSection({ control, values }) {
  const now = useAppStore(selectNow);
  const locale = useLocale();
  const nextTime = values.enabled && findNextTimeOfForm(values, { now, locale });
  const footnote = nextTime && `Next ${formatOccurrenceDay(nextTime, now)} at ${formatClockTime(nextTime, locale)}.`;

  return (
    <Section title="When" footnote={footnote}>
      <Card>
        <KindField control={control} />
        <TimeField control={control} now={now} />
        {values.kind === 'once' && <DateField control={control} label="Date" now={now} />}
        {values.kind === 'weekly' && <WeekdayField control={control} />}
        {values.kind === 'custom' && (
          <>
            <FormNumberField
              control={control}
              name="intervalDays"
              label="Repeat every"
              suffix="days"
              inputMode="numeric"
            />
            <DateField control={control} label="First day" now={now} />
          </>
        )}
      </Card>
    </Section>
  );
}

function KindField({ control }) {
  const { value, onChange, error, containerRef } = useFormField({ control, name: 'kind' });
  return (
    <Field ref={containerRef} error={error}>
      <ChipGroup label="Repeat" options={KIND_OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}

function TimeField({ control, now }) {
  const locale = useLocale();
  const { value, onChange, error, containerRef } = useFormField({ control, name: 'time' });
  return (
    <DateTimeField
      mode="time"
      label="Time"
      valueText={formatTimeOfDay(value, locale)}
      time={getTimeOnDay(getTimePickerDay(getLocalDay(now)), value)}
      error={error}
      containerRef={containerRef}
      onChange={(time) => onChange(toTimeOfDay(time))}
    />
  );
}

function DateField({ control, label, now }) {
  const { value, onChange, error, containerRef } = useFormField({ control, name: 'date' });
  const day = parseIsoDate(value);
  return (
    <DayField
      label={label}
      valueText={formatRelativeDay(day, now)}
      day={day}
      error={error}
      containerRef={containerRef}
      onChange={(pickedDay) => onChange(toIsoDate(pickedDay))}
    />
  );
}
