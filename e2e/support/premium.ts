import type { Entitlement } from '@/types/billing';

export const YEARLY: Entitlement = {
  premium: true,
  plan: 'yearly',
  expiresAt: '2099-01-03T12:00:00.000Z',
};
