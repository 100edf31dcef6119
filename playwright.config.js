import { defineConfig } from '@playwright/test';
import { APP_URL, launchOptions } from './test/support/browser.js';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.work/browser-results',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: 2,
  timeout: 120000,
  expect: { timeout: 20000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 360, height: 740 },
    locale: 'en-GB',
    timezoneId: 'Europe/Prague',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
});
