import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/app';
import { TypedTimePicker } from '@/dev/fakes/typed-time-picker';
import { readSettings } from '@/lib/profile/read-settings';
import type { AuthenticationResult } from '@/types/services';

import { createTestDevice, type TestDevice } from './create-test-device';

/** Launches the app with a system prompt that stays open until `closePrompt` is called. */
export async function launchWithPrompt({ appLockEnabled = true } = {}) {
  const device = await createTestDevice({ device: { appLockEnabled } });
  let resolvePrompt: (result: AuthenticationResult) => void;
  const deviceAuthenticator = {
    authenticate: jest.fn(
      () => new Promise<AuthenticationResult>((resolve) => (resolvePrompt = resolve)),
    ),
    setAppSwitcherProtection: jest.fn(async () => undefined),
  };
  render(
    <App services={{ ...device.services, deviceAuthenticator, timePicker: TypedTimePicker }} />,
  );
  await screen.findByText('Patterns', { includeHiddenElements: true });

  const closePrompt = (result: AuthenticationResult) => act(async () => resolvePrompt(result));
  return { ...device, ...deviceAuthenticator, closePrompt };
}

export async function isLockEnabled({ services }: TestDevice) {
  return (await services.database.read(readSettings)).device.appLockEnabled;
}
