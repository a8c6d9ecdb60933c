import { act, screen, waitFor } from '@testing-library/react-native';

import { QUESTIONS } from '@/content/labels';
import { buildClosedDay, buildDay } from '@/test/setup/build-day';
import { createTestDevice } from '@/test/setup/create-test-device';
import { openEveningReview } from '@/test/setup/daily-loop';
import { launchApp, press, renderApp, setFakeSettings } from '@/test/setup/launch-app';

const REMINDERS_ON = { device: { remindersEnabled: true } };

async function tapReminder(device, kind) {
  await act(async () => device.services.reminders.simulateTap(kind));
}

it('opens the morning from a reminder on a cold start', async () => {
  const device = await createTestDevice();
  device.services.reminders.simulateTap('morning');

  await renderApp(device);

  expect(await screen.findByLabelText(QUESTIONS.moodNote)).toBeOnTheScreen();
});

it('opens the evening of the previous date from a reminder tapped at 00:30', async () => {
  const device = await launchApp({ now: '2027-01-20T00:30:00Z', days: [buildDay()] });

  await tapReminder(device, 'evening');

  expect(await screen.findByLabelText(QUESTIONS.eveningHappened)).toBeOnTheScreen();
});

it.each([
  ['a morning reminder tapped at 00:30', 'morning', { now: '2027-01-20T00:30:00Z' }],
  ['a morning reminder after the morning', 'morning', { days: [buildDay()] }],
  ['an evening reminder after Close day', 'evening', { days: [buildClosedDay()] }],
])('opens Today from %s', async (_case, kind, options) => {
  const device = await launchApp(options);
  await press('Settings');

  await tapReminder(device, kind);

  expect(await screen.findByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

it('cancels the evening reminder when the day is closed', async () => {
  const device = await openEveningReview({ ...REMINDERS_ON, now: '2027-01-19T18:00:00Z' });
  expect(device.services.reminders.getSchedule().evening).toHaveLength(1);

  await press('Close day');

  await waitFor(() => expect(device.services.reminders.getSchedule().evening).toEqual([]));
});

it('reschedules when the time zone changes', async () => {
  const device = await launchApp(REMINDERS_ON);

  await setFakeSettings(device, { timeZone: 'Asia/Tokyo' });

  const expectedInstant = new Date('2027-01-19T22:30:00Z');
  await waitFor(() =>
    expect(device.services.reminders.getSchedule().morning[0]).toEqual(expectedInstant),
  );
});
