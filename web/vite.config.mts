import { resolve } from 'node:path';

import { defineConfig } from 'vite';

// backend/app/services/rankings/public_page.py looks up these paths and the logo in the manifest.
const ENTRY_PATHS = ['main.tsx', '../assets/icon.png'];

export default defineConfig({
  base: '/r/',
  build: {
    manifest: true,
    // The Content-Security-Policy forbids data: URLs.
    assetsInlineLimit: 0,
    // The first screen needs nearly all of the script, so splitting it would only add a round trip.
    chunkSizeWarningLimit: 600,
    rolldownOptions: {
      input: ENTRY_PATHS.map((path) => resolve(import.meta.dirname, path)),
      // TanStack Query's "use client" directives have no meaning without server components.
      checks: { moduleLevelDirective: false },
    },
  },
});
