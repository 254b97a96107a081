import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds { services, store }. */
export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

export function useAppStore(selector) {
  return useStore(useContext(AppContext).store, selector);
}

/** name is appState, fontScale, isScreenReaderEnabled, locale or timeZone. */
export function useDeviceSetting(name) {
  return useStore(useServices().device.settingsStore, (settings) => settings[name]);
}

/** Returns { uses24HourClock, firstWeekday, decimalSeparator }. firstWeekday is 0 for Sunday. */
export function useLocale() {
  return useDeviceSetting('locale');
}
