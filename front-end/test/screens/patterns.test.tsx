import { screen } from '@testing-library/react-native';

import { addDays } from '@/lib/day/dates';
import { buildClosedDay } from '@/test/setup/build-day';
import { createTestDevice, type TestDeviceOptions } from '@/test/setup/create-test-device';
import { moveClock, press, renderApp } from '@/test/setup/launch-app';

const HEALTH_CONNECTED = {
  profile: { healthEnabled: true },
  device: { healthPermissionRequested: true },
};

/** Returns consecutive days that end yesterday. */
function buildDays(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildClosedDay({ date: addDays('2027-01-18', -index), mood: 4 }),
  );
}

async function openPatterns(options: TestDeviceOptions = {}) {
  const device = await createTestDevice(options);
  jest.spyOn(device.services.healthReader, 'readRange');
  await renderApp(device);
  await press('Patterns', 'tab');
  return device;
}

it('leads from an empty journal to Today', async () => {
  await openPatterns();

  await press('Go to Today');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});

it('invites more mornings when there are few', async () => {
  await openPatterns({ days: buildDays(2) });

  expect(await screen.findByText(/^2 mornings here so far/)).toBeVisible();
});

it('describes the moods of the last four weeks as text', async () => {
  await openPatterns({ days: buildDays(40) });

  expect(await screen.findByRole('img', { name: 'Mood chart. Good on 27 days' })).toBeVisible();
});

it('describes the things done by area as text', async () => {
  await openPatterns({ days: buildDays(3) });

  const name = 'Body: 3 things done, Work: 3 things done';
  expect(await screen.findByRole('img', { name })).toBeVisible();
});

it('includes older days in three months', async () => {
  await openPatterns({ days: buildDays(40) });

  await press('3 months', 'radio');

  expect(await screen.findByRole('img', { name: 'Mood chart. Good on 40 days' })).toBeVisible();
});

it('describes each month of the year as text', async () => {
  await openPatterns({ days: buildDays(40) });

  await press('Year', 'radio');

  expect(await screen.findByRole('img', { name: 'December 2026. Good on 22 days' })).toBeVisible();
});

it('pages back as far as the first check-in', async () => {
  await openPatterns({ days: buildDays(40) });

  await press('Earlier');

  expect(await screen.findByText('10 Dec – 22 Dec 2026')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Earlier' })).toBeDisabled();
});

it('shows a quiet stretch once the last check-in leaves the range', async () => {
  const device = await openPatterns({ days: buildDays(3) });

  await moveClock(device, '2027-03-01T08:00:00Z');

  expect(await screen.findByText('A quiet stretch')).toBeVisible();
});

it('reads no health data while health is off', async () => {
  const device = await openPatterns({ days: buildDays(27) });

  expect(await screen.findByRole('switch', { name: 'Health data' })).not.toBeChecked();
  expect(device.services.healthReader.readRange).not.toHaveBeenCalled();
});

it('compares mood with sleep once health is turned on', async () => {
  await openPatterns({ days: buildDays(27) });

  await press('Health data', 'switch');

  expect(await screen.findByText(/much the same after longer and shorter sleep/)).toBeVisible();
});

it('reads health only for the range and the date before it', async () => {
  const device = await openPatterns({ ...HEALTH_CONNECTED, days: buildDays(40) });

  await screen.findByText('Sleep and mood');

  expect(device.services.healthReader.readRange.mock.calls).toEqual([
    [{ startDate: '2026-12-22', endDate: '2027-01-19' }],
  ]);
});

it('explains that a comparison needs more mornings', async () => {
  await openPatterns({ ...HEALTH_CONNECTED, days: buildDays(9) });

  expect(await screen.findByText(/5 mornings on each side/)).toBeVisible();
});

it('says that nothing is shared when health access is denied', async () => {
  await openPatterns({ ...HEALTH_CONNECTED, days: buildDays(27), fakes: { healthMode: 'denied' } });

  expect(await screen.findByText(/^Nothing shared for these days/)).toBeVisible();
});
