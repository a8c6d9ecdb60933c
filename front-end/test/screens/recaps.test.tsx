import { screen, waitFor } from '@testing-library/react-native';

import { deleteDay } from '@/lib/day/delete-day';
import { buildClosedDay } from '@/test/setup/build-day';
import { launchApp, moveClock, press, renderApp, setAppState } from '@/test/setup/launch-app';
import {
  buildClosedDays,
  buildPremiumOptions,
  createModelDevice,
  findStoredRecap,
  listRecapRequests,
  MODEL_TEXT,
  setLastSyncedAt,
} from '@/test/setup/recap-fixtures';

const LAST_WEEK = buildClosedDays('2027-01-11', '2027-01-13', '2027-01-15');
const LAST_MONTH = buildClosedDays('2026-12-01', '2026-12-09', '2026-12-17', '2026-12-25');

async function openFailedRecap() {
  const device = await createModelDevice({ days: LAST_WEEK });
  device.server.setHandler('POST /recap', () => ({ status: 500 }));
  await renderApp(device);
  await press('Recaps');
  await screen.findByText('Waiting to retry');
  return device;
}

describe('on open', () => {
  it('generates the latest week and month', async () => {
    const device = await createModelDevice({ days: [...LAST_MONTH, ...LAST_WEEK] });

    await renderApp(device);

    await waitFor(async () =>
      expect(await findStoredRecap(device, 'month', '2026-12-01')).not.toBeNull(),
    );
    expect(listRecapRequests(device).map(({ body }) => body.kind)).toEqual(['week', 'month']);
  });

  it('generates the week when Sunday ends while the app is open', async () => {
    const now = '2027-01-17T23:50:00Z';
    const device = await launchApp(buildPremiumOptions({ days: LAST_WEEK, now }));

    await moveClock(device, '2027-01-18T00:30:00Z');

    await waitFor(async () =>
      expect(await findStoredRecap(device, 'week', '2027-01-11')).not.toBeNull(),
    );
  });

  it('generates nothing for a free user', async () => {
    const device = await launchApp({ days: LAST_WEEK });

    await press('Recaps');
    await press('Restore');
    await screen.findByText('Nothing to restore');

    expect(await findStoredRecap(device, 'week', '2027-01-11')).toBeNull();
  });

  it('generates the latest week on becoming premium', async () => {
    await launchApp({ days: LAST_WEEK });
    await press('Recaps');

    await press('Start free trial');

    expect(await screen.findByText('Next:')).toBeVisible();
  });

  it('waits for a restore that is in progress', async () => {
    const device = await createModelDevice({ days: LAST_WEEK });
    await setLastSyncedAt(device, null);
    await renderApp(device);

    await press('Recaps');

    expect(await screen.findByText(/Waiting for all your days/)).toBeVisible();
    expect(listRecapRequests(device)).toEqual([]);
  });

  it('generates again when a day is deleted during the request', async () => {
    const device = await createModelDevice({ days: LAST_WEEK });
    device.server.setHandler('POST /recap', async ({ body }) => {
      if (body.days.length === 3) await deleteDay(device.services, '2027-01-13');
      return { data: { ...MODEL_TEXT, worked: `Written from ${body.days.length} days.` } };
    });
    await renderApp(device);

    await press(/^Your week is ready/);

    expect(await screen.findByText('Written from 2 days.')).toBeVisible();
  });
});

describe('after a failure', () => {
  it('makes no further request while the app stays open', async () => {
    const device = await openFailedRecap();

    await press(/^11 – 17 January/);
    await screen.findByText('Your week');

    expect(listRecapRequests(device)).toHaveLength(1);
  });

  it('retries on the next open', async () => {
    const device = await openFailedRecap();
    device.server.setHandler('POST /recap', () => ({ data: MODEL_TEXT }));

    await setAppState('active');

    expect(await screen.findByText(MODEL_TEXT.worked)).toBeVisible();
  });

  it('writes the recap on the phone on request', async () => {
    await openFailedRecap();

    await press('Write it on this phone');

    expect(await screen.findByText('Next:')).toBeVisible();
  });
});

describe('list', () => {
  it('names the date of the first recap when no week has ended', async () => {
    await launchApp(buildPremiumOptions());

    await press('Recaps');

    expect(await screen.findByText(/Come back on Monday 25 January/)).toBeVisible();
  });

  it('shows "Not enough days yet" for a week with one check-in', async () => {
    await launchApp(buildPremiumOptions({ days: buildClosedDays('2027-01-12') }));

    await press('Recaps');

    expect(await screen.findByText('Not enough days yet')).toBeVisible();
  });
});

describe('detail', () => {
  it('generates an older week when it is opened', async () => {
    await renderApp(await createModelDevice({ days: buildClosedDays('2027-01-04', '2027-01-05') }));
    await press('Recaps');

    await press(/^4 – 10 January/);

    expect(await screen.findByText(MODEL_TEXT.suggestion)).toBeVisible();
  });

  it('quotes the carry lines of a month, except that of a flagged day', async () => {
    const flaggedDay = buildClosedDay({
      date: '2026-12-28',
      safetyFlag: true,
      eveningCarry: 'Words from a hard day.',
    });
    await launchApp(buildPremiumOptions({ days: [...LAST_MONTH, flaggedDay] }));
    await press('Recaps');
    await press('Months', 'radio');

    await press(/^December 2026/);

    expect(await screen.findByText('“Go outside first.”')).toBeVisible();
    expect(screen.queryByText(/Words from a hard day/)).toBeNull();
  });

  it('removes the card from Today once the week has been opened', async () => {
    await launchApp(buildPremiumOptions({ days: LAST_WEEK }));
    await press(/^Your week is ready/);
    await screen.findByText('For next week');

    await press('Back');

    await screen.findByRole('tab', { name: 'Today' });
    await waitFor(() => expect(screen.queryByText('Your week is ready')).toBeNull());
  });
});
