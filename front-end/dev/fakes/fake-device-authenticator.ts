import type { DeviceAuthenticator } from '@/types/services';

import type { FakeSettingsStore } from './fake-settings';

export function createFakeDeviceAuthenticator(settings: FakeSettingsStore): DeviceAuthenticator {
  return {
    authenticate: async () => settings.getState().authenticationResult,
    setAppSwitcherProtection: async () => undefined,
  };
}
