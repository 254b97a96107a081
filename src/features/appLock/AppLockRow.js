import { SwitchRow } from 'components/ui';
import { useAppStore, useServices } from 'contexts/AppContext';
import { useToast } from 'contexts/ToastContext';
import { useRunAction } from 'hooks/useRunAction';
import { selectPreferences } from 'store/selectors';

export function AppLockRow() {
  const { authentication } = useServices();
  const { appLockEnabled } = useAppStore(selectPreferences);
  const updatePreferences = useAppStore((state) => state.updatePreferences);
  const runAction = useRunAction();
  const showToast = useToast();

  // Authenticating first proves that the user will be able to unlock.
  async function enableLock() {
    const result = await authentication.authenticateUser();
    if (result === 'success') {
      await updatePreferences({ appLockEnabled: true });
    } else if (result === 'unavailable') {
      showToast({
        tone: 'error',
        title: 'Your phone has no passcode',
        message: 'Set one in your phone’s settings, then turn on app lock.',
      });
    }
  }

  const disableLock = () => updatePreferences({ appLockEnabled: false });

  return (
    <SwitchRow
      icon="lock"
      title="App lock"
      subtitle="Face, fingerprint or passcode"
      isOn={appLockEnabled}
      onChange={(isOn) => runAction(isOn ? enableLock : disableLock)}
    />
  );
}
