import { MutationCache, QueryClient } from '@tanstack/react-query';

import { isRetryableError } from './apiFailure';

const MAX_RETRY_COUNT = 1;

/** Spread into the options of a mutation that changes no server data, so that it refetches nothing. */
export const LOCAL_MUTATION_OPTIONS = { meta: { isLocal: true } };

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // Any save can change any list, so each one refreshes the mounted queries.
    mutationCache: new MutationCache({
      onSuccess(_data, _variables, _onMutateResult, mutation) {
        if (!mutation.meta?.isLocal) void queryClient.invalidateQueries();
      },
    }),
    defaultOptions: {
      // networkMode 'always' makes a request fail while offline; the default would show a spinner until reconnection.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryableError(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
  return queryClient;
}
