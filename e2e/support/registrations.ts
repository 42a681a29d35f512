import { type AthleteDetails, registerForRace } from '../../src/api/generated';
import type { TestUser } from './fixtures';

/** Registers `user` for the race, and returns the registration with its id and bib. */
export async function registerAthlete(user: TestUser, raceId: string, details: Partial<AthleteDetails> = {}) {
  const { data } = await registerForRace({
    client: user.client,
    path: { race_id: raceId },
    body: { birthDate: '2000-01-01', sex: 'F', ...details },
  });
  return data;
}
