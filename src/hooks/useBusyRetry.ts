import { parseApiFailure } from '../api/apiFailure';
import { parseRetryAfterMs } from '../services/recording/retryDelay';
import { useServices } from './useServices';

// An attempt waits up to 8 s on the server and 2 s here, so these last about 3 minutes.
const MAX_RETRY_COUNT = 18;

interface RetryOptions {
  retry(failureCount: number, error: unknown): boolean;
  retryDelay(failureCount: number, error: unknown): number;
}

/** Returns mutation options that repeat a request while the server is busy, as when a whole race signs up at once. */
export function useBusyRetry(): RetryOptions {
  const { clock } = useServices().adapters;
  return {
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && parseApiFailure(error).code === 'unavailable',
    retryDelay: (_, error) => parseRetryAfterMs(error, clock.getTimeMs()),
  };
}
