/** A church 5K on three laps of a park, and the kinds of entrant that its organizer has to deal with. */

import { addGuest, type AthleteDetails, type RaceDetail, setManualTime } from '../../src/api/generated';
import { createUser, type TestUser } from './fixtures';
import { createPublishedRace, type TestRaceOptions } from './races';
import { registerAthlete } from './registrations';
import { runRace } from './runs';
import { buildCourseTrack } from './tracks';

const SHORTCUT = { startM: 2100, endM: 2900 };

export interface ChurchRace {
  organizer: TestUser;
  race: RaceDetail;
}

export async function createChurchRace(options: TestRaceOptions = {}): Promise<ChurchRace> {
  const organizer = await createUser();
  const race = await createPublishedRace(organizer, {
    name: 'St Anne’s Church 5K',
    lapCount: 3,
    categories: [
      { name: 'F 18–39', sex: 'F', minAge: 18, maxAge: 39 },
      { name: 'F 40+', sex: 'F', minAge: 40, maxAge: 120 },
      { name: 'M 18–39', sex: 'M', minAge: 18, maxAge: 39 },
      { name: 'M 40+', sex: 'M', minAge: 40, maxAge: 120 },
    ],
    ...options,
  });
  return { organizer, race };
}

export function buildAthleteDetails(sex: AthleteDetails['sex'], age: number): AthleteDetails {
  return { sex, birthDate: `${new Date().getFullYear() - age}-01-01` };
}

async function registerRunner({ race }: ChurchRace, displayName: string, details = buildAthleteDetails('M', 30)) {
  const runner = await createUser({ displayName });
  await registerAthlete(runner, race.id, details);
  return runner;
}

export async function addFinisher(church: ChurchRace, name: string, finishTimeS: number, details?: AthleteDetails) {
  await runRace(await registerRunner(church, name, details), church.race, { finishTimeS });
}

/** The runner's uploads stop after Km 3. */
export async function addRunnerWithDeadBattery(church: ChurchRace, name: string) {
  await runRace(await registerRunner(church, name), church.race, { distanceM: 3200 });
}

/** The runner passes every checkpoint, but crosses the park in a straight line on the second lap. */
export async function addRunnerWithShortcut(church: ChurchRace, name: string, finishTimeS: number) {
  const { race } = church;
  if (!race.course) throw new Error(`Race id=${race.id} has no course`);
  const outline = buildCourseTrack(race.course, 30, finishTimeS).filter(
    ({ distanceM }) => distanceM < SHORTCUT.startM || distanceM > SHORTCUT.endM,
  );
  const course = { ...race.course, lapCount: 1, outline };
  await runRace(await registerRunner(church, name), { ...race, course }, { finishTimeS });
}

/** Adds an entrant without a phone, with a manual time if `timeS` is given. */
export async function addGuestEntrant({ organizer: { client }, race }: ChurchRace, name: string, timeS?: number) {
  const path = { race_id: race.id };
  const { data: guest } = await addGuest({ client, path, body: { name, ...buildAthleteDetails('F', 70) } });
  if (timeS) await setManualTime({ client, path: { ...path, bib: guest.bib }, body: { timeS, reason: 'No phone' } });
}
