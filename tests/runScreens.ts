import { act, fireEvent, screen } from '@testing-library/react-native';

import { addRaceRoutes } from '../dev/inMemoryApi/raceRoutes';
import { addRunRoutes } from '../dev/inMemoryApi/runRoutes';
import type { GetRunData, RaceDetail, RunDetail, RunRaceDetail } from '../src/api/generated';
import { buildProfile, buildRace, buildRegistration, locateOnCourse } from './builders';
import { pressButton } from './renderApp';
import { flushPromises } from './runner';
import { createTestEnvironment, type TestEnvironment } from './testEnvironment';

export function buildRegisteredRace(overrides: Partial<RaceDetail> = {}) {
  return buildRace({ registration: buildRegistration(), ...overrides });
}

/** A counted finish in the race of buildRace. */
export function buildRunRace(overrides: Partial<RunRaceDetail> = {}): RunRaceDetail {
  return {
    id: 'race-1',
    name: 'Canal 5K',
    mode: 'live',
    raceStatus: 'running',
    courseDistanceM: 5000,
    checkpoints: buildRace().checkpoints,
    registrationId: 'registration-1',
    bib: 27,
    status: 'finished',
    isCounted: true,
    isUnderReview: false,
    isManual: false,
    raceTimeS: 1452,
    passageTimesS: [0, 298, null, 879, 1173, 1452],
    position: 11,
    athleteCount: 42,
    reviewFlags: [],
    dqReason: null,
    missingDistanceM: null,
    ...overrides,
  };
}

/** A free run of 2.50 km in 12:00. */
export function buildRunDetail(overrides: Partial<RunDetail> = {}): RunDetail {
  return {
    id: 'run-1',
    kind: 'free',
    source: 'phone',
    state: 'finished',
    startedAt: '2026-10-10T08:00:00Z',
    endedAt: '2026-10-10T08:12:00Z',
    utcOffsetMinutes: 0,
    distanceM: 2500,
    movingTimeS: 720,
    avgPaceSPerKm: 288,
    challengeId: null,
    challengeName: null,
    trackExpiresAt: '2027-01-08T08:12:00Z',
    isTrackExpired: false,
    kmSplits: [
      { distanceM: 1000, durationS: 300 },
      { distanceM: 1000, durationS: 290 },
      { distanceM: 500, durationS: 130 },
    ],
    mileSplits: [
      { distanceM: 1609.344, durationS: 477 },
      { distanceM: 890.656, durationS: 243 },
    ],
    segments: [[locateOnCourse(0), locateOnCourse(2500)]],
    race: null,
    ...overrides,
  };
}

/** Builds an environment that serves `races` and accepts uploads. */
export async function createRunEnvironment({ races = [] as RaceDetail[], profile = buildProfile() } = {}) {
  const environment = await createTestEnvironment(profile);
  addRaceRoutes(environment.api, races);
  return { ...environment, server: addRunRoutes(environment.api) };
}

export function serveRun({ api }: TestEnvironment, run: RunDetail) {
  api.addRoute<GetRunData, RunDetail>('GET', '/runs/{run_id}', () => run);
}

/** Finishes the run on Live run as a screen reader does, which takes no long press. */
export async function activateFinish() {
  fireEvent(screen.getByRole('button', { name: 'Finish' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await pressButton('Finish run');
  await act(flushPromises);
}
