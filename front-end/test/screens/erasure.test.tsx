import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveDayRecords } from '@/db/day-writes';
import { updateSettings } from '@/lib/profile/update-settings';
import { buildClosedDay } from '@/test/setup/build-day';
import { createTestDevice, type TestDevice } from '@/test/setup/create-test-device';
import { press, renderApp, setAppState } from '@/test/setup/launch-app';
import { scriptSyncServer } from '@/test/setup/script-sync-server';

const DATE = '2027-01-10';
const PRIVATE_TEXT = 'A private sentence.';

/** Leaves the Journal tab mounted and covered, with a day in its cached query. */
async function launchWithCoveredJournal() {
  const days = [buildClosedDay({ date: DATE, dayLine: PRIVATE_TEXT })];
  const device = await createTestDevice({ isSignedIn: true, days });
  scriptSyncServer(device);
  await renderApp(device);
  await press('Journal', 'tab');
  await screen.findByText(PRIVATE_TEXT);
  await press('Today', 'tab');
  return device;
}

/** A later profile change and a later day are kept, so the list stays mounted. */
async function receiveRemoteDeletion(device: TestDevice) {
  await updateSettings(device.services, { profile: { areas: ['Rest'] } });
  const laterDay = buildClosedDay({ date: '2027-01-18', dayLine: 'Written afterwards.' });
  await device.services.database.transact((connection) => saveDayRecords(connection, [laterDay]));
  device.server.setHandler('GET /sync', () => {
    scriptSyncServer(device);
    return { status: 409, data: { code: 'data_deleted', dataDeletedRevision: 1 } };
  });
  await setAppState('background');
  await setAppState('active');
  await waitFor(async () => expect(await device.findDay(DATE)).toBeNull());
}

it('shows no cached text on a covered tab after Delete all data on another phone', async () => {
  await receiveRemoteDeletion(await launchWithCoveredJournal());

  fireEvent.press(screen.getByRole('tab', { name: 'Journal' }));

  // The first render precedes the refetch.
  expect(screen.queryByText(PRIVATE_TEXT)).toBeNull();
  expect(await screen.findByText('Written afterwards.')).toBeVisible();
});
