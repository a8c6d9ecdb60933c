import { matchMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { hasPendingRecords } from '@/db/sync-reads';
import { deleteOrphanedToken } from '@/lib/account/session';
import { subscribeToLiveUpdates } from '@/lib/sync/live-updates';
import { createSyncScheduler } from '@/lib/sync/sync-scheduler';
import type { Unsubscribe } from '@/types/services';

import { useSettings } from './queries/use-settings';
import { DATABASE_MUTATION_KEY } from './query-keys';
import { clearInactiveQueries, useRunSync } from './use-run-sync';
import { useServices } from './use-services';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** `inactive`, as under an iOS system prompt, counts as the foreground. */
function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Syncs while the phone is signed in and online. It is mounted once. */
export function useSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const runSync = useRunSync();
  const { session, device } = useSettings();
  const { addChangeListener, isOnline } = services.networkMonitor;
  const isConnected = useSyncExternalStore(addChangeListener, isOnline);
  const isForeground = useSyncExternalStore(subscribeToAppState, isInForeground);
  const canSync = session.sessionState === 'signed_in' && isConnected;

  useEffect(() => {
    // A locked phone refuses access to secure storage. The next launch tries again.
    deleteOrphanedToken(services).catch(() => undefined);
  }, [services]);

  // Each erasure that starts on this phone changes `isOnboarded` or `accountId`.
  useEffect(() => {
    clearInactiveQueries(queryClient);
  }, [queryClient, device.isOnboarded, session.accountId]);

  useEffect(() => {
    if (!canSync) return;
    const scheduler = createSyncScheduler({
      runSync,
      hasPendingRecords: () => services.database.read(hasPendingRecords),
    });
    const unsubscribeFromWrites = queryClient.getMutationCache().subscribe((event) => {
      const isSuccess = event.type === 'updated' && event.action.type === 'success';
      if (isSuccess && matchMutation({ mutationKey: DATABASE_MUTATION_KEY }, event.mutation)) {
        scheduler.handleLocalWrite();
      }
    });
    const unsubscribeFromServer = isForeground
      ? subscribeToLiveUpdates(services, scheduler.requestSync)
      : undefined;
    // On entering the background, this sends a write that was still waiting for its debounce.
    scheduler.requestSync();

    return () => {
      unsubscribeFromWrites();
      unsubscribeFromServer?.();
      scheduler.stopScheduling();
    };
  }, [services, queryClient, runSync, canSync, isForeground]);
}
