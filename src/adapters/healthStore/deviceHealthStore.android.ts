import { Linking } from 'react-native';
import {
  ExerciseSegmentType,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  type RecordResult,
  requestExerciseRoute,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { Workout, WorkoutActivity, WorkoutPoint } from '../../domain/workout';
import type { HealthAccess, HealthStoreAdapter } from './types';

type ExerciseSession = RecordResult<'ExerciseSession'>;
type RouteLocation = Awaited<ReturnType<typeof requestExerciseRoute>>[number];

const PLAY_STORE_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const ACTIVITIES: Record<number, WorkoutActivity> = {
  [ExerciseType.RUNNING]: 'outdoorRun',
  [ExerciseType.RUNNING_TREADMILL]: 'indoorRun',
  [ExerciseType.WALKING]: 'walk',
  [ExerciseType.HIKING]: 'hike',
  [ExerciseType.WHEELCHAIR]: 'wheelchair',
};

/** Also initializes the native client, which every permission and record call needs. */
async function checkAccess(): Promise<HealthAccess> {
  const status = await getSdkStatus();
  if (status === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) return 'installRequired';
  if (status !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unsupported';

  await initialize();
  const permissions = await getGrantedPermissions();
  const canRead = permissions.some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === 'ExerciseSession',
  );
  return canRead ? 'granted' : 'denied';
}

async function readSessions(sinceMs: number): Promise<ExerciseSession[]> {
  const sessions: ExerciseSession[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords('ExerciseSession', {
      timeRangeFilter: { operator: 'after', startTime: new Date(sinceMs).toISOString() },
      pageToken,
    });
    sessions.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return sessions;
}

function convertLocation({ time, latitude, longitude, horizontalAccuracy }: RouteLocation): WorkoutPoint {
  // Unlike its declared type, a length arrives as { inMeters }, with 0 for an absent value.
  const accuracyM = horizontalAccuracy && 'inMeters' in horizontalAccuracy ? Number(horizontalAccuracy.inMeters) : 0;
  return { timestampMs: Date.parse(time), lat: latitude, lon: longitude, accuracyM: accuracyM > 0 ? accuracyM : null };
}

function convertRoute({ exerciseRoute }: ExerciseSession): WorkoutPoint[] | null {
  if (!exerciseRoute) return [];
  // `type` is declared as a numeric enum, but arrives as the member's name.
  return String(exerciseRoute.type) === 'CONSENT_REQUIRED' ? null : exerciseRoute.route.map(convertLocation);
}

/** Returns null for a session of another sport. */
function convertSession(session: ExerciseSession): Workout | null {
  const { metadata, startZoneOffset, segments = [] } = session;
  const activity = ACTIVITIES[session.exerciseType];
  if (!activity || !metadata?.id) return null;
  return {
    id: metadata.id,
    activity,
    startedAtMs: Date.parse(session.startTime),
    endedAtMs: Date.parse(session.endTime),
    utcOffsetMinutes: startZoneOffset ? Math.round(startZoneOffset.totalSeconds / 60) : null,
    // Distance is a separate record type, with a permission of its own.
    reportedDistanceM: null,
    pauses: segments
      .filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE)
      .map(({ startTime, endTime }) => ({ startMs: Date.parse(startTime), endMs: Date.parse(endTime) })),
    points: convertRoute(session),
  };
}

/** The library has no error code of its own for a refused route. */
function isRouteRefusal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'UNKNOWN_ERROR';
}

export function createHealthStoreAdapter(): HealthStoreAdapter {
  return {
    provider: 'healthConnect',
    async requestAccess() {
      if ((await checkAccess()) !== 'denied') return;
      // Adding ExerciseRoute to this request throws an uncaught native exception.
      await requestPermission([{ accessType: 'read', recordType: 'ExerciseSession' }]);
    },
    async readWorkouts(sinceMs) {
      const access = await checkAccess();
      const sessions = access === 'granted' ? await readSessions(sinceMs) : [];
      return { access, workouts: sessions.map(convertSession).filter((workout) => workout !== null) };
    },
    async requestRoute(workoutId) {
      try {
        return (await requestExerciseRoute(workoutId)).map(convertLocation);
      } catch (error) {
        if (isRouteRefusal(error)) return null;
        throw error;
      }
    },
    async openHealthApp() {
      if ((await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE) openHealthConnectSettings();
      else await Linking.openURL(PLAY_STORE_URL);
    },
  };
}
