import { useEffect } from 'react';

import { useAppStore, useDeviceSetting, useServices } from 'contexts/AppContext';

const CLOCK_TICK_MS = 10_000;

/** Loads the data, tells the store of each return to the foreground, and keeps its time current. */
export function useAppLifecycle() {
  const { device } = useServices();
  const isActive = useDeviceSetting('appState') === 'active';
  const loadData = useAppStore((state) => state.loadData);
  const refreshNow = useAppStore((state) => state.refreshNow);
  const handleForeground = useAppStore((state) => state.handleForeground);

  useEffect(() => {
    loadData();
  }, [loadData]);

  useEffect(
    () =>
      device.settingsStore.subscribe((settings, previousSettings) => {
        if (settings.appState === 'active' && previousSettings.appState !== 'active') {
          handleForeground();
        }
      }),
    [device, handleForeground],
  );

  useEffect(() => {
    let timer;
    // Ticks fall on multiples of CLOCK_TICK_MS, so one falls on the start of each minute.
    function runTick() {
      refreshNow();
      timer = setTimeout(runTick, CLOCK_TICK_MS - (Date.now() % CLOCK_TICK_MS));
    }
    if (isActive) {
      runTick();
    }
    return () => clearTimeout(timer);
  }, [isActive, refreshNow]);
}
