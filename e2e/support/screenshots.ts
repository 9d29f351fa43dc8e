import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import path from 'node:path';

import { signInToApi } from '@/dev/demo/accounts';
import { getDemoAccount } from '@/dev/demo/loadDemo';
import { ROOT_DIRECTORY } from '@/dev/runner/settings';
import { i18n, resolveLanguage } from '@/i18n';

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
    await provide(i18n.getFixedT(resolveLanguage(locale)));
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
