import { abortRequests, captureWithText, suspendRequests } from '../support/capture';
import { buildGpx, buildStreetLoop } from '../support/courses';
import { createUser, locateText, openApp, pickDateTime, pressButton, test } from '../support/fixtures';
import { chooseCourseFile, locateField } from '../support/raceEditor';
import { createDraftRace, createEmptyDraft, createPublishedRace } from '../support/races';
import { registerAthlete } from '../support/registrations';
import { runRace } from '../support/runs';

test('details step', async ({ page }) => {
  await openApp(page, await createUser(), '/race-editor');
  await locateField(page, 'Race name').fill('Old Town Harvest Run');
  await captureWithText(page, 'Tell runners the basics', 'editor-details');
  await pickDateTime(page, 'Date', '2020-11-26');
  await pressButton(page, 'Next: course');
  await captureWithText(page, /already over/, 'editor-details-error');
  await page.getByRole('radio', { name: /Virtual/ }).click();
  await abortRequests(page, '/races');
  await pressButton(page, 'Next: course');
  await captureWithText(page, 'Couldn’t save', 'editor-details-virtual-offline');
  await pressButton(page, 'Close');
  await captureWithText(page, 'Discard your changes?', 'editor-discard');
});

test('course upload', async ({ page }) => {
  const organizer = await createUser();
  await openApp(page, organizer, `/race-editor/${(await createEmptyDraft(organizer)).id}`);
  await pressButton(page, 'Next: course');
  await captureWithText(page, 'Add your course', 'editor-course-empty');
  await chooseCourseFile(page, 'Choose GPX file', buildGpx(buildStreetLoop(5000)));
  await captureWithText(page, '6 checkpoints', 'editor-course');
  await pressButton(page, /^Edit Km 2/);
  await captureWithText(page, 'Remove checkpoint', 'editor-checkpoint');
  await pressButton(page, 'Close');
  await chooseCourseFile(page, 'Replace course file', '<gpx></gpx>');
  await captureWithText(page, 'Course file invalid', 'editor-course-invalid');
  await suspendRequests(page, '/races/*/gpx');
  await chooseCourseFile(page, 'Choose another file', '<gpx></gpx>');
  await captureWithText(page, 'Reading your course', 'editor-course-uploading');
});

test('five-lap marathon in miles', async ({ page }) => {
  const organizer = await createUser({ units: 'mi' });
  const name = 'The Twenty-Fifth Annual Saint Bartholomew Parish and Neighborhood Fall Marathons';
  const race = await createDraftRace(organizer, { name, distanceM: 42_195, lapCount: 5 });
  await openApp(page, organizer, `/race-editor/${race.id}`);
  await pressButton(page, 'Next: course');
  await captureWithText(page, '5 laps', 'editor-course-marathon');
  await pressButton(page, 'Change laps');
  await captureWithText(page, 'Race distance', 'editor-laps');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete draft');
  await captureWithText(page, 'Delete this draft?', 'editor-delete');
});

test('virtual distance', async ({ page }) => {
  const organizer = await createUser();
  await openApp(page, organizer, `/race-editor/${(await createEmptyDraft(organizer, { mode: 'virtual' })).id}`);
  await pressButton(page, 'Next: course');
  await captureWithText(page, 'How far is the race?', 'editor-virtual-empty');
  await pressButton(page, 'Set distance');
  await captureWithText(page, 'Race distance', 'editor-distance');
  await pressButton(page, 'Save');
  await captureWithText(page, 'On any route', 'editor-virtual');
});

test('categories step', async ({ page }) => {
  const organizer = await createUser();
  await openApp(page, organizer, `/race-editor/${(await createDraftRace(organizer, { athleteLimit: 120 })).id}`);
  await pressButton(page, 'Next: course');
  await pressButton(page, 'Next: categories');
  await captureWithText(page, 'Continue to payment', 'editor-categories');
  await pressButton(page, 'Presets');
  await page.getByRole('radio', { name: /Family run/ }).click();
  await captureWithText(page, 'Category presets', 'editor-presets');
  await pressButton(page, 'Close');
  await pressButton(page, /^Edit Open/);
  await locateField(page, 'From age').fill('60');
  await captureWithText(page, 'Edit band', 'editor-band');
  await locateField(page, 'Band name').fill('Grand masters, walkers and everyone who has run it before');
  await pressButton(page, 'Save');
  await captureWithText(page, 'Some bands overlap', 'editor-categories-notices');
  await locateField(page, 'Athlete limit').fill('20000');
  await pressButton(page, 'Continue to payment');
  await locateText(page, 'Show in search').scrollIntoViewIfNeeded();
  await captureWithText(page, /Enter a whole number/, 'editor-limit-error');
});

test('race that has started', async ({ page }) => {
  const organizer = await createUser();
  const race = await createPublishedRace(organizer);
  await registerAthlete(organizer, race.id);
  await runRace(organizer, race, { paceSPerKm: 300, distanceM: 500 });
  await openApp(page, organizer, `/race-editor/${race.id}`);
  await captureWithText(page, 'The race has started', 'editor-details-locked');
  await pressButton(page, 'Next: course');
  await captureWithText(page, '6 checkpoints', 'editor-course-locked');
});

test('loading and load failure', async ({ page }) => {
  const organizer = await createUser();
  const race = await createEmptyDraft(organizer);
  await suspendRequests(page, `/races/${race.id}`);
  await openApp(page, organizer, `/race-editor/${race.id}`);
  await captureWithText(page, 'Edit race', 'editor-loading');
  await abortRequests(page, `/races/${race.id}`);
  await page.reload();
  await captureWithText(page, 'Couldn’t load the race', 'editor-load-error');
});
