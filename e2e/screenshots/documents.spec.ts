import { createDocument } from '@/dev/demo/apiClient';
import { createTextPdf } from '@/dev/demo/files';
import { renderTrenchWalk } from '@/dev/fakes/depth/syntheticTrench';
import { fuseFrames } from '@/dev/testing/scanFixtures';
import { encodeGlb } from '@/domain/scan/glb';

import { getButtonByPrefix, pressButton } from '../support/controls';
import {
  addFiles,
  createLargeDrawing,
  createTextFile,
  openDocumentsTab,
  openFileMenu,
  refuseUploads,
} from '../support/documents';
import { openProject, restartApp, setPhone } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshots';
import { createRouteTask } from '../support/work';

test('browsing documents', async ({ openPhone, demoProject, t, saveScreenshot }) => {
  const page = await openPhone(getDemoAccount('manager'));
  await openProject(page, demoProject);
  await openDocumentsTab(page, t);
  const pdfRow = page.getByRole('button').getByText(/\.pdf$/);
  await expect(pdfRow.first()).toBeVisible();
  await saveScreenshot(page, 'documents-tab');

  await page.getByRole('searchbox').fill('trnech');
  await saveScreenshot(page, 'documents-search');
  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText(t('documents.search.emptyTitle'))).toBeVisible();
  await saveScreenshot(page, 'documents-search-empty');
  await page.getByRole('searchbox').clear();

  await getButtonByPrefix(page, t('common.folder.plans')).click();
  await saveScreenshot(page, 'documents-plans');
  await pdfRow.last().click();
  await expect(page.getByTestId('pdf-page').first()).toBeVisible();
  await saveScreenshot(page, 'documents-pdf');
  await getButtonByPrefix(page, t('common.more')).click();
  await saveScreenshot(page, 'documents-menu');
  await getButtonByPrefix(page, t('documents.edit.action')).click();
  await expect(page.getByText(t('documents.edit.tagsHint'))).toBeVisible();
  await saveScreenshot(page, 'documents-edit');

  await restartApp(page, `/projects/${demoProject.id}/folders/photos`);
  const photo = page.getByRole('button', { name: /\.jpg/ }).first();
  await expect(photo.locator('img')).toBeVisible();
  await saveScreenshot(page, 'documents-photos');
  await photo.click();
  await getButtonByPrefix(page, t('common.more')).click();
  await saveScreenshot(page, 'documents-photo-menu');
  await getButtonByPrefix(page, t('common.delete')).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await saveScreenshot(page, 'documents-delete-evidence');

  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.more'));
  await pressButton(page, t('documents.showOnMap'));
  await expect(getButtonByPrefix(page, t('map.feature.expand'))).toBeVisible();
  await pressButton(page, t('common.close'));
  await openDocumentsTab(page, t);
  await openFileMenu(page, t, 'Lindenallee east');
  await pressButton(page, t('documents.showOnMap'));
  await expect(getButtonByPrefix(page, t('map.feature.expand'))).toBeVisible();
  await saveScreenshot(page, 'documents-shown-on-map');
});

test('adding and transferring', async ({ openPhone, team, project, t, saveScreenshot }) => {
  const { taskId } = await createRouteTask(team, project.id);
  const page = await openPhone(team.field, { network: 'cellular' });
  await openProject(page, project);
  await openDocumentsTab(page, t);
  await saveScreenshot(page, 'documents-empty');
  await getButtonByPrefix(page, t('documents.add.title')).click();
  await saveScreenshot(page, 'documents-add');
  await getButtonByPrefix(page, t('common.close')).click();

  const minutes = await createTextPdf('Site meeting 8 Jan', ['Attendees']);
  await createDocument(team.manager, project.id, minutes, { folder: 'minutes' });
  const model = encodeGlb(fuseFrames(renderTrenchWalk(2)));
  await addFiles(page, t, [
    { name: 'Pit 4.glb', mime: 'model/gltf-binary', bytes: model },
    createTextFile('Damaged permit.pdf', '%PDF-1.7'),
    createTextFile('setup.exe', 'MZ'),
    createTextFile('Plan.pdf', '<html>'),
    createLargeDrawing('Lindenallee east.dwg'),
  ]);
  await expect(page.getByText(t('documents.add.refused', { count: 2 }))).toBeVisible();
  await saveScreenshot(page, 'documents-refused');
  await getButtonByPrefix(page, t('common.ok')).click();
  await expect(getButtonByPrefix(page, minutes.name)).toBeVisible();
  await refuseUploads(page, 415, 'unsupported_file_type');
  await addFiles(page, t, [createTextFile('Splice list.csv', 'fibre;tray')]);
  await expect(
    page.getByText(t('documents.transfer.failed'), { exact: true }).last(),
  ).toBeVisible();
  await saveScreenshot(page, 'documents-transfers');
  await openFileMenu(page, t, 'Splice list.csv');
  await saveScreenshot(page, 'documents-menu-failed');
  await getButtonByPrefix(page, t('common.close')).click();
  await openFileMenu(page, t, 'Lindenallee east.dwg');
  await saveScreenshot(page, 'documents-menu-wifi');
  await getButtonByPrefix(page, t('common.close')).click();

  await setPhone(page, { network: 'none' });
  for (const [fileName, screenshotName, text] of [
    ['Lindenallee east.dwg', 'external', t('documents.preview.externalTitle')],
    ['Damaged permit.pdf', 'pdf-failed', t('documents.preview.pdfFailedTitle')],
    [minutes.name, 'offline', t('download.missingTitle')],
    ['Pit 4.glb', 'model', t('model.viewer')],
  ] as const) {
    await getButtonByPrefix(page, fileName).click();
    await expect(page.getByText(text).or(page.getByLabel(text))).toBeVisible();
    await saveScreenshot(page, `documents-${screenshotName}`);
    await page.goBack();
  }

  await getButtonByPrefix(page, minutes.name).click();
  await pressButton(page, t('download.schedule'));
  await expect(page.getByText(t('download.scheduled'))).toBeVisible();
  await saveScreenshot(page, 'documents-offline-scheduled');

  await restartApp(page, `/projects/${project.id}/files?taskId=${taskId}`);
  await expect(page.getByText(t('documents.empty.title'))).toBeVisible();
  await saveScreenshot(page, 'documents-linked-empty');
});
