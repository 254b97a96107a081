import { useEffect, useEffectEvent, useState } from 'react';

import { useDeviceSetting, useServices } from 'contexts/AppContext';

/** watchState is 'loading', 'failed' or a result of getWatchState. It is read again on each return to the app. */
export function useWatchState() {
  const { companion } = useServices();
  const isActive = useDeviceSetting('appState') === 'active';
  const [watchState, setWatchState] = useState('loading');

  function refreshWatchState() {
    companion.getWatchState().then(setWatchState, () => setWatchState('failed'));
  }

  const handleActive = useEffectEvent(refreshWatchState);
  useEffect(() => {
    if (isActive) {
      handleActive();
    }
  }, [isActive]);

  return { watchState, refreshWatchState };
}
