import type { PurchasePlan } from '@/types/billing';

export interface Offer {
  name: string;
  price: string;
  billingPeriod: 'year' | 'month';
  trialDayCount: number | null;
}

export const OFFERS: Record<PurchasePlan, Offer> = {
  yearly: { name: 'Yearly', price: '$29.99', billingPeriod: 'year', trialDayCount: 7 },
  monthly: { name: 'Monthly', price: '$4.99', billingPeriod: 'month', trialDayCount: null },
};
