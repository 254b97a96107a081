import chunk from 'lodash/chunk';
import noop from 'lodash/noop';

import { createAppData } from 'domain/appData';
import {
  EMPTY_MANIFEST,
  formatShardKey,
  listSegmentKeys,
  listStoredShardKeys,
  prepareManifestRollback,
  readManifest,
  writeManifest,
} from 'store/persistence/manifest';
import { assembleAppData, listChangedSegments } from 'store/persistence/segments';
import { createShardCodec } from 'store/persistence/shards';

/** A dose fits in one multiSet. An import takes several, so that it does not serialise everything in one JS task. */
const MAX_SEGMENTS_PER_WRITE = 8;

export const EMPTY_APP_DATA = createAppData();

/** Creates atomic storage for app data on a key-value storage. The caller runs one call at a time, loadData first. */
export function createPersistence({ storage, createId }) {
  const codec = createShardCodec();
  /** null on a fresh install and after a failed read. */
  let manifest = null;
  let committedData = null;
  let mayHaveOrphanKeys = true;

  /** Resolves with { data, isFreshInstall }. Rejects if any stored data cannot be read. It never writes. */
  async function loadData() {
    const storedManifest = await readManifest(storage);
    if (!storedManifest && (await listStoredShardKeys(storage)).length > 0) {
      throw new Error('Shards exist without a manifest');
    }
    committedData = assembleAppData(EMPTY_APP_DATA, storedManifest ? await readSegments(storedManifest) : []);
    manifest = storedManifest;
    return { data: committedData, isFreshInstall: storedManifest === null };
  }

  async function readSegments(storedManifest) {
    const valuesByKey = new Map(await storage.multiGet(listSegmentKeys(storedManifest)));
    return Object.keys(storedManifest.segments)
      .sort()
      .map((name) => {
        const shards = storedManifest.segments[name].map((key) => codec.decodeShard(name, valuesByKey.get(key)));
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
    await commitChanges(manifest, committedData, data);
  }

  /** Like commitData, but it reuses nothing that is stored, and then removes every earlier shard but retainedKeys. */
  async function overwriteData(data, retainedKeys = []) {
    mayHaveOrphanKeys = true;
    await commitChanges({ ...EMPTY_MANIFEST, retainedKeys }, EMPTY_APP_DATA, data);
  }

  /** Removes the shards that an erase left behind because it failed, or the process ended, after the empty manifest. */
  async function finishErase() {
    if (mayHaveOrphanKeys && manifest !== null && listSegmentKeys(manifest).length === 0) {
      await removeUnusedKeys(true, []);
    }
  }

  /** Writes the segments in which data differs from baseData, which baseManifest describes. */
  async function commitChanges(baseManifest, baseData, data) {
    const changedSegments = listChangedSegments(baseData, data);
    const hadOrphanKeys = mayHaveOrphanKeys;
    mayHaveOrphanKeys = true;
    const segments = await writeSegments(baseManifest.segments, changedSegments);
    await replaceManifest({ ...baseManifest, segments });
    committedData = data;
    const supersededKeys = changedSegments.flatMap(({ name }) => baseManifest.segments[name] ?? []);
    // The commit has succeeded. If cleanup fails, the next commit finds these keys as orphans.
    await removeUnusedKeys(hadOrphanKeys, supersededKeys).catch(noop);
  }

  /** Writes changedSegments under new keys, and resolves with the keys of every segment by name. */
  async function writeSegments(previousKeysByName, changedSegments) {
    const commitId = createId();
    const keysByName = { ...previousKeysByName };
    for (const segments of chunk(changedSegments, MAX_SEGMENTS_PER_WRITE)) {
      const shardEntries = [];
      for (const { name, records } of segments) {
        const entries = codec
          .encodeShards(name, records)
          .map((json, index) => [formatShardKey(name, commitId, index), json]);
        shardEntries.push(...entries);
        if (entries.length > 0) {
          keysByName[name] = entries.map(([key]) => key);
        } else {
          delete keysByName[name];
        }
      }
      if (shardEntries.length > 0) {
        await storage.multiSet(shardEntries);
      }
    }
    return keysByName;
  }

  async function replaceManifest(nextManifest) {
    const rollBackManifest = manifest ? () => writeManifest(storage, manifest) : await prepareManifestRollback(storage);
    try {
      await writeManifest(storage, nextManifest);
    } catch (error) {
      // iOS keeps a value in its memory cache even if the write failed.
      await rollBackManifest().catch(noop);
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

  return { loadData, commitData, overwriteData, finishErase };
}
