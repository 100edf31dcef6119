import { test as base, expect } from '@playwright/test';

// Chromium itself logs each refused or cut-off request.
const NETWORK_NOISE = /^Failed to load resource/;

/** Playwright's `test`, failing on anything that the app throws or logs as a fault. */
export const test = base.extend({
  cleanConsole: [
    async ({ page }, run) => {
      const faults = [];
      page.on('pageerror', (error) => faults.push(error.stack));
      page.on('console', (line) => {
        if (['error', 'warning'].includes(line.type()) && !NETWORK_NOISE.test(line.text()))
          faults.push(line.text());
      });
      await run();
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
export * from './browser.js';
