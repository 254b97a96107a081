import { requireNativeModule } from 'expo';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Android can blank its app switcher only with FLAG_SECURE, which also blocks screenshots. */
async function setSecureFlag(isCovered) {
  // The library skips a repeated prevent call, but a recreated activity has lost the flag.
  await ScreenCapture.allowScreenCaptureAsync();
  if (isCovered) {
    await ScreenCapture.preventScreenCaptureAsync();
  }
}

function setAppSwitcherBlur(isCovered) {
  return isCovered
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

export function createAuthentication() {
  return {
    /** Resolves with 'success', 'failure', or 'unavailable' if the phone has no passcode. */
    async authenticateUser() {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
        return 'unavailable';
      }
      const { success } = await authenticateAsync({ promptMessage: 'Unlock Sincedose', requireConfirmation: false });
      return success ? 'success' : 'failure';
    },

    setAppSwitcherCovered: Platform.OS === 'android' ? setSecureFlag : setAppSwitcherBlur,

    /** On iOS an open share sheet is above the lock screen, and could still send its file. */
    dismissShareSheet: () => requireNativeModule('Sincedose').dismissShareSheet(),
  };
}
