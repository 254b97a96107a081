// The manifest lists the current shard keys of each segment. Writing it is the commit point.

import * as z from 'zod';

import { SCHEMA_VERSION } from 'domain/constants';

export const MANIFEST_KEY = 'sincedose:manifest';
const SHARD_KEY_PREFIX = 'sincedose:shard:';

/** retainedKeys are shards that could not be read during a recovery. Cleanup never removes them. */
export const EMPTY_MANIFEST = { schemaVersion: SCHEMA_VERSION, segments: {}, retainedKeys: [] };

const manifestSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  segments: z.record(z.string(), z.array(z.string())),
  retainedKeys: z.array(z.string()),
});

/** Returns the stored manifest, or null if there is none. Throws if it is damaged or of another schema version. */
export async function readManifest(storage) {
  const json = await storage.getItem(MANIFEST_KEY);
  return json === null ? null : manifestSchema.parse(JSON.parse(json));
}

export function writeManifest(storage, manifest) {
  return storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
}

/** Resolves with a function that restores the stored manifest as it is now, even if it is corrupt or absent. */
export async function prepareManifestRollback(storage) {
  try {
    const json = await storage.getItem(MANIFEST_KEY);
    return () => (json === null ? storage.removeItem(MANIFEST_KEY) : storage.setItem(MANIFEST_KEY, json));
  } catch {
    // A value that cannot be read cannot be restored.
    return async () => {};
  }
}

export function formatShardKey(segmentName, commitId, shardIndex) {
  return `${SHARD_KEY_PREFIX}${segmentName}:${commitId}:${shardIndex}`;
}

export function getShardCollectionName(shardKey) {
  return shardKey.slice(SHARD_KEY_PREFIX.length).split(/[/:]/)[0];
}

export function listSegmentKeys(manifest) {
  return Object.values(manifest.segments).flat();
}

export async function listStoredShardKeys(storage) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(SHARD_KEY_PREFIX));
}
