import { useFormField } from 'components/form';
import { Caption, ChipGroup, Column, DateTimeField } from 'components/ui';
import { useLocale } from 'contexts/AppContext';
import { MAX_FUTURE_MS } from 'domain/constants';
import { MINUTE_MS } from 'utils/time';
import { formatDayAndTime } from 'utils/timeFormat';

const MINUTES_AGO_OPTIONS = [
  { value: 0, label: 'Now' },
  { value: 15, label: '15m ago', spokenLabel: '15m ago, 15 minutes ago' },
  { value: 30, label: '30m ago', spokenLabel: '30m ago, 30 minutes ago' },
  { value: 60, label: '1h ago', spokenLabel: '1h ago, 1 hour ago' },
];

export function WhenField({ control, now, color, hasShortcuts }) {
  const locale = useLocale();
  const { value: when, onChange, error, containerRef } = useFormField({ control, name: 'when' });
  const time = when.pickerTime ?? now - when.minutesAgo * MINUTE_MS;

  return (
    <Column gap="sm">
      <Caption>When</Caption>
      {hasShortcuts && (
        <ChipGroup
          label="When"
          color={color}
          options={MINUTES_AGO_OPTIONS}
          value={when.minutesAgo}
          onChange={(minutesAgo) => onChange({ minutesAgo })}
        />
      )}
      <DateTimeField
        mode="datetime"
        label="Date and time"
        isLabelHidden
        valueText={formatDayAndTime(time, now, locale)}
        time={time}
        maximumTime={Math.max(time, now + MAX_FUTURE_MS)}
        error={error}
        containerRef={containerRef}
        onChange={(pickerTime) => onChange({ pickerTime })}
      />
    </Column>
  );
}
