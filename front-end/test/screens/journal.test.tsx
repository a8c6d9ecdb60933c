import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildClosedDay } from '@/test/setup/build-day';
import { launchApp, press, typeText } from '@/test/setup/launch-app';

const DAYS = [
  buildClosedDay({ date: '2027-01-17', eveningHappened: 'Lunch at the Café.' }),
  buildClosedDay({ date: '2026-12-19', eveningHappened: 'Saw a heron.' }),
];

async function openJournal(days = DAYS) {
  await launchApp({ days });
  await press('Journal', 'tab');
}

it('explains an empty journal', async () => {
  await openJournal([]);

  expect(await screen.findByText('Your days gather here')).toBeVisible();
});

it('groups the days under month headings, newest first', async () => {
  await openJournal();

  const headings = await screen.findAllByRole('heading', { name: /^\w+ \d{4}$/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['January 2027', 'December 2026']);
});

it('opens the day of a month ago from its card', async () => {
  await openJournal();

  await press(/One month ago today/);

  expect(await screen.findByRole('heading', { name: 'Sat 19 December 2026' })).toBeVisible();
});

it('lists only the days that match a search', async () => {
  await openJournal();

  await typeText('Search your days', 'cafe');

  await screen.findByText('Found in 1 day');
  expect(screen.queryByText('Saw a heron.')).toBeNull();
});

it('announces the number of matching days to a screen reader', async () => {
  await openJournal();

  await typeText('Search your days', 'cafe');

  await screen.findByText('Found in 1 day');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Found in 1 day');
});

it('marks the match as it was written', async () => {
  await openJournal();

  await typeText('Search your days', 'cafe');

  expect(await screen.findByText('Café')).toBeVisible();
});

it('lists all days again when a search without results is cleared', async () => {
  await openJournal();
  await typeText('Search your days', 'zeppelin');
  await screen.findByText('No days with those words');

  await press('Clear search');

  expect(await screen.findByText('Lunch at the Café.')).toBeVisible();
});

it('shows an edited answer on return from the day', async () => {
  await openJournal();
  await press(/^Sunday 17 January/);
  await press(/^What actually happened/);
  await typeText('What actually happened today?', 'Lunch in the park.');
  await press('Save');

  await press('Back');

  expect(await screen.findByRole('button', { name: /^Sunday 17.*in the park/ })).toBeVisible();
});
