import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

const PORT = 8090;

/** Set `PREVIEW_URL` to use a preview that is already being served, in place of dev/dist. */
const PREVIEW_URL = process.env.PREVIEW_URL;
const baseURL = PREVIEW_URL ?? `http://localhost:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL,
    locale: 'en-US',
    timezoneId: 'UTC',
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : { command: `node dev/servePreview.mjs --port ${PORT}`, url: baseURL },
});
