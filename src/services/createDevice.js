import { reloadAppAsync, requireNativeModule } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import noop from 'lodash/noop';
import { AccessibilityInfo, Appearance, AppState, Dimensions, Linking } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { readRegionSettings } from 'services/readRegionSettings';

/** Creates the adapter for the phone's settings and window. settingsStore follows the system. */
export function createDevice() {
  const settingsStore = createStore(() => ({
    appState: AppState.currentState,
    fontScale: Dimensions.get('window').fontScale,
    isScreenReaderEnabled: false,
    ...readRegionSettings(),
  }));
  const setScreenReaderEnabled = (isScreenReaderEnabled) => settingsStore.setState({ isScreenReaderEnabled });

  AppState.addEventListener('change', (appState) => settingsStore.setState({ appState, ...readRegionSettings() }));
  Dimensions.addEventListener('change', ({ window }) => settingsStore.setState({ fontScale: window.fontScale }));
  AccessibilityInfo.addEventListener('screenReaderChanged', setScreenReaderEnabled);
  AccessibilityInfo.isScreenReaderEnabled().then(setScreenReaderEnabled, noop);
  SplashScreen.preventAutoHideAsync().catch(noop);

  return {
    settingsStore,
    /** Returns the offset of the system's time zone at time. After travel, Date keeps the zone of the launch. */
    getSystemUtcOffsetMinutes: (time) => requireNativeModule('Sincedose').getSystemUtcOffsetMinutes(time),
    announceText: (text) => AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    openUrl: (url) => Linking.openURL(url),
    reloadApp: reloadAppAsync,
    hideSplashScreen: SplashScreen.hide,
    /** Applies the theme preference to system dialogs, the keyboard and the root view. */
    setAppearance({ theme, backgroundColor }) {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
      SystemUI.setBackgroundColorAsync(backgroundColor).catch(noop);
    },
  };
}
