import type { Page } from '@playwright/test';

/** Moves the pointer over the bar of a week. The current week has `weekIndex` 11. */
export async function hoverWeek(page: Page, weekIndex: number) {
  await page.getByRole('slider').hover();
  // The chart's touch target covers the bars.
  await page.getByTestId('weekly-plots').locator('rect').nth(weekIndex).hover({ force: true });
}

export async function tapWeek(page: Page, weekIndex: number) {
  await hoverWeek(page, weekIndex);
  await page.mouse.down();
  await page.mouse.up();
}
