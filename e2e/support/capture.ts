import type { Page } from '@playwright/test';

import { API_URL } from './addresses';
import { locateText } from './fixtures';

// The default size is last, so that a test continues at that size.
const PHONES = [
  { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 24 } },
];
// A resize needs a frame each for the inset event, onLayout and the render that follows it.
const LAYOUT_FRAME_COUNT = 8;

async function waitForLayout(page: Page) {
  await page.evaluate(async (frameCount) => {
    for (let frame = 0; frame < frameCount; frame++) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}

/** Saves screenshots/<size>/<name>-<theme>.png for both phone sizes and both themes. */
export async function captureScreen(page: Page, name: string) {
  const devTools = await page.context().newCDPSession(page);
  for (const { width, height, insets } of PHONES) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      await page.screenshot({
        path: `screenshots/${width}x${height}/${name}-${colorScheme}.png`,
        style: '[data-testid="dev-panel"] { display: none }',
      });
    }
  }
}

/** Captures the screen once `text` has appeared and is scrolled into view. */
export async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await locateText(page, text).scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

/** Leaves the API requests that match `pathGlob` unanswered, to show a loading state. */
export async function suspendRequests(page: Page, pathGlob: string) {
  await page.route(API_URL + pathGlob, () => {});
}

/** Fails the API requests that match `pathGlob` with a network error. */
export async function abortRequests(page: Page, pathGlob: string) {
  await page.route(API_URL + pathGlob, (route) => route.abort());
}
