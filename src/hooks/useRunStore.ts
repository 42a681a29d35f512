import { useCallback, useSyncExternalStore } from 'react';

import type { ClockAdapter } from '../adapters/clock/types';
import type { RunStoreState } from '../stores/runStore';
import { useServices } from './useServices';

/** Calls `callback` every `intervalMs`. Returns the function that stops. */
function repeatCallback(clock: ClockAdapter, callback: () => void, intervalMs: number): () => void {
  let cancelCallback = clock.scheduleCallback(handleInterval, intervalMs);

  function handleInterval(): void {
    cancelCallback = clock.scheduleCallback(handleInterval, intervalMs);
    callback();
  }

  return () => cancelCallback();
}

/**
 * Renders when the result of `selector` changes, in the foreground only, so a locked phone renders nothing.
 * Pass `refreshIntervalMs` when the result depends on `nowMs`; it must then be a primitive.
 */
export function useRunStore<Value>(
  selector: (state: RunStoreState, nowMs: number) => Value,
  refreshIntervalMs?: number,
): Value {
  const { runStore, adapters } = useServices();
  const { clock, location } = adapters;

  const subscribe = useCallback(
    (notify: () => void) => {
      function notifyInForeground(): void {
        if (location.isInForeground()) notify();
      }
      const cleanups = [runStore.subscribe(notifyInForeground), location.subscribeToForeground(notifyInForeground)];
      if (refreshIntervalMs) cleanups.push(repeatCallback(clock, notifyInForeground, refreshIntervalMs));
      return () => cleanups.forEach((cleanUp) => cleanUp());
    },
    [runStore, clock, location, refreshIntervalMs],
  );

  return useSyncExternalStore(subscribe, () => selector(runStore.getState(), clock.getTimeMs()));
}
