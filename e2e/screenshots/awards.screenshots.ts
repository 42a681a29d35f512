import type { Page } from '@playwright/test';

import { closeRace } from '../../src/api/generated';
import { abortRequests, captureScreen, captureWithText, suspendRequests } from '../support/capture';
import {
  addFinisher,
  addGuestEntrant,
  addRunnerWithDeadBattery,
  buildAthleteDetails,
  type ChurchRace,
  createChurchRace,
} from '../support/churchRace';
import { openApp, test } from '../support/fixtures';

async function openAwards(page: Page, { organizer, race }: ChurchRace) {
  await openApp(page, organizer, `/races/${race.id}/awards`);
}

test('awards, provisional and final', async ({ page }) => {
  const church = await createChurchRace();
  await addFinisher(church, 'Lena Aldana', 1126, buildAthleteDetails('F', 25));
  await addFinisher(church, 'Priya Hartley', 1315, buildAthleteDetails('F', 28));
  await addGuestEntrant(church, 'Maria de los Ángeles Fernández-Villaverde', 36_065);
  await addFinisher(church, 'Teo Mercado', 1068);
  await addFinisher(church, 'Idris Keller', 1091);
  await addFinisher(church, 'Rafa Quiroga', 1091);
  await addRunnerWithDeadBattery(church, 'Bram Osborn');
  await openAwards(page, church);
  await captureWithText(page, 'One prize a person', 'awards-provisional');

  await closeRace({ client: church.organizer.client, path: { race_id: church.race.id } });
  await page.getByRole('switch').click();
  await captureWithText(page, 'Final', 'awards-final');

  await page.getByRole('switch').click();
  await page.getByRole('group', { name: 'M 18–39' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'awards-categories');
});

test('awards empty', async ({ page }) => {
  await openAwards(page, await createChurchRace());
  await captureWithText(page, 'No winners yet', 'awards-empty');
});

test('awards loading', async ({ page }) => {
  await suspendRequests(page, '/races/*/awards');
  await openAwards(page, await createChurchRace());
  await captureWithText(page, 'St Anne’s Church 5K', 'awards-loading');
});

test('awards error', async ({ page }) => {
  await abortRequests(page, '/races/*/awards');
  await openAwards(page, await createChurchRace());
  await captureWithText(page, 'Couldn’t load the awards', 'awards-error');
});
