// Browser tests run on a production export of the browser entry, at phone size and with touch input.
import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './dev/server/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  // Each page also runs SQLite and OCR workers.
  workers: Math.ceil(availableParallelism() / 2),
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    // globalSetup sets it before the workers load this file.
    baseURL: process.env.TAGNOOK_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
