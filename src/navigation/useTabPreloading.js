import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useEffect, useState } from 'react';

import { useOpenModalCount } from 'contexts/ModalCountContext';

export const PRELOAD_IDLE_TIMEOUT_MS = 2000;

/**
 * Returns { preloadedTabCount, touchHandlers }. The count starts at 1 and grows to tabCount, by one after each idle
 * timeout. touchHandlers belong on a view around the tabs.
 */
export function useTabPreloading(tabCount) {
  const [requestedTabCount, setRequestedTabCount] = useState(1);
  const preloadedTabCount = useDeferredValue(requestedTabCount);
  const [isTouching, setIsTouching] = useState(false);
  const isFocused = useIsFocused();
  const openModalCount = useOpenModalCount();
  const shouldPreload = preloadedTabCount < tabCount && !isTouching && isFocused && openModalCount === 0;

  useEffect(() => {
    if (!shouldPreload) {
      return undefined;
    }
    const timer = setTimeout(() => setRequestedTabCount(preloadedTabCount + 1), PRELOAD_IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [shouldPreload, preloadedTabCount]);

  /** Cancels an unfinished preload. Its commit could delay the release of a tap on Log, and make it a long press. */
  function handleTouchStart() {
    setIsTouching(true);
    setRequestedTabCount(preloadedTabCount);
  }

  const touchHandlers = {
    onTouchStart: handleTouchStart,
    onTouchEnd: () => setIsTouching(false),
    onTouchCancel: () => setIsTouching(false),
  };
  return { preloadedTabCount, touchHandlers };
}
