import type { Fix } from '../../domain/fix';

export const FIX_INTERVAL_MS = 1000;

export type ForegroundPermission = 'precise' | 'approximate' | 'denied';

/** The operating system keeps a background process alive until the promise settles. */
export type FixHandler = (fixes: Fix[]) => Promise<void>;

export interface LocationAdapter {
  /** Whether the platform stamps fixes with the device clock rather than satellite time. */
  usesDeviceClock: boolean;
  areServicesEnabled(): Promise<boolean>;
  requestForegroundPermission(): Promise<ForegroundPermission>;
  /** Resolves to whether "all the time" is granted. */
  requestBackgroundPermission(): Promise<boolean>;
  /** Takes one reading, which can be a cached one. Without a signal it rejects or stays pending. */
  readFix(): Promise<Fix>;
  /** Must be called while the entry file loads, because a background launch delivers fixes at once. */
  setFixHandler(handler: FixHandler): void;
  /** Waits for the foreground, then registers for updates or renews the registration. */
  startUpdates(): Promise<void>;
  /** Does nothing when updates are not registered. */
  stopUpdates(): Promise<void>;
  isInForeground(): boolean;
  /** Returns the function that unsubscribes. */
  subscribeToForeground(listener: (isInForeground: boolean) => void): () => void;
}
