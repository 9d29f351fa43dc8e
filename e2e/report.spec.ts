import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Document, FieldReport } from '@/db/types';
import type { Account } from '@/dev/demo/apiClient';
import { createTrenchPhoto } from '@/dev/demo/files';

import { pressButton } from './support/controls';
import { test as base, expect } from './support/fixtures';
import { openProject, restartApp, setPhone } from './support/phone';
import { addLibraryPhotos } from './support/reports';
import { pullRows } from './support/server';
import { createRouteTask } from './support/work';

const NOTE = 'Reached the cabinet. Sand bed laid.';
const samplesDirectory = process.env.TRENCHLINE_SAMPLES_DIRECTORY;

const test = base.extend<{ taskId: string }>({
  async taskId({ team, project }, provide) {
    await provide((await createRouteTask(team, project.id)).taskId);
  },
});

async function openReportFromTabBar(page: Page) {
  await pressButton(page, 'Capture');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /report/i })
    .first()
    .click();
  await pressButton(page, /Lay duct bundle/);
}

/** Waits until the server has one report and all of its photos. */
async function waitForReport(account: Account, projectId: string) {
  let fieldReports: FieldReport[] = [];
  let documents: Document[] = [];
  await expect(async () => {
    ({ fieldReports = [], documents = [] } = await pullRows(account, projectId));
    expect(fieldReports).toHaveLength(1);
    expect(documents.filter(({ isUploaded }) => isUploaded)).toHaveLength(
      fieldReports[0]!.photoCount,
    );
  }).toPass({ timeout: 30_000 });

  const photos = documents.toSorted((a, b) => a.sortOrder - b.sortOrder);
  const downloads = photos.map(({ fileRef }) =>
    account.http.get<Buffer>(`/files/${fileRef}`, { responseType: 'arraybuffer' }),
  );
  const photoBytes = (await Promise.all(downloads)).map(({ data }) => data);
  return { report: fieldReports[0]!, photos, photoBytes };
}

test('acceptance 5: a report with two photos filed offline syncs and reaches the manager', async ({
  team,
  project,
  taskId,
  openPhone,
}) => {
  const photos = [await createTrenchPhoto('start.jpg', 1), await createTrenchPhoto('end.jpg', 2)];
  const [fieldPhone, managerPhone] = [await openPhone(team.field), await openPhone(team.manager)];
  for (const phone of [fieldPhone, managerPhone]) {
    await openProject(phone, project, `tasks/${taskId}`);
    await expect(phone.getByText('Lay duct bundle')).toBeVisible();
  }
  await setPhone(fieldPhone, { network: 'none' });

  await pressButton(fieldPhone, 'Report');
  await fieldPhone.getByLabel('Note').fill(NOTE);
  await addLibraryPhotos(fieldPhone, photos);
  await expect(fieldPhone.getByRole('button', { name: 'Photo 2' })).toBeVisible();
  await pressButton(fieldPhone, 'Save report');

  const reportCard = fieldPhone.getByTestId('report-card');
  await expect(reportCard.getByText('Local', { exact: true })).toBeVisible();
  await expect(managerPhone.getByText(NOTE)).toBeHidden();

  await setPhone(fieldPhone, { network: 'wifi' });

  await expect(reportCard.getByText('Synced', { exact: true })).toBeVisible();
  await expect(managerPhone.getByText(NOTE)).toBeVisible();
  const { photoBytes } = await waitForReport(team.manager, project.id);
  expect(photoBytes).toEqual(photos.map(({ bytes }) => Buffer.from(bytes)));
});

test('acceptance 9: without location permission, "my location" is hidden and a report has no coordinates', async ({
  team,
  project,
  taskId,
  openPhone,
}) => {
  const page = await openPhone(team.field);
  await openProject(page, project);
  await expect(page.getByRole('button', { name: 'My location' })).toBeVisible();

  await setPhone(page, { locationPermission: 'blocked' });

  await expect(page.getByText('Location is off for Trenchline')).toBeVisible();
  await expect(page.getByRole('button', { name: 'My location' })).toBeHidden();

  await openReportFromTabBar(page);
  await expect(page.getByText('The report is saved without a position.')).toBeVisible();
  await page.getByLabel('Note').fill(NOTE);
  await pressButton(page, 'Save report');

  const { report } = await waitForReport(team.manager, project.id);
  expect(report).toMatchObject({ taskId, note: NOTE, lat: null, lon: null, accuracyM: null });
});

test('a report with a photo takes five taps from an open task', async ({
  team,
  project,
  taskId,
  openPhone,
}) => {
  const position = { lat: 52.642, lon: 9.619 };
  const page = await openPhone(team.field, { position });
  await openProject(page, project, `tasks/${taskId}`);

  for (const name of ['Report', 'Camera', 'Take photo', 'Done', 'Save report']) {
    await pressButton(page, name);
  }

  const { report, photos } = await waitForReport(team.manager, project.id);
  expect([report, ...photos]).toMatchObject([position, position]);
});

test('a draft survives the app being killed while the camera is open', async ({
  team,
  project,
  taskId,
  openPhone,
}) => {
  const page = await openPhone(team.field);
  await openProject(page, project);
  await openReportFromTabBar(page);
  await page.getByLabel('Note').fill(NOTE);
  await page.getByLabel('Built so far').fill('1,5');
  await pressButton(page, /As-built details/);
  await page.getByLabel('Depth', { exact: true }).fill('1.5');
  await pressButton(page, 'Camera');
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('status', { name: '1 photo' })).toBeVisible();

  await restartApp(page);
  await pressButton(page, 'Save report');

  const { report } = await waitForReport(team.manager, project.id);
  expect(report).toMatchObject({
    taskId,
    note: NOTE,
    builtLengthM: 1.5,
    depthM: 1.5,
    photoCount: 1,
  });
});

test('a rotated photo shows upright and arrives byte for byte', async ({
  team,
  project,
  taskId,
  openPhone,
}) => {
  test.skip(!samplesDirectory, 'TRENCHLINE_SAMPLES_DIRECTORY is not set');
  const name = 'orientation_6.jpg';
  const bytes = await readFile(path.join(samplesDirectory!, 'media', name));
  const page = await openPhone(team.field);
  await openProject(page, project, `report?taskId=${taskId}`);

  await addLibraryPhotos(page, [{ name, mime: 'image/jpeg', bytes }]);

  // The file stores 1200 x 1800 pixels and an EXIF rotation by 90 degrees.
  const image = page.getByRole('button', { name: 'Photo 1' }).locator('img').first();
  await expect(image).toHaveJSProperty('naturalWidth', 1800);
  await pressButton(page, 'Save report');
  const { photoBytes } = await waitForReport(team.manager, project.id);
  expect(photoBytes[0]?.equals(bytes)).toBe(true);
});
