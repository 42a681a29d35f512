import type { LocationAdapter } from './types';

export function createLocationAdapter(): LocationAdapter {
  return {};
}
