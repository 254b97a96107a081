import { useIsFocused } from '@react-navigation/native';
import { useContext, useState } from 'react';

import { AppContext, useAppStore } from 'contexts/AppContext';

/**
 * Like useAppStore, but it keeps its last value while the screen is not focused, so a hidden tab does not render at
 * each commit. Pass related values down as props: a child that reads the store can find that a held record is deleted.
 */
export function useStoreWhileFocused(selector) {
  const { store } = useContext(AppContext);
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(() => selector(store.getState()));
  const value = useAppStore((state) => (isFocused ? selector(state) : heldValue));
  if (value !== heldValue) {
    setHeldValue(value);
  }
  return value;
}
