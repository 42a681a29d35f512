import type { Page } from '@playwright/test';

import { createUser, expect, locateText, openApp, pressButton, test } from '../support/fixtures';
import { createPublishedRace } from '../support/races';
import { addAthlete, startTwoAthletes } from '../support/rankings';
import { runRace } from '../support/runs';

function locateRow(page: Page, labelStart: string) {
  return page.getByRole('button', { name: new RegExp(`^${labelStart}`) });
}

test('the athlete who passes checkpoint 2 first is ranked 1 within 15 seconds', async ({ page }) => {
  const { race, nora, noraRun } = await startTwoAthletes();
  await openApp(page, nora, `/races/${race.id}/ranking`);
  await expect(locateRow(page, '2nd, bib 2, Nora Vasik, Km 1')).toBeVisible();
  // Without an answer to a poll, only the socket can deliver the passage.
  await page.route('**/ranking?*', () => {});

  await noraRun.advanceTo(2100);

  await expect(locateRow(page, '1st, bib 2, Nora Vasik, Km 2')).toBeVisible({ timeout: 15_000 });
  await expect(locateRow(page, 'Your position: 1st')).toBeVisible();
});

test('polling updates the ranking when the socket is refused', async ({ page }) => {
  const { race, nora, noraRun } = await startTwoAthletes();
  await page.clock.install();
  await page.routeWebSocket(/\/ranking\/live/, (socket) => socket.close());
  await openApp(page, nora, `/races/${race.id}/ranking`);
  await expect(locateRow(page, '2nd, bib 2, Nora Vasik, Km 1')).toBeVisible();

  await noraRun.advanceTo(2100);
  await page.clock.fastForward(15_000);

  await expect(locateRow(page, '1st, bib 2, Nora Vasik, Km 2')).toBeVisible();
});

test('times of 20:00, 21:00, 21:00 and 22:00 give positions 1, 2, 2 and 4', async ({ page }) => {
  const organizer = await createUser();
  const race = await createPublishedRace(organizer);
  for (const finishTimeS of [1200, 1260, 1260, 1320]) {
    await runRace((await addAthlete(race, 'Ada Brandt')).user, race, { finishTimeS });
  }

  await openApp(page, organizer, `/races/${race.id}/results`);

  for (const labelStart of ['1st, bib 1', '2nd, bib 2', '2nd, bib 3', '4th, bib 4']) {
    await expect(locateRow(page, labelStart)).toBeVisible();
  }
});

test('a search in a virtual race leads to the splits of the athlete', async ({ page }) => {
  const organizer = await createUser();
  const race = await createPublishedRace(organizer, { mode: 'virtual' });
  await runRace((await addAthlete(race, 'Teo Mercado')).user, race, { finishTimeS: 1200 });
  await runRace((await addAthlete(race, 'Zoë Álvarez')).user, race, { finishTimeS: 1258 });
  await openApp(page, organizer, `/races/${race.id}/results`);

  await pressButton(page, 'Search athletes');
  await page.getByLabel('Search by name or bib').fill('alvarez');
  await expect(locateRow(page, '1st')).toBeHidden();
  await locateRow(page, '2nd, bib 2').click();

  await expect(locateText(page, '+0:58 to the winner')).toBeVisible();
});
