import { useEffect } from 'react';

import { useServices } from 'contexts/AppContext';

/** Has a screen reader speak text when it appears or changes. iOS has no live regions. */
export function useAnnouncement(text) {
  const { device } = useServices();
  useEffect(() => {
    if (text) {
      device.announceText(text);
    }
  }, [device, text]);
}
