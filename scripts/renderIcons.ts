/** Renders the app icon, adaptive icon, notification icon and splash image from assets/logo.svg. */

import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium';

const HIDE_BIB_STYLE = 'rect, g[fill] { display: none }';

const ICONS = [
  // iOS applies its own mask and refuses transparency.
  { fileName: 'icon.png', size: 1024, style: 'rect { rx: 0 }' },
  // A launcher shows only the central 61% for certain.
  { fileName: 'adaptive-icon.png', size: 1024, style: `${HIDE_BIB_STYLE} svg { scale: 0.7 }` },
  // Android uses only the alpha channel.
  {
    fileName: 'notification-icon.png',
    size: 96,
    style: `${HIDE_BIB_STYLE} path { stroke: white } svg { scale: 1.5 }`,
  },
  { fileName: 'splash-icon.png', size: 512, style: '' },
];

async function renderIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { fileName, size, style } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>body { margin: 0; overflow: hidden } ${style}</style>${logo}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
