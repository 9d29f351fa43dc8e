import type { Locator, Page } from '@playwright/test';

import { MAX_FONT_SCALE } from '@/constants/theme';

import { openTab, pressButton } from '../support/controls';
import { openProject, restartApp, setPhone } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshots';

const KEYBOARD_HEIGHT = 290;

/**
 * Scales the current text as the system's largest setting does. Icons, avatars and tab labels keep
 * their size, as on a phone. The browser reports no font scale and never shrinks text to fit, so
 * rows that useHasLargeText stacks on a phone stay side by side here.
 */
async function enlargeText(page: Page): Promise<void> {
  await page.evaluate((scale) => {
    const selector = '#root [dir=auto], [aria-modal] [dir=auto], input, textarea, select';
    for (const element of document.querySelectorAll<HTMLElement>(selector)) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      const isFixed =
        !fontFamily.includes('Inter') || element.closest('[role=tablist], [role=img]');
      if (isFixed || element.dataset.enlarged) continue;
      element.dataset.enlarged = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, MAX_FONT_SCALE);
}

test('large text', async ({ openPhone, demoProject, saveScreenshot, t }) => {
  const page = await openPhone(getDemoAccount('manager'));
  async function saveEnlarged(name: string) {
    await enlargeText(page);
    await saveScreenshot(page, `large-text-${name}`);
  }

  const card = page.getByRole('button', { name: demoProject.name });
  await expect(card).toContainText(t('sync.badge.synced'));
  await saveEnlarged('projects');

  await openProject(page, demoProject);
  await openTab(page, t('navigation.tabs.work'));
  await expect(page.getByText('Lay duct bundle')).toBeVisible();
  await saveEnlarged('work');

  await pressButton(page, /Lay duct bundle/);
  await expect(page.getByTestId('report-card').first()).toBeAttached();
  await saveEnlarged('task');

  await pressButton(page, t('task.report'));
  await expect(page.getByLabel(t('report.builtLength'))).toBeVisible();
  await saveEnlarged('report');

  await restartApp(page, `/projects/${demoProject.id}/review`);
  await expect(page.getByTestId('report-card').first()).toBeVisible();
  await saveEnlarged('review');

  await restartApp(page, `/projects/${demoProject.id}/scan`);
  await expect(page.getByText(t('scan.capture.walkTip'))).toBeVisible();
  await saveEnlarged('scan');
});

test('keyboard', async ({ openPhone, demoProject, saveScreenshot, viewport, t }) => {
  const page = await openPhone(getDemoAccount('manager'));
  const { width, height } = viewport!;

  /** A lower window stands in for the keyboard, which takes the same height from the screen. */
  async function saveWithKeyboard(input: Locator, name: string) {
    await input.click();
    await page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
    await expect(input).toBeInViewport({ ratio: 0.9 });
    await saveScreenshot(page, `keyboard-${name}`);
    await page.setViewportSize({ width, height });
  }

  await openProject(page, demoProject, 'work');
  await expect(page.getByText('Lay duct bundle')).toBeVisible();
  await setPhone(page, { network: 'none' });
  await pressButton(page, t('work.add'));
  await pressButton(page, t('work.newPackage'));
  await saveWithKeyboard(page.getByLabel(t('work.package.plannedLength')), 'sheet');
  await pressButton(page, t('common.close'));

  await pressButton(page, /Lay duct bundle/);
  await saveWithKeyboard(page.getByLabel(t('task.comment.label')), 'comment');

  await pressButton(page, t('task.report'));
  await saveWithKeyboard(page.getByLabel(t('report.note')), 'report');
});
