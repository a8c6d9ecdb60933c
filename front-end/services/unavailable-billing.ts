import type { Entitlement } from '@/types/billing';
import type { Billing } from '@/types/services';

const NO_ENTITLEMENT: Entitlement = { premium: false, plan: 'none', expiresAt: null };

/** The `Billing` of a build that has no store integration. */
export const unavailableBilling: Billing = {
  getEntitlement: async () => NO_ENTITLEMENT,
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => NO_ENTITLEMENT,
};
