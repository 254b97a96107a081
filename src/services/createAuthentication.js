import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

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

    /** Android can blank its app switcher only with FLAG_SECURE, which also blocks screenshots. */
    setAppSwitcherCovered(isCovered) {
      if (Platform.OS === 'android') {
        return isCovered ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
      }
      return isCovered
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    },
  };
}
