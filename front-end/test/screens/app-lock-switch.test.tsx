import { screen, waitFor } from '@testing-library/react-native';

import { press } from '@/test/setup/launch-app';
import { isLockEnabled, launchWithPrompt } from '@/test/setup/launch-with-prompt';
import type { AuthenticationResult } from '@/types/services';

async function toggleLock(appLockEnabled: boolean, result: AuthenticationResult) {
  const device = await launchWithPrompt({ appLockEnabled });
  if (appLockEnabled) await device.closePrompt('success');
  await press('Settings');
  await press('App lock', 'switch');
  await device.closePrompt(result);
  return device;
}

it.each([false, true])('changes from %s after authentication', async (isEnabled) => {
  await toggleLock(isEnabled, 'success');

  expect(
    await screen.findByRole('switch', { name: 'App lock', checked: !isEnabled }),
  ).toBeVisible();
});

it.each([false, true])('stays %s when the prompt is cancelled', async (isEnabled) => {
  const device = await toggleLock(isEnabled, 'cancelled');

  expect(await isLockEnabled(device)).toBe(isEnabled);
});

it.each([false, true])('inverts app switcher protection from %s', async (isEnabled) => {
  const { setAppSwitcherProtection } = await toggleLock(isEnabled, 'success');

  await waitFor(() => expect(setAppSwitcherProtection).toHaveBeenLastCalledWith(!isEnabled));
});

it('says why it stays off on a phone with no passcode', async () => {
  const device = await toggleLock(false, 'unavailable');

  expect(await screen.findByText(/App lock uses this phone's passcode/)).toBeOnTheScreen();
  expect(await isLockEnabled(device)).toBe(false);
});
