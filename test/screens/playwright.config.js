import { defineConfig } from '@playwright/test';
import { fromRoot } from '../../dev/stack/paths.js';
import base from '../../playwright.config.js';

const PHONE = { width: 360, height: 740 };
const TABLET = { width: 820, height: 1100 };

export default defineConfig(base, {
  testDir: '.',
  testMatch: '*.tour.js',
  outputDir: fromRoot('.work/tour-results'),
  timeout: 240000,
  projects: [
    ...[PHONE, TABLET].flatMap((viewport) =>
      ['en', 'bg'].map((locale) => ({
        name: `${viewport.width}-${locale}`,
        use: { viewport, locale },
      })),
    ),
    { name: '360-bg-large', use: { viewport: PHONE, locale: 'bg' }, metadata: { fontScale: 1.5 } },
  ],
});
