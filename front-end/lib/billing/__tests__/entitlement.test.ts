import { getActiveEntitlement } from '@/lib/billing/entitlement';
import { YEARLY } from '@/test/setup/recap-fixtures';

const CHECKED_AT = '2027-01-19T08:00:00Z';

function isPremiumAfter(hourCount: number, entitlement = YEARLY) {
  const now = new Date(Date.parse(CHECKED_AT) + hourCount * 3_600_000);
  return getActiveEntitlement({ entitlement, checkedAt: CHECKED_AT }, now).premium;
}

it('is free when the store has never answered', () => {
  expect(getActiveEntitlement(null, new Date(CHECKED_AT)).premium).toBe(false);
});

it('stays premium after 71 hours unreachable', () => {
  expect(isPremiumAfter(71)).toBe(true);
});

it('is free after 73 hours unreachable', () => {
  expect(isPremiumAfter(73)).toBe(false);
});

it('ends at an expiresAt that is within the 72 hours', () => {
  const entitlement = { ...YEARLY, expiresAt: '2027-01-19T10:00:00Z' };

  expect([isPremiumAfter(1, entitlement), isPremiumAfter(2, entitlement)]).toEqual([true, false]);
});

it('ends after 72 hours when there is no expiresAt', () => {
  const entitlement = { ...YEARLY, expiresAt: null };

  expect([isPremiumAfter(71, entitlement), isPremiumAfter(73, entitlement)]).toEqual([true, false]);
});

it('is free when the clock is set back by more than 72 hours', () => {
  expect(isPremiumAfter(-73)).toBe(false);
});
