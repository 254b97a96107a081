import { DAY_WINDOW_LENGTH } from 'domain/limits/scopes';
import { DAY_MS } from 'utils/time';

/**
 * Returns the entries in the 24 hours that end at endTime. An entry exactly 24 hours old is outside.
 * An entry stamped after now has been taken all the same, so it is inside from now on.
 */
export function listWindowEntries(entries, endTime, now) {
  return entries.filter((entry) => entry.time > endTime - DAY_MS && Math.min(entry.time, now) <= endTime);
}

/** Returns the distinct days of entries, ascending. A day after today counts as today. */
export function listUsedDays(entries, today) {
  return [...new Set(entries.map((entry) => Math.min(entry.day, today)))].sort((a, b) => a - b);
}

/** Returns how many of usedDays are among the 30 days that end on lastDay. */
export function countWindowDays(usedDays, lastDay) {
  return usedDays.filter((day) => day > lastDay - DAY_WINDOW_LENGTH && day <= lastDay).length;
}
