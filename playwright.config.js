import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/browser/launchOptions.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildApps.js',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions,
    actionTimeout: 30_000,
    navigationTimeout: 30_000,
    viewport: { width: 360, height: 640 },
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
  },
});
