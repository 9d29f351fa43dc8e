import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createDocument, type Account } from '@/dev/demo/apiClient';
import { createTextPdf } from '@/dev/demo/files';
import { i18n } from '@/i18n';

import {
  addFiles,
  createLargeDrawing,
  createTextFile,
  getButton,
  openDocumentsTab,
  openFileMenu,
} from './support/documents';
import { expect, test } from './support/fixtures';
import { openProject, restartApp, setPhone } from './support/phone';
import { createRouteTask } from './support/work';

const t = i18n.getFixedT('en');
const samplesDirectory = process.env.TRENCHLINE_SAMPLES_DIRECTORY;

async function pullDocuments({ http }: Account, projectId: string) {
  const { data } = await http.get(`/projects/${projectId}/sync?since=0`);
  return data.changes.documents;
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
  await getButton(page, 'Task options').click();
  await getButton(page, 'Attach a file').click();
  await setPhone(page, { network: 'none' });

  await addFiles(page, t, [permit, createTextFile('setup.exe', 'MZ')]);

  await expect(page.getByText('This type of file is not supported.')).toBeVisible();
  await getButton(page, 'OK').click();
  await expect(getButton(page, 'Options for Permit.pdf, Local')).toBeVisible();
  await restartApp(page);
  await setPhone(page, { network: 'wifi' });
  await expect(getButton(page, 'Options for Permit.pdf, On this phone')).toBeVisible();
  const documents = await pullDocuments(team.manager, project.id);
  expect(documents).toMatchObject([{ name: 'Permit.pdf', taskId, featureId, isUploaded: true }]);

  await restartApp(page, `/projects/${project.id}/map?featureId=${featureId}`);
  await getButton(page, t('map.feature.documentCount', { count: 1 })).click();
  await getButton(page, 'Permit.pdf').click();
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
  await getButton(page, 'Capture').click();
  await getButton(page, 'Photo').click();
  await getButton(page, 'Take photo').click();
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

  await getButton(page, 'Options for Survey.dwg, Needs Wi-Fi').click();
  await getButton(page, 'Send now').click();

  await expect(getButton(page, 'Options for Survey.dwg, On this phone')).toBeVisible({
    timeout: 60_000,
  });
  await getButton(page, 'Survey.dwg').click();
  await expect(page.getByText('Trenchline cannot show DWG files.')).toBeVisible();
  const download = page.waitForEvent('download');
  await getButton(page, 'Open in another app').click();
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
  await getButton(managerPage, 'Rename, tag or link').click();
  await managerPage.getByLabel('Name', { exact: true }).fill('Trench plan');
  await managerPage.getByLabel('Tags').fill('Mühlenstraße, permit');
  await getButton(managerPage, 'Save').click();

  const page = await openPhone(team.viewer);
  await openProject(page, project);
  await openDocumentsTab(page, t);
  await getButton(page, 'Plans').click();
  await page.getByRole('switch', { name: 'Keep all plans offline' }).click();
  await expect(getButton(page, 'Options for Trench plan.pdf, On this phone')).toBeVisible();
  await setPhone(page, { network: 'none' });
  await page.getByRole('searchbox').last().fill('muehlenstrase');

  await expect(page.getByText('1 result')).toBeVisible();
  await getButton(page, 'Trench plan.pdf').click();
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
    await getButton(page, name).click();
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
