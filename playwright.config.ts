import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_CONTEXT } from './e2e/support/browser';
import { PREVIEW_SERVER } from './e2e/support/previewServer';

export default defineConfig({
  testDir: 'e2e',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    // PREVIEW_URL selects a preview that is already running, such as the one of `npm run dev`.
    baseURL: process.env.PREVIEW_URL ?? PREVIEW_SERVER.url,
    actionTimeout: 30_000,
    launchOptions: LAUNCH_OPTIONS,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  webServer: process.env.PREVIEW_URL ? undefined : PREVIEW_SERVER,
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
    { name: 'benchmark', testDir: 'benchmarks', testMatch: 'preview.ts', timeout: 0 },
  ],
});
