import { milliseconds } from 'date-fns';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import type { Fix } from '../../domain/fix';
import { t } from '../../i18n';
import { lightColors } from '../../theme/colors';
import { LOCATION_TASK_NAME } from './taskName';
import { FIX_INTERVAL_MS, type ForegroundPermission, type LocationAdapter } from './types';

// Android runs each background batch as a job with a quota, so it gets fewer and larger batches.
const ANDROID_BATCH_INTERVAL_MS = 3000;
// The GPS week number has 10 bits, and last overflowed on 7 April 2019.
const GPS_ROLLOVER_PERIOD_MS = milliseconds({ weeks: 1024 });
const LAST_GPS_ROLLOVER_MS = Date.UTC(2019, 3, 7);

const READING_OPTIONS: Location.LocationOptions = {
  // High is 10 m on iOS, where a higher setting makes each reading wait about 10 s.
  accuracy: Location.Accuracy.High,
  timeInterval: FIX_INTERVAL_MS,
  distanceInterval: 0,
  // By default Android offers network location in a dialog on every reading.
  mayShowUserSettingsDialog: false,
};

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  ...READING_OPTIONS,
  accuracy: Location.Accuracy.BestForNavigation,
  activityType: Location.ActivityType.Fitness,
  // The native default is true, although the documented one is false.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  deferredUpdatesDistance: 0,
  deferredUpdatesInterval: Platform.OS === 'android' ? ANDROID_BATCH_INTERVAL_MS : 0,
  foregroundService: {
    notificationTitle: t('recording.service.title'),
    notificationBody: t('recording.service.body'),
    notificationColor: lightColors.brand,
    killServiceOnDestroy: false,
  },
};

/** Some Android receivers report a date 1,024 weeks in the past, which would expire the track at once. */
function correctWeekRollover(timestampMs: number): number {
  return timestampMs < LAST_GPS_ROLLOVER_MS ? timestampMs + GPS_ROLLOVER_PERIOD_MS : timestampMs;
}

function convertToFix({ coords, timestamp, mocked }: Location.LocationObject): Fix {
  return {
    // iOS reports fractional milliseconds.
    timestampMs: correctWeekRollover(Math.round(timestamp)),
    lat: coords.latitude,
    lon: coords.longitude,
    // A negative accuracy means invalid on iOS, and 0 means absent on Android.
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    isMocked: mocked === true,
  };
}

function isInForeground(): boolean {
  return AppState.currentState === 'active';
}

function subscribeToForeground(listener: (isInForeground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}

async function waitForForeground(): Promise<void> {
  if (isInForeground()) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = subscribeToForeground((isActive) => {
      if (!isActive) return;
      unsubscribe();
      resolve();
    });
  });
}

async function requestForegroundPermission(): Promise<ForegroundPermission> {
  const { granted, android, ios } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return 'denied';
  return android?.accuracy === 'fine' || ios?.accuracy === 'full' ? 'precise' : 'approximate';
}

export function createLocationAdapter(): LocationAdapter {
  return {
    usesDeviceClock: Platform.OS === 'ios',
    isInForeground,
    subscribeToForeground,
    requestForegroundPermission,
    areServicesEnabled: () => Location.hasServicesEnabledAsync(),
    requestBackgroundPermission: async () => (await Location.requestBackgroundPermissionsAsync()).granted,
    readFix: async () => convertToFix(await Location.getCurrentPositionAsync(READING_OPTIONS)),
    setFixHandler(handler) {
      // iOS forwards each transient Core Location error as an event without locations.
      defineTask<{ locations?: Location.LocationObject[] } | null>(LOCATION_TASK_NAME, ({ data }) =>
        handler((data?.locations ?? []).map(convertToFix)),
      );
    },
    async startUpdates() {
      // Android rejects the start until the activity has resumed, for example after a permission dialog.
      await waitForForeground();
      await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, UPDATE_OPTIONS);
    },
    async stopUpdates() {
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    },
  };
}
