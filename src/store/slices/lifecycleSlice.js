export function createLifecycleSlice({ log, setState, loadData, runEffects, waitUntilIdle }) {
  const refreshNow = () => setState({ now: Date.now() });

  return {
    loadData,
    waitUntilIdle,
    refreshNow,
    handleForeground() {
      refreshNow();
      runEffects('foreground');
    },
    logWarning: log.warn,
    logError: log.error,
    clearLogEntries: log.clearEntries,
  };
}
