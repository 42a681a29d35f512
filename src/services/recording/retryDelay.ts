import { isAxiosError } from 'axios';

const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 60_000;
const MAX_RETRY_AFTER_MS = 15 * 60_000;

/** Returns 0 without a valid Retry-After header, which holds either seconds or an HTTP date. */
export function parseRetryAfterMs(error: unknown, nowMs: number): number {
  const header = String(isAxiosError(error) ? error.response?.headers['retry-after'] : undefined);
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - nowMs;
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0;
}

/** Returns Retry-After plus an exponential backoff. The jitter keeps a field of runners from retrying together. */
export function calculateRetryDelayMs(error: unknown, failureCount: number, nowMs: number): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return parseRetryAfterMs(error, nowMs) + Math.round((backoffMs * (1 + Math.random())) / 2);
}
