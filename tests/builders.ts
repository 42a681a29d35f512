import type { OwnRegistration, Profile, RaceDetail } from '../src/api/generated';

const METERS_PER_DEGREE_OF_LATITUDE = 111_194.9266;

/** Ten minutes into the window of buildRace. */
export const TEST_TIME_MS = Date.parse('2026-10-10T08:10:00Z');

/** Returns a coordinate on the course of buildRace, which leads due north. */
export function locateOnCourse(distanceM: number) {
  return { lat: 52 + distanceM / METERS_PER_DEGREE_OF_LATITUDE, lon: 5 };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'user-1',
    displayName: 'Ada Brandt',
    email: 'ada@example.com',
    birthDate: null,
    sex: null,
    units: 'km',
    consentAt: '2026-07-20T10:00:00Z',
    createdAt: '2026-07-20T10:00:00Z',
    ...overrides,
  };
}

export function buildRegistration(overrides: Partial<OwnRegistration> = {}): OwnRegistration {
  return {
    id: 'registration-1',
    bib: 27,
    categoryId: 'category-1',
    status: 'registered',
    isUnderReview: false,
    isManual: false,
    raceTimeS: null,
    dqReason: null,
    runId: null,
    ...overrides,
  };
}

export function buildRace(overrides: Partial<RaceDetail> = {}): RaceDetail {
  return {
    id: 'race-1',
    name: 'Canal 5K',
    date: '2026-10-10',
    timeZone: 'UTC',
    windowStart: '2026-10-10T08:00:00Z',
    windowEnd: '2026-10-10T10:00:00Z',
    mode: 'live',
    status: 'running',
    courseDistanceM: 5000,
    athleteLimit: 50,
    effectiveAthleteLimit: 50,
    registrationCount: 26,
    paid: false,
    isListed: true,
    isOrganizer: false,
    hasStartedAthlete: false,
    joinCode: 'CANA5K',
    publicSlug: 'canal-5k-x7k2m9qd',
    course: {
      fileName: 'canal.gpx',
      pointCount: 2,
      lapCount: 1,
      isLoop: false,
      outline: [locateOnCourse(0), locateOnCourse(5000)],
    },
    checkpoints: [0, 1, 2, 3, 4, 5].map((order) => ({
      id: `checkpoint-${order}`,
      order,
      distanceFromStartM: order * 1000,
      lapIndex: 0,
      radiusM: 30,
      ...locateOnCourse(order * 1000),
    })),
    categories: [
      { id: 'category-1', name: 'F 18–29', sex: 'F', minAge: 18, maxAge: 29 },
      { id: 'category-2', name: 'M 18–29', sex: 'M', minAge: 18, maxAge: 29 },
    ],
    registration: null,
    ...overrides,
  };
}
