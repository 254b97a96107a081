import noop from 'lodash/noop';

import { createAppData } from 'domain/appData';
import {
  EMPTY_MANIFEST,
  listSegmentKeys,
  listStoredShardKeys,
  readManifest,
  SHARD_KEY_PREFIX,
  writeManifest,
} from 'store/persistence/manifest';
import { assembleAppData, listChangedSegments, parseShard, serializeShards } from 'store/persistence/segments';

/** Creates atomic storage for app data on a key-value storage. The caller runs one call at a time, loadData first. */
export function createPersistence({ storage, createId }) {
  let manifest = null;
  let committedData = null;
  let mayHaveOrphanKeys = true;

  /** Resolves with { data, isFreshInstall }. Rejects if any stored data cannot be read. It never writes. */
  async function loadData() {
    const storedManifest = await readManifest(storage);
    if (!storedManifest && (await listStoredShardKeys(storage)).length > 0) {
      throw new Error('Shards exist without a manifest');
    }
    committedData = assembleAppData(createAppData(), storedManifest ? await readSegments(storedManifest) : []);
    manifest = storedManifest;
    return { data: committedData, isFreshInstall: storedManifest === null };
  }

  async function readSegments(storedManifest) {
    const valuesByKey = new Map(await storage.multiGet(listSegmentKeys(storedManifest)));
    return Object.keys(storedManifest.segments)
      .sort()
      .map((name) => {
        const shards = storedManifest.segments[name].map((key) => parseShard(valuesByKey.get(key)));
        return { name, records: [].concat(...shards) };
      });
  }

  /** Stores data. If it rejects, or the process ends first, a restart finds all of the old data or all of the new. */
  async function commitData(data) {
    if (manifest === null) {
      // Shards without a manifest would look like a failed read.
      await writeManifest(storage, EMPTY_MANIFEST);
      manifest = EMPTY_MANIFEST;
    }
    const { nextManifest, shardEntries, supersededKeys } = planCommit(data);
    const hadOrphanKeys = mayHaveOrphanKeys;
    mayHaveOrphanKeys = true;
    if (shardEntries.length > 0) {
      await storage.multiSet(shardEntries);
    }
    await replaceManifest(nextManifest);
    committedData = data;
    // The commit has succeeded. If cleanup fails, the next commit finds these keys as orphans.
    await removeUnusedKeys(hadOrphanKeys, supersededKeys).catch(noop);
  }

  function planCommit(data) {
    const commitId = createId();
    const segments = { ...manifest.segments };
    const shardEntries = [];
    const supersededKeys = [];
    for (const { name, records } of listChangedSegments(committedData, data)) {
      const entries = serializeShards(records).map((json, index) => [
        `${SHARD_KEY_PREFIX}${name}:${commitId}:${index}`,
        json,
      ]);
      supersededKeys.push(...(segments[name] ?? []));
      shardEntries.push(...entries);
      if (entries.length > 0) {
        segments[name] = entries.map(([key]) => key);
      } else {
        delete segments[name];
      }
    }
    return { nextManifest: { ...manifest, segments }, shardEntries, supersededKeys };
  }

  async function replaceManifest(nextManifest) {
    try {
      await writeManifest(storage, nextManifest);
    } catch (error) {
      // iOS keeps a value in its memory cache even if the write failed.
      await writeManifest(storage, manifest).catch(noop);
      throw error;
    }
    manifest = nextManifest;
  }

  async function listOrphanKeys() {
    const usedKeys = new Set([...listSegmentKeys(manifest), ...manifest.retainedKeys]);
    return (await listStoredShardKeys(storage)).filter((key) => !usedKeys.has(key));
  }

  async function removeUnusedKeys(hadOrphanKeys, supersededKeys) {
    const unusedKeys = hadOrphanKeys ? await listOrphanKeys() : supersededKeys;
    if (unusedKeys.length > 0) {
      await storage.multiRemove(unusedKeys);
    }
    mayHaveOrphanKeys = false;
  }

  return { loadData, commitData };
}
