import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import path from 'node:path';

import { signInToApi } from '@/dev/demo/accounts';
import { getDemoAccount } from '@/dev/demo/loadDemo';
import { ROOT_DIRECTORY } from '@/dev/runner/settings';
import { de } from '@/i18n/de';
import { en } from '@/i18n/en';

import { getEnvironment } from './environment';
import { test as base } from './fixtures';

/** Transitions that run in JavaScript end within this time; Playwright stops only CSS ones. */
const TRANSITION_DURATION_MS = 400;

interface ScreenshotFixtures {
  /** Translates into the language of the variant being rendered. */
  t: TFunction;
  /** The demo's fibre project. It is shared, so change it only on a phone without network. */
  demoProject: { id: string; name: string };
  saveScreenshot: (page: Page, name: string) => Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  async t({ locale }, provide) {
    const resources = { en: { translation: en }, de: { translation: de } };
    await provide(
      await createInstance().init({
        lng: locale,
        resources,
        interpolation: { escapeValue: false },
      }),
    );
  },

  async demoProject({}, provide) {
    const viewer = await signInToApi(getEnvironment(), getDemoAccount('viewer'));
    const { data: projects } = await viewer.http.get('/projects');
    await provide(projects[0]);
  },

  async saveScreenshot({}, provide, { project }) {
    await provide(async (page, name) => {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
        animations: 'disabled',
      });
    });
  },
});

export { getDemoAccount };
export { expect } from '@playwright/test';
