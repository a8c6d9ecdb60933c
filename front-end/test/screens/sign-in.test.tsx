import { screen } from '@testing-library/react-native';

import { saveSyncMetadata } from '@/db/sync-metadata-repository';
import { buildClosedDay } from '@/test/setup/build-day';
import { createTestDevice, TEST_NOW, type TestDevice } from '@/test/setup/create-test-device';
import { launchApp, moveClock, press, renderApp, typeText } from '@/test/setup/launch-app';
import { buildErrorResponse, listRoutes, scriptSyncServer } from '@/test/setup/script-sync-server';

const EMAIL = 'name@example.com';
const DATE = '2027-01-18';

const ACCOUNT_PROFILE = {
  id: 'account-profile',
  areas: ['Money', 'Rest'],
  morningTime: '06:15',
  eveningTime: '22:00',
  healthEnabled: false,
  modelConsent: null,
  timezone: 'UTC',
  createdAt: TEST_NOW,
  updatedAt: TEST_NOW,
};

function scriptSignIn(device: TestDevice) {
  device.server.setHandler('POST /auth/request', () => ({ status: 204 }));
  device.server.setHandler('POST /auth/verify', () => ({
    data: { token: 'new-token', accountId: 'new-account' },
  }));
  scriptSyncServer(device);
}

async function submitEmail(email = EMAIL) {
  await typeText('Email', email);
  await press('Send code');
}

async function openEmailStep() {
  const device = await launchApp({ isNewInstall: true });
  scriptSignIn(device);
  await press('Continue with email');
  return device;
}

async function openCodeStep() {
  const device = await openEmailStep();
  await submitEmail();
  await screen.findByText('Check your email');
  return device;
}

async function signInFromSettings(previousAccountId: string | null) {
  const device = await createTestDevice({ days: [buildClosedDay({ date: DATE })] });
  await device.services.database.transact((connection) =>
    saveSyncMetadata(connection, { accountId: previousAccountId }),
  );
  scriptSignIn(device);
  await renderApp(device);
  await press('Settings');
  await press('Sign in');
  await submitEmail();
  await typeText('Six-digit code', '481726');
  return device;
}

describe('email step', () => {
  it('refuses an invalid address without a request', async () => {
    const device = await openEmailStep();

    await submitEmail('name@example');

    expect(await screen.findByText("That doesn't look like an email address.")).toBeVisible();
    expect(listRoutes(device)).toEqual([]);
  });

  it.each([
    [{ status: 502 }, /couldn't reach Morrow/],
    [buildErrorResponse(503, 'mail_unavailable'), /couldn't send the email/],
    [buildErrorResponse(429, 'rate_limited', { 'retry-after': '610' }), /again in 11 minutes/],
  ])('explains the response %j and keeps the address', async (response, expectedMessage) => {
    const device = await openEmailStep();
    device.server.setHandler('POST /auth/request', () => response);

    await submitEmail();

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(screen.getByDisplayValue(EMAIL)).toBeVisible();
  });
});

describe('code step', () => {
  it('verifies a pasted code at once', async () => {
    const device = await openCodeStep();

    await typeText('Six-digit code', '481 726');

    await screen.findByText('Pick at least one');
    expect(device.server.requests[1].body).toEqual({ email: EMAIL, code: '481726' });
  });

  it('explains an incorrect code', async () => {
    const device = await openCodeStep();
    device.server.setHandler('POST /auth/verify', () => buildErrorResponse(400, 'invalid_code'));

    await typeText('Six-digit code', '000000');

    expect(await screen.findByText(/doesn't match, or it has expired/)).toBeVisible();
  });

  it('disables resending during the cooldown', async () => {
    await openCodeStep();

    expect(screen.getByRole('button', { name: /^Send a new code in 0:/ })).toBeDisabled();
  });

  it('sends a new code after the cooldown', async () => {
    const device = await openCodeStep();
    await moveClock(device, '2027-01-19T08:02:00Z');

    await press('Send a new code');

    expect(listRoutes(device)).toEqual(['POST /auth/request', 'POST /auth/request']);
  });

  it('goes back to the typed address', async () => {
    await openCodeStep();

    await press('Back');

    expect(screen.getByDisplayValue(EMAIL)).toBeVisible();
  });
});

describe('after the code', () => {
  it("prefills onboarding from the account's profile", async () => {
    const device = await openCodeStep();
    scriptSyncServer(device, { profile: ACCOUNT_PROFILE });

    await typeText('Six-digit code', '481726');

    expect(await screen.findByRole('checkbox', { name: 'Money' })).toBeChecked();
  });

  it('continues to onboarding after an interrupted restore', async () => {
    const device = await openCodeStep();
    device.server.setHandler('GET /sync', () => buildErrorResponse(503, 'database_unavailable'));
    await typeText('Six-digit code', '481726');

    await press('Continue for now');

    expect(await screen.findByText('Pick at least one')).toBeVisible();
  });

  it('returns to Settings with the journal backed up', async () => {
    await signInFromSettings(null);

    expect(await screen.findByText('Backed up just now')).toBeVisible();
  });

  it('uploads nothing to a different account before the user has chosen', async () => {
    const device = await signInFromSettings('previous-account');

    await screen.findByText('A different account');

    expect(listRoutes(device)).toEqual(['POST /auth/request', 'POST /auth/verify']);
  });

  it.each([
    ['Add to this account', [DATE]],
    ['Remove from this phone', []],
  ])('after %j uploads the dates %j', async (choiceLabel, expectedDates) => {
    const device = await signInFromSettings('previous-account');

    await press(choiceLabel);

    await screen.findByText('Backed up just now');
    const pushedDays = device.server.requests.flatMap(({ body }) => body?.days ?? []);
    expect(pushedDays.map((day) => day.date)).toEqual(expectedDates);
  });
});
