import type { Units } from '../api/generated';
import { formatDateTime } from '../domain/dates';
import { formatDistanceWithUnit, formatShortDistance, joinDetails, joinSpokenParts } from '../domain/format';
import { formatNearDistance } from '../domain/nearDistance';
import { getLocalStart } from '../domain/runSummary';
import type { MeasuredWorkout } from '../domain/workout';
import type { Ineligibility } from '../domain/workoutEligibility';
import { t } from '.';
import { formatSpokenDuration } from './labels';

/** Formats "Sat 3 Oct · Outdoor run". */
export function formatWorkoutTitle({ upload, activity }: MeasuredWorkout): string {
  return joinDetails(
    formatDateTime(getLocalStart(upload), 'weekdayDayMonth'),
    t(`workoutImport.activities.${activity}`),
  );
}

export function formatSpokenWorkout(workout: MeasuredWorkout, units: Units): string {
  const distance = workout.distanceM !== null && formatDistanceWithUnit(workout.distanceM, units);
  return joinSpokenParts(formatWorkoutTitle(workout), distance, formatSpokenDuration(workout.movingTimeS));
}

export function formatIneligibility(ineligibility: Ineligibility, units: Units): string {
  switch (ineligibility.reason) {
    case 'tooShort':
      return t('workoutImport.reasons.tooShort', {
        missingDistance: formatNearDistance(ineligibility.missingDistanceM, units),
        courseDistance: formatShortDistance(ineligibility.courseDistanceM, units),
      });
    case 'alreadySubmitted':
      return t('workoutImport.reasons.alreadySubmitted', { raceName: ineligibility.raceName });
    default:
      return t(`workoutImport.reasons.${ineligibility.reason}`);
  }
}
