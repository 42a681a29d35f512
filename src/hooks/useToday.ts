import { formatDateTime } from '../domain/dates';
import { useCurrentTimeMs } from './useCurrentTimeMs';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the phone's local date as yyyy-MM-dd. */
export function useToday(): string {
  return formatDateTime(new Date(useCurrentTimeMs(REFRESH_INTERVAL_MS)), 'iso');
}
