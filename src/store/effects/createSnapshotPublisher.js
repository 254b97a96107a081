import once from 'lodash/once';

import { createSnapshot } from 'domain/companion/createSnapshot';
import { parseSnapshot } from 'domain/companion/readSnapshot';

/** A watch that misses an id sends its entry again, and that duplicate is acknowledged in turn. */
const MAX_EARLIER_ID_COUNT = 100;

function hasSameSnapshotInputs(previousData, data) {
  return (
    ['medications', 'limitGroups', 'doseEvents'].every((name) => previousData[name] === data[name]) &&
    previousData.preferences.appLockEnabled === data.preferences.appLockEnabled
  );
}

/** Creates the writer of the snapshot. Calls must not overlap. */
export function createSnapshotPublisher({ services, getState }) {
  /** The { data, snapshot } of the last successful write. */
  let published = null;

  async function readLastSnapshot() {
    return published?.snapshot ?? parseSnapshot(await services.companion.readSnapshot().catch(() => null));
  }

  /** Resolves with the Set of the ids of committed inbox entries. The snapshot keeps it across a restart. */
  const loadSavedIds = once(async () => new Set((await readLastSnapshot())?.savedIds));

  async function writeSnapshot(options) {
    const savedIds = await loadSavedIds();
    const { data } = getState();
    const { locale } = services.device.settingsStore.getState();
    const snapshot = {
      ...createSnapshot(data, { now: Date.now(), locale, ...options }),
      savedIds: options.processedIds.filter((id) => savedIds.has(id)),
    };
    await services.companion.writeSnapshot(JSON.stringify(snapshot));
    published = { data, snapshot };
  }

  /** Builds the whole snapshot, and acknowledges the inbox entries with newIds. */
  async function publishSnapshot(newIds = []) {
    const lastSnapshot = await readLastSnapshot();
    const earlierIds = (lastSnapshot?.processedIds ?? []).filter((id) => !newIds.includes(id));
    await writeSnapshot({ processedIds: [...earlierIds.slice(-MAX_EARLIER_ID_COUNT), ...newIds] });
  }

  /** Builds only the parts that have changed since the last write. */
  async function publishChanges() {
    if (!published) {
      await publishSnapshot();
    } else if (!hasSameSnapshotInputs(published.data, getState().data)) {
      await writeSnapshot({ processedIds: published.snapshot.processedIds, previous: published });
    }
  }

  return { loadSavedIds, publishSnapshot, publishChanges };
}
