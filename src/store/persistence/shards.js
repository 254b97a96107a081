// A shard is a JSON array of the records of one segment, or of a part of it.

import chunk from 'lodash/chunk';

import { countUtf8Bytes } from 'utils/text';

/** Android cannot read a value over about 2 MB. */
export const MAX_SHARD_BYTES = 500_000;

function fitsInShard(json) {
  // A UTF-16 code unit is at most 3 bytes in UTF-8, so most shards need no encoding.
  return json.length * 3 <= MAX_SHARD_BYTES || countUtf8Bytes(json) <= MAX_SHARD_BYTES;
}

/** Returns the records of a shard. Throws if json is null, as it is for a missing or unreadable key, or is damaged. */
export function parseShard(json) {
  const records = JSON.parse(json);
  if (!Array.isArray(records) || records.length === 0) {
    throw new Error('A shard listed in the manifest is missing or is not a non-empty array');
  }
  return records;
}

function hasOneAppendedRecord(previousRecords, records) {
  return (
    records.length === previousRecords.length + 1 && previousRecords.every((record, index) => record === records[index])
  );
}

/**
 * Creates a codec that caches the last shard of each collection that it read or wrote. A dose appends one record to the
 * latest month of two collections, so their other records need not be serialised again.
 */
export function createShardCodec() {
  const lastShardsByCollection = new Map();
  const getCollectionName = (segmentName) => segmentName.split('/')[0];

  function decodeShard(segmentName, json) {
    const records = parseShard(json);
    lastShardsByCollection.set(getCollectionName(segmentName), { records, json });
    return records;
  }

  /** Returns records as JSON arrays of at most MAX_SHARD_BYTES each. */
  function encodeShards(segmentName, records) {
    if (records.length === 0) {
      return [];
    }
    const lastShard = lastShardsByCollection.get(getCollectionName(segmentName));
    const json =
      lastShard && hasOneAppendedRecord(lastShard.records, records)
        ? `${lastShard.json.trimEnd().slice(0, -1)},${JSON.stringify(records.at(-1))}]`
        : JSON.stringify(records);
    if (records.length === 1 || fitsInShard(json)) {
      lastShardsByCollection.set(getCollectionName(segmentName), { records, json });
      return [json];
    }
    return chunk(records, Math.ceil(records.length / 2)).flatMap((half) => encodeShards(segmentName, half));
  }

  return { decodeShard, encodeShards };
}
