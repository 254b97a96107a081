// Ids and timestamps derive from the file alone, so a record is the same in every backup that holds it.

import { v5 as createNameBasedUuid } from 'uuid';

import { toTimestamp } from 'utils/time';

/** A different namespace would duplicate every record at the next import. */
const ID_NAMESPACE = '5b0f6c1e-7d43-4a8e-9c52-3e1a84d0f7b6';
const LAST_GROUP_LENGTH = 12;

/**
 * The createdAt and updatedAt of imported records, which neither app exports.
 * It precedes every edit and deletion made in this app, so no merge can undo one.
 */
export const UNKNOWN_TIMESTAMP = toTimestamp(0);

export function deriveId(keyParts) {
  return createNameBasedUuid(JSON.stringify(keyParts), ID_NAMESPACE);
}

/**
 * Returns deriveEventId(keyParts, epochSeconds). Each repeat of the same arguments gets the next id of a fixed series.
 * epochSeconds replaces the id's last group and is not hashed, because 50,000 hashes take seconds without a JIT.
 */
export function createEventIdFactory() {
  const repeatCounts = new Map();
  const prefixes = new Map();

  return (keyParts, epochSeconds) => {
    const key = JSON.stringify(keyParts);
    const repeatIndex = repeatCounts.get(key + epochSeconds) ?? 0;
    repeatCounts.set(key + epochSeconds, repeatIndex + 1);

    if (!prefixes.has(key + repeatIndex)) {
      prefixes.set(key + repeatIndex, deriveId([...keyParts, repeatIndex]).slice(0, -LAST_GROUP_LENGTH));
    }
    return prefixes.get(key + repeatIndex) + epochSeconds.toString(16).padStart(LAST_GROUP_LENGTH, '0');
  };
}
