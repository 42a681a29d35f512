import type { Page } from '@playwright/test';
import { addDays } from 'date-fns';

import { abortRequests, suspendRequests } from '../support/capture';
import { createUser, expect, locateText, test } from '../support/fixtures';
import { disablePush, LAPTOP_VIEWPORT, openPublicPage } from '../support/publicPage';
import { createPublishedRace } from '../support/races';
import {
  addAthlete,
  createClosedRace,
  createRaceInProgress,
  createVirtualMarathon,
  ENTRANTS,
  serveLargeRanking,
} from '../support/rankings';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 1100, height: 720 },
  LAPTOP_VIEWPORT,
  { width: 1920, height: 1080 },
];
// The printable area of an A4 sheet.
const PAPER_VIEWPORT = { width: 688, height: 1017 };
const OUTPUT_DIRECTORY = 'screenshots/public';

/** Saves <width>/<name>-<theme>.png for each viewport and theme, and checks that nothing overflows sideways. */
async function capturePage(page: Page, text: string, name: string) {
  await expect(locateText(page, text)).toBeVisible();
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.evaluate(() => new Promise(requestAnimationFrame));
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${viewport.width}/${name}-${colorScheme}.png` });
    }
    await expect.soft(page.locator('html'), name).toHaveJSProperty('scrollWidth', viewport.width);
  }
}

async function capturePrint(page: Page, name: string) {
  await page.reload();
  await page.setViewportSize(PAPER_VIEWPORT);
  await page.emulateMedia({ media: 'print' });
  await expect(locateText(page, /As of/)).toBeVisible();
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/print/${name}.png`, fullPage: true });
  await page.emulateMedia({ media: 'screen' });
}

test('a live race and its provisional results', async ({ page }) => {
  const { race, runs } = await createRaceInProgress();
  await openPublicPage(page, race, '?search=Zed');
  await capturePage(page, 'No athlete found', 'no-match');
  await openPublicPage(page, race, '?bib=2');
  await capturePage(page, 'Avg pace', 'splits');
  await openPublicPage(page, race);
  await capturePage(page, 'Teo Mercado', 'live');

  await Promise.all(runs.map((run) => run.completeRun()));
  await capturePage(page, 'Provisional', 'provisional');
  await capturePrint(page, 'provisional');
});

test('final results', async ({ page }) => {
  const { race } = await createClosedRace();
  await openPublicPage(page, race);
  await capturePage(page, 'Final', 'final');
  await capturePrint(page, 'final');
  await openPublicPage(page, race, '?bib=4');
  await capturePage(page, 'Timed by the organizer', 'splits-manual');
  await openPublicPage(page, race, '?bib=5');
  await capturePage(page, 'Disqualified', 'splits-dq');
});

test('the start list of a five-lap race', async ({ page }) => {
  const race = await createPublishedRace(await createUser(), { windowStart: addDays(new Date(), 3), lapCount: 5 });
  await openPublicPage(page, race);
  await capturePage(page, 'No athletes yet', 'empty');

  for (const { name, sex } of ENTRANTS) await addAthlete(race, name, sex);
  await capturePage(page, 'Lena Aldana', 'start-list');
  await capturePrint(page, 'start-list');
});

test('a virtual marathon without a course, with long values, in miles', async ({ page }) => {
  const { race } = await createVirtualMarathon();
  await openPublicPage(page, race, '?units=mi');
  await capturePage(page, 'Nora Vasik', 'virtual');
  await capturePrint(page, 'virtual');
  await openPublicPage(page, race, '?units=mi&bib=1');
  await capturePage(page, 'Avg pace', 'splits-long');
});

test('the last positions of 10,000', async ({ page }) => {
  await serveLargeRanking(page);
  await openPublicPage(page, await createPublishedRace(await createUser()));
  await locateText(page, 'Runner 1').hover();
  await page.mouse.wheel(0, 559_900);
  await capturePage(page, 'Runner 10000', 'large');
});

test('connection lost, error, loading and unknown race', async ({ page }) => {
  await disablePush(page);
  await openPublicPage(page, { publicSlug: 'no-such-race' });
  await capturePage(page, 'Race not found', 'unknown-race');

  await openPublicPage(page, (await createRaceInProgress()).race);
  await expect(locateText(page, 'Teo Mercado')).toBeVisible();
  await abortRequests(page, '/public/**');
  await page.clock.fastForward(120_000);
  await capturePage(page, 'Connection lost', 'connection-lost');
  await page.reload();
  await capturePage(page, 'Couldn’t load the ranking', 'error');
  await suspendRequests(page, '/public/**');
  await page.reload();
  await capturePage(page, 'Chipless', 'loading');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await suspendRequests(page, '/public/*/ranking?*');
  await page.reload();
  await capturePage(page, 'Pos', 'loading-ranking');
});
