import { defineConfig } from '@playwright/test';

import flowConfig from './playwright.config';

/** Comma-separated `WIDTHxHEIGHT-LANGUAGE`. Each variant gets a directory under screenshots/. */
const variants = (process.env.SCREENSHOT_VARIANTS ?? '390x844-en,360x640-de').split(',');

export default defineConfig(flowConfig, {
  testDir: 'e2e/screenshots',
  testIgnore: [],
  globalSetup: ['./e2e/support/startEnvironment.ts', './e2e/support/loadDemoData.ts'],
  projects: variants.map((name) => {
    const [width, height, language] = name.split(/[x-]/);
    return {
      name,
      use: {
        viewport: { width: Number(width), height: Number(height) },
        locale: language === 'de' ? 'de-DE' : 'en-GB',
        deviceScaleFactor: 1.5,
      },
    };
  }),
});
