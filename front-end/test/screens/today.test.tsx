import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildClosedDay, buildDay } from '@/test/setup/build-day';
import {
  launchApp,
  moveClock,
  press,
  pressAndroidBack,
  relaunchApp,
  setAppState,
  setFakeSettings,
} from '@/test/setup/launch-app';

it('activates the evening wrap-up at 15:00 by itself', async () => {
  const device = await launchApp({ now: '2027-01-19T14:50:00Z', days: [buildDay()] });
  expect(await screen.findByRole('button', { name: /^Evening wrap-up/ })).toBeDisabled();

  await moveClock(device, '2027-01-19T15:00:00Z');

  expect(screen.getByRole('button', { name: 'Evening wrap-up' })).toBeEnabled();
});

it('offers no morning between 00:00 and 03:59', async () => {
  await launchApp({ now: '2027-01-20T00:30:00Z' });

  expect(await screen.findByText('A new day opens at 04:00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start morning' })).toBeNull();
});

it('shows the new day when the app is resumed next morning', async () => {
  const device = await launchApp({ days: [buildClosedDay()] });
  await setAppState('background');

  await moveClock(device, '2027-01-20T07:00:00Z');
  await setAppState('active');

  expect(await screen.findByText('Wed 20 January · Not started')).toBeOnTheScreen();
});

it('shows the closed day after a flight from Auckland to Los Angeles', async () => {
  const device = await launchApp({
    now: '2027-01-19T20:00:00Z',
    fakes: { timeZone: 'Pacific/Auckland' },
    days: [buildClosedDay()],
  });
  await screen.findByText('Wed 20 January · Not started');

  await setFakeSettings(device, { timeZone: 'America/Los_Angeles' });

  expect(await screen.findByText('Tue 19 January · Closed')).toBeOnTheScreen();
});

it('restores the open tasks when a wrong clock is corrected', async () => {
  const device = await launchApp({ now: '2028-01-19T08:00:00Z', days: [buildDay()] });

  await moveClock(device, '2027-01-19T08:00:00Z');

  expect(await screen.findAllByRole('checkbox', { checked: false })).toHaveLength(3);
});

it('links to a lapsed yesterday once', async () => {
  const device = await launchApp({ days: [buildDay({ date: '2027-01-18' })] });
  await press(/^Yesterday ended by itself/);

  await relaunchApp(device);

  await screen.findByRole('button', { name: 'Start morning' });
  expect(screen.queryByText('Yesterday ended by itself')).toBeNull();
});

it('disables the swap control of a done task', async () => {
  await launchApp({ days: [buildDay({ outcomes: ['open', 'done', 'open'] })] });

  expect(await screen.findByRole('button', { name: /^Swap: Step outside/ })).toBeDisabled();
});

if (Platform.OS === 'android') {
  it('closes the swap sheet on Android Back', async () => {
    await launchApp({ days: [buildDay()] });
    await press(/^Swap: Step outside/);
    await screen.findByText('Try another instead');

    await pressAndroidBack();

    expect(screen.queryByText('Try another instead')).toBeNull();
  });
}

it('opens the journal on a retry after a database error', async () => {
  const device = await launchApp({ days: [buildDay()], fakes: { databaseMode: 'reads_fail' } });
  await screen.findByText("Your journal didn't open");
  await setFakeSettings(device, { databaseMode: 'normal' });

  await press('Try again');

  expect(await screen.findByText('One thing at a time is still moving.')).toBeOnTheScreen();
});
