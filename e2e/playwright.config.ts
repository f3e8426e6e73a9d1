import { defineConfig } from '@playwright/test';
import { launchOptions } from './fixtures/chromium';

const CALLS = /\b(knocks|live|party|safety|turn)\.spec\.ts$/;

export default defineConfig({
  testDir: '.',
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  workers: process.env.CI ? 2 : 1,
  projects: [
    // Two video calls at once starve each other on two cores.
    { name: 'calls', testMatch: CALLS, workers: 1 },
    { name: 'screens', testIgnore: CALLS },
  ],
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    // A worker would answer requests before a test's routes see them.
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});
