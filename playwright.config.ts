import { defineConfig } from '@playwright/test';

import { chromiumOptions, PHONE } from './tools/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    // A quarter of the pixels to draw. The tests that look at pixels ask for more.
    deviceScaleFactor: 1,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
