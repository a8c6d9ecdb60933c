import { screen } from '@testing-library/react-native';

import { buildClosedDay } from '@/test/setup/build-day';
import { launchApp, press } from '@/test/setup/launch-app';

async function openCalendar(dates: string[], options = {}) {
  await launchApp({ days: dates.map((date) => buildClosedDay({ date })), ...options });
  await press('Calendar');
}

it('labels a day with its date, mood and areas', async () => {
  await openCalendar(['2027-01-18']);

  const name = 'Monday 18 January, Okay, Body, Work, People';
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

it('labels a skipped day like a future day, with only its date', async () => {
  await openCalendar(['2027-01-16', '2027-01-18']);
  await screen.findByRole('button', { name: /^Monday 18 January,/ });

  expect(screen.getByRole('button', { name: 'Sunday 17 January' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Sunday 24 January' })).toBeEnabled();
});

it('explains a month without check-ins', async () => {
  await openCalendar([]);

  expect(await screen.findByText('An open month')).toBeVisible();
});

it('shows the days of the previous month', async () => {
  await openCalendar(['2026-12-25']);

  await press('Previous month');

  expect(await screen.findByRole('button', { name: /^Friday 25 December, Okay/ })).toBeVisible();
});

it('does not go past the current month', async () => {
  await openCalendar(['2026-12-25']);

  expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();
});

it('opens a day of another year through the picker and titles it with the year', async () => {
  await openCalendar(['2025-03-04']);

  await press(/choose a month$/);
  await press('March 2025');
  await press(/^Tuesday 4 March,/);

  expect(await screen.findByRole('heading', { name: 'Tue 4 March 2025' })).toBeVisible();
});

it('offers the morning on an empty today', async () => {
  await openCalendar([]);

  await press('Tuesday 19 January');

  await screen.findByText('No check-in yet');
  expect(screen.getByRole('button', { name: 'Start morning' })).toBeVisible();
});

it('does not offer the morning after midnight', async () => {
  await openCalendar([], { now: '2027-01-20T01:00:00Z' });

  await press('Tuesday 19 January');

  await screen.findByText('No check-in');
  expect(screen.queryByRole('button', { name: 'Start morning' })).toBeNull();
});
