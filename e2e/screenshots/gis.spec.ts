import { getButtonByPrefix, pressButton } from '../support/controls';
import { getEnvironment } from '../support/environment';
import { openProject, restartApp, setPhone } from '../support/phone';
import { ADDRESS_TABLE, CABINET_TABLE, choosePlan, createGeoJsonPlan } from '../support/plans';
import { expect, test } from '../support/screenshots';

test('plan import and GIS export', async ({ openPhone, team, project, saveScreenshot, t }) => {
  const page = await openPhone(team.manager);
  const saveWhenShown = async (text: string, name: string) => {
    await expect(page.getByText(text).last()).toBeVisible();
    await saveScreenshot(page, name);
  };
  await openProject(page, project, 'import');
  await saveWhenShown(t('gis.list.heading'), 'gis-start');

  await choosePlan(page, t('gis.list.choose'), ADDRESS_TABLE);
  await saveWhenShown(t('gis.failed.title'), 'gis-failed');
  await pressButton(page, t('gis.failed.otherFile'));

  await choosePlan(page, t('gis.list.choose'), CABINET_TABLE);
  await saveWhenShown('EPSG:25832', 'gis-needs-crs');
  await pressButton(page, t('common.back'));

  // A small file is read too quickly to photograph, so its state is held at "running".
  await page.route(`${getEnvironment().apiUrl}/projects/*/imports/*`, async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), state: 'running', progress: 40 };
    await route.fulfill({ response, json });
  });
  await choosePlan(
    page,
    t('gis.list.choose'),
    createGeoJsonPlan(['Eichenweg', 'Parkstraße', 'Lindenallee']),
  );
  await saveWhenShown(t('gis.running.analyse'), 'gis-running');
  await page.unrouteAll({ behavior: 'wait' });
  await expect(page.getByTestId('map-line').last()).toBeAttached();
  await saveScreenshot(page, 'gis-preview');
  await pressButton(page, t('gis.skipped.show'));
  await saveWhenShown(t('gis.skipReason.no_geometry'), 'gis-skipped');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('common.continue'));
  await page.getByLabel(t('gis.options.idColumn')).selectOption('code');
  await saveWhenShown(t('gis.result.unchangedCount'), 'gis-options');
  await pressButton(page, t('gis.options.submit', { count: 3 }));
  await saveWhenShown(t('gis.result.title'), 'gis-applied');
  await pressButton(page, t('gis.undo.action'));
  await saveWhenShown(t('gis.undo.title'), 'gis-undo');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.back'));
  await saveWhenShown(t('gis.state.applied'), 'gis-list');
  await setPhone(page, { network: 'none' });
  await saveWhenShown(t('gis.list.offline'), 'gis-offline');

  await setPhone(page, { network: 'wifi' });
  await restartApp(page, `/projects/${project.id}/gis-export`);
  await pressButton(page, t('gis.export.submit'));
  await saveWhenShown(t('exportJob.downloadAndShare'), 'gis-export');
  await getButtonByPrefix(page, t('gis.export.format')).click();
  await saveWhenShown(t('gis.export.hint.geojson'), 'gis-export-format');
  await pressButton(page, t('common.close'));
  await setPhone(page, { network: 'none' });
  await getButtonByPrefix(page, t('gis.crs.title')).click();
  await page.getByText(t('gis.crs.useCode')).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'gis-export-crs-offline');
});
