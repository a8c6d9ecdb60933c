import { findRecap } from '@/db/recap-repository';
import { saveSyncMetadata } from '@/db/sync-metadata-repository';
import type { Entitlement } from '@/types/billing';
import type { RecapKind } from '@/types/journal';

import { buildClosedDay } from './build-day';
import {
  createTestDevice,
  TEST_NOW,
  type TestDevice,
  type TestDeviceOptions,
} from './create-test-device';

export const YEARLY: Entitlement = {
  premium: true,
  plan: 'yearly',
  expiresAt: '2028-01-03T12:00:00.000Z',
};

export const MODEL_TEXT = { worked: 'Early walks helped.', suggestion: 'Keep the shoes out.' };

export function buildClosedDays(...dates: string[]) {
  return dates.map((date) => buildClosedDay({ date }));
}

/** Returns the options of a phone whose store and cache both hold `entitlement`. */
export function buildPremiumOptions(
  options: TestDeviceOptions = {},
  entitlement = YEARLY,
): TestDeviceOptions {
  return {
    ...options,
    fakes: { entitlement, ...options.fakes },
    device: { cachedEntitlement: { entitlement, checkedAt: options.now ?? TEST_NOW } },
  };
}

/** Creates a premium phone with an account and consent, whose server answers `MODEL_TEXT`. */
export async function createModelDevice(options: TestDeviceOptions) {
  const device = await createTestDevice(
    buildPremiumOptions({ isSignedIn: true, profile: { modelConsent: true }, ...options }),
  );
  await setLastSyncedAt(device, TEST_NOW);
  device.server.setHandler('POST /recap', () => ({ data: MODEL_TEXT }));
  return device;
}

export function setLastSyncedAt({ services }: TestDevice, lastSyncedAt: string | null) {
  return services.database.transact((connection) => saveSyncMetadata(connection, { lastSyncedAt }));
}

export function findStoredRecap({ services }: TestDevice, kind: RecapKind, periodStart: string) {
  return services.database.read((connection) => findRecap(connection, kind, periodStart));
}

export function listRecapRequests({ server }: TestDevice) {
  return server.requests.filter(({ url }) => url === '/recap');
}
