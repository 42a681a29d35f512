import { MutationCache, QueryClient } from '@tanstack/react-query';

import { isRetryableError } from './apiFailure';

const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // Any save can change any list, so each one refreshes the mounted queries.
    mutationCache: new MutationCache({ onSuccess: () => void queryClient.invalidateQueries() }),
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
