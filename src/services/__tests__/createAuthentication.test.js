import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createAuthentication } from 'services/createAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

it.each([
  ['NONE', false, 'unavailable'],
  ['SECRET', true, 'success'],
  ['BIOMETRIC_STRONG', false, 'failure'],
])('with security level %s and success %s, resolves with "%s"', async (level, success, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  authenticateAsync.mockResolvedValue({ success });

  expect(await createAuthentication().authenticateUser()).toBe(expected);
});

it('covers the app switcher with the call that this platform has', async () => {
  await createAuthentication().setAppSwitcherCovered(true);

  expect(
    Platform.select({ ios: enableAppSwitcherProtectionAsync, android: preventScreenCaptureAsync }),
  ).toHaveBeenCalled();
});
