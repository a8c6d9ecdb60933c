import { screen } from '@testing-library/react-native';

import { findProfile } from '@/db/profile-repository';
import { launchApp, press } from '@/test/setup/launch-app';

async function openSettings(options = {}) {
  const device = await launchApp(options);
  await press('Settings');
  await screen.findByText('Your day');
  return device;
}

it('shows the not-medical notice', async () => {
  await openSettings();

  expect(screen.getByText(/Morrow is not medical/)).toBeVisible();
});

it('shows the changed areas after they are saved', async () => {
  await openSettings();
  await press(/^Areas/);
  await press('Body', 'checkbox');

  await press('Save');

  expect(await screen.findByText('Work, People')).toBeVisible();
});

it('shows the reminder times while reminders are on', async () => {
  await openSettings({ device: { remindersEnabled: true } });

  expect(screen.getByText('07:30 · 21:00')).toBeVisible();
});

it('shows reminders as off while the phone blocks them', async () => {
  await openSettings({
    device: { remindersEnabled: true },
    fakes: { reminderPermission: 'blocked' },
  });

  expect(await screen.findByText('Off')).toBeVisible();
});

it('cancels the reminders when they are turned off', async () => {
  const device = await openSettings({ device: { remindersEnabled: true } });
  await press(/^Reminders/);

  await press('Remind me', 'switch');

  await screen.findByText('Reminders are off. Your times are kept.');
  expect(device.services.reminders.getSchedule().morning).toEqual([]);
});

it('shows AI plans as off when signed out, even with earlier consent', async () => {
  await openSettings({ profile: { modelConsent: true } });

  expect(screen.getByRole('switch', { name: 'AI plans' })).not.toBeChecked();
});

it('opens sign-in when AI plans is turned on while signed out', async () => {
  await openSettings();

  await press('AI plans', 'switch');

  expect(await screen.findByLabelText(/^Email/)).toBeVisible();
});

it('asks for consent when AI plans is turned on', async () => {
  const device = await openSettings({ isSignedIn: true });

  await press('AI plans', 'switch');

  expect(await screen.findByRole('button', { name: 'Use AI plans' })).toBeVisible();
  expect(await device.services.database.read(findProfile)).toMatchObject({ modelConsent: null });
});

it('withdraws consent when AI plans is turned off', async () => {
  const device = await openSettings({ isSignedIn: true, profile: { modelConsent: true } });

  await press('AI plans', 'switch');

  await screen.findByRole('switch', { name: 'AI plans', checked: false });
  expect(await device.services.database.read(findProfile)).toMatchObject({ modelConsent: false });
});

it('offers Delete account when signed in', async () => {
  await openSettings({ isSignedIn: true });

  expect(screen.getByRole('button', { name: 'Delete account' })).toBeVisible();
});

it('omits Delete account when signed out', async () => {
  await openSettings();

  expect(screen.queryByRole('button', { name: 'Delete account' })).toBeNull();
});

it.each([
  ['Get support', 'Someone is there to listen.'],
  ['Terms', 'The plain terms'],
  ['Privacy', 'Where your words go'],
])('opens %s', async (rowName, expectedHeading) => {
  await openSettings();

  await press(rowName);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeVisible();
});
