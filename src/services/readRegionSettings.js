import { getCalendars, getLocales, Weekday } from 'expo-localization';

export function readRegionSettings() {
  const [{ uses24hourClock, firstWeekday, timeZone }] = getCalendars();
  const [{ decimalSeparator }] = getLocales();
  return {
    timeZone,
    locale: {
      uses24HourClock: uses24hourClock ?? false,
      firstWeekday: (firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
      decimalSeparator: decimalSeparator ?? '.',
    },
  };
}
