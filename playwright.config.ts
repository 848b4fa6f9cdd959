// Browser tests: the built app, a real server and the Chromium found on PATH.
import { defineConfig } from '@playwright/test';
import { findChromium, TEST_SWITCHES } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: [
    './test/support/testRun.ts',
    './test/browser/support/appBuilds.ts',
  ],
  // Each worker starts its own server.
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: TEST_SWITCHES },
    viewport: { width: 1440, height: 900 },
    locale: 'en-GB',
    // Far from the firms' zone, so that a time shown in the device's zone fails a test.
    timezoneId: 'Pacific/Auckland',
    contextOptions: { reducedMotion: 'reduce' },
    // It would hide requests from `page.route`. Tests of opening offline allow it.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
