import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, BackHandler, Linking, Modal, Platform } from 'react-native';

import { press, pressAndroidBack, setAppState, typeText } from '@/test/setup/launch-app';
import { isLockEnabled, launchWithPrompt } from '@/test/setup/launch-with-prompt';
import type { AuthenticationResult } from '@/types/services';

const LOCK_TITLE = 'Morrow is locked';
const QUESTION = 'How are you, honestly?';
const HIDDEN = { includeHiddenElements: true };

async function launchAndClosePrompt(result: AuthenticationResult) {
  const device = await launchWithPrompt();
  await device.closePrompt(result);
  return device;
}

async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

function expectLocked() {
  expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  expect(screen.getByText('Patterns', HIDDEN)).not.toBeVisible();
  expect(screen.queryAllByRole('button', { name: /^(?!.*Unlock)/ })).toEqual([]);
}

it('hides the journal and prompts on a cold start', async () => {
  const device = await launchWithPrompt();

  expectLocked();
  expect(device.authenticate).toHaveBeenCalledTimes(1);
});

it('does not prompt while the app is not active', async () => {
  AppState.currentState = 'background';

  const device = await launchWithPrompt();

  expect(device.authenticate).not.toHaveBeenCalled();
});

it('opens from the Unlock button after a cancelled prompt', async () => {
  const device = await launchAndClosePrompt('cancelled');

  await press('Unlock');
  await device.closePrompt('success');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeVisible();
});

it('stays closed when the prompt throws', async () => {
  const device = await launchAndClosePrompt('cancelled');
  device.authenticate.mockRejectedValue(new Error('sensor error'));

  await press('Unlock');

  expectLocked();
});

it('closes again in the background', async () => {
  await launchAndClosePrompt('success');

  await leaveAndReturn();

  expectLocked();
});

it('covers the journal while the app is inactive', async () => {
  await launchAndClosePrompt('success');

  await setAppState('inactive');

  expectLocked();
});

it('needs no prompt after the app was only inactive', async () => {
  await launchAndClosePrompt('success');

  await setAppState('inactive');
  await setAppState('active');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeVisible();
});

it.each([
  ['inactive', 'success'],
  ['inactive', 'cancelled'],
  ['background', 'success'],
  ['background', 'cancelled'],
] as const)('prompts once when its own prompt causes %s and ends in %s', async (state, result) => {
  const device = await launchWithPrompt();

  await setAppState(state);
  await device.closePrompt(result);
  await setAppState('active');

  expect(device.authenticate).toHaveBeenCalledTimes(1);
});

it('keeps the open screen and its text', async () => {
  const device = await launchAndClosePrompt('success');
  await press('Start morning');
  await typeText(QUESTION, 'Half a thought');

  await leaveAndReturn();
  await device.closePrompt('success');

  expect(screen.getByDisplayValue('Half a thought')).toBeVisible();
});

it('stays closed on a reminder tap', async () => {
  const device = await launchAndClosePrompt('cancelled');

  await act(async () => device.services.reminders.simulateTap('morning'));

  await screen.findByLabelText(QUESTION, HIDDEN);
  expectLocked();
});

it('stays closed when a deep link launches the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('morrow://morning');

  await launchAndClosePrompt('cancelled');

  await screen.findByLabelText(QUESTION, HIDDEN);
  expectLocked();
});

it('stays closed on Back', async () => {
  await launchAndClosePrompt('cancelled');

  await pressAndroidBack();

  expectLocked();
});

if (Platform.OS === 'android') {
  it('leaves the app when its window receives Back', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await launchAndClosePrompt('cancelled');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(exitApp).toHaveBeenCalled();
  });
}

it('opens and turns off when the passcode was removed', async () => {
  const device = await launchAndClosePrompt('unavailable');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeVisible();
  await waitFor(async () => expect(await isLockEnabled(device)).toBe(false));
});

it('never appears while it is off', async () => {
  await launchWithPrompt({ appLockEnabled: false });

  await leaveAndReturn();

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});
