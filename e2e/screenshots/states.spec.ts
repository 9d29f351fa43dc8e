import { writeFile } from 'node:fs/promises';

import { createRows } from '@/dev/demo/apiClient';
import { createNetwork } from '@/dev/testing/mapFeatures';
import { LARGE_FILE_BYTES } from '@/domain/transfers';

import { pressButton } from '../support/controls';
import { getEnvironment } from '../support/environment';
import { openProject, restartApp, setPhone, signIn } from '../support/phone';
import { expect, test } from '../support/screenshots';

test('first load and expired session', async ({ openPhone, team, t, saveScreenshot }) => {
  const { apiUrl } = getEnvironment();
  const page = await openPhone();
  const response = Promise.withResolvers<void>();
  await page.route(`${apiUrl}/projects`, async (route) => {
    await response.promise;
    await route.fulfill({ status: 503 });
  });
  await signIn(page, team.field);
  await saveScreenshot(page, 'states-first-load');
  response.resolve();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await saveScreenshot(page, 'states-first-load-error');

  await page.getByRole('button', { name: t('settings.title') }).click();
  await expect(page.getByText(t('sync.status.failed'))).toBeVisible();
  await saveScreenshot(page, 'states-sync-error');

  await page.route(`${apiUrl}/**`, (route) =>
    route.fulfill({ status: 401, json: { code: 'session_expired', message: 'Expired' } }),
  );
  await page.getByRole('button', { name: t('sync.syncNow') }).click();
  await expect(page.getByText(t('auth.expired'))).toBeVisible();
  await saveScreenshot(page, 'states-session-expired');
});

test('map loading and error', async ({ openPhone, team, project, t, saveScreenshot }) => {
  const payloads = createNetwork(500).map(({ id, lengthM, ...payload }) => payload);
  await createRows(team.manager, project.id, 'feature', payloads);
  const page = await openPhone(team.field);
  const card = page.getByRole('button', { name: project.name });
  await expect(card).toContainText(t('sync.badge.synced'));

  // The map is read too quickly to photograph, so its pauses are stretched and then a read fails.
  await page.evaluate(() => {
    const { setTimeout } = window;
    const { parse } = JSON;
    Object.assign(window, {
      setTimeout: (handler: () => void, delayMs: number) => setTimeout(handler, delayMs || 1500),
    });
    JSON.parse = (text) => {
      if (text.includes('"LineString"')) throw new SyntaxError('Damaged geometry');
      return parse(text);
    };
  });
  await card.click();
  await expect(page.getByText(t('map.loading'))).toBeVisible();
  await saveScreenshot(page, 'states-map-loading');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await saveScreenshot(page, 'states-map-error');
});

test('large upload', async ({ openPhone, team, project, t, saveScreenshot }, testInfo) => {
  const page = await openPhone(team.manager, { network: 'cellular' });
  await openProject(page, project, 'import');
  // Playwright hands a path to the browser at once, but takes many seconds for a buffer this large.
  const planName = 'Network north.dxf';
  const planPath = testInfo.outputPath(planName);
  await writeFile(planPath, '0'.repeat(LARGE_FILE_BYTES + 1));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, t('gis.list.choose'));
  await (await fileChooser).setFiles(planPath);
  await expect(page.getByText(t('gis.upload.sendNow'))).toBeVisible();
  await saveScreenshot(page, 'states-plan-needs-wifi');

  await restartApp(page, '/settings');
  await expect(page.getByText(t('sync.sendNow'))).toBeVisible();
  await saveScreenshot(page, 'states-upload-needs-wifi');

  // Every chunk after the first stays unanswered.
  await page.route(/\/files\/.*offset=[1-9]/, () => undefined);
  await setPhone(page, { network: 'wifi' });
  await expect(page.getByRole('button', { name: planName })).toContainText('%');
  await saveScreenshot(page, 'states-upload-progress');
});

test('crash', async ({ openPhone, team, project, t, saveScreenshot }) => {
  const page = await openPhone(team.manager);
  // The screen throws when it renders this list.
  await page.route(`${getEnvironment().apiUrl}/projects/*/imports`, (route) =>
    route.fulfill({ json: [{ id: 'broken', createdAt: 'never' }] }),
  );
  await openProject(page, project, 'import');
  await expect(page.getByText(t('navigation.crash.message'))).toBeVisible();
  await saveScreenshot(page, 'states-crash');

  await page.getByRole('button', { name: t('navigation.backToProjects') }).click();
  await expect(page.getByRole('button', { name: project.name })).toBeVisible();
});
