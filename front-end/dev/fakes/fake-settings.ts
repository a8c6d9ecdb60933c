import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '@/types/billing';
import type { AuthenticationResult, ReminderPermission } from '@/types/services';

/** The behavior of every fake. The developer menu and the tests change it. */
export interface FakeSettings {
  clockOffsetMs: number;
  /** Null uses the zone of the device. */
  timeZone: string | null;
  isOffline: boolean;
  databaseMode: 'normal' | 'writes_fail' | 'reads_fail';
  reminderPermission: ReminderPermission;
  billingMode: 'succeed' | 'cancel' | 'fail' | 'timeout' | 'unavailable';
  /** What the fake store reports as active. */
  entitlement: Entitlement;
  /** Whether Restore finds an earlier yearly purchase. */
  hasEarlierPurchase: boolean;
  healthMode: 'full' | 'partial' | 'denied' | 'slow';
  authenticationResult: AuthenticationResult;
}

export type FakeSettingsStore = StoreApi<FakeSettings>;

export const DEFAULT_FAKE_SETTINGS: FakeSettings = {
  clockOffsetMs: 0,
  timeZone: null,
  isOffline: false,
  databaseMode: 'normal',
  reminderPermission: 'granted',
  billingMode: 'succeed',
  entitlement: { premium: false, plan: 'none', expiresAt: null },
  hasEarlierPurchase: false,
  healthMode: 'full',
  authenticationResult: 'success',
};

export function createFakeSettings(overrides: Partial<FakeSettings> = {}): FakeSettingsStore {
  return createStore(() => ({ ...DEFAULT_FAKE_SETTINGS, ...overrides }));
}
