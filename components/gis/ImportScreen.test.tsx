import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { randomUUID } from 'node:crypto';
import { BackHandler, Platform } from 'react-native';

import { fillField, pressButton } from '@/dev/testing/interactions';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';
import type { Role } from '@/domain/entities';
import type { ImportDetail, ImportLayer } from '@/services/api/generated';

import { ImportScreen } from './ImportScreen';

function createLayer(id: number, name: string, overrides?: Partial<ImportLayer>): ImportLayer {
  return { id, name, featureCount: 2, isAnnotation: false, crs: null, columns: [], ...overrides };
}

/** The fake server reads no plans, so it answers the import's endpoints with `overrides`. */
async function renderImport(overrides: Partial<ImportDetail> = {}, role: Role = 'manager') {
  const context = await createScreenContext(role);
  const { server, projectId, account } = context;
  const detail: ImportDetail = {
    id: randomUUID(),
    projectId,
    fileName: 'Plan.dxf',
    crs: null,
    state: 'ready',
    step: 'analyse',
    progress: 100,
    error: null,
    options: null,
    applyResult: null,
    undoResult: null,
    createdAt: new Date().toISOString(),
    createdBy: account.id,
    appliedAt: null,
    layers: [createLayer(1, 'Ducts'), createLayer(2, 'Cabinets')],
    ...overrides,
  };
  server.injectFault('/preview', { status: 200, body: { features: [], isSample: false } });
  server.injectFault(`/imports/${detail.id}`, { status: 200, body: detail });
  jest.mocked(useLocalSearchParams).mockReturnValue({ importId: detail.id });
  await renderScreen(<ImportScreen />, context);
  return context;
}

afterEach(() => jest.restoreAllMocks());

test('imports only the layers that are switched on', async () => {
  const { server } = await renderImport();
  await fireEvent(await screen.findByLabelText('Cabinets'), 'valueChange', false);
  await pressButton('Continue');

  await pressButton('Import 2 features');

  await waitFor(() =>
    expect(server.listRequests('/apply')).toMatchObject([{ body: { layerIds: [1] } }]),
  );
});

test('cannot continue with only a drawing’s labels, which start switched off', async () => {
  await renderImport({ layers: [createLayer(1, 'Texts', { isAnnotation: true })] });

  expect(await screen.findByRole('button', { name: 'Choose a layer' })).toBeDisabled();
});

test('sends the coordinate system that the manager chooses', async () => {
  const { server } = await renderImport({ state: 'needs_crs' });

  await pressButton(/Great Britain/);

  await waitFor(() =>
    expect(server.listRequests('/crs')).toMatchObject([{ body: { crs: 'EPSG:27700' } }]),
  );
});

test('offers another system when the plan lies outside the chosen one', async () => {
  const parameters = { x: 541850, y: 5832520, crsName: 'British National Grid' };
  await renderImport({
    state: 'failed',
    error: { code: 'outside_crs_area', message: '', parameters },
  });

  expect(await screen.findByRole('button', { name: 'Choose another system' })).toBeOnTheScreen();
});

test('returns from the options to the preview on Android’s back gesture', async () => {
  await renderImport();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await screen.findByText('Ducts');
  jest.replaceProperty(Platform, 'OS', 'android');
  await pressButton('Continue');

  await act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(await screen.findByText('Total length')).toBeOnTheScreen();
});

test('keeps the options after a return to the preview', async () => {
  await renderImport({ options: { newWorkPackageName: 'Plan' } });
  await pressButton('Continue');
  await fillField('Name of the work package', 'Ducts north');

  await pressButton('Back');
  await pressButton('Continue');

  expect(await screen.findByDisplayValue('Ducts north')).toBeOnTheScreen();
});

test('keeps the chosen layers after the screen was left', async () => {
  const context = await renderImport();
  await fireEvent(await screen.findByLabelText('Cabinets'), 'valueChange', false);

  await screen.unmount();
  await renderScreen(<ImportScreen />, context);
  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Import 2 features' })).toBeOnTheScreen();
});

test('is closed to a field user who follows a link', async () => {
  await renderImport({}, 'field');

  expect(await screen.findByText(/managers/i)).toBeOnTheScreen();
  expect(screen.queryByText('Continue')).toBeNull();
});
