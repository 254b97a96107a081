import { Coverable, CoverContext } from 'contexts/CoverContext';
import { LockScreen } from 'features/appLock/LockScreen';
import { useAppLock } from 'features/appLock/useAppLock';

export function AppLock({ children }) {
  const { isLocked, requestUnlock } = useAppLock();
  return (
    <CoverContext value={isLocked ? <LockScreen onUnlock={requestUnlock} /> : null}>
      <Coverable>{children}</Coverable>
    </CoverContext>
  );
}
