import { strFromU8, unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';

import { type Account, createDocument, createRow } from '@/dev/demo/apiClient';
import { getDateInDays, getPastTimestamp } from '@/dev/demo/context';
import { createTrenchPhoto } from '@/dev/demo/files';
import { TOWN_CENTER } from '@/dev/town/streetGrid';
import { getDestination } from '@/domain/geometry/geodesy';

import { openTab, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openProject, setPhone } from './support/phone';

const EAST = 90;
const EXPORT_TIMEOUT_MS = 60_000;

/** A built route of 200 m: half done five days ago and done two days ago, with two photos. */
async function createBuiltRoute(manager: Account, projectId: string) {
  const featureId = await createRow(manager, projectId, 'feature', {
    kind: 'route',
    name: 'Birkenweg',
    status: 'built',
    geometry: {
      type: 'LineString',
      coordinates: [TOWN_CENTER, getDestination(TOWN_CENTER, EAST, 200)],
    },
  });
  const workPackageId = await createRow(manager, projectId, 'workPackage', { name: 'Civil works' });
  const taskId = await createRow(manager, projectId, 'task', {
    workPackageId,
    featureId,
    title: 'Lay duct',
  });
  const reports = [
    { daysAgo: 5, photoChainageM: 20, status: 'in_progress', progress: 50, builtLengthM: 100 },
    { daysAgo: 2, photoChainageM: 180, status: 'done', progress: 100, builtLengthM: 200 },
  ];
  for (const { daysAgo, photoChainageM, ...values } of reports) {
    const capturedAt = getPastTimestamp(daysAgo);
    const links = { taskId, featureId, capturedAt };
    const fieldReportId = await createRow(manager, projectId, 'fieldReport', {
      ...links,
      ...values,
      photoCount: 1,
    });
    const [lon, lat] = getDestination(TOWN_CENTER, EAST, photoChainageM);
    const photo = await createTrenchPhoto(`trench ${photoChainageM}.jpg`, photoChainageM);
    await createDocument(manager, projectId, photo, {
      ...links,
      folder: 'photos',
      fieldReportId,
      lon,
      lat,
      accuracyM: 4,
    });
  }
}

test.beforeEach(({ team, project }) => createBuiltRoute(team.manager, project.id));

test('acceptance 10: an exported PDF appears in Documents/Reports and opens', async ({
  openPhone,
  team,
  project,
}) => {
  const page = await openPhone(team.manager);
  await openProject(page, project, 'reports');
  await expect(page.getByRole('button', { name: /^Progress: 100%/ })).toBeVisible();

  await pressButton(page, 'Export');
  await pressButton(page, /^PDF report/);
  await expect(page.getByText('in Documents › Reports')).toBeVisible({
    timeout: EXPORT_TIMEOUT_MS,
  });

  await pressButton(page, 'Close');
  await openTab(page, 'Documents');
  await pressButton(page, /^Reports 1 file/);
  // The tab lists the same file under Recent until the folder covers it.
  await expect(page.getByRole('button', { name: /^Reports 1 file/ })).toBeHidden();
  await pressButton(page, /^Report Fibre Südstadt .*\.pdf/);
  await expect(page.getByTestId('pdf-page').first()).toBeVisible();
});

test('a ZIP requested offline is built once the phone is online', async ({
  openPhone,
  team,
  project,
}) => {
  const page = await openPhone(team.viewer);
  await openProject(page, project, 'reports');
  await expect(page.getByRole('button', { name: /^Progress: 100%/ })).toBeVisible();
  await setPhone(page, { network: 'none' });
  await pressButton(page, 'Export');
  await pressButton(page, /^ZIP with all evidence/);
  await expect(page.getByText('It starts when you have a signal')).toBeVisible({
    timeout: EXPORT_TIMEOUT_MS,
  });

  await setPhone(page, { network: 'wifi' });

  const download = page.waitForEvent('download', { timeout: EXPORT_TIMEOUT_MS });
  await page
    .getByRole('button', { name: 'Download and share' })
    .click({ timeout: EXPORT_TIMEOUT_MS });
  const entries = Object.entries(unzipSync(await readFile(await (await download).path())));
  const pdfs = entries.filter(([name]) => name.endsWith('.pdf'));
  expect(pdfs.map(([, bytes]) => strFromU8(bytes.subarray(0, 5)))).toEqual(['%PDF-']);
});

test('a past period shows the state on its last day', async ({ openPhone, team, project }) => {
  const page = await openPhone(team.viewer);
  await openProject(page, project, 'reports');

  await page.getByRole('radio', { name: 'Custom' }).click();
  await pressButton(page, /^Last day/);
  await page.getByTestId('date-picker').fill(getDateInDays(-4));
  await pressButton(page, 'Done');
  await pressButton(page, 'Show this period');

  await expect(page.getByRole('button', { name: /^Progress: 50%/ })).toBeVisible();
  await pressButton(page, 'In progress: 1');
  await expect(page.getByRole('dialog').getByText('Lay duct')).toBeVisible();
});

test('a route that lacks evidence opens on the map with its gap', async ({
  openPhone,
  team,
  project,
}) => {
  const page = await openPhone(team.viewer);
  await openProject(page, project, 'reports');

  await pressButton(page, /Birkenweg/);

  await expect(page.getByRole('region', { name: 'Birkenweg' })).toContainText(/Gap at 45–155\sm/);
});

test('a status in the chart opens its tasks in the Work tab', async ({
  openPhone,
  team,
  project,
}) => {
  const page = await openPhone(team.field);
  await openProject(page, project, 'reports');

  await pressButton(page, 'Done: 1');

  await expect(page).toHaveURL(/\/work\?.*status=done/);
  await expect(page.getByRole('button', { name: /Lay duct/ })).toBeVisible();
});
