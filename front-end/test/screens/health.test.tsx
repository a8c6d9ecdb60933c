import { act, screen, waitFor } from '@testing-library/react-native';

import { buildDemoHistory } from '@/dev/demo/build-demo-history';
import { listDates } from '@/lib/day/dates';
import { buildClosedDay } from '@/test/setup/build-day';
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from '@/test/setup/create-test-device';
import { press, relaunchApp, renderApp, setAppState } from '@/test/setup/launch-app';
import { listRoutes, scriptSyncServer } from '@/test/setup/script-sync-server';

const VALUES = { sleepMinutes: 350, steps: 7412, mindfulMinutes: 0, daylightMinutes: null };
const DENIED_VALUES = { ...VALUES, sleepMinutes: null, steps: null, mindfulMinutes: null };
const ENABLED_ELSEWHERE = { profile: { healthEnabled: true } };
const CONNECTED = { ...ENABLED_ELSEWHERE, device: { healthPermissionRequested: true } };

async function createHealthDevice(options: TestDeviceOptions, values = VALUES) {
  const days = [buildClosedDay({ date: '2027-01-18' })];
  const device = await createTestDevice({ days, ...options });
  const healthReader = {
    requestPermission: jest.fn(async () => undefined),
    read: jest.fn(async (date) => ({ date, ...values })),
    readRange: jest.fn(async (range) => listDates(range).map((date) => ({ date, ...values }))),
  };
  device.services.healthReader = healthReader;
  return { ...device, healthReader };
}

async function launchWithHealth(options: TestDeviceOptions = {}, values = VALUES) {
  const device = await createHealthDevice(options, values);
  await renderApp(device);
  return device;
}

async function openYesterday() {
  await press('Calendar');
  await press(/^Monday 18 January,/);
}

async function toggleHealthInSettings() {
  await press('Settings');
  await press('Health data', 'switch');
}

describe('permission', () => {
  it('is requested when the switch is turned on', async () => {
    const { healthReader } = await launchWithHealth();

    await toggleHealthInSettings();

    expect(healthReader.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is not requested when the switch is turned off', async () => {
    const { healthReader } = await launchWithHealth(CONNECTED);

    await toggleHealthInSettings();

    await screen.findByRole('switch', { name: 'Health data', checked: false });
    expect(healthReader.requestPermission).not.toHaveBeenCalled();
  });

  it('is not requested again after a denial and a restart', async () => {
    const device = await launchWithHealth({}, DENIED_VALUES);
    await toggleHealthInSettings();

    await relaunchApp(device);
    await openYesterday();

    expect(await screen.findAllByText('—')).toHaveLength(4);
    expect(device.healthReader.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('waits for Connect on another phone', async () => {
    const { healthReader } = await launchWithHealth(ENABLED_ELSEWHERE);

    await openYesterday();

    expect(await screen.findByRole('button', { name: 'Connect' })).toBeVisible();
    expect(healthReader.requestPermission).not.toHaveBeenCalled();
  });

  it('is requested by Connect, which then shows the values', async () => {
    const { healthReader } = await launchWithHealth(ENABLED_ELSEWHERE);
    await openYesterday();

    await press('Connect');

    expect(await screen.findByText('5h 50m')).toBeVisible();
    expect(healthReader.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('values', () => {
  it('are not read while health is off', async () => {
    const { healthReader } = await launchWithHealth();

    await openYesterday();

    expect(await screen.findByRole('button', { name: /^Health data/ })).toBeVisible();
    expect(healthReader.read).not.toHaveBeenCalled();
  });

  it('distinguish zero from missing', async () => {
    await launchWithHealth(CONNECTED);

    await openYesterday();

    expect(await screen.findByLabelText('Mindful: 0 minutes')).toHaveTextContent(/0m/);
    expect(screen.getByLabelText('Daylight: no data')).toHaveTextContent(/—/);
  });

  it('are read again on return to the foreground', async () => {
    const { healthReader } = await launchWithHealth(CONNECTED);
    await openYesterday();
    await screen.findByText('7,412');
    healthReader.read.mockImplementation(async (date) => ({ date, ...VALUES, steps: 9001 }));

    await setAppState('background');
    await setAppState('active');

    expect(await screen.findByText('9,001')).toBeVisible();
  });

  it('are dropped from memory when health is turned off', async () => {
    const { healthReader } = await launchWithHealth(CONNECTED);
    await openYesterday();
    await screen.findByText('7,412');
    await press('Back');
    await press('Back');
    healthReader.read.mockReturnValue(new Promise(() => undefined));

    await toggleHealthInSettings();
    await screen.findByRole('switch', { name: 'Health data', checked: false });
    await press('Health data', 'switch');
    await press('Back');
    await openYesterday();

    expect(await screen.findByLabelText('Steps: loading')).toBeVisible();
  });
});

describe('privacy', () => {
  // Nine digits each, so that no id or timestamp contains one by chance.
  const MARKED_VALUES = {
    sleepMinutes: 918273641,
    steps: 918273642,
    mindfulMinutes: 918273643,
    daylightMinutes: 918273644,
  };
  const HEALTH_PATTERN = /918,?273,?64|15304560h|sleepMinutes|mindfulMinutes|daylightMinutes/;

  function dumpDatabase({ services }: TestDevice) {
    return services.database.read(async (connection) => {
      const tables = await connection.getAllAsync<{ name: string }>(
        `SELECT name FROM sqlite_schema WHERE type = 'table'`,
        [],
      );
      return Promise.all(
        tables.map(({ name }) => connection.getAllAsync(`SELECT * FROM ${name}`, [])),
      );
    });
  }

  async function viewHealthValues(device: TestDevice) {
    await press('Patterns', 'tab');
    await press('Health data', 'switch');
    await waitFor(() => expect(device.services.healthReader.readRange).toHaveBeenCalled());
    await openYesterday();
    await screen.findByText('918,273,642');
  }

  async function planAndSyncMorning(device: TestDevice) {
    await act(async () => device.services.reminders.simulateTap('morning'));
    await press('Okay, 3 of 5', 'radio');
    await press('Skip');
    await press('Skip');
    await press('Go to Today');
    expect(listRoutes(device)).toContain('POST /plan');
    await waitFor(() =>
      expect(JSON.stringify(device.server.requests)).toContain('"date":"2027-01-19"'),
    );
  }

  it('keeps health values out of the database, requests and the export', async () => {
    const days = buildDemoHistory({ endDate: '2027-01-18', dayCount: 14 });
    const options = { days, isSignedIn: true, profile: { modelConsent: true } };
    const device = await createHealthDevice(options, MARKED_VALUES);
    const { shareJsonFile } = device.services.fileStorage;
    scriptSyncServer(device);
    await renderApp(device);

    await viewHealthValues(device);
    await planAndSyncMorning(device);
    await press('Settings');
    await press(/Export JSON/);
    await press('Save or share');
    await waitFor(() => expect(shareJsonFile).toHaveBeenCalled());

    const outputs = [await dumpDatabase(device), device.server.requests, shareJsonFile.mock.calls];
    expect(JSON.stringify(outputs)).not.toMatch(HEALTH_PATTERN);
  });
});
