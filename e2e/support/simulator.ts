/** Controls the preview's simulated runner, who stands still in a browser test until one of these moves them. */

import type { Page } from '@playwright/test';

import type { Conditions } from '../../dev/simulator/types';

/** Sets what the dev panel sets. A reload resets everything but `speed`. */
export async function setConditions(page: Page, conditions: Partial<Conditions>) {
  await page.evaluate((values) => globalThis.simulator.setConditions(values), conditions);
}

/** Runs `distanceM` at once, plus at most one second's step. In a live race the runner stops at the finish line. */
export async function runDistance(page: Page, distanceM: number, paceSPerKm = 300) {
  await page.evaluate((run) => globalThis.simulator.runDistance(run.distanceM, run.paceSPerKm), {
    distanceM,
    paceSPerKm,
  });
}

/** Moves the app's clock by `durationS` at once, while the runner stands still. */
export async function advanceTime(page: Page, durationS: number) {
  await page.evaluate((value) => globalThis.simulator.advanceTime(value), durationS);
}
