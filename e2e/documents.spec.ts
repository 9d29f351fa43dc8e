import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createDocument, type Account } from '@/dev/demo/apiClient';
import { createTextPdf } from '@/dev/demo/files';
import { i18n } from '@/i18n';

import { getButtonByPrefix } from './support/controls';
import {
  addFiles,
  createLargeDrawing,
  createTextFile,
  openDocumentsTab,
  openFileMenu,
} from './support/documents';
import { expect, test } from './support/fixtures';
import { openProject, restartApp, setPhone } from './support/phone';
import { pullRows } from './support/server';
import { createRouteTask } from './support/work';

const t = i18n.getFixedT('en');
const samplesDirectory = process.env.TRENCHLINE_SAMPLES_DIRECTORY;

async function pullDocuments(account: Account, projectId: string) {
  return (await pullRows(account, projectId)).documents;
}

test('files added offline to a task reach the server; unsupported ones are refused', async ({
  openPhone,
  team,
  project,
}) => {
  const { taskId, featureId } = await createRouteTask(team, project.id);
  const permit = await createTextPdf('Permit', ['Lindenallee']);
  const page = await openPhone(team.field);
  await openProject(page, project, `tasks/${taskId}`);
  await getButtonByPrefix(page, 'Task options').click();
  await getButtonByPrefix(page, 'Attach a file').click();
  await setPhone(page, { network: 'none' });

  await addFiles(page, t, [permit, createTextFile('setup.exe', 'MZ')]);

  await expect(page.getByText('This type of file is not supported.')).toBeVisible();
  await getButtonByPrefix(page, 'OK').click();
  await expect(getButtonByPrefix(page, 'Options for Permit.pdf, Local')).toBeVisible();
  await restartApp(page);
  await setPhone(page, { network: 'wifi' });
  await expect(getButtonByPrefix(page, 'Options for Permit.pdf, On this phone')).toBeVisible();
  const documents = await pullDocuments(team.manager, project.id);
  expect(documents).toMatchObject([{ name: 'Permit.pdf', taskId, featureId, isUploaded: true }]);

  await restartApp(page, `/projects/${project.id}/map?featureId=${featureId}`);
  await getButtonByPrefix(page, t('map.feature.documentCount', { count: 1 })).click();
  await getButtonByPrefix(page, 'Permit.pdf').click();
  await expect(page.getByTestId('pdf-page')).toBeVisible();
});

test('a photo from the Capture button survives a restart with the camera open', async ({
  openPhone,
  team,
  project,
}) => {
  const page = await openPhone(team.field);
  await openProject(page, project);
  await setPhone(page, { network: 'none' });
  await getButtonByPrefix(page, 'Capture').click();
  await getButtonByPrefix(page, 'Photo').click();
  await getButtonByPrefix(page, 'Take photo').click();
  await expect(page.getByLabel('1 photo').or(page.getByText('1 photo'))).toBeVisible();

  await restartApp(page, `/projects/${project.id}/folders/photos`);

  await expect(page.getByRole('button', { name: /^IMG_.*, Local$/ })).toBeVisible();
  await setPhone(page, { network: 'wifi' });
  await expect
    .poll(() => pullDocuments(team.manager, project.id))
    .toMatchObject([{ folder: 'photos', isUploaded: true, lat: expect.any(Number) }]);
});

test('a large file waits for Wi-Fi until it is sent anyway', async ({
  openPhone,
  team,
  project,
}) => {
  const page = await openPhone(team.field, { network: 'cellular' });
  await openProject(page, project);
  await openDocumentsTab(page, t);
  await addFiles(page, t, [createLargeDrawing('Survey.dwg')]);

  await getButtonByPrefix(page, 'Options for Survey.dwg, Needs Wi-Fi').click();
  await getButtonByPrefix(page, 'Send now').click();

  await expect(getButtonByPrefix(page, 'Options for Survey.dwg, On this phone')).toBeVisible({
    timeout: 60_000,
  });
  await getButtonByPrefix(page, 'Survey.dwg').click();
  await expect(page.getByText('Trenchline cannot show DWG files.')).toBeVisible();
  const download = page.waitForEvent('download');
  await getButtonByPrefix(page, 'Open in another app').click();
  expect((await download).suggestedFilename()).toBe('Survey.dwg');
});

test('a viewer finds a renamed plan by its tag and opens it offline', async ({
  openPhone,
  team,
  project,
}) => {
  const plan = await createTextPdf('Scan 0042', ['Trench plan']);
  await createDocument(team.manager, project.id, plan, { folder: 'plans' });
  const managerPage = await openPhone(team.manager);
  await openProject(managerPage, project);
  await openDocumentsTab(managerPage, t);
  await openFileMenu(managerPage, t, plan.name);
  await getButtonByPrefix(managerPage, 'Rename, tag or link').click();
  await managerPage.getByLabel('Name', { exact: true }).fill('Trench plan');
  await managerPage.getByLabel('Tags').fill('Mühlenstraße, permit');
  await getButtonByPrefix(managerPage, 'Save').click();

  const page = await openPhone(team.viewer);
  await openProject(page, project);
  await openDocumentsTab(page, t);
  await getButtonByPrefix(page, 'Plans').click();
  await page.getByRole('switch', { name: 'Keep all plans offline' }).click();
  await expect(getButtonByPrefix(page, 'Options for Trench plan.pdf, On this phone')).toBeVisible();
  await setPhone(page, { network: 'none' });
  await page.getByRole('searchbox').last().fill('muehlenstrase');

  await expect(page.getByText('1 result')).toBeVisible();
  await getButtonByPrefix(page, 'Trench plan.pdf').click();
  await expect(page.getByTestId('pdf-page')).toBeVisible();
});

test('every sample file is previewed or explained', async ({ openPhone, team, project }) => {
  test.skip(!samplesDirectory, 'TRENCHLINE_SAMPLES_DIRECTORY is not set');
  const directory = path.join(samplesDirectory ?? '', 'media');
  const files = readdirSync(directory).map((name) => ({
    name,
    mime: 'application/octet-stream',
    bytes: readFileSync(path.join(directory, name)),
  }));
  const page = await openPhone(team.field);
  await openProject(page, project);
  await openDocumentsTab(page, t);

  await addFiles(page, t, files);

  await expect
    .poll(() => pullDocuments(team.manager, project.id))
    .toMatchObject(files.map(() => ({ isUploaded: true })));
  for (const { name } of files) {
    await getButtonByPrefix(page, name).click();
    if (name.endsWith('.jpg')) {
      await expect(page.getByRole('img', { name }).first()).toBeVisible();
    } else if (name.includes('draco')) {
      await expect(page.getByText(t('model.reason.compressed'))).toBeVisible();
    } else {
      await expect(page.getByRole('img', { name: '3D model' })).toBeVisible();
    }
    await page.goBack();
  }
});
