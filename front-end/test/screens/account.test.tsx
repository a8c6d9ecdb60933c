import { screen, waitFor } from '@testing-library/react-native';

import { buildClosedDay } from '@/test/setup/build-day';
import { createTestDevice, type TestDeviceOptions } from '@/test/setup/create-test-device';
import { press, renderApp, setAppState, setFakeSettings } from '@/test/setup/launch-app';
import { buildErrorResponse, listRoutes, scriptSyncServer } from '@/test/setup/script-sync-server';

const DATE = '2027-01-18';
const OFFLINE = { fakes: { isOffline: true } };

async function openSettings(options: TestDeviceOptions = {}) {
  const days = [buildClosedDay({ date: DATE })];
  const device = await createTestDevice({ isSignedIn: true, days, ...options });
  scriptSyncServer(device);
  await renderApp(device);
  await press('Settings');
  return device;
}

async function openSyncedSettings() {
  const device = await openSettings();
  await screen.findByText('Backed up just now');
  return device;
}

async function returnToForeground() {
  await setAppState('background');
  await setAppState('active');
}

function findWelcomeScreen() {
  return screen.findByText(/Three small steps/);
}

describe('sync', () => {
  it('makes no request while signed out', async () => {
    const device = await openSettings({ isSignedIn: false });

    await returnToForeground();

    expect(listRoutes(device)).toEqual([]);
    expect(device.services.openWebSocket).not.toHaveBeenCalled();
  });

  it('clears a token that survived a reinstall', async () => {
    const device = await createTestDevice({ isNewInstall: true });
    const { tokenStore } = device.services;
    await tokenStore.setItem('sessionToken', 'orphaned-token');

    await renderApp(device);

    await waitFor(async () => expect(await tokenStore.getItem('sessionToken')).toBeNull());
  });

  it('backs up pending days on reconnect', async () => {
    const device = await openSettings(OFFLINE);
    await screen.findByText('1 day to back up');

    await setFakeSettings(device, { isOffline: false });

    expect(await screen.findByText('Backed up just now')).toBeVisible();
  });

  it('pushes a local write', async () => {
    const device = await openSyncedSettings();
    await press(/^Areas/);
    await press('Rest', 'checkbox');

    await press(/^Save/);

    await waitFor(() =>
      expect(device.server.requests.at(-1)?.body?.profile?.areas).toContain('Rest'),
    );
  });

  it('closes the live socket in the background', async () => {
    const device = await openSyncedSettings();

    await setAppState('background');

    expect(device.services.openWebSocket.mock.results[0].value.close).toHaveBeenCalled();
  });

  it('keeps the days when the session has expired', async () => {
    const device = await openSyncedSettings();
    device.server.setHandler('GET /sync', () => buildErrorResponse(401, 'unauthorized'));

    await returnToForeground();

    expect(await screen.findByText('Sign-in expired')).toBeVisible();
    expect(await device.findDay(DATE)).not.toBeNull();
  });

  it('removes the journal when the account was deleted elsewhere', async () => {
    const device = await openSyncedSettings();
    device.server.setHandler('GET /sync', () => buildErrorResponse(410, 'account_deleted'));

    await returnToForeground();

    await findWelcomeScreen();
    expect(await device.findDay(DATE)).toBeNull();
  });
});

describe('sign-out', () => {
  it('warns about days that are not backed up', async () => {
    await openSettings(OFFLINE);

    await press('Sign out');

    expect(await screen.findByText(/^1 day isn't backed up yet/)).toBeVisible();
  });

  it('keeps the journal on request', async () => {
    const device = await openSyncedSettings();
    await press('Sign out');

    await press('Keep it on this phone');

    expect(await screen.findByText('Only on this phone')).toBeVisible();
    expect(await device.findDay(DATE)).not.toBeNull();
  });

  it('removes the journal on request', async () => {
    const device = await openSyncedSettings();
    await press('Sign out');

    await press('Remove from this phone');

    await findWelcomeScreen();
    expect(await device.findDay(DATE)).toBeNull();
  });
});

describe('deletion', () => {
  it('cancels the reminders', async () => {
    const device = await openSettings({ isSignedIn: false, device: { remindersEnabled: true } });
    await press('Delete all data');

    await press('Delete everything');

    await findWelcomeScreen();
    expect(device.services.reminders.getSchedule().morning).toEqual([]);
  });

  it('offers an export first', async () => {
    const device = await openSettings({ isSignedIn: false });
    await press('Delete all data');

    await press('Export first');

    await waitFor(() => expect(device.services.fileStorage.shareJsonFile).toHaveBeenCalled());
  });

  it.each([
    ['Delete all data', 'Delete everything'],
    ['Delete account', 'Delete my account'],
  ])('%s changes nothing while offline', async (rowLabel, confirmLabel) => {
    const device = await openSettings(OFFLINE);
    await press(rowLabel);

    await press(confirmLabel);

    expect(await screen.findByText(/nothing changed here/)).toBeVisible();
    expect(await device.findDay(DATE)).not.toBeNull();
  });

  it('deletes nothing when the session turns out to have expired', async () => {
    const device = await openSyncedSettings();
    device.server.setHandler('GET /sync', () => buildErrorResponse(401, 'unauthorized'));
    await press('Delete all data');

    await press('Delete everything');

    expect(await screen.findByText('Sign-in expired')).toBeVisible();
    expect(await device.findDay(DATE)).not.toBeNull();
  });
});
