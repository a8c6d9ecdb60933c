import { screen } from '@testing-library/react-native';

import { readSettings } from '@/lib/profile/read-settings';
import { launchApp, press, relaunchApp, typeText } from '@/test/setup/launch-app';

async function openAreaPicker(options = {}) {
  const device = await launchApp({ isNewInstall: true, ...options });
  await press('Keep it on this phone');
  return device;
}

async function openReminderSetup(options = {}) {
  const device = await openAreaPicker(options);
  await press('Body', 'checkbox');
  await press('Continue');
  await screen.findByText('Two quiet nudges');
  return device;
}

it('shows the not-medical notice on Welcome', async () => {
  await launchApp({ isNewInstall: true });

  expect(screen.getByText(/Morrow is not medical/)).toBeVisible();
});

it('disables Continue while no area is picked', async () => {
  await openAreaPicker();

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('blocks a fifth area', async () => {
  await openAreaPicker();

  for (const area of ['Body', 'Mind', 'Work', 'Home', 'Rest']) await press(area, 'checkbox');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
  expect(screen.getByText('Four is the most. Drop one first.')).toBeVisible();
});

it('schedules 30 mornings when permission is granted', async () => {
  const device = await openReminderSetup();

  await press('Turn on reminders');

  await screen.findByRole('tab', { name: 'Today' });
  expect(device.services.reminders.getSchedule().morning).toHaveLength(30);
});

it('shows a toast and continues when permission is denied', async () => {
  await openReminderSetup({ fakes: { reminderPermission: 'denied' } });

  await press('Turn on reminders');

  expect(await screen.findByText(/Your times are saved/)).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Today' })).toBeVisible();
});

it('keeps a picked time when permission is denied', async () => {
  const device = await openReminderSetup({ fakes: { reminderPermission: 'denied' } });
  await press('Morning check-in, 07:30');
  await typeText('Time', '06:45');
  await press('Set time');

  await press('Turn on reminders');

  const { profile } = await device.services.database.read(readSettings);
  expect(profile).toMatchObject({ morningTime: '06:45', eveningTime: '21:00' });
});

it('opens Today after a restart once onboarding is complete', async () => {
  const device = await openReminderSetup();
  await press('Not now');

  await relaunchApp(device);

  expect(screen.getByRole('tab', { name: 'Today' })).toBeVisible();
});

it('does not offer a local-only journal while the phone is signed in', async () => {
  await launchApp({ isNewInstall: true, isSignedIn: true });

  expect(screen.queryByRole('button', { name: 'Keep it on this phone' })).toBeNull();
});
