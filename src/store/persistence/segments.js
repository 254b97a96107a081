// A segment is the unit that a commit rewrites: a list collection ("medications"), the preferences, or one month of an
// event series ("doseEvents/2027-01"). It is stored as one or more shards, each a JSON array of records.

import differenceBy from 'lodash/differenceBy';

import { LIST_COLLECTIONS, SERIES_TIME_FIELDS } from 'domain/appData';
import { subtractItems } from 'utils/arrays';
import { countUtf8Bytes } from 'utils/text';

/** Android cannot read a value over about 2 MB. */
export const MAX_SHARD_BYTES = 500_000;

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

function fitsInShard(json) {
  // A UTF-16 code unit is at most 3 bytes in UTF-8, so most shards need no encoding.
  return json.length * 3 <= MAX_SHARD_BYTES || countUtf8Bytes(json) <= MAX_SHARD_BYTES;
}

/** Returns records as JSON arrays of at most MAX_SHARD_BYTES each. */
export function serializeShards(records) {
  if (records.length === 0) {
    return [];
  }
  const json = JSON.stringify(records);
  if (records.length === 1 || fitsInShard(json)) {
    return [json];
  }
  const middleIndex = Math.ceil(records.length / 2);
  return [...serializeShards(records.slice(0, middleIndex)), ...serializeShards(records.slice(middleIndex))];
}

/** Returns the records of a shard. Throws if json is null, as it is for a missing or unreadable key, or is damaged. */
export function parseShard(json) {
  const records = JSON.parse(json);
  if (!Array.isArray(records) || records.length === 0) {
    throw new Error('A shard listed in the manifest is missing or is not a non-empty array');
  }
  return records;
}
