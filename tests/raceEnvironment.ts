import { addRaceRoutes } from '../dev/inMemoryApi/raceRoutes';
import type { Profile, RaceDetail } from '../src/api/generated';
import { createTestEnvironment } from './testEnvironment';

/** Builds a test environment whose API serves `races`. */
export async function createRaceEnvironment(races: RaceDetail[], profile?: Profile | null) {
  const environment = await createTestEnvironment(profile);
  addRaceRoutes(environment.api, races);
  return environment;
}
