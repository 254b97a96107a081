// A "range" is { firstDay, lastDay }, both included.
// A "dated dose" is { dose, time, day, hour }, with the day and the hour at the dose's own UTC offset.

import { memoizeByReference } from 'utils/memoize';
import { getDayAtOffset, HOUR_MS, MINUTE_MS, toIsoDate } from 'utils/time';

/** Returns the range of dayCount days that ends on lastDay. */
export function createRange(lastDay, dayCount) {
  return { firstDay: lastDay - dayCount + 1, lastDay };
}

export function countRangeDays({ firstDay, lastDay }) {
  return lastDay - firstDay + 1;
}

/** Returns the month of day as YYYY-MM. */
export function toIsoMonth(day) {
  return toIsoDate(day).slice(0, 7);
}

function createDatedDose(dose) {
  const time = Date.parse(dose.takenAt);
  const day = getDayAtOffset(time, dose.utcOffsetMinutes);
  const hour = Math.floor((time + dose.utcOffsetMinutes * MINUTE_MS) / HOUR_MS) - day * 24;
  return { dose, time, day, hour };
}

const listPartitionDoses = memoizeByReference((partition) => partition.events.map(createDatedDose));

/**
 * Returns the dated doses of range, oldest first, reading only its months. range must not end after today.
 * As in getDoseDay, a dose dated after today counts as today.
 */
export function listDatedDoses(data, { firstDay, lastDay }, today) {
  // Partitions are UTC months, and no UTC offset reaches a whole day.
  const firstMonth = toIsoMonth(firstDay - 1);
  const lastMonth = toIsoMonth(lastDay + 1);
  return data.doseEvents.partitions
    .filter(({ month }) => month >= firstMonth && (month <= lastMonth || lastDay === today))
    .flatMap(listPartitionDoses)
    .map((datedDose) => (datedDose.day > today ? { ...datedDose, day: today } : datedDose))
    .filter(({ day }) => day >= firstDay && day <= lastDay);
}
