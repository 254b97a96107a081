// An entry is a dose, a refill or a count as History lists it: { type: 'dose' | 'stock', event, time, day }.

import keyBy from 'lodash/keyBy';

import { getDoseDay } from 'domain/doseDays';
import { createHistorySearch } from 'domain/history/historySearch';
import { getLocalDay, parseIsoDate } from 'utils/time';

export const HISTORY_PAGE_SIZE = 50;

/** medicationId is null for all medications, and lastDay is null for no upper bound. */
export const EMPTY_HISTORY_FILTER = { medicationId: null, query: '', lastDay: null };

function createDoseEntry(dose, today) {
  return { type: 'dose', event: dose, time: Date.parse(dose.takenAt), day: getDoseDay(dose, today) };
}

/** A stock event stores no UTC offset, so its day is the one in the phone's time zone. */
function createStockEntry(stockEvent, today) {
  const time = Date.parse(stockEvent.at);
  return { type: 'stock', event: stockEvent, time, day: Math.min(getLocalDay(time), today) };
}

/** Returns [{ firstDay, dosePartition?, stockPartition? }] for each UTC month that holds events, latest first. */
function listMonths({ doseEvents, stockEvents }) {
  const dosePartitions = keyBy(doseEvents.partitions, 'month');
  const stockPartitions = keyBy(stockEvents.partitions, 'month');
  return Object.keys({ ...dosePartitions, ...stockPartitions })
    .sort()
    .reverse()
    .map((month) => ({
      firstDay: parseIsoDate(`${month}-01`),
      dosePartition: dosePartitions[month],
      stockPartition: stockPartitions[month],
    }));
}

/** Returns [{ day, entries }], with the latest day and the latest entry of each day first. */
function groupEntriesByDay(entries) {
  const days = [];
  for (const entry of [...entries].sort((a, b) => b.day - a.day || b.time - a.time)) {
    if (days.at(-1)?.day !== entry.day) {
      days.push({ day: entry.day, entries: [] });
    }
    days.at(-1).entries.push(entry);
  }
  return days;
}

/**
 * Returns { days, entryCount, hasMore } for the latest entries that match filter. It reads month by month, and stops
 * once whole days hold minEntryCount entries. hasMore is true if it stopped before the earliest month.
 */
export function getHistoryPage(data, filter, { today, minEntryCount = HISTORY_PAGE_SIZE }) {
  const search = createHistorySearch(data.medications, filter);
  const lastDay = filter.lastDay ?? today;
  // A UTC offset moves an event by less than a day. An event dated after today is listed under today.
  const months = listMonths(data).filter(({ firstDay }) => Math.min(firstDay - 1, today) <= lastDay);
  let entries = [];

  for (const month of months) {
    const doses = month.dosePartition ? search.listDoses(month.dosePartition) : [];
    const stockEvents = month.stockPartition ? search.listStockEvents(month.stockPartition) : [];
    const monthEntries = [
      ...stockEvents.map((stockEvent) => createStockEntry(stockEvent, today)),
      ...doses.map((dose) => createDoseEntry(dose, today)),
    ];
    entries = entries.concat(monthEntries.filter(({ day }) => day <= lastDay).reverse());

    if (entries.length >= minEntryCount && month !== months.at(-1)) {
      // The month before can still add entries to firstDay and to earlier days.
      const wholeDayEntries = entries.filter(({ day }) => day > month.firstDay);
      if (wholeDayEntries.length >= minEntryCount) {
        return { days: groupEntriesByDay(wholeDayEntries), entryCount: wholeDayEntries.length, hasMore: true };
      }
    }
  }
  return { days: groupEntriesByDay(entries), entryCount: entries.length, hasMore: false };
}
