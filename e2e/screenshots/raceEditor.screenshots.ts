import { abortRequests, captureScreen, suspendRequests } from '../support/capture';
import { buildGpx, buildStreetLoop } from '../support/courses';
import { createUser, expect, locateText, openApp, pickDateTime, pressButton, test } from '../support/fixtures';
import { chooseCourseFile, locateField } from '../support/raceEditor';
import { createDraftRace, createEmptyDraft, createPublishedRace } from '../support/races';
import { registerAthlete } from '../support/registrations';
import { runRace } from '../support/runs';
import type { Page } from '@playwright/test';

async function captureWithText(page: Page, name: string, text: string | RegExp) {
  await expect(locateText(page, text)).toBeVisible();
  await captureScreen(page, `editor-${name}`);
}

test('details step', async ({ page }) => {
  await openApp(page, await createUser(), '/race-editor');
  await locateField(page, 'Race name').fill('Riverside Turkey Trot');
  await captureWithText(page, 'details', 'Tell runners the basics');
  await pickDateTime(page, 'Date', '2020-11-26');
  await pressButton(page, 'Next: course');
  await captureWithText(page, 'details-error', /already over/);
  await page.getByRole('radio', { name: /Virtual/ }).click();
  await abortRequests(page, '/races');
  await pressButton(page, 'Next: course');
  await captureWithText(page, 'details-virtual-offline', 'Couldn’t save');
  await pressButton(page, 'Close');
  await captureWithText(page, 'discard', 'Discard your changes?');
});

test('course upload', async ({ page }) => {
  const organizer = await createUser();
  await openApp(page, organizer, `/race-editor/${(await createEmptyDraft(organizer)).id}`);
  await pressButton(page, 'Next: course');
  await captureWithText(page, 'course-empty', 'Add your course');
  await chooseCourseFile(page, 'Choose GPX file', buildGpx(buildStreetLoop(5000)));
  await captureWithText(page, 'course', '6 checkpoints');
  await pressButton(page, /^Edit Km 2/);
  await captureWithText(page, 'checkpoint', 'Remove checkpoint');
  await pressButton(page, 'Close');
  await chooseCourseFile(page, 'Replace course file', '<gpx></gpx>');
  await captureWithText(page, 'course-invalid', 'Course file invalid');
  await suspendRequests(page, '/races/*/gpx');
  await chooseCourseFile(page, 'Choose another file', '<gpx></gpx>');
  await captureWithText(page, 'course-uploading', 'Reading your course');
});

test('five-lap marathon in miles', async ({ page }) => {
  const organizer = await createUser({ units: 'mi' });
  const name = 'The Twenty-Fifth Annual Saint Bartholomew Parish and Neighborhood Fall Marathons';
  const race = await createDraftRace(organizer, { name, distanceM: 42_195, lapCount: 5 });
  await openApp(page, organizer, `/race-editor/${race.id}`);
  await pressButton(page, 'Next: course');
  await captureWithText(page, 'course-marathon', '5 laps');
  await pressButton(page, 'Change laps');
  await captureWithText(page, 'laps', 'Race distance');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete draft');
  await captureWithText(page, 'delete', 'Delete this draft?');
});

test('virtual distance', async ({ page }) => {
  const organizer = await createUser();
  await openApp(page, organizer, `/race-editor/${(await createEmptyDraft(organizer, { mode: 'virtual' })).id}`);
  await pressButton(page, 'Next: course');
  await captureWithText(page, 'virtual-empty', 'How far is the race?');
  await pressButton(page, 'Set distance');
  await captureWithText(page, 'distance', 'Race distance');
  await pressButton(page, 'Save');
  await captureWithText(page, 'virtual', 'On any route');
});

test('categories step', async ({ page }) => {
  const organizer = await createUser();
  await openApp(page, organizer, `/race-editor/${(await createDraftRace(organizer, { athleteLimit: 120 })).id}`);
  await pressButton(page, 'Next: course');
  await pressButton(page, 'Next: categories');
  await captureWithText(page, 'categories', 'Continue to payment');
  await pressButton(page, 'Presets');
  await page.getByRole('radio', { name: /Family run/ }).click();
  await captureWithText(page, 'presets', 'Category presets');
  await pressButton(page, 'Close');
  await pressButton(page, /^Edit Open/);
  await locateField(page, 'From age').fill('60');
  await captureWithText(page, 'band', 'Edit band');
  await locateField(page, 'Band name').fill('Grand masters, walkers and everyone who has run it before');
  await pressButton(page, 'Save');
  await captureWithText(page, 'categories-notices', 'Some bands overlap');
  await locateField(page, 'Athlete limit').fill('20000');
  await pressButton(page, 'Continue to payment');
  await locateText(page, 'Show in search').scrollIntoViewIfNeeded();
  await captureWithText(page, 'limit-error', /Enter a whole number/);
});

test('race that has started', async ({ page }) => {
  const organizer = await createUser();
  const race = await createPublishedRace(organizer);
  await registerAthlete(organizer, race.id);
  await runRace(organizer, race, { paceSPerKm: 300, distanceM: 500 });
  await openApp(page, organizer, `/race-editor/${race.id}`);
  await captureWithText(page, 'details-locked', 'The race has started');
  await pressButton(page, 'Next: course');
  await captureWithText(page, 'course-locked', '6 checkpoints');
});

test('loading and load failure', async ({ page }) => {
  const organizer = await createUser();
  const race = await createEmptyDraft(organizer);
  await suspendRequests(page, `/races/${race.id}`);
  await openApp(page, organizer, `/race-editor/${race.id}`);
  await captureWithText(page, 'loading', 'Edit race');
  await abortRequests(page, `/races/${race.id}`);
  await page.reload();
  await captureWithText(page, 'load-error', 'Couldn’t load the race');
});
