import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import path from 'node:path';

import { getDateInDays } from '@/dev/demo/context';
import { ROOT_DIRECTORY } from '@/dev/runner/settings';

import { openProject, setPhone } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshots';

const PRINT_TIMEOUT_MS = 90_000;

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView();
  });
}

async function chooseDate(page: Page, t: TFunction, label: string, day: string): Promise<void> {
  await pressButton(page, label);
  await page.getByTestId('date-picker').fill(day);
  await pressButton(page, t('common.done'));
}

test('charts', async ({ openPhone, demoProject, saveScreenshot, t }) => {
  const page = await openPhone(getDemoAccount('manager'));
  await openProject(page, demoProject, 'reports');
  await expect(page.getByText(t('reports.evidence.showOnMap'))).toBeAttached();
  await saveScreenshot(page, 'reports-1-top');
  await scrollToHeading(page, t('reports.packages.title'));
  await saveScreenshot(page, 'reports-2-packages');
  await scrollToHeading(page, t('reports.evidence.title'));
  await saveScreenshot(page, 'reports-3-evidence');
  await pressButton(page, `${t('reports.figures.built')}:`);
  await saveScreenshot(page, 'reports-tasks');
  await pressButton(page, t('common.close'));

  await page.getByRole('radio', { name: t('reports.period.custom') }).click();
  await chooseDate(page, t, t('reports.period.end'), getDateInDays(-6));
  await saveScreenshot(page, 'reports-period-form');
  await pressButton(page, t('reports.period.apply'));
  await saveScreenshot(page, 'reports-period-past');
});

test('evidence', async ({ openPhone, demoProject, saveScreenshot, t }) => {
  const page = await openPhone(getDemoAccount('manager'));
  await openProject(page, demoProject, 'reports');
  await pressButton(page, t('reports.evidence.showOnMap'));
  await expect(page.getByTestId('map-line').first()).toBeAttached();
  await saveScreenshot(page, 'evidence-map-layer');
  await page.getByRole('tab', { name: t('reports.title') }).click();
  await pressButton(page, 'Lindenallee east');
  await expect(page.getByText(t('evidence.title'))).toBeVisible();
  await saveScreenshot(page, 'evidence-strip');

  await pressButton(page, t('map.feature.manage'));
  await pressButton(page, t('map.feature.rename'));
  await page.getByRole('radio', { name: t('common.status.documented') }).click();
  await pressButton(page, t('common.save'));
  await saveScreenshot(page, 'evidence-confirm');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.close'));
  await pressButton(page, t('common.discard'));
  await page.getByRole('button', { name: t('map.feature.report'), exact: true }).click();
  await page.getByText(t('evidence.hint.gap', { count: 1 })).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'evidence-report-hint');
});

test('export', async ({ openPhone, demoProject, saveScreenshot, t }, { project }) => {
  test.slow();
  const page = await openPhone(getDemoAccount('viewer'));
  await openProject(page, demoProject, 'reports');
  await pressButton(page, t('reports.export.open'));
  await saveScreenshot(page, 'export-1-options');

  await page.route('**/print', (route) => route.abort(), { times: 1 });
  await pressButton(page, t('reports.export.pdf'));
  await expect(page.getByText(t('reports.export.failed'))).toBeVisible({
    timeout: PRINT_TIMEOUT_MS,
  });
  await saveScreenshot(page, 'export-3-failed');
  await pressButton(page, t('common.retry'));
  await saveScreenshot(page, 'export-2-working');
  await expect(page.getByText(t('reports.export.notStored'))).toBeVisible({
    timeout: PRINT_TIMEOUT_MS,
  });
  await saveScreenshot(page, 'export-4-ready');
  const download = page.waitForEvent('download');
  await pressButton(page, t('common.share'));
  await (
    await download
  ).saveAs(path.join(ROOT_DIRECTORY, 'screenshots', project.name, 'report.pdf'));

  await pressButton(page, t('common.close'));
  await setPhone(page, { network: 'none' });
  await pressButton(page, t('reports.export.open'));
  await pressButton(page, t('reports.export.zip'));
  await expect(page.getByText(t('exportJob.queuedOffline'))).toBeVisible({
    timeout: PRINT_TIMEOUT_MS,
  });
  await saveScreenshot(page, 'export-5-zip-queued');
  await setPhone(page, { network: 'wifi' });
  await expect(page.getByText(t('exportJob.downloadAndShare'))).toBeVisible({
    timeout: PRINT_TIMEOUT_MS,
  });
  await saveScreenshot(page, 'export-6-zip-ready');
});

test('empty project', async ({ openPhone, team, project, saveScreenshot, t }) => {
  const page = await openPhone(team.manager);
  await openProject(page, project, 'reports');
  await expect(page.getByText(t('reports.empty.title'))).toBeVisible();
  await saveScreenshot(page, 'reports-empty');
});
