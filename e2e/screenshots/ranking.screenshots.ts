import type { Page } from '@playwright/test';
import { addDays } from 'date-fns';

import { abortRequests, captureWithText, suspendRequests } from '../support/capture';
import { createUser, expect, locateText, openApp, pressButton, test } from '../support/fixtures';
import { createPublishedRace } from '../support/races';
import {
  addAthlete,
  createClosedRace,
  createRaceInProgress,
  createVirtualMarathon,
  ENTRANTS,
  LONG_NAME,
  serveLargeRanking,
} from '../support/rankings';
import { runRace } from '../support/runs';

async function captureSplits(page: Page, athleteName: string, name: string) {
  await pressButton(page, new RegExp(athleteName));
  await captureWithText(page, 'Avg pace', name);
  await pressButton(page, 'Back');
}

test('a race in progress and its results', async ({ page }) => {
  const { race, user, runs } = await createRaceInProgress();

  await openApp(page, user, `/races/${race.id}/ranking`);
  await captureWithText(page, 'Teo Mercado', 'ranking-live');
  await captureSplits(page, 'Suki Dalton', 'ranking-splits-running');
  await pressButton(page, 'Search athletes');
  await page.getByLabel('Search by name or bib').fill('Zed');
  await captureWithText(page, 'No athlete found', 'ranking-search-empty');
  await page.getByLabel('Search by name or bib').fill('teo');
  await captureWithText(page, 'Mateo Bravo', 'ranking-search');

  await Promise.all(runs.map((run) => run.completeRun()));
  await page.goto(`/races/${race.id}/results`);
  await captureWithText(page, 'Provisional', 'ranking-results');
  await captureSplits(page, 'Lena Aldana', 'ranking-splits');
});

test('final results with every section', async ({ page }) => {
  const { race, organizer } = await createClosedRace();

  await openApp(page, organizer, `/races/${race.id}/results`);
  await captureWithText(page, 'Did not finish', 'ranking-results-final');
  await captureSplits(page, 'Tess Moreno', 'ranking-splits-manual');
  await captureSplits(page, 'Ines Cabral', 'ranking-splits-review');
  await captureSplits(page, 'Hana Lorenz', 'ranking-splits-dq');
  await page.getByRole('radio', { name: /^M / }).first().click();
  await captureWithText(page, 'No one in this category', 'ranking-category-empty');
});

test('a virtual marathon with long values, in miles', async ({ page }) => {
  const { race, user } = await createVirtualMarathon();

  await openApp(page, user, `/races/${race.id}/results`);
  await captureWithText(page, 'Nora Vasik', 'ranking-results-long');
  await captureSplits(page, LONG_NAME, 'ranking-splits-long');
});

test('the end of a ranking of 10,000 athletes', async ({ page }) => {
  const user = await createUser();
  const race = await createPublishedRace(user);
  await serveLargeRanking(page);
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
  await captureWithText(page, 'Mateo Bravo', 'ranking-start-list');
  await page.goto(`/races/${race.id}/results`);
  await captureWithText(page, 'No finishers yet', 'ranking-results-empty');
});

test('loading, error and offline', async ({ page }) => {
  const race = await createPublishedRace(await createUser());
  const { user } = await addAthlete(race, 'Nora Vasik');
  await runRace(user, race, { distanceM: 2500 });
  await page.clock.install();
  await page.routeWebSocket(/\/ranking\/live/, (socket) => socket.close());
  await openApp(page, user, `/races/${race.id}/ranking`);
  await expect(locateText(page, 'Nora Vasik')).toBeVisible();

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
