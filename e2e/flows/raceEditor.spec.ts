import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { createUser, expect, locateText, openApp, pickDateTime, pressButton, test } from '../support/fixtures';
import { chooseCourseFile, locateField } from '../support/raceEditor';
import { createDraftRace, createEmptyDraft, createPublishedRace, type TestRaceOptions } from '../support/races';

async function openCourseStep(page: Page, options: TestRaceOptions = {}, createRace = createDraftRace) {
  const organizer = await createUser();
  const race = await createRace(organizer, options);
  await openApp(page, organizer, `/race-editor/${race.id}`);
  await pressButton(page, 'Next: course');
}

test('a name and a 5 km GPX file give a published race with 6 checkpoints', async ({ page }) => {
  await openApp(page, await createUser(), '/races');
  await pressButton(page, /^Create/);
  await locateField(page, 'Race name').fill('Old Town Harvest Run');
  await pressButton(page, 'Next: course');

  await chooseCourseFile(page, 'Choose GPX file', readFileSync('dev/sampleCourse.gpx', 'utf8'));
  await expect(locateText(page, '6 checkpoints')).toBeVisible();
  await pressButton(page, 'Next: categories');
  await pressButton(page, 'Publish race');

  await expect(page).toHaveURL(/\/races\/[\w-]+\/share$/);
  await pressButton(page, /^(Back|Close)$/);
  await expect(page).toHaveURL(/\/races\/[\w-]+$/);
});

test('a window that is already over is refused at its field', async ({ page }) => {
  await openApp(page, await createUser(), '/race-editor');
  await locateField(page, 'Race name').fill('Old Town Harvest Run');
  await pickDateTime(page, 'Date', '2020-11-26');

  await pressButton(page, 'Next: course');

  await expect(locateText(page, /This start window is already over/)).toBeVisible();
});

test('an invalid file is refused with its cause and the course stays', async ({ page }) => {
  await openCourseStep(page);

  await chooseCourseFile(page, 'Replace course file', '<gpx></gpx>');

  await expect(locateText(page, 'Course file invalid')).toBeVisible();
  await expect(locateText(page, /at least 2 track points/)).toBeVisible();
  await expect(locateText(page, '6 checkpoints')).toBeVisible();
});

test('three laps of a park loop make a 5K', async ({ page }) => {
  await openCourseStep(page, { distanceM: 1667 });

  await pressButton(page, 'Change laps');
  await locateField(page, 'Number of laps').fill('3');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Edit Finish, 5.00 km/ })).toBeVisible();
});

test('checkpoints can be added and removed', async ({ page }) => {
  await openCourseStep(page);

  await pressButton(page, 'Add checkpoint');
  await locateField(page, 'Distance from start').fill('2,5');
  await pressButton(page, 'Save');
  await expect(locateText(page, '7 checkpoints')).toBeVisible();
  await pressButton(page, /^Edit Km 2\.5,/);
  await pressButton(page, 'Remove checkpoint');

  await expect(locateText(page, '6 checkpoints')).toBeVisible();
});

test('a virtual race takes a typed distance instead of a file', async ({ page }) => {
  await openCourseStep(page, { mode: 'virtual' }, createEmptyDraft);

  await pressButton(page, 'Set distance');
  await locateField(page, 'Distance (km)').fill('5,5');
  await pressButton(page, 'Save');

  await expect(page.getByLabel('Finish, 5.50 km')).toBeVisible();
});

test('a limit of 51 leads to the payment screen', async ({ page }) => {
  await openCourseStep(page);
  await pressButton(page, 'Next: categories');

  await pressButton(page, 'Increase athlete limit');
  await pressButton(page, 'Continue to payment');

  await expect(page).toHaveURL(/\/payment$/);
});

test('a draft can be resumed from the list and deleted', async ({ page }) => {
  const organizer = await createUser();
  await createEmptyDraft(organizer, { name: 'Unfinished Mile' });
  await openApp(page, organizer, '/races');

  await pressButton(page, /Unfinished Mile/);
  await pressButton(page, 'Next: course');
  await expect(locateText(page, 'Add your course')).toBeVisible();
  await pressButton(page, 'Delete draft');
  await pressButton(page, 'Delete');

  await expect(page).toHaveURL(/\/races$/);
  await expect(page.getByText('Unfinished Mile')).toHaveCount(0);
});

test('a published race shows its new name after an edit', async ({ page }) => {
  const organizer = await createUser();
  const race = await createPublishedRace(organizer);
  await openApp(page, organizer, `/races/${race.id}`);

  await pressButton(page, /^Edit race/);
  await locateField(page, 'Race name').fill('Harbor Night Run');
  await pressButton(page, 'Next: course');
  await pressButton(page, 'Next: categories');
  await pressButton(page, 'Save changes');

  await expect(page).toHaveURL(`/races/${race.id}`);
  await expect(locateText(page, 'Harbor Night Run')).toBeVisible();
});
