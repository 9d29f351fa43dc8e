import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { pressButton } from './controls';

/** The simulated walk along a full section is rendered on the CPU. */
export const SECTION_TIMEOUT_MS = 60_000;

/** Waits until the progress bar of the capture shows at least `percent` of a section. */
export async function waitForProgress(page: Page, percent: number): Promise<void> {
  const progressBar = page.getByRole('progressbar').last();
  await expect
    .poll(async () => Number(await progressBar.getAttribute('aria-valuenow')), {
      timeout: SECTION_TIMEOUT_MS,
    })
    .toBeGreaterThanOrEqual(percent);
}

/** The initial view looks along the trench, which runs up the middle of the viewer. */
export async function measureTrenchDepth(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('radio', { name: t('scan.measure.tool.depth') }).click();
  const viewer = page.getByRole('img', { name: t('model.viewer') });
  const { width, height } = (await viewer.boundingBox())!;
  await viewer.click({ position: { x: width / 2 + height * 0.21, y: height * 0.55 } });
  await expect(page.getByText(t('scan.measure.depth.second'))).toBeVisible();
  await viewer.click({ position: { x: width / 2 - height * 0.03, y: height * 0.7 } });
}

export async function takePhotos(page: Page, t: TFunction, photoCount: number): Promise<void> {
  for (let count = 1; count <= photoCount; count++) {
    await pressButton(page, t('camera.takePhoto'));
    await expect(page.getByLabel(t('camera.photoCount', { count }), { exact: true })).toBeVisible();
  }
  await pressButton(page, t('common.done'));
}
