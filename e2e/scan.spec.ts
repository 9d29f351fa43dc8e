import type { Page } from '@playwright/test';
import { validateBytes } from 'gltf-validator';

import { createRow } from '@/dev/demo/apiClient';
import { createTrenchScan } from '@/dev/demo/scans';
import { i18n } from '@/i18n';

import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openProject, restartApp, setPhone } from './support/phone';
import {
  measureTrenchDepth,
  SECTION_TIMEOUT_MS,
  takePhotos,
  waitForProgress,
} from './support/scan';
import { pullRows } from './support/server';

const t = i18n.getFixedT('en');
const TRENCH_DEPTH_TEXT = /^0\.(59|60|61)\sm$/;

async function openScan(page: Page) {
  await pressButton(page, 'Capture');
  await pressButton(page, /^3D scan/);
}

test('acceptance 7: an unsupported device is offered a photo series', async ({
  openPhone,
  team,
  project,
}) => {
  const page = await openPhone(team.field, { hasDepthSensor: false });
  await openProject(page, project);

  await openScan(page);

  await expect(page.getByText('This phone cannot scan in 3D')).toBeVisible();
  await pressButton(page, 'Take a photo series');
  await expect(page.getByRole('button', { name: 'Open camera' })).toBeVisible();
});

test('a scan taken offline reaches the server with its link and depth', async ({
  openPhone,
  team,
  project,
}) => {
  const featureId = await createRow(team.manager, project.id, 'feature', {
    kind: 'object',
    name: 'Cabinet 4',
    geometry: { type: 'Point', coordinates: [9.6184, 52.6412] },
  });
  const page = await openPhone(team.field);
  await openProject(page, project);
  await expect(page.getByRole('button', { name: /Synced/ })).toBeVisible();
  await setPhone(page, { network: 'none' });

  await openScan(page);
  await pressButton(page, 'Start scanning');
  await waitForProgress(page, 100);
  await pressButton(page, 'Stop and preview');
  await measureTrenchDepth(page, t);
  await expect(page.getByText(TRENCH_DEPTH_TEXT)).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Trench at cabinet 4');
  await pressButton(page, 'Linked to');
  await pressButton(page, /^Cabinet 4/);
  await pressButton(page, 'Save and continue');
  await expect(page.getByRole('heading', { name: 'Section 2' })).toBeVisible();
  await setPhone(page, { network: 'wifi' });

  await expect
    .poll(() => pullRows(team.manager, project.id))
    .toMatchObject({
      documents: [{ folder: 'scans', name: 'Trench at cabinet 4.glb', isUploaded: true }],
      scans: [{ format: 'glb', featureId, accuracyM: 4 }],
      measurements: [{ kind: 'depth', valueM: expect.closeTo(0.6, 1.4) }],
    });
  const { documents, scans } = await pullRows(team.manager, project.id);
  const { data: glb } = await team.manager.http.get(`/files/${documents[0].fileRef}`, {
    responseType: 'arraybuffer',
  });
  expect(await validateBytes(new Uint8Array(glb))).toMatchObject({
    issues: { messages: [] },
    info: { totalVertexCount: scans[0].pointCount },
  });
});

test('a scan survives a restart during capture', async ({ openPhone, team, project }) => {
  const page = await openPhone(team.field);
  await openProject(page, project, 'scan');
  await pressButton(page, 'Start scanning');
  // The end of the simulated walk, which lasts longer than the checkpoint interval.
  await expect(page.getByText(/^8\.[7-9]\sm$/)).toBeVisible({ timeout: SECTION_TIMEOUT_MS });

  await restartApp(page);

  await pressButton(page, 'Review and save');
  await pressButton(page, 'Save scan');
  await expect
    .poll(() => pullRows(team.manager, project.id))
    .toMatchObject({ scans: [{ format: 'glb' }] });
});

test('a colleague downloads a saved scan and adds a measurement', async ({
  openPhone,
  team,
  project,
}) => {
  const scanId = await createTrenchScan(team.field, project.id, { name: 'Lindenallee' });
  const page = await openPhone(team.manager);
  await openProject(page, project, `scans/${scanId}`);

  await measureTrenchDepth(page, t);

  await expect(page.getByText(TRENCH_DEPTH_TEXT)).toBeVisible();
  await expect
    .poll(() => pullRows(team.field, project.id))
    .toMatchObject({ measurements: [{ scanId, kind: 'depth' }] });
});

test('a photo series is saved as one scan and opens as a gallery', async ({
  openPhone,
  team,
  project,
}) => {
  const page = await openPhone(team.field, { hasDepthSensor: false });
  await openProject(page, project, 'scan');
  await pressButton(page, 'Take a photo series');
  await pressButton(page, 'Open camera');
  await takePhotos(page, t, 3);
  await pressButton(page, 'Photo 2 of 3');
  await pressButton(page, 'Retake');
  await pressButton(page, t('camera.takePhoto'));

  await pressButton(page, 'Save series');

  const uploadedPhoto = { folder: 'scans', isUploaded: true };
  await expect
    .poll(() => pullRows(team.manager, project.id))
    .toMatchObject({
      scans: [{ format: 'photoset' }],
      documents: [uploadedPhoto, uploadedPhoto, uploadedPhoto],
    });
  const { scans } = await pullRows(team.manager, project.id);
  await restartApp(page, `/projects/${project.id}/scans/${scans[0].id}`);
  await expect(page.getByRole('button', { name: /^Photo \d of 3$/ })).toHaveCount(3);
});
