import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';
import type { SqlOperation } from '@/types/database';

/**
 * Runs a read and repeats it after each write. `queryKey` comes from `buildDatabaseKey`.
 * A costly query passes `subscribed: useIsFocused()`, so that it waits while its screen is covered.
 */
export function useDatabaseQuery<Result>(
  queryKey: QueryKey,
  operation: SqlOperation<Result>,
  options?: Omit<UseQueryOptions<Result>, 'queryKey' | 'queryFn'> & { subscribed?: boolean },
) {
  const { database } = useServices();
  return useQuery({ ...options, queryKey, queryFn: () => database.read(operation) });
}
