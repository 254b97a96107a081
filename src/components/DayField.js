import { DateTimeField } from 'components/ui';
import { getDayStartTime, getLocalDay } from 'utils/time';

/** A DateTimeField for a date. day, the optional maximumDay and the argument of onChange are days since 1970. */
export function DayField({ day, maximumDay, onChange, ...props }) {
  return (
    <DateTimeField
      mode="date"
      time={getDayStartTime(day)}
      maximumTime={maximumDay === undefined ? undefined : getDayStartTime(maximumDay + 1) - 1}
      onChange={(time) => onChange(getLocalDay(time))}
      {...props}
    />
  );
}
