import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Profile, Units } from '../../src/api/generated';
import { type Client, createClient } from '../../src/api/generated/client';
import { API_URL } from './addresses';

export { expect };

export interface TestUser {
  profile: Profile;
  token: string;
  /** Pass it to a generated API function to call the server as this user. */
  client: Client;
}

interface TestUserOptions {
  displayName?: string;
  hasConsent?: boolean;
  units?: Units;
}

/** Points the preview at the test server, and fails a test in which a page throws. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const pageErrors: Error[] = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await context.addInitScript((apiUrl) => {
      globalThis.testApiUrl = apiUrl;
    }, API_URL);
    await runTest(context);
    expect(pageErrors).toEqual([]);
  },
});

export async function createUser(options: TestUserOptions = {}): Promise<TestUser> {
  const { data } = await createClient({ baseURL: API_URL }).instance.post<{ token: string; user: Profile }>(
    '/dev/users',
    {
      displayName: 'Ada Brandt',
      ...options,
    },
  );
  const client = createClient({ baseURL: API_URL, auth: data.token, throwOnError: true });
  return { profile: data.user, token: data.token, client };
}

/** Opens the preview signed in as `user`, at a path of src/navigation/linking.ts. */
export async function openApp(page: Page, user: TestUser, path = '/') {
  await page.goto('/metadata.json');
  const credentials = JSON.stringify({ token: user.token, userId: user.profile.id });
  await page.evaluate((value) => localStorage.setItem('dev:credentials', value), credentials);
  await page.goto(path);
}

export async function pressButton(page: Page, name: string | RegExp) {
  // The last match is the topmost one when a sheet repeats the label of the button that opened it.
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Locates text on the current screen. Screens below it stay in the DOM, hidden. */
export function locateText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

/** Sets the DateTimeField with `label`. `text` is yyyy-MM-dd or HH:mm. */
export async function pickDateTime(page: Page, label: string, text: string) {
  await pressButton(page, label);
  await page.getByLabel(`${label} picker`).fill(text);
  await pressButton(page, 'Done');
}
