import {
  isHealthDataAvailable,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
  WorkoutEventType,
  type WorkoutProxyTyped,
  type WorkoutRouteLocation,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import { calculateMovingTimeMs } from '../../domain/movingTime';
import {
  convertToRelativePauses,
  type Workout,
  type WorkoutActivity,
  type WorkoutPause,
  type WorkoutPoint,
} from '../../domain/workout';
import type { HealthStoreAdapter } from './types';

const HEALTH_APP_URL = 'x-apple-health://';
const NO_LIMIT = 0;

const ACTIVITIES: Partial<Record<WorkoutActivityType, WorkoutActivity>> = {
  [WorkoutActivityType.running]: 'outdoorRun',
  [WorkoutActivityType.walking]: 'walk',
  [WorkoutActivityType.hiking]: 'hike',
  [WorkoutActivityType.wheelchairRunPace]: 'wheelchair',
  [WorkoutActivityType.wheelchairWalkPace]: 'wheelchair',
};

/** Pairs each `pauseType` event with the next `resumeType` event, or with the workout's end. */
function pairEvents(
  sample: WorkoutProxyTyped,
  pauseType: WorkoutEventType,
  resumeType: WorkoutEventType,
): WorkoutPause[] {
  const events = (sample.events ?? [])
    .map(({ type, startDate }) => ({ type, timeMs: startDate.getTime() }))
    .sort((first, second) => first.timeMs - second.timeMs);
  return events.flatMap(({ type, timeMs }, index) => {
    if (type !== pauseType) return [];
    const resumeEvent = events.slice(index).find((event) => event.type === resumeType);
    return [{ startMs: timeMs, endMs: resumeEvent?.timeMs ?? sample.endDate.getTime() }];
  });
}

/** A motion event need not have stopped the workout's timer, so it counts only if `duration` agrees. */
function buildPauses(sample: WorkoutProxyTyped): WorkoutPause[] {
  const manualPauses = pairEvents(sample, WorkoutEventType.pause, WorkoutEventType.resume);
  const motionPauses = pairEvents(sample, WorkoutEventType.motionPaused, WorkoutEventType.motionResumed);
  const allPauses = [...manualPauses, ...motionPauses];

  function calculateDurationErrorMs(pauses: WorkoutPause[]): number {
    const startedAtMs = sample.startDate.getTime();
    const elapsedMs = sample.endDate.getTime() - startedAtMs;
    const movingTimeMs = calculateMovingTimeMs(convertToRelativePauses(pauses, startedAtMs), elapsedMs);
    return Math.abs(movingTimeMs - sample.duration.quantity * 1000);
  }

  return calculateDurationErrorMs(allPauses) < calculateDurationErrorMs(manualPauses) ? allPauses : manualPauses;
}

function convertLocation({ date, latitude, longitude, horizontalAccuracy }: WorkoutRouteLocation): WorkoutPoint {
  // The field is not optional, so a source without accuracy has to write 0 or a negative value.
  const accuracyM = horizontalAccuracy > 0 ? horizontalAccuracy : null;
  return { timestampMs: date.getTime(), lat: latitude, lon: longitude, accuracyM };
}

async function readWorkout(sample: WorkoutProxyTyped, activity: WorkoutActivity): Promise<Workout> {
  const routes = await sample.getWorkoutRoutes();
  return {
    id: sample.uuid,
    activity: activity === 'outdoorRun' && sample.metadata.HKIndoorWorkout ? 'indoorRun' : activity,
    startedAtMs: sample.startDate.getTime(),
    endedAtMs: sample.endDate.getTime(),
    utcOffsetMinutes: null,
    reportedDistanceM: sample.totalDistance?.quantity ?? null,
    pauses: buildPauses(sample),
    points: routes.flatMap(({ locations }) => locations.map(convertLocation)),
  };
}

export function createHealthStoreAdapter(): HealthStoreAdapter {
  return {
    provider: 'healthKit',
    async requestAccess() {
      if (!isHealthDataAvailable()) return;
      await requestAuthorization({ toRead: ['HKWorkoutTypeIdentifier', 'HKWorkoutRouteTypeIdentifier'] });
    },
    async readWorkouts(sinceMs) {
      if (!isHealthDataAvailable()) return { access: 'unsupported', workouts: [] };
      const samples = await queryWorkoutSamples({
        limit: NO_LIMIT,
        filter: { date: { startDate: new Date(sinceMs), strictStartDate: true } },
      });
      const workoutPromises = samples.flatMap((sample) => {
        const activity = ACTIVITIES[sample.workoutActivityType];
        return activity ? [readWorkout(sample, activity)] : [];
      });
      // HealthKit does not reveal a refused read: the query returns no samples.
      return { access: 'granted', workouts: await Promise.all(workoutPromises) };
    },
    async requestRoute(workoutId) {
      throw new Error(`HealthKit has no consent per route, but it was requested for workoutId=${workoutId}`);
    },
    openHealthApp: () => Linking.openURL(HEALTH_APP_URL),
  };
}
