import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { createRow } from '@/dev/demo/apiClient';
import { TOWN_CENTER } from '@/dev/town/streetGrid';

import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openProject, restartApp, setPhone } from './support/phone';
import {
  ADDRESS_TABLE,
  CABINET_TABLE,
  choosePlan,
  createGeoJsonPlan,
  type PlanFile,
} from './support/plans';
import { pullRows } from './support/server';

async function openOptions(page: Page, plan: PlanFile) {
  await choosePlan(page, 'Choose a file', plan);
  await pressButton(page, 'Continue');
}

async function applyImport(page: Page) {
  await pressButton(page, /^Import \d+ features?$/);
  await expect(page.getByText('Plan imported')).toBeVisible();
}

test('an imported plan and its tasks reach a field user', async ({ openPhone, team, project }) => {
  const page = await openPhone(team.manager);
  await openProject(page, project);
  await pressButton(page, 'Import plan');
  await openOptions(page, createGeoJsonPlan(['Heideweg', 'Eichenweg']));
  await page.getByLabel('Work package for new tasks').selectOption('A new work package');
  await page.getByLabel('Name of the work package').fill('Trenching');
  await applyImport(page);

  const fieldPage = await openPhone(team.field);
  await openProject(fieldPage, project, 'work?assignee=all');

  await expect(fieldPage.getByText('0 of 2 done')).toBeVisible();
});

test('a revised plan updates its features instead of adding them again', async ({
  openPhone,
  team,
  project,
}) => {
  const page = await openPhone(team.manager);
  await openProject(page, project, 'import');
  await openOptions(page, createGeoJsonPlan(['Heideweg', 'Eichenweg']));
  await applyImport(page);
  await restartApp(page, `/projects/${project.id}/import`);

  await openOptions(page, createGeoJsonPlan(['Heideweg', 'Eichenweg', 'Birkenweg']));
  await page.getByLabel('Revised plan: match by column').selectOption('code');
  await applyImport(page);

  const { features } = await pullRows(team.manager, project.id);
  expect(features).toHaveLength(3);
});

test('undoing an import empties the map again', async ({ openPhone, team, project }) => {
  const page = await openPhone(team.manager);
  await openProject(page, project, 'import');
  await openOptions(page, createGeoJsonPlan(['Heideweg']));
  await applyImport(page);

  await pressButton(page, 'Undo import');
  await pressButton(page.getByRole('alertdialog'), 'Undo import');
  await expect(page.getByText('Import undone')).toBeVisible();
  await pressButton(page, 'Show the map');

  await expect(page.getByRole('button', { name: 'Import plan' })).toBeVisible();
});

test('a table without a coordinate system asks for one', async ({ openPhone, team, project }) => {
  const page = await openPhone(team.manager);
  await openProject(page, project, 'import');
  await choosePlan(page, 'Choose a file', CABINET_TABLE);

  await pressButton(page, /EPSG:25832/);

  await expect(page.locator('[data-marker-id]')).toHaveCount(2);
});

test('a table without coordinates names the cause', async ({ openPhone, team, project }) => {
  const page = await openPhone(team.manager);
  await openProject(page, project, 'import');

  await choosePlan(page, 'Choose a file', ADDRESS_TABLE);

  await expect(page.getByText(/The table has no coordinates.*Street, Town/)).toBeVisible();
});

test('a GIS export requested offline is built once the network returns', async ({
  openPhone,
  team,
  project,
}) => {
  const geometry = { type: 'Point', coordinates: TOWN_CENTER };
  await createRow(team.manager, project.id, 'feature', { kind: 'object', name: 'Pit', geometry });
  const page = await openPhone(team.viewer);
  await openProject(page, project, 'gis-export');
  await setPhone(page, { network: 'none' });
  await pressButton(page, /^Format/);
  await pressButton(page, /^GeoJSON/);
  await expect(getButton(page, /^Format.*GeoJSON/)).toBeVisible();
  await pressButton(page, 'Export');

  await setPhone(page, { network: 'wifi' });
  const download = page.waitForEvent('download');
  await pressButton(page, /share/i);

  const collection = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(collection.features).toMatchObject([{ geometry, properties: { name: 'Pit' } }]);
});
