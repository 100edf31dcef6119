import { defineConfig } from '@playwright/test';
import { fromRoot } from '../../dev/stack/paths.js';
import base from '../../playwright.config.js';

const VIEWPORTS = [
  { width: 360, height: 740 },
  { width: 820, height: 1100 },
];

export default defineConfig(base, {
  testDir: '.',
  testMatch: '*.tour.js',
  outputDir: fromRoot('.work/tour-results'),
  timeout: 240000,
  projects: VIEWPORTS.flatMap((viewport) =>
    ['en', 'bg'].map((locale) => ({
      name: `${viewport.width}-${locale}`,
      use: { viewport, locale },
    })),
  ),
});
