import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';

import { DATABASE_MUTATION_KEY, DATABASE_QUERY_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import type { Services } from '@/types/services';

/** Runs a use case that writes, and stays pending until the open queries show the result. */
export function useDatabaseMutation<Result, Variables = void>(
  runUseCase: (services: Services, variables: Variables) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Variables>, 'onSuccess' | 'onError'>,
) {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    mutationKey: DATABASE_MUTATION_KEY,
    mutationFn: (variables: Variables) => runUseCase(services, variables),
    onSettled: () => queryClient.invalidateQueries({ queryKey: DATABASE_QUERY_KEY }),
  });
}
