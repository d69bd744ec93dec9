import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { launchOptions } from './scripts/browser/launchOptions.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildApps.js',
  fullyParallel: true,
  // The tests spend much of their time waiting, so even two cores have room for two.
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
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
