/** Every `today` is the phone's local date as yyyy-MM-dd, so a stored challenge is also read correctly offline. */

import { differenceInCalendarDays, parseISO } from 'date-fns';

import type { ChallengeSummary } from '../api/generated';
import { DISTANCE_TOLERANCE_M, METERS_PER_UNIT } from './units';

export type ChallengeStatus = 'upcoming' | 'active' | 'completed' | 'ended';

export type ChallengeDates = Pick<ChallengeSummary, 'startDate' | 'endDate'>;

type ChallengeTotals = Pick<ChallengeSummary, 'targetKm' | 'accumulatedKm'>;

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Tells whether a run on `today` counts. It still does after the target is reached. */
export function isChallengeOpen({ startDate, endDate }: ChallengeDates, today: string): boolean {
  return startDate <= today && today <= endDate;
}

export function calculateRemainingDistanceM({ targetKm, accumulatedKm }: ChallengeTotals): number {
  const remainingM = (targetKm - accumulatedKm) * METERS_PER_UNIT.km;
  return remainingM > DISTANCE_TOLERANCE_M ? remainingM : 0;
}

/** Returns a value from 0 to 1. */
export function calculateCompletedFraction(challenge: ChallengeTotals): number {
  return calculateRemainingDistanceM(challenge) === 0 ? 1 : challenge.accumulatedKm / challenge.targetKm;
}

export function getChallengeStatus(challenge: ChallengeSummary, today: string): ChallengeStatus {
  if (calculateRemainingDistanceM(challenge) === 0) return 'completed';
  if (today < challenge.startDate) return 'upcoming';
  return today > challenge.endDate ? 'ended' : 'active';
}

/** Counts both dates. */
export function countChallengeDays({ startDate, endDate }: ChallengeDates): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** Spreads the remaining distance over the challenge's days after `today`, or over `today` if it is the last one. */
export function calculateDailyDistanceM(challenge: ChallengeSummary, today: string): number {
  const dayCount = Math.min(countChallengeDays(challenge), countDaysBetween(today, challenge.endDate));
  return calculateRemainingDistanceM(challenge) / Math.max(1, dayCount);
}

/** Orders active challenges by nearest end, then upcoming ones by nearest start, then the rest by latest end. */
export function sortChallenges(challenges: ChallengeSummary[], today: string): ChallengeSummary[] {
  function filterByStatus(...statuses: ChallengeStatus[]): ChallengeSummary[] {
    return challenges.filter((challenge) => statuses.includes(getChallengeStatus(challenge, today)));
  }

  return [
    ...filterByStatus('active').sort((first, second) => first.endDate.localeCompare(second.endDate)),
    ...filterByStatus('upcoming').sort((first, second) => first.startDate.localeCompare(second.startDate)),
    ...filterByStatus('completed', 'ended').sort((first, second) => second.endDate.localeCompare(first.endDate)),
  ];
}
