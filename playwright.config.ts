import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/automation/chromium';

// Workers inherit this, and simultaneous runs keep out of each other's folder.
process.env.BROWSER_RESULTS ??= `out/browser/${process.pid}`;

export default defineConfig({
  testDir: process.env.BROWSER_SPECS ?? 'test/browser',
  outputDir: process.env.BROWSER_RESULTS,
  globalSetup: './test/browser/support/globalSetup.ts',
  // Each test has the one set of emulators to itself.
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: launchOptions(), actionTimeout: 20_000 },
});
