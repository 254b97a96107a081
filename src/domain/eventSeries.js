// An event series is an immutable list of events, sorted by one timestamp field and partitioned by UTC month:
//   { timeField: 'takenAt', partitions: [{ month: '2027-01', events: [...] }] }
// A change copies one partition and shares the others. Storage writes, and caches that use a partition as their key,
// therefore cost the same however long the history is.

import groupBy from 'lodash/groupBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import { toTimestamp } from 'utils/time';

function getMonth(timestamp) {
  return timestamp.slice(0, 7);
}

/** Without a JIT, concat is several times as fast as flat or flatMap. */
function concatenate(arrays) {
  return [].concat(...arrays);
}

/** Returns the index of the first partition that holds timestamp or later events. */
function findPartitionIndex(series, timestamp) {
  return sortedIndexBy(series.partitions, { month: getMonth(timestamp) }, (partition) => partition.month);
}

/** A Map, because an object with one id as the key of each event takes several times as long to build. */
function indexEventsByField(events, field) {
  const eventsByValue = new Map();
  events.forEach((event) => {
    const value = event[field];
    const matches = eventsByValue.get(value);
    if (matches) {
      matches.push(event);
    } else {
      eventsByValue.set(value, [event]);
    }
  });
  return eventsByValue;
}

const NO_EVENTS = [];

/** For each field, a WeakMap from a partition to its index. A lookup of an old dose reads one for every month. */
const indexCachesByField = {};

/** Returns the events of partition whose field equals value, from an index that is built at first use. */
export function listPartitionEventsWhere(partition, field, value) {
  const cache = (indexCachesByField[field] ??= new WeakMap());
  let index = cache.get(partition);
  if (!index) {
    index = indexEventsByField(partition.events, field);
    cache.set(partition, index);
  }
  return index.get(value) ?? NO_EVENTS;
}

/** Events with equal timestamps keep their order. */
export function createEventSeries(timeField, events = []) {
  const eventsByMonth = groupBy(events, (event) => getMonth(event[timeField]));
  const compareEvents = (a, b) => Number(a[timeField] > b[timeField]) - Number(a[timeField] < b[timeField]);
  const partitions = Object.keys(eventsByMonth)
    .sort()
    .map((month) => ({ month, events: eventsByMonth[month].sort(compareEvents) }));
  return { timeField, partitions };
}

/** Returns every event, oldest first. Its cost grows with the history. */
export function listEvents(series) {
  return concatenate(series.partitions.map((partition) => partition.events));
}

export function countEvents(series) {
  return series.partitions.reduce((count, partition) => count + partition.events.length, 0);
}

/** Returns the events from startTime up to but excluding endTime, oldest first. */
export function listEventsBetween(series, startTime, endTime) {
  const { timeField, partitions } = series;
  const start = toTimestamp(startTime);
  const end = toTimestamp(endTime);
  return partitions
    .slice(findPartitionIndex(series, start), findPartitionIndex(series, end) + 1)
    .flatMap((partition) => partition.events.filter((event) => event[timeField] >= start && event[timeField] < end));
}

/** Returns the events whose field equals value, oldest first, optionally from startTime up to but excluding endTime. */
export function listEventsWhere(series, field, value, { startTime = 0, endTime = null } = {}) {
  const { timeField, partitions } = series;
  const start = toTimestamp(startTime);
  const end = endTime === null ? null : toTimestamp(endTime);
  const matchesByPartition = partitions
    .slice(findPartitionIndex(series, start), end === null ? partitions.length : findPartitionIndex(series, end) + 1)
    .map((partition) => listPartitionEventsWhere(partition, field, value));
  return concatenate(matchesByPartition).filter(
    (event) => event[timeField] >= start && (end === null || event[timeField] < end),
  );
}

/** Returns the latest eventCount events whose field equals value, latest first. */
export function listLatestEvents(series, field, value, eventCount) {
  const events = [];
  for (let index = series.partitions.length - 1; index >= 0 && events.length < eventCount; index -= 1) {
    const matches = listPartitionEventsWhere(series.partitions[index], field, value);
    if (matches.length > 0) {
      events.push(...matches.slice(-eventCount).reverse());
    }
  }
  return events.slice(0, eventCount);
}

/** Returns the latest event whose field equals value, or null. */
export function findLatestEvent(series, field, value) {
  return listLatestEvents(series, field, value, 1)[0] ?? null;
}

/** Returns the earliest event whose field equals value, or null. */
export function findEarliestEvent(series, field, value) {
  const partition = series.partitions.find((item) => listPartitionEventsWhere(item, field, value).length > 0);
  return partition ? listPartitionEventsWhere(partition, field, value)[0] : null;
}

/** Replaces the events of the month of timestamp with updateEvents(events). An empty partition is dropped. */
function updatePartition(series, timestamp, updateEvents) {
  const month = getMonth(timestamp);
  const index = findPartitionIndex(series, timestamp);
  const exists = series.partitions[index]?.month === month;
  const events = updateEvents(exists ? series.partitions[index].events : []);
  const partitions = [
    ...series.partitions.slice(0, index),
    ...(events.length > 0 ? [{ month, events }] : []),
    ...series.partitions.slice(exists ? index + 1 : index),
  ];
  return { ...series, partitions };
}

export function insertEvent(series, event) {
  return updatePartition(series, event[series.timeField], (events) => {
    const index = sortedLastIndexBy(events, event, series.timeField);
    return events.slice(0, index).concat(event, events.slice(index));
  });
}

export function removeEvent(series, event) {
  return updatePartition(series, event[series.timeField], (events) => events.filter(({ id }) => id !== event.id));
}

export function removeEventsWhere(series, field, value) {
  const partitions = series.partitions
    .map((partition) => {
      const events = partition.events.filter((event) => event[field] !== value);
      return events.length === partition.events.length ? partition : { ...partition, events };
    })
    .filter((partition) => partition.events.length > 0);
  return { ...series, partitions };
}
