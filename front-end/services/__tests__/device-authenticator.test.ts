import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceAuthenticator } from '../device-authenticator';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

it('succeeds on a phone that has only a passcode', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await deviceAuthenticator.authenticate('Unlock')).toBe('success');
});

it('is unavailable on a phone without a passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await deviceAuthenticator.authenticate('Unlock')).toBe('unavailable');
});

it.each(['user_cancel', 'lockout', 'not_available'])('reports %s as cancelled', async (error) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await deviceAuthenticator.authenticate('Unlock')).toBe('cancelled');
});

it.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
])('sets app switcher protection on %s to %s by %s', async (platform, isEnabled, functionName) => {
  Platform.OS = platform;

  await deviceAuthenticator.setAppSwitcherProtection(isEnabled);

  expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
});
