import { format, subWeeks } from 'date-fns';

import type { ChallengeDetail, RunListItem, WeekTotals } from '../src/api/generated';

const WEEK_COUNT = 12;
// The Monday before TEST_TIME_MS.
const CURRENT_MONDAY = new Date(2026, 9, 5);

/** A challenge that is active at TEST_TIME_MS. */
export function buildChallenge(overrides: Partial<ChallengeDetail> = {}): ChallengeDetail {
  return {
    id: 'challenge-1',
    name: 'Leaf Fall 100',
    targetKm: 100,
    startDate: '2026-10-01',
    endDate: '2026-10-31',
    joinCode: 'RUN234',
    memberCount: 64,
    accumulatedKm: 42.2,
    leaderboard: [{ position: 1, name: 'Ada Brandt', accumulatedKm: 42.2, isOwn: true }],
    runs: [],
    runCount: 0,
    ...overrides,
  };
}

/** Twelve weeks that end with `distancesKm` in the week of TEST_TIME_MS. A missing pace is 5:00 /km. */
export function buildWeeks(distancesKm: number[] = [], pacesSPerKm: number[] = []): WeekTotals[] {
  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const distanceKm = distancesKm.at(index - WEEK_COUNT) ?? 0;
    return {
      startDate: format(subWeeks(CURRENT_MONDAY, WEEK_COUNT - 1 - index), 'yyyy-MM-dd'),
      distanceM: distanceKm * 1000,
      movingTimeS: Math.round(distanceKm * (pacesSPerKm.at(index - WEEK_COUNT) ?? 300)),
      runCount: distanceKm > 0 ? 1 : 0,
    };
  });
}

export function buildRunListItem(overrides: Partial<RunListItem> = {}): RunListItem {
  return {
    id: 'run-1',
    kind: 'free',
    source: 'phone',
    state: 'finished',
    startedAt: '2026-10-08T07:00:00Z',
    endedAt: '2026-10-08T07:34:46Z',
    utcOffsetMinutes: 0,
    distanceM: 6400,
    movingTimeS: 2086,
    avgPaceSPerKm: 325.9,
    challengeId: null,
    challengeName: null,
    trackExpiresAt: '2027-01-06T07:34:46Z',
    isTrackExpired: false,
    thumbnail: [
      [
        { lat: 52.3701, lon: 4.8901 },
        { lat: 52.3802, lon: 4.9002 },
      ],
    ],
    race: null,
    ...overrides,
  };
}
