import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { subHours } from 'date-fns';

import { getRace } from '../../src/api/generated';
import { createUser, expect, locateText, openApp, pressButton, test, type TestUser } from '../support/fixtures';
import { createFreeRun, runRace } from '../support/runs';
import { createRaceEntry } from '../support/runScreens';

/** Decodes the PNG at `path` in the browser. Colors are "red,green,blue,alpha". */
async function inspectPng(page: Page, path: string) {
  return page.evaluate(
    async (uri) => {
      const image = await createImageBitmap(await (await fetch(uri)).blob());
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const { data, width, height } = context.getImageData(0, 0, image.width, image.height);
      const sharesByColor: Record<string, number> = {};
      for (let index = 0; index < data.length; index += 4) {
        const color = data.subarray(index, index + 4).join();
        sharesByColor[color] = (sharesByColor[color] ?? 0) + 1 / (width * height);
      }
      return { width, sharesByColor };
    },
    `data:image/png;base64,${await readFile(path, 'base64')}`,
  );
}

async function fetchRaceTimeS({ client }: TestUser, raceId: string) {
  return (await getRace({ client, path: { race_id: raceId } })).data.registration?.raceTimeS;
}

test('the sticker of a saved run is saved as a 1080 px PNG with alpha', async ({ page }, testInfo) => {
  const runner = await createUser();
  const run = await createFreeRun(runner);
  await openApp(page, runner, `/runs/${run.id}`);
  await pressButton(page, 'Sticker');

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Save to photos')]);

  const path = testInfo.outputPath('sticker.png');
  await download.saveAs(path);
  const { width, sharesByColor } = await inspectPng(page, path);
  expect(width).toBe(1080);
  expect(sharesByColor['0,0,0,0'], 'transparent background').toBeGreaterThan(0.8);
  expect(sharesByColor['255,122,51,255'], 'orange route').toBeGreaterThan(0.01);
  expect(sharesByColor['255,255,255,255'], 'white figures').toBeGreaterThan(0.03);
});

test('a free run replaces a finish after a confirmation', async ({ page }) => {
  const { runner, race } = await createRaceEntry({ mode: 'virtual' });
  await runRace(runner, race, { finishTimeS: 1500, startedAt: subHours(new Date(), 3) });
  const freeRun = await createFreeRun(runner, { distanceM: 5300, paceSPerKm: 280.1 });
  await openApp(page, runner, `/runs/${freeRun.id}`);

  await pressButton(page, 'Submit to race');
  await pressButton(page, 'Submit run');
  await expect(page.getByLabel('Current result 25:00')).toBeVisible();
  await pressButton(page, 'Replace result');

  await expect(locateText(page, 'Athlete splits')).toBeVisible();
  expect(await fetchRaceTimeS(runner, race.id)).toBe(1400);
});

test('Discard withdraws a race result', async ({ page }) => {
  const { runner, race } = await createRaceEntry();
  const run = await runRace(runner, race);
  await openApp(page, runner, `/runs/${run.id}`);

  await pressButton(page, 'Discard');
  await expect(locateText(page, 'Your result is withdrawn')).toBeVisible();
  await pressButton(page, 'Discard run');

  await expect.poll(() => fetchRaceTimeS(runner, race.id)).toBeNull();
});
