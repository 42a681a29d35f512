import type { Page } from '@playwright/test';

import { buildPublicPageUrl } from './addresses';

export const LAPTOP_VIEWPORT = { width: 1280, height: 844 };

export async function openPublicPage(page: Page, race: { publicSlug: string }, query = '') {
  await page.goto(buildPublicPageUrl(race) + query);
}

function locateRanking(page: Page) {
  return page.getByRole('table', { name: 'Ranking' });
}

/** Locates the names in the ranking, in order. */
export function locateAthleteNames(page: Page) {
  return locateRanking(page).getByRole('button');
}

export function locatePositions(page: Page) {
  return locateRanking(page).locator('tbody td:first-child');
}

export function locateAthleteRow(page: Page, name: string) {
  return locateRanking(page)
    .getByRole('row')
    .filter({ has: page.getByText(name, { exact: true }) });
}

/** Leaves the poll as the only source of updates. `page.clock.fastForward(15_000)` triggers it. */
export async function disablePush(page: Page) {
  await page.clock.install();
  await page.routeWebSocket(/\/ranking\/live/, (socket) => socket.close());
}
