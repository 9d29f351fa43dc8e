import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createRows } from '@/dev/demo/apiClient';
import { createNetwork } from '@/dev/testing/mapFeatures';
import { town } from '@/dev/town/town';

import { pressButton } from '../support/controls';
import { getEnvironment } from '../support/environment';
import { waitForStreetLevel } from '../support/map';
import { openProject, setPhone } from '../support/phone';
import { expect, getDemoAccount, test } from '../support/screenshots';

const building = town.houses.find(({ street, column }) => street === 'Lindenallee' && column === 6);

async function openFeature(page: Page, t: TFunction, name: string): Promise<void> {
  await pressButton(page, t('map.list.open'));
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('dialog').getByText(name, { exact: true }).first().click();
  await expect(page.getByRole('region', { name })).toBeVisible();
}

/** Each point is a fraction of the screen's width and height. */
async function tapScreen(page: Page, ...points: [number, number][]): Promise<void> {
  const { width, height } = page.viewportSize()!;
  for (const [x, y] of points) await page.mouse.click(x * width, y * height);
}

async function countClusteredFeatures(page: Page): Promise<number> {
  const texts = await page.getByTestId('map').getByRole('img', { name: /^\d/ }).allInnerTexts();
  return texts.reduce((sum, text) => sum + Number(text), 0);
}

test('map and feature sheet', async ({ openPhone, demoProject, saveScreenshot, t }) => {
  const page = await openPhone(getDemoAccount('manager'));
  await openProject(page, demoProject);
  await expect(page.getByTestId('map-line').first()).toBeAttached();
  await saveScreenshot(page, 'map-overview');

  await pressButton(page, t('map.list.open'));
  await saveScreenshot(page, 'map-feature-list');
  await page.getByRole('searchbox').fill('xyz');
  await saveScreenshot(page, 'map-feature-list-no-match');
  await pressButton(page, t('common.close'));

  await openFeature(page, t, 'Lindenallee east');
  await saveScreenshot(page, 'map-route-sheet');
  await pressButton(page, t('map.feature.expand'));
  await saveScreenshot(page, 'map-route-sheet-expanded');
  await pressButton(page, t('map.feature.manage'));
  await saveScreenshot(page, 'map-feature-menu');
  await pressButton(page, t('map.feature.rename'));
  await saveScreenshot(page, 'map-feature-rename');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('map.feature.manage'));
  await pressButton(page, t('map.feature.editShape'));
  await saveScreenshot(page, 'map-edit-shape');
  await pressButton(page, t('map.drawing.cancel'));
  await pressButton(page, t('common.close'));

  await pressButton(page, t('map.layers.title'));
  await saveScreenshot(page, 'map-layers');
  await page.getByRole('radio', { name: t('map.layers.satellite') }).click();
  await page.getByRole('checkbox', { name: t('common.status.documented') }).click();
  await pressButton(page, t('common.close'));
  await pressButton(page, t('map.myLocation'));
  await saveScreenshot(page, 'map-satellite-filtered');
});

test('drawing', async ({ openPhone, demoProject, saveScreenshot, t }) => {
  const page = await openPhone(getDemoAccount('manager'));
  await openProject(page, demoProject);
  await openFeature(page, t, 'Lindenallee east');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('map.draw'));
  await saveScreenshot(page, 'map-draw-start');
  await tapScreen(page, [0.2, 0.35], [0.3, 0.58], [0.7, 0.54]);
  await saveScreenshot(page, 'map-draw-route');
  await page.getByRole('radio', { name: t('common.featureKind.area') }).click();
  await tapScreen(page, [0.08, 0.48]);
  await saveScreenshot(page, 'map-draw-area-crossing');
  await pressButton(page, t('common.undo'));
  await page.getByRole('radio', { name: t('common.featureKind.object') }).click();
  await pressButton(page, t('map.drawing.finish'));
  await saveScreenshot(page, 'map-draw-object-form');
  await pressButton(page, t('common.close'));
  await page.getByRole('radio', { name: t('common.featureKind.route') }).click();
  await setPhone(page, { accuracyM: 40 });
  await pressButton(page, t('map.drawing.startWalking'));
  await saveScreenshot(page, 'map-draw-walking-weak-gps');
});

test('building units', async ({ openPhone, demoProject, saveScreenshot, t }) => {
  const page = await openPhone(getDemoAccount('manager'));
  await openProject(page, demoProject);
  await openFeature(page, t, building!.address);
  await saveScreenshot(page, 'map-building-sheet');
  await page.getByText(t('map.units.byFloor')).click();
  await saveScreenshot(page, 'map-units');
  await pressButton(page, t('map.units.add'));
  await saveScreenshot(page, 'map-units-add');
  await pressButton(page, t('common.close'));
  await page.getByText('Flat 2', { exact: true }).click();
  await saveScreenshot(page, 'map-unit-status');
});

test('offline maps', async ({ openPhone, demoProject, saveScreenshot, t }) => {
  const page = await openPhone(getDemoAccount('field'), { locationPermission: 'blocked' });
  await openProject(page, demoProject);
  await expect(page.getByTestId('map-line').first()).toBeAttached();
  await setPhone(page, { network: 'none' });
  await saveScreenshot(page, 'map-offline-grid-location-denied');
  await setPhone(page, { network: 'wifi', locationPermission: 'granted' });

  await pressButton(page, t('map.layers.title'));
  await page.getByText(t('map.offline.hint')).click();
  await saveScreenshot(page, 'map-offline-empty');
  await pressButton(page, t('map.offline.choose'));
  await saveScreenshot(page, 'map-offline-choose');
  await pressButton(page, t('map.offline.download'));
  await expect(page.getByText(/^[1-9]\d\s?% · /)).toBeVisible();
  await setPhone(page, { network: 'none' });
  await saveScreenshot(page, 'map-offline-interrupted');
  await setPhone(page, { network: 'wifi' });
  await pressButton(page, t('map.offline.resume'));
  await expect(page.getByText(t('map.offline.ready'))).toBeVisible({ timeout: 90_000 });
  await saveScreenshot(page, 'map-offline-ready');
  await setPhone(page, { network: 'none' });
  await pressButton(page, t('common.back'));
  await saveScreenshot(page, 'map-offline-tiles');
});

test('empty and large projects', async ({ openPhone, team, project, saveScreenshot, t }) => {
  const page = await openPhone(team.manager);
  await openProject(page, project);
  await waitForStreetLevel(page);
  await saveScreenshot(page, 'map-empty');

  await page.route(`${getEnvironment().apiUrl}/config`, (route) =>
    route.fulfill({ json: { tileSource: null } }),
  );
  await pressButton(page, t('map.layers.title'));
  await page.getByText(t('map.offline.hint')).click();
  await expect(page.getByText(t('map.offline.noSourceTitle'))).toBeVisible();
  await saveScreenshot(page, 'map-offline-no-source');

  const payloads = createNetwork(2000).map(({ id, lengthM, ...payload }) => payload);
  await createRows(team.manager, project.id, 'feature', payloads);
  const viewerPage = await openPhone(team.viewer);
  await openProject(viewerPage, project);
  const clusteredCount = payloads.filter(({ kind }) => kind !== 'route').length;
  await expect.poll(() => countClusteredFeatures(viewerPage)).toBe(clusteredCount);
  await saveScreenshot(viewerPage, 'map-large-network');
});
