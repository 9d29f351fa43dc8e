import { createRow } from '@/dev/demo/apiClient';
import { createTrenchScan } from '@/dev/demo/scans';

import { pressButton } from '../support/controls';
import { openProject, restartApp, setPhone } from '../support/phone';
import { measureTrenchDepth, takePhotos, waitForProgress } from '../support/scan';
import { expect, getDemoAccount, test } from '../support/screenshots';
import { pullRows } from '../support/server';

test('scan capture and preview', async ({ openPhone, demoProject, t, saveScreenshot }) => {
  test.slow();
  const page = await openPhone(getDemoAccount('field'));
  await openProject(page, demoProject, 'scan');
  await expect(page.getByText(t('scan.capture.walkTip'))).toBeVisible();
  await saveScreenshot(page, 'scan-start');

  await pressButton(page, t('scan.capture.start'));
  await waitForProgress(page, 60);
  await saveScreenshot(page, 'scan-capturing');
  await setPhone(page, { depthFault: 'trackingLost' });
  await expect(page.getByText(t('scan.guidance.trackingLost.title'))).toBeVisible();
  await saveScreenshot(page, 'scan-tracking-lost');
  await setPhone(page, { depthFault: 'none' });
  await waitForProgress(page, 100);
  await saveScreenshot(page, 'scan-section-complete');
  await setPhone(page, { depthFault: 'poseJump' });
  await expect(page.getByText(t('scan.guidance.poseJumped.title'))).toBeVisible();
  await saveScreenshot(page, 'scan-pose-jump');

  await pressButton(page, t('scan.capture.stop'));
  await pressButton(page, t('links.label'));
  await saveScreenshot(page, 'scan-link-picker');
  await page.getByRole('button', { name: /^Lindenallee east/ }).click();
  await measureTrenchDepth(page, t);
  await saveScreenshot(page, 'scan-preview');
  await pressButton(page, t('scan.measure.count', { count: 1 }));
  await saveScreenshot(page, 'scan-measurements');

  await restartApp(page);
  await expect(page.getByText(t('scan.recovery.model'))).toBeVisible();
  await saveScreenshot(page, 'scan-recovery');
  await pressButton(page, t('scan.recovery.resume'));
  await setPhone(page, { network: 'none', isDiskFull: true });
  await pressButton(page, t('scan.preview.save'));
  await expect(page.getByText(t('errors.disk_full'))).toBeVisible();
  await saveScreenshot(page, 'scan-save-failed');
});

test('scan unavailable', async ({ openPhone, demoProject, t, saveScreenshot }) => {
  const page = await openPhone(getDemoAccount('field'), { cameraPermission: 'blocked' });
  await openProject(page, demoProject, 'scan');
  await expect(page.getByText(t('scan.permission.title'))).toBeVisible();
  await saveScreenshot(page, 'scan-permission-denied');

  await setPhone(page, { cameraPermission: 'granted', depthFault: 'startFailure' });
  await expect(page.getByText(t('scan.failed.title'))).toBeVisible();
  await saveScreenshot(page, 'scan-start-failed');

  await setPhone(page, { depthFault: 'installRequired' });
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('scan.install.title'))).toBeVisible();
  await saveScreenshot(page, 'scan-install');

  await pressButton(page, t('scan.install.action'));
  await expect(page.getByText(t('scan.capture.walkTip'))).toBeVisible();
  await setPhone(page, { depthFault: 'trackingLost' });
  await pressButton(page, t('scan.capture.start'));
  await pressButton(page, t('scan.capture.stop'));
  await expect(page.getByText(t('scan.preview.emptyTitle'))).toBeVisible();
  await saveScreenshot(page, 'scan-empty');
});

test('photo series', async ({ openPhone, team, project, t, saveScreenshot }) => {
  const page = await openPhone(team.field, { hasDepthSensor: false });
  await openProject(page, project, 'scan');
  await expect(page.getByText(t('scan.unsupported.title'))).toBeVisible();
  await saveScreenshot(page, 'scan-unsupported');
  await pressButton(page, t('scan.series.choose'));
  await saveScreenshot(page, 'series-guide');
  await pressButton(page, t('scan.series.openCamera'));
  await takePhotos(page, t, 5);
  await saveScreenshot(page, 'series-review');
  await pressButton(page, t('scan.series.photo', { number: 2, count: 5 }));
  await saveScreenshot(page, 'series-photo');
  await pressButton(page, t('scan.series.retake'));
  await saveScreenshot(page, 'series-camera');
  await pressButton(page, t('camera.takePhoto'));
  await pressButton(page, t('scan.series.save'));

  await expect.poll(async () => (await pullRows(team.field, project.id)).scans?.length).toBe(1);
  const { scans } = await pullRows(team.field, project.id);
  await restartApp(page, `/projects/${project.id}/scans/${scans[0].id}`);
  await expect(page.getByText(t('common.syncState.synced')).last()).toBeVisible();
  await saveScreenshot(page, 'series-gallery');
  await pressButton(page, t('scan.series.photo', { number: 2, count: 5 }));
  await saveScreenshot(page, 'series-viewer');
});

test('saved scan', async ({ openPhone, team, project, t, saveScreenshot }) => {
  const details = { name: 'Lindenallee east, 300 m', lat: 52.6412, lon: 9.6184, accuracyM: 4 };
  const scanId = await createTrenchScan(team.field, project.id, details);
  await createRow(team.field, project.id, 'measurement', {
    scanId,
    kind: 'distance',
    start: [-0.35, 0, -4.4],
    end: [0.35, 0, -4.4],
    valueM: 0.7,
  });
  const page = await openPhone(team.manager);
  await openProject(page, project);
  await expect(page.getByRole('button', { name: t('sync.badge.synced') })).toBeVisible();
  await setPhone(page, { network: 'none' });
  await restartApp(page, `/projects/${project.id}/scans/${scanId}`);
  await expect(page.getByText(t('download.missingTitle'))).toBeVisible();
  await saveScreenshot(page, 'scan-saved-offline');

  await setPhone(page, { network: 'wifi' });
  await measureTrenchDepth(page, t);
  await saveScreenshot(page, 'scan-saved');
  await pressButton(page, t('common.more'));
  await saveScreenshot(page, 'scan-saved-menu');
  await pressButton(page, t('scan.detail.edit'));
  await expect(page.getByRole('textbox')).toBeVisible();
  await saveScreenshot(page, 'scan-saved-edit');
});
