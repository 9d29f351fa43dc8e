import type { Page } from '@playwright/test';

import { createRow, createRows } from '@/dev/demo/apiClient';
import {
  createLine,
  createNetwork,
  createPoint,
  getOffsetPosition,
} from '@/dev/testing/mapFeatures';
import { measureWithPyproj } from '@/dev/testing/pyproj';
import { MAX_OVERLAY_COUNT } from '@/domain/map/overlays';

import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { drawRoute, getCamera, getPagePoint, tapMap, waitForStreetLevel } from './support/map';
import { openProject, restartApp, setPhone } from './support/phone';
import { pullRows } from './support/server';

const CORNERS = [
  getOffsetPosition(-90, 60),
  getOffsetPosition(-70, -40),
  getOffsetPosition(60, -20),
];
const STREET = { kind: 'route', name: 'Birkenweg', geometry: createLine([-40, 0], [40, 0]) };

/** The number of colours on the basemap: the grid has only a few, a street map has many. */
function countBasemapColors(page: Page): Promise<number> {
  return page
    .getByTestId('map')
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) => {
      const { data } = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
      return new Set(new Uint32Array(data.buffer)).size;
    });
}

test('acceptance 2: a route of three points is saved with its length', async ({
  team,
  project,
  openPhone,
}) => {
  const [expectedLengthM = 0] = measureWithPyproj([{ type: 'LineString', coordinates: CORNERS }]);
  const page = await openPhone(team.manager);
  await openProject(page, project);

  await drawRoute(page, CORNERS, 'Birkenweg west');

  const sheet = page.getByRole('region', { name: 'Birkenweg west' });
  const shownLength = await sheet
    .getByText(/^[\d.]+\sm$/)
    .first()
    .innerText();
  expect(Math.abs(parseFloat(shownLength) / expectedLengthM - 1)).toBeLessThan(0.01);
  await expect
    .poll(() => pullRows(team.manager, project.id))
    .toMatchObject({
      features: [{ name: 'Birkenweg west', lengthM: expect.closeTo(parseFloat(shownLength), 0) }],
    });
});

test('acceptance 3: an area of two points cannot be finished', async ({
  team,
  project,
  openPhone,
}) => {
  const page = await openPhone(team.manager);
  await openProject(page, project);
  await waitForStreetLevel(page);
  await pressButton(page, 'Draw');
  await page.getByRole('radio', { name: 'Area' }).click();

  await tapMap(page, ...CORNERS.slice(0, 2));

  await expect(page.getByText('2 points', { exact: true })).toBeVisible();
  await expect(page.getByText('An area needs at least 3 points.')).toBeVisible();
  await expect(getButton(page, 'Finish')).toBeDisabled();
});

test('an unfinished drawing survives a restart', async ({ team, project, openPhone }) => {
  const page = await openPhone(team.manager);
  await openProject(page, project);
  await waitForStreetLevel(page);
  await pressButton(page, 'Draw');
  await tapMap(page, ...CORNERS);
  await expect(page.getByText('3 points')).toBeVisible();

  await restartApp(page);

  await expect(page.getByText('3 points')).toBeVisible();
  await expect(getButton(page, 'Finish')).toBeEnabled();
});

test('a dragged vertex changes the length on the server', async ({ team, project, openPhone }) => {
  const featureId = await createRow(team.manager, project.id, 'feature', STREET);
  const page = await openPhone(team.manager);
  await openProject(page, project, `map?featureId=${featureId}`);
  await pressButton(page, 'Edit feature');
  await pressButton(page, 'Edit shape');
  await expect(getButton(page, 'Finish')).toBeVisible();

  await page.mouse.move(...(await getPagePoint(page, getOffsetPosition(40, 0))));
  await page.mouse.down();
  await page.mouse.move(...(await getPagePoint(page, getOffsetPosition(10, 0))));
  await page.mouse.up();
  await pressButton(page, 'Finish');

  await expect
    .poll(() => pullRows(team.manager, project.id))
    .toMatchObject({ features: [{ lengthM: expect.closeTo(50, 0) }] });
});

test('a unit status set offline reaches the server', async ({ team, project, openPhone }) => {
  const building = { kind: 'object', objectType: 'building', name: 'Birkenweg 12' };
  const geometry = createPoint(0, 30);
  const featureId = await createRow(team.manager, project.id, 'feature', { ...building, geometry });
  await createRow(team.manager, project.id, 'unit', { featureId, floor: 1, name: 'Flat 3' });
  const page = await openPhone(team.field);
  await openProject(page, project);
  await page.getByRole('img', { name: building.name }).click();
  await setPhone(page, { network: 'none' });

  await page.getByText('0 of 1 connected').click();
  await page.getByText('Flat 3').click();
  await pressButton(page, 'Outlet installed');
  await expect(page.getByRole('dialog').getByText('1 of 1 connected')).toBeVisible();
  await setPhone(page, { network: 'wifi' });

  await expect
    .poll(() => pullRows(team.manager, project.id))
    .toMatchObject({ units: [{ status: 'outlet_installed' }] });
});

test('a downloaded area replaces the grey grid offline', async ({ team, project, openPhone }) => {
  await createRow(team.manager, project.id, 'feature', STREET);
  const page = await openPhone(team.field);
  await openProject(page, project);
  await expect(page.getByTestId('map-line')).toHaveCount(1);
  await setPhone(page, { network: 'none' });
  await expect(page.getByText('Offline · no map saved')).toBeVisible();
  await expect(page.getByTestId('map-line')).toHaveCount(1);
  const gridColorCount = await countBasemapColors(page);

  await setPhone(page, { network: 'wifi' });
  await pressButton(page, 'Layers and legend');
  await pressButton(page, /^Offline maps/);
  await pressButton(page, 'Choose an area');
  await expect(page.getByText(/^About \d/)).toBeVisible();
  await pressButton(page, 'Download');
  await expect(page.getByText(/^Ready/)).toBeVisible({ timeout: 60_000 });
  await setPhone(page, { network: 'none' });
  await restartApp(page, `/projects/${project.id}/map`);

  await expect(page.getByText('Lindenau demo map')).toBeVisible();
  await expect.poll(() => countBasemapColors(page)).toBeGreaterThan(gridColorCount * 3);
});

test('a large network stays within the overlay limit and opens up cluster by cluster', async ({
  team,
  project,
  openPhone,
}) => {
  const payloads = createNetwork(2000).map(({ id, lengthM, ...payload }) => payload);
  await createRows(team.manager, project.id, 'feature', payloads);
  const page = await openPhone(team.viewer);
  await openProject(page, project);
  await expect(page.getByRole('button', { name: /Synced/ })).toBeVisible();
  const clusters = page.getByRole('img', { name: /features\. Zoom in$/ });
  await expect(clusters.first()).toBeVisible();
  const overlays = page.locator(
    '[data-marker-id], [data-testid^=map-line], [data-testid^=map-polygon]',
  );
  expect(await overlays.count()).toBeLessThanOrEqual(MAX_OVERLAY_COUNT);
  const { zoom } = await getCamera(page);

  await clusters.nth(Math.floor((await clusters.count()) / 2)).click();

  expect((await getCamera(page)).zoom).toBeGreaterThan(zoom);
});
