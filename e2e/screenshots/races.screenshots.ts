import type { Page } from '@playwright/test';
import { addDays, subDays } from 'date-fns';

import type { OwnRegistration, RaceDetail } from '../../src/api/generated';
import { API_URL } from '../support/addresses';
import { abortRequests, captureScreen, captureWithText, suspendRequests } from '../support/capture';
import { createUser, locateText, openApp, pickDateTime, pressButton, test } from '../support/fixtures';
import { createDraftRace, createPublishedRace } from '../support/races';
import { registerAthlete } from '../support/registrations';

const LONG_NAME = 'The Fourteenth Annual Saint Bartholomew Parish and Neighborhood Charity Marathon';

const RESULT_STATES: Record<string, Partial<OwnRegistration>> = {
  finished: { status: 'finished', raceTimeS: 1452 },
  review: { status: 'finished', raceTimeS: 1452, isUnderReview: true },
  manual: { status: 'finished', raceTimeS: 1452, isManual: true },
  started: { status: 'started' },
  dnf: { status: 'dnf' },
  dq: { status: 'dq', dqReason: 'Cut across the park on the second lap' },
};

const RACE_STATES: Record<string, Partial<RaceDetail>> = {
  full: { registrationCount: 50 },
  closed: { status: 'closed' },
  draft: { status: 'draft', isOrganizer: true },
  unpaid: { isOrganizer: true, athleteLimit: 120 },
  'virtual-course': { mode: 'virtual' },
  'registration-over': {
    timeZone: 'America/New_York',
    windowStart: '2026-10-10T08:00:00-04:00',
    windowEnd: '2026-10-10T10:00:00-04:00',
  },
};

/** Overrides `fields` in the race's response, to show a state that takes days or many users to reach. */
async function showRace(page: Page, race: RaceDetail, fields: Partial<RaceDetail>) {
  const json = { ...race, isOrganizer: false, ...fields };
  await page.route(`${API_URL}/races/${race.id}`, async (route) =>
    route.fulfill({ response: await route.fetch(), json }),
  );
  await page.goto(`/races/${race.id}`);
}

test('list and search', async ({ page }) => {
  const now = new Date();
  const [user, organizer] = await Promise.all([createUser({ displayName: 'Nora Vasik' }), createUser()]);
  const liveRace = await createPublishedRace(organizer);
  const virtualRace = await createPublishedRace(organizer, {
    name: 'Open Road 10K',
    mode: 'virtual',
    distanceM: 10_000,
    windowStart: subDays(now, 2),
    windowEnd: addDays(now, 4),
  });
  await Promise.all([liveRace, virtualRace].map(({ id }) => registerAthlete(user, id)));
  await createPublishedRace(organizer, {
    name: 'St. Cecilia’s Fun Run',
    distanceM: 4010,
    windowStart: addDays(now, 8),
  });
  await createDraftRace(user, { name: 'Old Town Harvest Run', windowStart: addDays(now, 47) });

  await openApp(page, user, '/races');
  await locateText(page, 'Open races').waitFor();
  await captureWithText(page, 'Registered', 'races-list');
  await locateText(page, 'Old Town Harvest Run').scrollIntoViewIfNeeded();
  await captureScreen(page, 'races-list-end');

  await page.getByLabel('Search by name or race code').fill('cecilia');
  await captureWithText(page, 'Matching races', 'races-search');
  await page.getByLabel('Search by name or race code').fill('Moonlight');
  await captureWithText(page, 'No race found', 'races-search-empty');

  await abortRequests(page, '/**');
  await page.reload();
  await captureWithText(page, 'You’re offline', 'races-list-offline');
  await page.goto(`/races/${virtualRace.id}`);
  await captureWithText(page, 'You’re offline', 'races-detail-virtual-offline');
});

test('list without data', async ({ page }) => {
  await page.route(`${API_URL}/races`, async (route) => route.fulfill({ response: await route.fetch(), json: [] }));
  await openApp(page, await createUser(), '/races');
  await page.getByLabel('Race code', { exact: true }).fill('harb');
  await captureScreen(page, 'races-list-empty');

  await suspendRequests(page, '/me/races');
  await openApp(page, await createUser(), '/races');
  await captureWithText(page, 'Create', 'races-list-loading');

  await abortRequests(page, '/me/races');
  await page.reload();
  await captureWithText(page, 'Couldn’t load your races', 'races-list-error');
});

test('join, register, withdraw and share', async ({ page }) => {
  const race = await createPublishedRace(await createUser(), { windowStart: addDays(new Date(), 1) });
  await registerAthlete(await createUser(), race.id);
  await openApp(page, await createUser({ displayName: 'Nora Vasik' }), '/join/ZZZZZZ');
  await captureWithText(page, /^No race has this code/, 'races-join-error');

  await page.goto(`/join/${race.joinCode}`);
  await captureWithText(page, 'Register', 'races-detail');
  await pressButton(page, 'Register');
  await pressButton(page, 'Register and get my bib');
  await captureWithText(page, 'Choose a birth date.', 'races-register-errors');
  await pickDateTime(page, 'Birth date', '1999-10-11');
  await page.getByRole('radio', { name: 'Female' }).click();
  await captureWithText(page, /on race day$/, 'races-register');

  await pressButton(page, 'Register and get my bib');
  await locateText(page, 'Your entry').waitFor();
  await page.reload();
  await captureWithText(page, 'Nora Vasik', 'races-detail-bib');
  await pressButton(page, 'Share race');
  await captureWithText(page, 'Share invitation', 'races-share');
  await pressButton(page, 'Back');
  await pressButton(page, 'Withdraw from race');
  await captureWithText(page, 'Keep my place', 'races-withdraw');
});

test('detail states', async ({ page }) => {
  const race = await createPublishedRace(await createUser(), { lapCount: 5 });
  await openApp(page, await createUser());

  for (const [name, fields] of Object.entries(RACE_STATES)) {
    await showRace(page, race, fields);
    await captureWithText(page, /^(Live|Virtual) race/, `races-detail-${name}`);
  }

  await suspendRequests(page, `/races/${race.id}`);
  await page.reload();
  await captureWithText(page, 'Race', 'races-detail-loading');
  await abortRequests(page, `/races/${race.id}`);
  await page.reload();
  await captureWithText(page, 'Couldn’t load the race', 'races-detail-error');
});

test('own results', async ({ page }) => {
  const race = await createPublishedRace(await createUser());
  const registration = await registerAthlete(await createUser(), race.id);
  await openApp(page, await createUser({ displayName: 'Nora Vasik' }));

  for (const [name, fields] of Object.entries(RESULT_STATES)) {
    await showRace(page, race, { registrationCount: 42, registration: { ...registration, bib: 27, ...fields } });
    await captureWithText(page, 'Nora Vasik', `races-result-${name}`);
  }
});

test('long values', async ({ page }) => {
  const race = await createPublishedRace(await createUser(), { name: LONG_NAME, distanceM: 42_100 });
  const user = await createUser({ displayName: 'Maximiliana Featherstonehaugh-Cholmondeley', units: 'mi' });
  const registration = await registerAthlete(user, race.id);
  await openApp(page, user, '/races');
  await captureWithText(page, 'Registered', 'races-long-list');

  await showRace(page, race, {
    registrationCount: 9876,
    effectiveAthleteLimit: 10_000,
    registration: { ...registration, bib: 9876, status: 'finished', raceTimeS: 37_230 },
  });
  await captureWithText(page, 'Your result', 'races-long-detail');
  await pressButton(page, 'Share race');
  await captureWithText(page, 'Share invitation', 'races-long-share');
});
