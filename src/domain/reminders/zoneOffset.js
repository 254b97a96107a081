import { MINUTE_MS } from 'utils/time';

const FORMAT_OPTIONS = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hourCycle: 'h23',
};

/** Returns the offset of timeZone at time, whichever zone Date uses. Throws if Intl does not know timeZone. */
export function getZoneOffsetMinutes(time, timeZone) {
  const text = new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone }).format(time);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  return Date.UTC(year, month - 1, day, hour, minute) / MINUTE_MS - Math.floor(time / MINUTE_MS);
}
