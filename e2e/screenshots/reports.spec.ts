import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import path from 'node:path';

import { getDateInDays } from '@/dev/demo/context';
import { ROOT_DIRECTORY } from '@/dev/runner/settings';

import { getButtonByPrefix, openTab, pressButton } from '../support/controls';
import { refuseUploads } from '../support/documents';
import { getEnvironment } from '../support/environment';
import { openProject, setPhone, signIn } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshots';

const PRINT_TIMEOUT_MS = 90_000;

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView();
  });
}

async function chooseDate(page: Page, t: TFunction, label: string, day: string): Promise<void> {
  await getButtonByPrefix(page, label).click();
  await page.getByTestId('date-picker').fill(day);
  await pressButton(page, t('common.done'));
}

test('charts', async ({ openPhone, demoProject, saveScreenshot, t }) => {
  const page = await openPhone(getDemoAccount('manager'));
  await openProject(page, demoProject, 'reports');
  await expect(page.getByText(t('reports.evidence.showOnMap'))).toBeAttached();
  await saveScreenshot(page, 'reports-1-top');
  await scrollToHeading(page, t('reports.status.title'));
  await saveScreenshot(page, 'reports-2-status');
  await scrollToHeading(page, t('reports.packages.title'));
  await saveScreenshot(page, 'reports-2-packages');
  await scrollToHeading(page, t('reports.evidence.title'));
  await saveScreenshot(page, 'reports-3-evidence');
  await getButtonByPrefix(page, `${t('reports.figures.built')}:`).click();
  await saveScreenshot(page, 'reports-tasks');
  await pressButton(page, t('common.close'));

  await page.getByLabel(t('reports.period.custom')).click();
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
  await openTab(page, t('reports.title'));
  await getButtonByPrefix(page, 'Lindenallee east').click();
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
  await pressButton(page, t('map.feature.report'));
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
  await getButtonByPrefix(page, t('reports.export.pdf')).click();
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
  await pressButton(page, t('reports.export.openPdf'));
  await expect(page.getByTestId('pdf-page').first()).toBeVisible();
  await saveScreenshot(page, 'export-4-viewer');
  await pressButton(page, t('common.close'));
  const download = page.waitForEvent('download');
  await pressButton(page, t('common.share'));
  await (
    await download
  ).saveAs(path.join(ROOT_DIRECTORY, 'screenshots', project.name, 'report.pdf'));

  await pressButton(page, t('common.close'));
  await setPhone(page, { network: 'none' });
  await pressButton(page, t('reports.export.open'));
  await getButtonByPrefix(page, t('reports.export.zip')).click();
  await expect(page.getByText(t('exportJob.queuedOffline'))).toBeVisible({
    timeout: PRINT_TIMEOUT_MS,
  });
  await saveScreenshot(page, 'export-5-zip-queued');
  await refuseUploads(page, 413, 'file_too_large');
  await setPhone(page, { network: 'wifi' });
  await expect(page.getByText(t('errors.file_too_large'))).toBeVisible();
  await saveScreenshot(page, 'export-6-zip-failed');
  await page.unroute('**/files');
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('exportJob.downloadAndShare'))).toBeVisible({
    timeout: PRINT_TIMEOUT_MS,
  });
  await saveScreenshot(page, 'export-7-zip-ready');
});

test('empty project', async ({ openPhone, team, project, saveScreenshot, t }) => {
  const page = await openPhone(team.manager);
  await openProject(page, project, 'reports');
  await expect(page.getByText(t('reports.empty.title'))).toBeVisible();
  await saveScreenshot(page, 'reports-empty');
});

test('loading and load error', async ({ openPhone, team, project, saveScreenshot, t }) => {
  const page = await openPhone();
  const firstSync = Promise.withResolvers<void>();
  await page.route(`${getEnvironment().apiUrl}/projects/*/sync*`, async (route) => {
    await firstSync.promise;
    await route.continue();
  });
  await signIn(page, team.viewer);
  await openProject(page, project);
  await openTab(page, t('reports.title'));
  await expect(page.getByText(t('reports.incomplete'))).toBeVisible();
  await saveScreenshot(page, 'reports-loading');

  firstSync.resolve();
  await expect(page.getByText(t('reports.empty.member'))).toBeVisible();
  await saveScreenshot(page, 'reports-empty-viewer');
  await setPhone(page, { unreadableTable: 'tasks' });
  await page.getByRole('radio', { name: t('reports.period.week') }).click();
  await expect(page.getByText(t('common.loadFailed')).last()).toBeVisible();
  await saveScreenshot(page, 'reports-error');
});
