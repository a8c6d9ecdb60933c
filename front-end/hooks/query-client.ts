import { QueryClient } from '@tanstack/react-query';

import { showToast } from './feedback';

function showSaveFailure(): void {
  showToast("That didn't save. Nothing is lost, so please try again.");
}

/**
 * Queries read the device database, so they run offline and stay fresh until invalidated.
 * A query that fails with no data to show throws to the app's error screen.
 * A failed mutation shows a toast unless it defines its own `onError`.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        throwOnError: (_error, query) => query.state.data === undefined,
      },
      mutations: { networkMode: 'always', onError: showSaveFailure },
    },
  });
}
