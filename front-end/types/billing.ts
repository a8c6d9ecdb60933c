import type { Timestamp } from './journal';

export type PurchasePlan = 'monthly' | 'yearly';

export interface Entitlement {
  premium: boolean;
  plan: PurchasePlan | 'trial' | 'none';
  expiresAt: Timestamp | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' }
  | { status: 'unavailable' };
