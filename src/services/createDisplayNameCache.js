import noop from 'lodash/noop';

import { DAY_MS } from 'utils/time';

/** Outside the manifest: the list is public data, and losing it costs one download. */
const CACHE_KEY = 'sincedose:displayNames';
const MAX_AGE_MS = 30 * DAY_MS;
/** Android writes a value over about 2 MB, but cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;

function isFresh(entry) {
  return Math.abs(Date.now() - entry.downloadTime) < MAX_AGE_MS;
}

/** Keeps the result of downloadDisplayNames in memory and in storage. A storage failure never fails a search. */
export function createDisplayNameCache({ storage, downloadDisplayNames }) {
  /** { names, downloadTime }, or null before the first load. */
  let entry = null;
  let pendingLoad = null;

  async function readEntry() {
    const storedEntry = JSON.parse(await storage.getItem(CACHE_KEY));
    return Array.isArray(storedEntry?.names) ? storedEntry : null;
  }

  async function downloadEntry() {
    entry = { names: await downloadDisplayNames(), downloadTime: Date.now() };
    const json = JSON.stringify(entry);
    if (new TextEncoder().encode(json).length <= MAX_VALUE_BYTES) {
      await storage.setItem(CACHE_KEY, json).catch(noop);
    }
  }

  async function loadNames() {
    entry ??= await readEntry().catch(() => null);
    if (entry === null) {
      await downloadEntry();
    } else if (!isFresh(entry)) {
      // An expired list is better than none.
      await downloadEntry().catch(noop);
    }
    return entry.names;
  }

  return {
    /** Concurrent calls share one download. */
    loadDisplayNames() {
      pendingLoad ??= loadNames().finally(() => {
        pendingLoad = null;
      });
      return pendingLoad;
    },
  };
}
