import type { Page } from '@playwright/test';
import { addDays, subDays } from 'date-fns';

import { closeRace, disqualifyAthlete, type RaceDetail, setManualTime, type Sex } from '../../src/api/generated';
import { buildRankingRow, buildRankingView } from '../../tests/rankingBuilders';
import { abortRequests, captureWithText, suspendRequests } from '../support/capture';
import { createUser, expect, locateText, openApp, pressButton, test } from '../support/fixtures';
import { createPublishedRace } from '../support/races';
import { registerAthlete } from '../support/registrations';
import { runRace } from '../support/runs';

const LONG_NAME = 'Maximiliana Alexandrovna Featherstonehaugh-Cholmondeley de la Cruz y Villanuevas';
const ENTRANTS: { name: string; sex: Sex; finishTimeS: number; distanceM?: number }[] = [
  { name: 'Idris Kovane', sex: 'M', finishTimeS: 1091 },
  { name: 'Suki Darrow', sex: 'F', finishTimeS: 1224, distanceM: 4500 },
  { name: 'Lena Ashcombe', sex: 'F', finishTimeS: 1126 },
  { name: 'Owen Tarrick', sex: 'M', finishTimeS: 1268, distanceM: 3500 },
  { name: 'Teo Marlund', sex: 'M', finishTimeS: 1068 },
  { name: 'Rafa Quintero', sex: 'M', finishTimeS: 1187, distanceM: 4500 },
  { name: 'Priya Holloran', sex: 'F', finishTimeS: 1315, distanceM: 4500 },
  { name: 'Mateo Brisk', sex: 'M', finishTimeS: 1352, distanceM: 4500 },
];

async function addAthlete(race: RaceDetail, displayName: string, sex: Sex = 'F') {
  const user = await createUser({ displayName });
  const registration = await registerAthlete(user, race.id, { sex });
  return { user, path: { race_id: race.id, bib: registration.bib } };
}

async function captureSplits(page: Page, athleteName: string, name: string) {
  await pressButton(page, new RegExp(athleteName));
  await captureWithText(page, 'Avg pace', name);
  await pressButton(page, 'Back');
}

test('a race in progress and its results', async ({ page }) => {
  const race = await createPublishedRace(await createUser());
  const runs = [];
  for (const { name, sex, ...options } of ENTRANTS) {
    const run = await runRace((await addAthlete(race, name, sex)).user, race, options);
    if (options.distanceM) runs.push(run);
  }
  const { user } = await addAthlete(race, 'Nora Velde');
  runs.push(await runRace(user, race, { finishTimeS: 1452, distanceM: 3500 }));

  await openApp(page, user, `/races/${race.id}/ranking`);
  await captureWithText(page, 'Teo Marlund', 'ranking-live');
  await captureSplits(page, 'Suki Darrow', 'ranking-splits-running');
  await pressButton(page, 'Search athletes');
  await page.getByLabel('Search by name or bib').fill('Zed');
  await captureWithText(page, 'No athlete found', 'ranking-search-empty');
  await page.getByLabel('Search by name or bib').fill('teo');
  await captureWithText(page, 'Mateo Brisk', 'ranking-search');

  await Promise.all(runs.map((run) => run.completeRun()));
  await page.goto(`/races/${race.id}/results`);
  await captureWithText(page, 'Provisional', 'ranking-results');
  await captureSplits(page, 'Lena Ashcombe', 'ranking-splits');
});

