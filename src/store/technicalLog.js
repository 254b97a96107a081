import noop from 'lodash/noop';
import * as z from 'zod';

import { createTaskQueue } from 'utils/taskQueue';
import { toTimestamp } from 'utils/time';

export const LOG_KEY = 'sincedose:log';
const MAX_ENTRY_COUNT = 500;

const entriesSchema = z.array(
  z.object({ id: z.int(), at: z.string(), level: z.enum(['info', 'warn', 'error']), message: z.string() }),
);

function formatMessage(message, numbers = {}) {
  // Number() keeps text out of the log even if a caller passes some by mistake.
  const pairs = Object.entries(numbers).map(([name, value]) => `${name}=${Number(value)}`);
  return pairs.length > 0 ? `${message} (${pairs.join(', ')})` : message;
}

/**
 * Creates the technical log, which is stored outside the manifest and mirrored in state.logEntries.
 * Pass a string literal as message, and optionally named numbers. Never pass exception text, a URL, a name or a note.
 * No call rejects, because a failure of the log must not fail the operation that it describes.
 */
export function createTechnicalLog({ storage, getState, setState }) {
  const queue = createTaskQueue();

  async function loadEntries() {
    setState({ logEntries: entriesSchema.parse(JSON.parse(await storage.getItem(LOG_KEY)) ?? []) });
  }

  function saveEntries(logEntries) {
    setState({ logEntries });
    return storage.setItem(LOG_KEY, JSON.stringify(logEntries));
  }

  function appendEntry(level, message, numbers) {
    const entry = { at: toTimestamp(Date.now()), level, message: formatMessage(message, numbers) };
    const saveEntry = () => {
      const { logEntries } = getState();
      const id = (logEntries.at(-1)?.id ?? 0) + 1;
      return saveEntries([...logEntries, { id, ...entry }].slice(-MAX_ENTRY_COUNT));
    };
    return queue.enqueueTask(saveEntry).catch(noop);
  }

  queue.enqueueTask(loadEntries).catch(noop);

  return {
    info: (message, numbers) => appendEntry('info', message, numbers),
    warn: (message, numbers) => appendEntry('warn', message, numbers),
    error: (message, numbers) => appendEntry('error', message, numbers),
    clearEntries: () => queue.enqueueTask(() => saveEntries([])).catch(noop),
    queue,
  };
}
