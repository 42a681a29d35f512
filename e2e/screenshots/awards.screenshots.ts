import type { Page } from '@playwright/test';

import { closeRace } from '../../src/api/generated';
import { abortRequests, captureScreen, suspendRequests } from '../support/capture';
import {
  addFinisher,
  addGuestEntrant,
  addRunnerWithDeadBattery,
  buildAthleteDetails,
  type ChurchRace,
  createChurchRace,
} from '../support/churchRace';
import { expect, locateText, openApp, test } from '../support/fixtures';

async function openAwards(page: Page, { organizer, race }: ChurchRace) {
  await openApp(page, organizer, `/races/${race.id}/awards`);
}

test('awards, provisional and final', async ({ page }) => {
  const church = await createChurchRace();
  await addFinisher(church, 'Lena Ashcombe', 1126, buildAthleteDetails('F', 25));
  await addFinisher(church, 'Priya Holloran', 1315, buildAthleteDetails('F', 28));
  await addGuestEntrant(church, 'Maria de los Ángeles Fernández-Villaverde', 36_065);
  await addFinisher(church, 'Teo Marlund', 1068);
  await addFinisher(church, 'Idris Kovane', 1091);
  await addFinisher(church, 'Rafa Quintero', 1091);
  await addRunnerWithDeadBattery(church, 'Bram Oyelle');
  await openAwards(page, church);
  await expect(locateText(page, 'One prize a person')).toBeVisible();
  await captureScreen(page, 'awards-provisional');

  await closeRace({ client: church.organizer.client, path: { race_id: church.race.id } });
  await page.getByRole('switch').click();
  await expect(locateText(page, 'Final')).toBeVisible();
  await captureScreen(page, 'awards-final');

  await page.getByRole('switch').click();
  await page.getByRole('group', { name: 'M 18–39' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'awards-categories');
});

test('awards empty', async ({ page }) => {
  await openAwards(page, await createChurchRace());
  await expect(locateText(page, 'No winners yet')).toBeVisible();
  await captureScreen(page, 'awards-empty');
});

test('awards loading', async ({ page }) => {
  await suspendRequests(page, '/races/*/awards');
  await openAwards(page, await createChurchRace());
  await expect(locateText(page, 'St Anne’s Church 5K')).toBeVisible();
  await captureScreen(page, 'awards-loading');
});

test('awards error', async ({ page }) => {
  await abortRequests(page, '/races/*/awards');
  await openAwards(page, await createChurchRace());
  await expect(locateText(page, 'Couldn’t load the awards')).toBeVisible();
  await captureScreen(page, 'awards-error');
});
