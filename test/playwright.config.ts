import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './support/chromium';

export default defineConfig({
  testDir: './browser',
  outputDir: '../test-results',
  globalSetup: './browser/global-setup.ts',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  // A test that passes only on the retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
