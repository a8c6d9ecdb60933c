import { useEffect, useSyncExternalStore } from 'react';

import { getActiveEntitlement } from '@/lib/billing/entitlement';
import { refreshEntitlement } from '@/lib/billing/store-requests';
import { useJournalTime } from '@/stores/time-store';
import type { Entitlement } from '@/types/billing';

import { useDatabaseMutation } from './mutations/use-database-mutation';
import { useSettings } from './queries/use-settings';
import { useForegroundEffect } from './use-foreground-effect';
import { useServices } from './use-services';

/** Returns the cached entitlement at once, and re-renders when it ends. */
export function useEntitlement(): Entitlement {
  const { clock } = useServices();
  const { cachedEntitlement } = useSettings().device;
  return useSyncExternalStore(clock.addTickListener, () =>
    getActiveEntitlement(cachedEntitlement, clock.getNow()),
  );
}

/** Queries the store at launch, in the foreground, on each date and when the cache ends. */
export function useEntitlementRefresh(): void {
  const { calendarDate } = useJournalTime();
  const wasPremium = useSettings().device.cachedEntitlement?.entitlement.premium ?? false;
  const isPremium = useEntitlement().premium;
  const hasCacheEnded = wasPremium && !isPremium;
  // While the store is unreachable, the cached value applies.
  const { mutate: refresh } = useDatabaseMutation(refreshEntitlement, { onError: () => undefined });

  useEffect(() => refresh(), [refresh, calendarDate, hasCacheEnded]);
  useForegroundEffect(() => refresh());
}
