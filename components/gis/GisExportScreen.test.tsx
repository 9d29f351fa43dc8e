import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/interactions';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';

import { GisExportScreen } from './GisExportScreen';

test('queues one export for a double tap', async () => {
  const context = await createScreenContext('viewer');
  context.device.controls.setNetwork('none');
  await renderScreen(<GisExportScreen />, context);
  const button = await screen.findByRole('button', { name: 'Export' });

  // Both taps arrive before the screen renders again.
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });

  expect(await screen.findAllByText(/^Queued/)).toHaveLength(1);
});

test('offers the common coordinate systems without a connection', async () => {
  const context = await createScreenContext('viewer');
  context.device.controls.setNetwork('none');
  await renderScreen(<GisExportScreen />, context);

  await pressButton(/Coordinate system/);
  await pressButton(/EPSG:25832/);
  await pressButton('Export');

  expect(await screen.findByText('GeoPackage, ETRS89 / UTM zone 32N')).toBeOnTheScreen();
});

test('starts with the format and system of the latest export', async () => {
  const context = await createScreenContext('viewer');
  context.device.controls.setNetwork('none');
  context.user.writer.create('export', context.projectId, { kind: 'shapefile', crs: 'EPSG:27700' });

  await renderScreen(<GisExportScreen />, context);

  expect(await screen.findByText(/British National Grid · EPSG:27700/)).toBeOnTheScreen();
  expect(screen.getByText('Shapefile')).toBeOnTheScreen();
});
