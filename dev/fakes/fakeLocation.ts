import { createStore, type StoreApi } from 'zustand';

import type { FixHandler, LocationAdapter } from '../../src/adapters/location/types';
import type { Fix } from '../../src/domain/fix';
import type { Coordinate } from '../../src/domain/geo';
import type { FakeClockAdapter } from './fakeClock';

export type GpsQuality = 'good' | 'weak' | 'none';
export type LocationPermission = 'always' | 'whileInUse' | 'approximate' | 'denied' | 'servicesOff';

const ACCURACY_M = { good: 6, weak: 64 };

interface FakeLocationState {
  position: Coordinate;
  gpsQuality: GpsQuality;
  /** The answer to the permission dialogs. */
  permission: LocationPermission;
  /** The clock of the fixes minus the device clock. */
  clockOffsetMs: number;
  isInForeground: boolean;
  isRegistered: boolean;
  permissionRequestCount: number;
  readingCount: number;
}

export interface FakeLocationAdapter extends LocationAdapter {
  store: StoreApi<FakeLocationState>;
  /** Returns the fix for the current time and state, or null without a signal. */
  buildFix(): Fix | null;
  /** Calls the fix handler, provided that updates are registered. */
  deliverFixes(fixes: Fix[]): Promise<void>;
}

export function createFakeLocationAdapter(clock: FakeClockAdapter): FakeLocationAdapter {
  const store = createStore<FakeLocationState>(() => ({
    position: { lat: 52, lon: 5 },
    gpsQuality: 'good',
    permission: 'always',
    clockOffsetMs: 0,
    isInForeground: true,
    isRegistered: false,
    permissionRequestCount: 0,
    readingCount: 0,
  }));
  let fixHandler: FixHandler | undefined;

  function buildFix(): Fix | null {
    const { position, gpsQuality, clockOffsetMs } = store.getState();
    if (gpsQuality === 'none') return null;
    const timestampMs = clock.getTimeMs() + clockOffsetMs;
    return { ...position, timestampMs, accuracyM: ACCURACY_M[gpsQuality], isMocked: false };
  }

  return {
    store,
    buildFix,
    usesDeviceClock: false,
    async deliverFixes(fixes) {
      if (store.getState().isRegistered && fixes.length > 0) await fixHandler?.(fixes);
    },
    areServicesEnabled: async () => store.getState().permission !== 'servicesOff',
    async requestForegroundPermission() {
      const { permission, permissionRequestCount } = store.getState();
      store.setState({ permissionRequestCount: permissionRequestCount + 1 });
      return permission === 'denied' || permission === 'approximate' ? permission : 'precise';
    },
    requestBackgroundPermission: async () => store.getState().permission === 'always',
    async readFix() {
      store.setState(({ readingCount }) => ({ readingCount: readingCount + 1 }));
      const fix = buildFix();
      if (!fix) throw new Error('No fix is available while gpsQuality is none');
      return fix;
    },
    setFixHandler(handler) {
      fixHandler = handler;
    },
    startUpdates: async () => store.setState({ isRegistered: true }),
    stopUpdates: async () => store.setState({ isRegistered: false }),
    isInForeground: () => store.getState().isInForeground,
    subscribeToForeground: (listener) =>
      store.subscribe(({ isInForeground }, previous) => {
        if (isInForeground !== previous.isInForeground) listener(isInForeground);
      }),
  };
}
