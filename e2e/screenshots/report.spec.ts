import { createRow, updateRow } from '@/dev/demo/apiClient';
import { getJunction } from '@/dev/town/streetGrid';

import { pressButton } from '../support/controls';
import { openProject, restartApp, setPhone } from '../support/phone';
import { addLibraryPhotos } from '../support/reports';
import { expect, getDemoAccount, test } from '../support/screenshots';

const [lon, lat] = getJunction('Lindenallee', 'Schillerstraße');

test('field report', async ({ openPhone, demoProject, saveScreenshot, t }) => {
  const page = await openPhone(getDemoAccount('field'), { position: { lat, lon } });
  await openProject(page, demoProject, 'report');
  await expect(page.getByText('Lay duct bundle')).toBeVisible();
  await saveScreenshot(page, 'report-chooser');
  await setPhone(page, { network: 'none' });

  await pressButton(page, /Lay duct bundle/);
  await pressButton(page, t('report.save'));
  await saveScreenshot(page, 'report-empty');

  await pressButton(page, t('report.photos.camera'));
  await pressButton(page, t('camera.takePhoto'));
  await pressButton(page, t('camera.takePhoto'));
  await saveScreenshot(page, 'report-camera');
  await setPhone(page, { isDiskFull: true, accuracyM: 80 });
  await pressButton(page, t('camera.takePhoto'));
  await saveScreenshot(page, 'report-camera-disk-full');
  await setPhone(page, { isDiskFull: false, accuracyM: 4, cameraPermission: 'blocked' });
  await saveScreenshot(page, 'report-camera-denied');
  await pressButton(page, t('common.close'));

  await page.getByLabel(t('report.note')).fill('Reached the cabinet. Sand bed laid.');
  await page.getByLabel(t('report.builtLength')).fill('243,5');
  await saveScreenshot(page, 'report-offline');

  await pressButton(page, t('report.photos.photo', { number: 1 }));
  await saveScreenshot(page, 'report-photo');
  await pressButton(page, t('common.close'));

  await page.getByLabel(t('report.builtLength')).fill('900');
  await pressButton(page, t('report.save'));
  await saveScreenshot(page, 'report-confirm-length');
  await pressButton(page, t('report.confirmLength.cancel'));

  await setPhone(page, { accuracyM: 80 });
  await pressButton(page, new RegExp(t('report.asBuilt.title')));
  await page.getByLabel(t('report.asBuilt.depth'), { exact: true }).fill('60');
  await page.getByLabel(t('report.asBuilt.surface'), { exact: true }).selectOption('asphalt');
  await page.getByLabel(t('report.asBuilt.surface'), { exact: true }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'report-as-built');

  await setPhone(page, { locationPermission: 'blocked' });
  await restartApp(page);
  const gif = { name: 'animation.gif', mime: 'image/gif', bytes: Buffer.from('GIF89a') };
  await saveScreenshot(page, 'report-draft-restored');
  await addLibraryPhotos(page, [gif], t('report.photos.library'));
  await page.getByText(t('report.position.deniedHint')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'report-location-denied');

  await pressButton(page, /Lay duct bundle/);
  await saveScreenshot(page, 'report-chooser-draft');

  await restartApp(page, `/projects/${demoProject.id}/work`);
  await expect(page.getByText(t('report.chooser.drafts'))).toBeVisible();
  await saveScreenshot(page, 'report-draft-on-work-tab');
});

test('field report states of a small project', async ({
  team,
  project,
  openPhone,
  saveScreenshot,
  t,
}) => {
  const featureId = await createRow(team.manager, project.id, 'feature', {
    kind: 'object',
    objectType: 'cabinet',
    name: 'Cabinet Lindenallee / Schillerstraße, north pavement',
    geometry: { type: 'Point', coordinates: [lon, lat] },
  });
  const report = { featureId, status: 'built', note: 'Cabinet set and levelled.' };
  const id = await createRow(team.field, project.id, 'fieldReport', report);
  await updateRow(
    team.manager,
    project.id,
    'fieldReport',
    { id, version: 1 },
    {
      reviewState: 'returned',
      reviewNote: 'Please add a photo of the foundation.',
    },
  );
  const page = await openPhone(team.field, { accuracyM: null });
  await openProject(page, project, 'report');
  await expect(page.getByText(t('report.chooser.emptyTitle'))).toBeVisible();
  await saveScreenshot(page, 'report-chooser-empty');

  await restartApp(page, `/projects/${project.id}/report?correctsReportId=${id}`);
  await expect(page.getByText(t('report.returned'))).toBeVisible();
  await saveScreenshot(page, 'report-correction');

  await restartApp(page, `/projects/${project.id}/report?taskId=${id}`);
  await expect(page.getByText(t('report.missingTitle'))).toBeVisible();
  await saveScreenshot(page, 'report-missing');

  const viewerPage = await openPhone(team.viewer);
  await openProject(viewerPage, project, 'report');
  await expect(viewerPage.getByText(t('report.readOnlyTitle'))).toBeVisible();
  await saveScreenshot(viewerPage, 'report-read-only');

  await restartApp(viewerPage, `/projects/${project.id}/scan`);
  await expect(viewerPage.getByText(t('scan.readOnly.title'))).toBeVisible();
  await saveScreenshot(viewerPage, 'scan-read-only');
});
