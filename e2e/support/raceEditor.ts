import type { Page } from '@playwright/test';

import { pressButton } from './fixtures';

/** Presses `buttonName` and answers the file chooser that it opens. */
export async function chooseCourseFile(page: Page, buttonName: string, content: string, name = 'old-town-loop.gpx') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles({ name, mimeType: 'application/gpx+xml', buffer: Buffer.from(content) });
}

export function locateField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}
