import { useEffect } from 'react';

import { useAppStore, useDeviceSetting } from 'contexts/AppContext';
import { selectPreferences } from 'store/selectors';

/** The backup runs on the JS thread, so it is delayed to let the first screen render and a first dose commit. */
export const DAILY_BACKUP_DELAY_MS = 3000;

/** Saves the daily backup shortly after launch, and after each return to the foreground. */
export function useDailyBackup() {
  const isActive = useDeviceSetting('appState') === 'active';
  const isReady = useAppStore((state) => state.loadStatus === 'ready');
  const { autoBackup } = useAppStore(selectPreferences);
  const saveDailyBackup = useAppStore((state) => state.saveDailyBackup);

  useEffect(() => {
    if (!isActive || !isReady || !autoBackup) {
      return undefined;
    }
    const timer = setTimeout(saveDailyBackup, DAILY_BACKUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isActive, isReady, autoBackup, saveDailyBackup]);
}