test('final results with every section', async ({ page }) => {
  const organizer = await createUser();
  const { client } = organizer;
  const race = await createPublishedRace(organizer);
  await runRace((await addAthlete(race, 'Lena Ashcombe')).user, race, { finishTimeS: 1126 });
  await runRace((await addAthlete(race, 'Ines Corvane')).user, race, { isMocked: true });
  await runRace((await addAthlete(race, 'Yara Penhale')).user, race, { distanceM: 3500 });
  const manual = await addAthlete(race, 'Tess Marwick');
  await setManualTime({ client, path: manual.path, body: { timeS: 1671, reason: 'Battery died' } });
  const disqualified = await addAthlete(race, 'Hana Lindero');
  await disqualifyAthlete({ client, path: disqualified.path, body: { reason: 'Cut the course' } });
  await addAthlete(race, 'Suki Darrow');
  await closeRace({ client, path: { race_id: race.id } });

  await openApp(page, organizer, `/races/${race.id}/results`);
  await captureWithText(page, 'Did not finish', 'ranking-results-final');
  await captureSplits(page, 'Tess Marwick', 'ranking-splits-manual');
  await captureSplits(page, 'Ines Corvane', 'ranking-splits-review');
  await captureSplits(page, 'Hana Lindero', 'ranking-splits-dq');
  await page.getByRole('radio', { name: /^M / }).first().click();
  await captureWithText(page, 'No one in this category', 'ranking-category-empty');
});

test('a virtual marathon with long values, in miles', async ({ page }) => {
  const user = await createUser({ displayName: LONG_NAME, units: 'mi' });
  const windowStart = subDays(new Date(), 1);
  const race = await createPublishedRace(user, { name: LONG_NAME, mode: 'virtual', distanceM: 42_195, windowStart });
  await registerAthlete(user, race.id);
  await runRace(user, race, { finishTimeS: 36_369 });
  await runRace((await addAthlete(race, 'Nora Velde')).user, race, { distanceM: 12_500 });

  await openApp(page, user, `/races/${race.id}/results`);
  await captureWithText(page, 'Nora Velde', 'ranking-results-long');
  await captureSplits(page, LONG_NAME, 'ranking-splits-long');
});

test('the end of a ranking of 10,000 athletes', async ({ page }) => {
  const user = await createUser();
  const race = await createPublishedRace(user);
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
  // Registering 10,000 athletes through the API would take minutes, so the test serves the pages.
  await page.routeWebSocket(/\/ranking\/live/, () => {});
  await page.route('**/ranking?*', (route) => {
    const offset = Number(new URL(route.request().url()).searchParams.get('offset'));
    return route.fulfill({ json: { ...view, page: { ...view.page, offset, rows: rows.slice(offset, offset + 60) } } });
  });
  await openApp(page, user, `/races/${race.id}/ranking`);

  await locateText(page, 'Runner 1').hover();
  await page.mouse.wheel(0, 600_000);

  await captureWithText(page, 'Runner 10000', 'ranking-large');
});

test('a race before its start', async ({ page }) => {
  const user = await createUser();
  const race = await createPublishedRace(user, { windowStart: addDays(new Date(), 3) });
  await openApp(page, user, `/races/${race.id}/ranking`);
  await captureWithText(page, 'No athletes yet', 'ranking-empty');

  for (const { name, sex } of ENTRANTS) await addAthlete(race, name, sex);
  await captureWithText(page, 'Mateo Brisk', 'ranking-start-list');
  await page.goto(`/races/${race.id}/results`);
  await captureWithText(page, 'No finishers yet', 'ranking-results-empty');
});

test('loading, error and offline', async ({ page }) => {
  const race = await createPublishedRace(await createUser());
  const { user } = await addAthlete(race, 'Nora Velde');
  await runRace(user, race, { distanceM: 2500 });
  await page.clock.install();
  await page.routeWebSocket(/\/ranking\/live/, (socket) => socket.close());
  await openApp(page, user, `/races/${race.id}/ranking`);
  await expect(locateText(page, 'Nora Velde')).toBeVisible();

  await abortRequests(page, '/races/*/ranking?*');
  await page.clock.fastForward(15_000);
  await captureWithText(page, 'You’re offline', 'ranking-offline');
  await page.reload();
  await captureWithText(page, 'Couldn’t load the ranking', 'ranking-error');
  await suspendRequests(page, '/races/*');
  await suspendRequests(page, '/races/*/ranking?*');
  await page.reload();
  await captureWithText(page, 'Pos', 'ranking-loading');
});
