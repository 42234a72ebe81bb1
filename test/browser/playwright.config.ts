import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from '../../dev/node/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './globalSetup.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 2,
  // Gestures depend on real time, which a stalled machine can stretch.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 15_000 },
});
