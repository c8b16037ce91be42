import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);

const reuseExistingServer = !process.env.CI;

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: true,
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'ar-KW',
    timezoneId: 'Asia/Kuwait',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '*.screens.ts',
      timeout: 240_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: [
    {
      command: 'node dev/scripts/run-server-module.mjs dev.disposable_server',
      env: { PORT: API_PORT },
      url: `${API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      reuseExistingServer,
    },
    {
      command: `expo export --platform web --output-dir dist-preview dev && sirv dev/dist-preview --single --quiet --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      timeout: 600_000,
      reuseExistingServer,
    },
  ],
});
