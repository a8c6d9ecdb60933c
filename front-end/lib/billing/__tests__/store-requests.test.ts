import { getDeviceSettings } from '@/db/device-settings-repository';
import {
  PURCHASE_TIMEOUT_MS,
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
  STORE_TIMEOUT_MS,
} from '@/lib/billing/store-requests';
import { createTestDevice, TEST_NOW, type TestDevice } from '@/test/setup/create-test-device';
import { buildPremiumOptions, YEARLY } from '@/test/setup/recap-fixtures';

const NO_ENTITLEMENT = { premium: false, plan: 'none', expiresAt: null } as const;

async function readCache({ services }: TestDevice) {
  return (await services.database.read(getDeviceSettings)).cachedEntitlement;
}

afterEach(() => jest.useRealTimers());

it('replaces a premium cache when the store reports no subscription', async () => {
  const device = await createTestDevice(
    buildPremiumOptions({ fakes: { entitlement: NO_ENTITLEMENT } }),
  );

  await refreshEntitlement(device.services);

  expect((await readCache(device))?.entitlement).toEqual(NO_ENTITLEMENT);
});

it('keeps the cache and its age when the store is unreachable', async () => {
  const device = await createTestDevice(buildPremiumOptions({ fakes: { billingMode: 'fail' } }));

  await expect(refreshEntitlement(device.services)).rejects.toThrow('unreachable');

  expect(await readCache(device)).toEqual({ entitlement: YEARLY, checkedAt: TEST_NOW });
});

it('keeps a purchase that completes during a refresh', async () => {
  const device = await createTestDevice();
  device.services.billing.getEntitlement = async () => {
    await purchasePlan(device.services, 'monthly');
    return NO_ENTITLEMENT;
  };

  await refreshEntitlement(device.services);

  expect((await readCache(device))?.entitlement.plan).toBe('monthly');
});

it.each([
  ['refresh', STORE_TIMEOUT_MS, refreshEntitlement],
  ['restore', STORE_TIMEOUT_MS, restorePurchases],
  ['purchase', PURCHASE_TIMEOUT_MS, (services) => purchasePlan(services, 'yearly')],
])('rejects a %s that gets no response within %d ms', async (_name, timeoutMs, sendRequest) => {
  const device = await createTestDevice({ fakes: { billingMode: 'timeout' } });
  jest.useFakeTimers();

  const error = sendRequest(device.services).catch((reason) => reason);
  await jest.advanceTimersByTimeAsync(timeoutMs);

  expect((await error).message).toContain(`timeoutMs ${timeoutMs}`);
});
