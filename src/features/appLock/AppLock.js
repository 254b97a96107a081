import { Screen } from 'components/ui';
import { Coverable, CoverContext } from 'contexts/CoverContext';
import { LockScreen } from 'features/appLock/LockScreen';
import { useAppLock } from 'features/appLock/useAppLock';

export function AppLock({ children }) {
  const { isLocked, isInAppSwitcher, requestUnlock } = useAppLock();
  // On iOS the system's blur covers the root view but not an open sheet.
  const appSwitcherCover = isInAppSwitcher ? <Screen /> : null;

  return (
    <CoverContext value={isLocked ? <LockScreen onUnlock={requestUnlock} /> : appSwitcherCover}>
      <Coverable>{children}</Coverable>
    </CoverContext>
  );
}
