import type { Page } from '@playwright/test';

import type { Units } from '../../src/api/generated';
import { createUser, expect, locateText, pressButton } from './fixtures';
import { createPublishedRace, type TestRaceOptions } from './races';
import { registerAthlete } from './registrations';

/** Creates a race, and a runner who is registered for it. */
export async function createRaceEntry(options: TestRaceOptions = {}, units: Units = 'km') {
  const runner = await createUser({ displayName: 'Nora Vasik', units });
  const race = await createPublishedRace(runner, { isListed: false, ...options });
  await registerAthlete(runner, race.id);
  return { runner, race };
}

/** Goes from Run setup through GPS acquisition to Live run. */
export async function startRun(page: Page) {
  await pressButton(page, 'Start run');
  await pressButton(page, 'Start');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
}

/** Presses Finish until the summary opens. */
export async function holdFinish(page: Page) {
  await page.getByRole('button', { name: 'Finish', exact: true }).hover();
  await page.mouse.down();
  await expect(locateText(page, 'Run summary')).toBeVisible();
  await page.mouse.up();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Lasts until the page reloads. The simulator's own state is still stored. */
export async function failStorageWrites(page: Page) {
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (!key.startsWith('dev:')) throw new DOMException('Storage is full', 'QuotaExceededError');
      setItem.call(this, key, value);
    };
  });
}
