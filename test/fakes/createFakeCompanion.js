/** Creates an in-memory snapshot file and inbox. Only the store that was created last receives events. */
export function createFakeCompanion() {
  const inboxTexts = new Map();
  let snapshotText = null;
  let watchState = 'connected';
  let inboxListener = null;
  let failingMethodName = null;

  function startCall(methodName) {
    if (methodName === failingMethodName) {
      throw new Error(`Injected failure: methodName=${methodName}`);
    }
  }

  function writeInboxFile(fileName, text, { sendsEvent = true } = {}) {
    inboxTexts.set(fileName, text);
    if (sendsEvent) {
      inboxListener?.();
    }
  }

  return {
    async readSnapshot() {
      startCall('readSnapshot');
      return snapshotText;
    },
    async writeSnapshot(text) {
      startCall('writeSnapshot');
      snapshotText = text;
    },
    async listInboxEntries() {
      startCall('listInboxEntries');
      return [...inboxTexts].map(([fileName, text]) => ({ fileName, text }));
    },
    async removeInboxEntry(fileName) {
      startCall('removeInboxEntry');
      inboxTexts.delete(fileName);
    },
    async getWatchState() {
      startCall('getWatchState');
      return watchState;
    },
    onInboxChange(listener) {
      inboxListener = listener;
    },

    /** Adds entry as Siri or the watch does. With sendsEvent false, it arrives while the app is not running. */
    addInboxEntry: (entry, options) => writeInboxFile(`${entry.id}.json`, JSON.stringify(entry), options),
    writeInboxFile,
    listFileNames: () => [...inboxTexts.keys()],
    getSnapshot: () => JSON.parse(snapshotText),
    setWatchState(state) {
      watchState = state;
    },
    /** Makes each call of the method named methodName reject. null ends the failures. */
    setFailingMethod(methodName) {
      failingMethodName = methodName;
    },
  };
}
