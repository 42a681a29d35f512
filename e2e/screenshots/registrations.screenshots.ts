import type { Page } from '@playwright/test';
import { subMinutes } from 'date-fns';

import { disqualifyAthlete, type RosterEntry } from '../../src/api/generated';
import { buildFlaggedEntry, buildRosterEntry } from '../../tests/rosterBuilders';
import { API_URL } from '../support/addresses';
import { abortRequests, captureScreen, captureWithText, suspendRequests } from '../support/capture';
import {
  addFinisher,
  addGuestEntrant,
  addRunnerWithDeadBattery,
  addRunnerWithShortcut,
  buildAthleteDetails,
  type ChurchRace,
  createChurchRace,
} from '../support/churchRace';
import { expect, openApp, pressButton, test } from '../support/fixtures';

const LONG_NAME = 'Maria de los Ángeles Fernández-Villaverde y Montenegro de la Santísima Trinidad';

async function openRegistrations(page: Page, { organizer, race }: ChurchRace) {
  await openApp(page, organizer, `/races/${race.id}/registrations`);
}

test('registrations and their sheets', async ({ page }) => {
  test.slow();
  const church = await createChurchRace();
  await addFinisher(church, 'Amara Touray', 1478, buildAthleteDetails('F', 34));
  await addRunnerWithDeadBattery(church, 'Bram Osborn');
  await addGuestEntrant(church, 'Edith Moor', 2490);
  await addGuestEntrant(church, 'Yara Pinto');
  await addFinisher(church, 'Felix Dressel', 960);
  await addRunnerWithShortcut(church, 'Cal Winslow', 1503);
  const path = { race_id: church.race.id, bib: 5 };
  await disqualifyAthlete({ client: church.organizer.client, path, body: { reason: 'Rode a bicycle' } });
  await openRegistrations(page, church);
  await captureWithText(page, 'Cal Winslow', 'registrations-loaded');

  await pressButton(page, 'Disqualify Cal Winslow');
  await captureScreen(page, 'registrations-disqualify');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Add entrant');
  await captureScreen(page, 'registrations-add-entrant');
  await pressButton(page, 'Close');

  await pressButton(page, 'Close race');
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Close race' })).toBeEnabled();
  await captureScreen(page, 'registrations-close');
  await pressButton(page, 'Keep it open');

  await pressButton(page, /Amara Touray/);
  await captureScreen(page, 'registrations-menu');

  await pressButton(page, 'Remove from race');
  await captureScreen(page, 'registrations-remove');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Enter a finish time');
  await page.getByLabel('Finish time').fill('2412');
  await page.getByLabel('Reason').fill('Timed by hand');
  await pressButton(page, 'Save');
  await captureScreen(page, 'registrations-manual-time');
});

test('registrations with 10,000 athletes and long values', async ({ page }) => {
  const json: RosterEntry[] = Array.from({ length: 10_000 }, (_, index) =>
    buildRosterEntry({ bib: index + 1, name: LONG_NAME, categoryName: 'F 40+', status: 'finished', raceTimeS: 36_065 }),
  );
  json[1] = buildRosterEntry({
    bib: 2,
    status: 'started',
    lastCheckpointOrder: 41,
    lastUploadAt: subMinutes(new Date(), 12).toISOString(),
  });
  json[2] = buildRosterEntry({ bib: 3, status: 'dnf', categoryName: 'F 18–39', lastCheckpointOrder: 33 });
  json[9998] = buildFlaggedEntry({ bib: 9999, name: LONG_NAME, categoryName: 'M 18–39', raceTimeS: 36_065 });
  await page.route(`${API_URL}/races/*/registrations`, (route) => route.fulfill({ json }));
  await openRegistrations(page, await createChurchRace({ distanceM: 42_195 }));
  await expect(page.getByRole('radio', { name: 'All 10,000' })).toBeVisible();
  await captureScreen(page, 'registrations-long-values');

  await pressButton(page, 'Search by name or bib');
  await page.getByPlaceholder('Search by name or bib').fill('nobody');
  await captureWithText(page, 'No one matches', 'registrations-no-match');
});

test('registrations empty and offline', async ({ page }) => {
  await openRegistrations(page, await createChurchRace());
  await captureWithText(page, 'No athletes yet', 'registrations-empty');

  await abortRequests(page, '/races/*/registrations');
  await captureWithText(page, 'You’re offline', 'registrations-offline');
});

test('registrations loading', async ({ page }) => {
  await suspendRequests(page, '/races/*/registrations');
  await openRegistrations(page, await createChurchRace());
  await captureWithText(page, 'Registrations', 'registrations-loading');
});

test('registrations error', async ({ page }) => {
  await abortRequests(page, '/races/*/registrations');
  await openRegistrations(page, await createChurchRace());
  await captureWithText(page, 'Couldn’t load the registrations', 'registrations-error');
});
