import { createContext, useContext, useEffect, useState } from 'react';

import { useAppStore, useDeviceSetting, useServices } from 'contexts/AppContext';
import { useMountCounter } from 'hooks/useMountCounter';

/** On iOS, Notifee holds a "Mark as taken" press for a second after it opens the app. A reload would lose it. */
export const RELOAD_DELAY_MS = 3000;

const ReloadContext = createContext(null);

/** Hermes keeps the time zone of its launch. After a change, this reloads the app once no write or form is open. */
export function ReloadProvider({ children }) {
  const { device } = useServices();
  const waitUntilIdle = useAppStore((state) => state.waitUntilIdle);
  const timeZone = useDeviceSetting('timeZone');
  const [blockerCount, setBlockerCount] = useState(0);
  const shouldReload = timeZone !== device.settingsStore.getInitialState().timeZone && blockerCount === 0;

  useEffect(() => {
    if (!shouldReload) {
      return undefined;
    }
    let isCancelled = false;
    const timer = setTimeout(async () => {
      await waitUntilIdle();
      if (!isCancelled) {
        device.reloadApp();
      }
    }, RELOAD_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [shouldReload, waitUntilIdle, device]);

  return <ReloadContext value={setBlockerCount}>{children}</ReloadContext>;
}

/** Postpones the reload while the calling component is mounted. */
export function useReloadBlocker() {
  useMountCounter(useContext(ReloadContext));
}
