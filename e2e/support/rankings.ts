/** Rankings that the tests of the app and of the public page share. */

import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';

import { closeRace, disqualifyAthlete, type RaceDetail, setManualTime, type Sex } from '../../src/api/generated';
import { buildRankingRow, buildRankingView } from '../../tests/rankingBuilders';
import { createUser } from './fixtures';
import { createPublishedRace } from './races';
import { registerAthlete } from './registrations';
import { runRace } from './runs';

export const LONG_NAME = 'Maximiliana Alexandrovna Featherstonehaugh-Cholmondeley de la Cruz y Villanuevas';
export const ENTRANTS: { name: string; sex: Sex; finishTimeS: number; distanceM?: number }[] = [
  { name: 'Idris Keller', sex: 'M', finishTimeS: 1091 },
  { name: 'Suki Dalton', sex: 'F', finishTimeS: 1224, distanceM: 4500 },
  { name: 'Lena Aldana', sex: 'F', finishTimeS: 1126 },
  { name: 'Owen Toscani', sex: 'M', finishTimeS: 1268, distanceM: 3500 },
  { name: 'Teo Mercado', sex: 'M', finishTimeS: 1068 },
  { name: 'Rafa Quiroga', sex: 'M', finishTimeS: 1187, distanceM: 4500 },
  { name: 'Priya Hartley', sex: 'F', finishTimeS: 1315, distanceM: 4500 },
  { name: 'Mateo Bravo', sex: 'M', finishTimeS: 1352, distanceM: 4500 },
];

export async function addAthlete(race: RaceDetail, displayName: string, sex: Sex = 'F') {
  const user = await createUser({ displayName });
  const registration = await registerAthlete(user, race.id, { sex });
  return { user, path: { race_id: race.id, bib: registration.bib } };
}

/** Both athletes are between Km 1 and Km 2, where Teo leads Nora. */
export async function startTwoAthletes() {
  const race = await createPublishedRace(await createUser());
  await runRace((await addAthlete(race, 'Teo Mercado')).user, race, { paceSPerKm: 280, distanceM: 1500 });
  const { user: nora } = await addAthlete(race, 'Nora Vasik');
  const noraRun = await runRace(nora, race, { paceSPerKm: 300, distanceM: 1500 });
  return { race, nora, noraRun };
}

/** Three athletes have finished. `runs` are those of the six on the course, among them `user`. */
export async function createRaceInProgress() {
  const race = await createPublishedRace(await createUser());
  const runs = [];
  for (const { name, sex, ...options } of ENTRANTS) {
    const run = await runRace((await addAthlete(race, name, sex)).user, race, options);
    if (options.distanceM) runs.push(run);
  }
  const { user } = await addAthlete(race, 'Nora Vasik');
  runs.push(await runRace(user, race, { finishTimeS: 1452, distanceM: 3500 }));
  return { race, user, runs };
}

/** A closed race with a GPS finish, a manual finish, and one athlete in each section without a position. */
export async function createClosedRace() {
  const organizer = await createUser();
  const { client } = organizer;
  const race = await createPublishedRace(organizer);
  await runRace((await addAthlete(race, 'Lena Aldana')).user, race, { finishTimeS: 1126 });
  await runRace((await addAthlete(race, 'Ines Cabral')).user, race, { isMocked: true });
  await runRace((await addAthlete(race, 'Yara Pinto')).user, race, { distanceM: 3500 });
  const manual = await addAthlete(race, 'Tess Moreno');
  await setManualTime({ client, path: manual.path, body: { timeS: 1671, reason: 'Battery died' } });
  const disqualified = await addAthlete(race, 'Hana Lorenz');
  await disqualifyAthlete({ client, path: disqualified.path, body: { reason: 'Cut the course' } });
  await addAthlete(race, 'Suki Dalton');
  await closeRace({ client, path: { race_id: race.id } });
  return { race, organizer };
}

/** The race and `user` are named LONG_NAME, and the user's time is over 10 hours. */
export async function createVirtualMarathon() {
  const user = await createUser({ displayName: LONG_NAME, units: 'mi' });
  const windowStart = subDays(new Date(), 1);
  const race = await createPublishedRace(user, { name: LONG_NAME, mode: 'virtual', distanceM: 42_195, windowStart });
  await registerAthlete(user, race.id);
  await runRace(user, race, { finishTimeS: 36_369 });
  await runRace((await addAthlete(race, 'Nora Vasik')).user, race, { distanceM: 12_500 });
  return { race, user };
}

/** Answers ranking requests with 10,000 athletes. Registering them through the API would take minutes. */
export async function serveLargeRanking(page: Page) {
  const rows = Array.from({ length: 10_000 }, (_, index) =>
    buildRankingRow({
      bib: index + 1,
      position: index + 1,
      name: `Runner ${index + 1}`,
      section: 'onCourse',
      lastCheckpointOrder: 4,
      positionChange: 12 * ((index % 3) - 1),
      missedCheckpointOrders: index % 2 === 0 ? [2] : [],
    }),
  );
  const view = buildRankingView(rows);
  await page.routeWebSocket(/\/ranking\/live/, () => {});
  await page.route('**/ranking?*', (route) => {
    const { searchParams } = new URL(route.request().url());
    const offset = Number(searchParams.get('offset'));
    const pageRows = rows.slice(offset, offset + Number(searchParams.get('limit')));
    return route.fulfill({ json: { ...view, page: { ...view.page, offset, rows: pageRows } } });
  });
}
