import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { syncJournal } from '@/lib/sync/sync-cycle';
import { useSyncStore } from '@/stores/sync-store';

import { BACKUP_STATUS_KEY } from './queries/use-backup-status';
import { DATABASE_QUERY_KEY } from './query-keys';
import { useServices } from './use-services';

/**
 * Keeps a covered or closed screen from showing the cached text of a removed journal.
 * `removeQueries` would not: a covered screen keeps the removed query as its placeholder data.
 */
export function clearInactiveQueries(queryClient: QueryClient): void {
  void queryClient.resetQueries({ queryKey: DATABASE_QUERY_KEY, type: 'inactive' });
}

/** Returns a function that runs one sync cycle and refreshes the screens when records arrive. */
export function useRunSync(): () => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();

  return useCallback(async () => {
    useSyncStore.setState({ isSyncing: true });
    try {
      await syncJournal(services, (change) => {
        if (change === 'erasure') clearInactiveQueries(queryClient);
        void queryClient.invalidateQueries({ queryKey: DATABASE_QUERY_KEY });
      });
    } finally {
      await queryClient.invalidateQueries({ queryKey: BACKUP_STATUS_KEY });
      useSyncStore.setState({ isSyncing: false });
    }
  }, [services, queryClient]);
}
