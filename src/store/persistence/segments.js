// A segment is the unit that a commit rewrites: a list collection ("medications"), the preferences, or one month of an
// event series ("doseEvents/2027-01"). It is stored as one or more shards.

import differenceBy from 'lodash/differenceBy';

import { LIST_COLLECTIONS, SERIES_TIME_FIELDS } from 'domain/appData';
import { subtractItems } from 'utils/arrays';

function listChangedPartitions(collectionName, previousSeries, series) {
  const changed = subtractItems(series.partitions, previousSeries.partitions);
  const removed = differenceBy(
    subtractItems(previousSeries.partitions, series.partitions),
    changed,
    ({ month }) => month,
  );
  return [
    ...changed.map(({ month, events }) => ({ name: `${collectionName}/${month}`, records: events })),
    ...removed.map(({ month }) => ({ name: `${collectionName}/${month}`, records: [] })),
  ];
}

/** Returns [{ name, records }] for the segments that differ by reference. A removed segment has no records. */
export function listChangedSegments(previousData, data) {
  return Object.keys(data)
    .filter((name) => data[name] !== previousData[name])
    .flatMap((name) => {
      if (name in SERIES_TIME_FIELDS) {
        return listChangedPartitions(name, previousData[name], data[name]);
      }
      return { name, records: LIST_COLLECTIONS.includes(name) ? data[name] : [data[name]] };
    });
}

/** Returns emptyData filled with segments, given as [{ name, records }] sorted by name. */
export function assembleAppData(emptyData, segments) {
  const data = { ...emptyData };
  for (const { name, records } of segments) {
    const [collectionName, month] = name.split('/');
    if (month) {
      const series = data[collectionName];
      data[collectionName] = { ...series, partitions: [...series.partitions, { month, events: records }] };
    } else {
      data[collectionName] = LIST_COLLECTIONS.includes(collectionName) ? records : records[0];
    }
  }
  return data;
}
