import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AuthenticationResult, DeviceAuthenticator } from '@/types/services';

const MAX_BLUR_INTENSITY = 1;

async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
  // `unavailable` opens the lock, so it is never inferred from a prompt error: Android reports
  // `not_available` for a busy sensor too.
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';

  const { success } = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
  return success ? 'success' : 'cancelled';
}

function setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  // Android hides the preview through FLAG_SECURE, which also blocks screenshots.
  return isEnabled
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

export const deviceAuthenticator: DeviceAuthenticator = { authenticate, setAppSwitcherProtection };
