import type { Page } from '@playwright/test';
import { subHours, subWeeks } from 'date-fns';

import { type Progress, withdrawFromRace } from '../../src/api/generated';
import { API_URL } from '../support/addresses';
import { abortRequests, captureScreen, captureWithText, suspendRequests } from '../support/capture';
import { createUser, locateText, openApp, pressButton, test } from '../support/fixtures';
import { tapWeek } from '../support/progress';
import { createFreeRun, runRace } from '../support/runs';
import { createRaceEntry, holdFinish, startRun } from '../support/runScreens';
import { runDistance } from '../support/simulator';

const DISTANCES_KM = [14.2, 16.8, 15.1, 19.4, 0, 17.6, 21.3, 23, 20.2, 26.4, 28.1, 24.6];
const PACES_S_PER_KM = [352, 349, 351, 343, 0, 345, 338, 334, 336, 328, 326, 318];

/** Replaces the weekly totals in the server's response, to show a training history that is slow to upload. */
async function overrideWeeks(page: Page, distancesKm: number[]) {
  await page.route(`${API_URL}/me/progress*`, async (route) => {
    const response = await route.fetch();
    const progress: Progress = await response.json();
    const weeks = progress.weeks.map(({ startDate }, index) => {
      const distanceKm = distancesKm[index] ?? 0;
      const movingTimeS = Math.round(distanceKm * (PACES_S_PER_KM[index] ?? 0));
      return { startDate, distanceM: distanceKm * 1000, movingTimeS, runCount: Math.ceil(distanceKm / 10) };
    });
    await route.fulfill({ response, json: { weeks } });
  });
}

test('chart and history', async ({ page }) => {
  const { runner: user, race } = await createRaceEntry();
  await Promise.all([
    runRace(user, race, { finishTimeS: 1452 }),
    createFreeRun(user, { distanceM: 6400, paceSPerKm: 326, startedAt: subHours(new Date(), 48) }),
    createFreeRun(user, { distanceM: 8150, paceSPerKm: 321, startedAt: subHours(new Date(), 96) }),
    createFreeRun(user, { distanceM: 4200, paceSPerKm: 354, startedAt: subWeeks(new Date(), 14) }),
  ]);
  await overrideWeeks(page, DISTANCES_KM);

  await openApp(page, user, '/progress');
  await captureWithText(page, '226.7', 'progress-loaded');
  await tapWeek(page, 8);
  await captureScreen(page, 'progress-week-selected');

  await abortRequests(page, '/**');
  await page.reload();
  await captureWithText(page, 'You’re offline', 'progress-offline');
});

test('extreme charts in miles', async ({ page }) => {
  const user = await createUser({ units: 'mi' });
  await createFreeRun(user, { startedAt: subWeeks(new Date(), 14) });
  await openApp(page, user, '/progress');
  await captureWithText(page, 'Average pace', 'progress-no-recent-runs');

  await createFreeRun(user, { paceSPerKm: 420 });
  await page.reload();
  await captureWithText(page, '11:16', 'progress-one-run');

  await overrideWeeks(page, DISTANCES_KM.with(9, 200));
  await page.reload();
  await page.getByRole('slider', { name: /124\.2 mi/ }).waitFor();
  await tapWeek(page, 9);
  await captureScreen(page, 'progress-200-km-week');
});

test('a run that is still on the phone', async ({ page }) => {
  const { runner, race } = await createRaceEntry();
  await createFreeRun(runner, { startedAt: subWeeks(new Date(), 1) });
  await openApp(page, runner, `/run?raceId=${race.id}`);
  await locateText(page, race.name).waitFor();
  await page.route(`${API_URL}/runs`, (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await startRun(page);
  await runDistance(page, 1500);
  await holdFinish(page);

  await page.goto('/progress');
  await captureWithText(page, 'Waiting to upload', 'progress-waiting');

  await withdrawFromRace({ client: runner.client, path: { race_id: race.id } });
  await page.unrouteAll();
  await page.reload();
  await captureWithText(page, 'Not accepted', 'progress-refused');
});

test('loading, error and empty', async ({ page }) => {
  await suspendRequests(page, '/runs*');
  await openApp(page, await createUser(), '/progress');
  await page.getByRole('heading', { name: 'Progress' }).waitFor();
  await captureScreen(page, 'progress-loading');

  await abortRequests(page, '/runs*');
  await page.reload();
  await captureWithText(page, 'Couldn’t load your progress', 'progress-error');

  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await captureWithText(page, 'Start your first run', 'progress-empty');
});
