import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';
import { findChromium } from './scripts/findChromium';

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screenshots.ts' },
  ],
  webServer: [
    {
      command: 'npm run -s build:web && npm run -s dev:server -- --temporary',
      env: { DEV_SERVER_PORT: API_PORT },
      url: `${API_URL}/health`,
      timeout: 180_000,
      // SIGINT lets the server drop its temporary database.
      gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
    },
    {
      // Vite's static server falls back to index.html, so a test can open a deep link.
      command: `npm run -s export:preview && vite preview dev --port ${PREVIEW_PORT} --strictPort`,
      url: PREVIEW_URL,
      timeout: 400_000,
    },
  ],
});
