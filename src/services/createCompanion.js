import { requireNativeModule } from 'expo';

/** Creates the adapter for the snapshot, the inbox and the watch link. See modules/sincedose/README.md. */
export function createCompanion() {
  const nativeModule = requireNativeModule('Sincedose');
  return {
    readSnapshot: () => nativeModule.readSnapshot(),
    writeSnapshot: (text) => nativeModule.writeSnapshot(text),
    listInboxEntries: () => nativeModule.listInboxEntries(),
    removeInboxEntry: (fileName) => nativeModule.removeInboxEntry(fileName),
    getWatchState: () => nativeModule.getWatchState(),
    onInboxChange(listener) {
      nativeModule.addListener('onInboxChange', listener);
    },
  };
}
