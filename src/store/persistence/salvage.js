// Reads what is still readable after a failed read. Nothing here writes.

import difference from 'lodash/difference';

import { COLLECTION_NAMES, mapCollections } from 'domain/backup/collections';
import { RECORD_SCHEMAS } from 'domain/backup/recordSchemas';
import { repairCollections } from 'domain/backup/salvage';
import { preferencesSchema } from 'domain/schemas';
import { getShardCollectionName, listSegmentKeys, listStoredShardKeys, readManifest } from 'store/persistence/manifest';
import { parseShard } from 'store/persistence/shards';

/** Resolves with the keys that the manifest lists or, if it is unreadable, with every stored shard key. */
async function listCandidateKeys(storage) {
  const manifest = await readManifest(storage).catch(() => null);
  const keys = manifest ? listSegmentKeys(manifest) : await listStoredShardKeys(storage);
  return { keys: keys.sort(), hasManifest: manifest !== null };
}

/** Resolves with the valid records of a shard. isComplete is true if the shard holds nothing else. */
async function readValidRecords(storage, key, schema) {
  try {
    const results = parseShard(await storage.getItem(key)).map((record) => schema.safeParse(record));
    const records = results.filter(({ success }) => success).map(({ data }) => data);
    return { records, isComplete: records.length === results.length };
  } catch {
    return { records: [], isComplete: false };
  }
}

/** Resolves with the stored preferences, or null. Of several copies it prefers one with app lock on. */
export async function salvagePreferences(storage) {
  const { keys } = await listCandidateKeys(storage);
  const preferenceKeys = keys.filter((key) => getShardCollectionName(key) === 'preferences');
  const shards = await Promise.all(preferenceKeys.map((key) => readValidRecords(storage, key, preferencesSchema)));
  const copies = shards.flatMap(({ records }) => records);
  return copies.find(({ appLockEnabled }) => appLockEnabled) ?? copies[0] ?? null;
}

/** Resolves with { collections, salvagedKeys }. collections holds everything that the shards at salvagedKeys hold. */
export async function salvageRecords(storage) {
  const { keys, hasManifest } = await listCandidateKeys(storage);
  const recordsByCollection = mapCollections(COLLECTION_NAMES, () => []);
  const salvagedKeys = [];
  for (const key of keys.filter((item) => COLLECTION_NAMES.includes(getShardCollectionName(item)))) {
    const collectionName = getShardCollectionName(key);
    const { records, isComplete } = await readValidRecords(storage, key, RECORD_SCHEMAS[collectionName]);
    recordsByCollection[collectionName].push(...records);
    // Without a manifest the schema version is unknown, so parsing may have dropped fields.
    if (isComplete && hasManifest) {
      salvagedKeys.push(key);
    }
  }
  return { collections: repairCollections(recordsByCollection), salvagedKeys };
}

export async function listUnreadKeys(storage, salvagedKeys) {
  return difference(await listStoredShardKeys(storage), salvagedKeys);
}
