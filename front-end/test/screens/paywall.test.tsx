import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { launchApp, moveClock, press, setAppState, setFakeSettings } from '@/test/setup/launch-app';
import { buildPremiumOptions, YEARLY } from '@/test/setup/recap-fixtures';

async function openRecaps(options = {}) {
  const device = await launchApp(options);
  await press('Recaps');
  return device;
}

const findRecapList = () => screen.findByRole('radio', { name: 'Weeks' });

describe('paywall', () => {
  it('shows both plans to a free user on the first render', async () => {
    await openRecaps();

    expect(
      screen.getByRole('radio', { name: /Yearly, \$29.99 a year, 7 days free/ }),
    ).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, $4.99 a month' })).not.toBeChecked();
  });

  it('returns to Today on Close', async () => {
    await openRecaps();

    await press('Close');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeVisible();
  });

  it('shows the recaps after the trial starts', async () => {
    await openRecaps();

    await press('Start free trial');

    expect(await findRecapList()).toBeVisible();
  });

  it('buys the monthly plan when it is selected', async () => {
    const device = await openRecaps();

    await press(/^Monthly/, 'radio');
    await press('Subscribe');

    await findRecapList();
    expect(device.settings.getState().entitlement.plan).toBe('monthly');
  });

  it.each([
    ['cancel', /You haven't been charged/],
    ['fail', /The store didn't confirm that/],
    ['unavailable', /Subscriptions aren't available/],
  ])('explains a purchase with billingMode %s', async (billingMode, message) => {
    await openRecaps({ fakes: { billingMode } });

    await press('Start free trial');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeEnabled();
  });

  it('accepts no second request during a purchase', async () => {
    const device = await openRecaps();
    let finishPurchase;
    device.services.billing.purchase = () => new Promise((resolve) => (finishPurchase = resolve));

    await press('Start free trial');

    expect(await screen.findByRole('button', { name: 'Waiting for the store' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
    finishPurchase({ status: 'cancelled' });
    await screen.findByRole('button', { name: 'Start free trial' });
  });

  it('shows a toast when there is nothing to restore', async () => {
    await openRecaps();

    await press('Restore');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('shows the recaps after a restore', async () => {
    await openRecaps({ fakes: { hasEarlierPurchase: true } });

    await press('Restore');

    expect(await findRecapList()).toBeVisible();
  });

  it('explains a restore that cannot reach the store', async () => {
    await openRecaps({ fakes: { billingMode: 'fail' } });

    await press('Restore');

    expect(await screen.findByText(/The store didn't answer/)).toBeVisible();
  });
});

describe('entitlement', () => {
  it('keeps the recaps open after 71 hours unreachable', async () => {
    const device = await openRecaps(buildPremiumOptions({ fakes: { billingMode: 'fail' } }));

    await moveClock(device, '2027-01-22T07:00:00Z');

    expect(await findRecapList()).toBeVisible();
  });

  it('replaces the open recaps with the paywall after 73 hours unreachable', async () => {
    const device = await openRecaps(buildPremiumOptions({ fakes: { billingMode: 'fail' } }));
    await moveClock(device, '2027-01-22T07:00:00Z');

    await moveClock(device, '2027-01-22T09:00:00Z');

    expect(await screen.findByText('See what works')).toBeVisible();
  });

  it('stays premium when the subscription renews while the app is open', async () => {
    const trial = { premium: true, plan: 'trial', expiresAt: '2027-01-19T10:00:00Z' } as const;
    const device = await openRecaps(buildPremiumOptions({}, trial));
    await setFakeSettings(device, { entitlement: YEARLY });

    await moveClock(device, '2027-01-19T10:01:00Z');

    expect(await findRecapList()).toBeVisible();
  });

  it('finds a subscription bought elsewhere on return to the foreground', async () => {
    const device = await openRecaps();
    await setFakeSettings(device, { entitlement: YEARLY });

    await setAppState('active');

    expect(await findRecapList()).toBeVisible();
  });
});

describe('Settings', () => {
  it('shows the trial after a purchase from its paywall', async () => {
    await launchApp();
    await press('Settings');
    await press(/^Free plan/);

    await press('Start free trial');

    expect(await screen.findByText('Free trial')).toBeVisible();
    expect(screen.getByText('Until 26 Jan 2027')).toBeVisible();
  });

  it("opens the store's subscription page for a subscriber", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await launchApp(buildPremiumOptions());
    await press('Settings');

    await press('Manage subscription');

    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/^https:.*\/subscriptions$/));
  });
});
