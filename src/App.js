import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from 'components/ErrorBoundary';
import { ICON_FONT_ASSETS } from 'components/ui';
import { AppContext, useAppStore, useServices } from 'contexts/AppContext';
import { ModalCountProvider } from 'contexts/ModalCountContext';
import { ReloadProvider } from 'contexts/ReloadContext';
import { ThemeProvider, useTheme } from 'contexts/ThemeContext';
import { ToastProvider } from 'contexts/ToastContext';
import { AppLock } from 'features/appLock/AppLock';
import { RecoveryScreen } from 'features/backup/RecoveryScreen';
import { useDailyBackup } from 'features/backup/useDailyBackup';
import { WelcomeScreen } from 'features/welcome/WelcomeScreen';
import { useAppLifecycle } from 'hooks/useAppLifecycle';
import { RootNavigator } from 'navigation/RootNavigator';
import { selectPreferences } from 'store/selectors';
import { FONT_ASSETS } from 'styles/fonts';

export function App({ services, store }) {
  return (
    <AppContext value={{ services, store }}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <LoadedApp />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

/** Renders nothing, and so leaves the splash screen up, until the data and the fonts have loaded. */
function LoadedApp() {
  const { device } = useServices();
  const { isDark, colors } = useTheme();
  const { theme: themePreference, disclaimerAcceptedAt } = useAppStore(selectPreferences);
  const logError = useAppStore((state) => state.logError);
  const isDataLoaded = useAppStore((state) => state.loadStatus !== 'loading');
  // A recovery can reveal that app lock is on. The change of this key remounts AppLock, which then starts locked.
  const isLockUnknown = useAppStore(
    (state) => state.loadStatus === 'recovery' && !state.data.preferences.appLockEnabled,
  );
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const isLoaded = isDataLoaded && (areFontsLoaded || fontError !== null);

  useAppLifecycle();
  useDailyBackup();
  useEffect(() => {
    device.setAppearance({ theme: themePreference, backgroundColor: colors.background });
  }, [device, themePreference, colors.background]);
  useEffect(() => {
    if (isLoaded) {
      device.hideSplashScreen();
    }
  }, [device, isLoaded]);

  if (!isLoaded) {
    return null;
  }
  return (
    <ErrorBoundary onError={() => logError('A screen failed to render')}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ReloadProvider>
        <AppLock key={isLockUnknown}>
          {/* Erase all data changes the key, which removes any toast that names a medication. */}
          <ToastProvider key={disclaimerAcceptedAt === null}>
            <ModalCountProvider>
              <CurrentFlow />
            </ModalCountProvider>
          </ToastProvider>
        </AppLock>
      </ReloadProvider>
    </ErrorBoundary>
  );
}

function CurrentFlow() {
  const needsRecovery = useAppStore((state) => state.loadStatus === 'recovery');
  const { disclaimerAcceptedAt } = useAppStore(selectPreferences);

  if (needsRecovery) {
    return <RecoveryScreen />;
  }
  return disclaimerAcceptedAt ? <RootNavigator /> : <WelcomeScreen />;
}
