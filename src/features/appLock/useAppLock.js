import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useAppStore, useDeviceSetting, useServices } from 'contexts/AppContext';
import { selectPreferences } from 'store/selectors';

function exitApp() {
  BackHandler.exitApp();
  return true;
}

/** While app lock is on, locks at launch and in the background, and prompts once on each return. */
export function useAppLock() {
  const { authentication, device } = useServices();
  const { appLockEnabled } = useAppStore(selectPreferences);
  const logWarning = useAppStore((state) => state.logWarning);
  const isInactive = useDeviceSetting('appState') === 'inactive';
  const [isLocked, setIsLocked] = useState(appLockEnabled);
  const shouldPromptRef = useRef(appLockEnabled);
  const isPromptOpenRef = useRef(false);

  async function requestUnlock() {
    if (isPromptOpenRef.current) {
      return;
    }
    isPromptOpenRef.current = true;
    const result = await authentication.authenticateUser().catch(() => logWarning('Device authentication failed'));
    isPromptOpenRef.current = false;
    // A phone without a passcode cannot authenticate anyone, and must not lock its user out.
    if (result === 'success' || result === 'unavailable') {
      setIsLocked(false);
    }
  }

  const handleAppState = useEffectEvent((appState) => {
    // On Android the passcode prompt itself sends the app to the background.
    if (appState === 'background' && appLockEnabled && !isPromptOpenRef.current) {
      Keyboard.dismiss();
      authentication.dismissShareSheet().catch(() => logWarning('Dismissing the share sheet failed'));
      setIsLocked(true);
      shouldPromptRef.current = true;
    }
    if (appState === 'active' && shouldPromptRef.current) {
      shouldPromptRef.current = false;
      requestUnlock();
    }
  });

  useEffect(() => {
    const reportAppState = () => handleAppState(device.settingsStore.getState().appState);
    reportAppState();
    return device.settingsStore.subscribe(reportAppState);
  }, [device]);

  useEffect(() => {
    authentication.setAppSwitcherCovered(appLockEnabled).catch(() => logWarning('App switcher cover failed'));
  }, [authentication, appLockEnabled, logWarning]);

  useEffect(() => {
    // Android's back button would otherwise close the screens behind the lock.
    const subscription = isLocked ? BackHandler.addEventListener('hardwareBackPress', exitApp) : null;
    return () => subscription?.remove();
  }, [isLocked]);

  return { isLocked, isInAppSwitcher: appLockEnabled && isInactive, requestUnlock };
}
