import type { Entitlement } from '@/types/billing';
import type { DeviceSettings } from '@/types/device';

const FREE_ENTITLEMENT: Entitlement = { premium: false, plan: 'none', expiresAt: null };

const MAX_CACHE_AGE_MS = 72 * 60 * 60 * 1000;

/** Returns the cached entitlement until `expiresAt` or for 72 hours, whichever ends first. */
export function getActiveEntitlement(
  cachedEntitlement: DeviceSettings['cachedEntitlement'],
  now: Date,
): Entitlement {
  if (!cachedEntitlement) return FREE_ENTITLEMENT;
  const { entitlement, checkedAt } = cachedEntitlement;
  // The absolute value keeps a clock that was set back from extending the cache indefinitely.
  const cacheAgeMs = Math.abs(now.getTime() - Date.parse(checkedAt));
  const hasExpired = entitlement.expiresAt !== null && new Date(entitlement.expiresAt) <= now;
  return hasExpired || cacheAgeMs > MAX_CACHE_AGE_MS ? FREE_ENTITLEMENT : entitlement;
}
