import type { Entitlement } from '@/types/billing';
import type { Billing, Clock } from '@/types/services';

import type { FakeSettingsStore } from './fake-settings';

const MILLISECONDS_PER_DAY = 86_400_000;
const PLAN_DAY_COUNTS = { trial: 7, monthly: 30, yearly: 365 };

export function createFakeBilling(settings: FakeSettingsStore, clock: Clock): Billing {
  async function connectToStore(): Promise<void> {
    const { billingMode, isOffline } = settings.getState();
    if (billingMode === 'timeout') await new Promise(() => undefined);
    if (billingMode === 'fail' || isOffline) throw new Error('the fake store is unreachable');
  }

  function activatePlan(plan: keyof typeof PLAN_DAY_COUNTS): Entitlement {
    const expiryMs = clock.getNow().getTime() + PLAN_DAY_COUNTS[plan] * MILLISECONDS_PER_DAY;
    const entitlement = { premium: true, plan, expiresAt: new Date(expiryMs).toISOString() };
    settings.setState({ entitlement });
    return entitlement;
  }

  return {
    async getEntitlement() {
      await connectToStore();
      return settings.getState().entitlement;
    },
    async purchase(plan) {
      await connectToStore();
      const { billingMode } = settings.getState();
      if (billingMode === 'cancel') return { status: 'cancelled' };
      if (billingMode === 'unavailable') return { status: 'unavailable' };
      return { status: 'purchased', entitlement: activatePlan(plan === 'yearly' ? 'trial' : plan) };
    },
    async restore() {
      await connectToStore();
      const { hasEarlierPurchase, entitlement } = settings.getState();
      return hasEarlierPurchase ? activatePlan('yearly') : entitlement;
    },
  };
}
