import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { documents, scans } from '@/db/schema';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';
import { createRouteTask } from '@/dev/testing/reportFixtures';
import { i18n } from '@/i18n';
import { readCheckpoint } from '@/services/scans/modelScan';

import { ScanScreen } from './ScanScreen';

const CAPTURE_TIMEOUT = { timeout: 30_000 };

async function startScanning() {
  await pressButton(i18n.t('scan.capture.start'));
  await screen.findByLabelText(i18n.t('scan.capture.coverage'), {}, CAPTURE_TIMEOUT);
}

it('offers the photo series when the support check fails', async () => {
  const context = await createScreenContext('field');
  jest.mocked(context.device.depthCapture.getSupport).mockRejectedValue(new Error('no activity'));

  await renderScreen(<ScanScreen />, context);

  expect(await screen.findByRole('button', { name: i18n.t('scan.series.choose') })).toBeEnabled();
});

it('offers scanning after the AR service is installed', async () => {
  const context = await createScreenContext('field');
  jest.mocked(context.device.depthCapture.getSupport).mockResolvedValueOnce('installRequired');
  await renderScreen(<ScanScreen />, context);

  await pressButton(i18n.t('scan.install.action'));

  expect(await screen.findByTestId('depth-view')).toBeOnTheScreen();
});

it('leads to the system settings when the camera is blocked', async () => {
  const context = await createScreenContext('field');
  context.device.controls.permissions.camera = 'blocked';
  await renderScreen(<ScanScreen />, context);

  await pressButton(i18n.t('common.openSettings'));

  expect(context.device.systemSettings.open).toHaveBeenCalled();
});

it('tells a viewer that they cannot scan', async () => {
  await renderScreen(<ScanScreen />, await createScreenContext('viewer'));

  expect(await screen.findByText(i18n.t('scan.readOnly.title'))).toBeOnTheScreen();
});

it('stores the captured points when the app goes to the background', async () => {
  const context = await createScreenContext('field');
  const { user, device, projectId } = context;
  await renderScreen(<ScanScreen />, context);
  await startScanning();

  await act(() => device.controls.setAppActive(false));

  await waitFor(async () => {
    const records = await readCheckpoint({ ...user, projectId, files: device.files });
    expect(records.length).toBeGreaterThan(0);
  });
});

it("links a task's scan to the task and its feature", async () => {
  const context = await createScreenContext();
  const link = createRouteTask(context.user, context.projectId);
  await renderScreen(<ScanScreen taskId={link.taskId} />, context);
  await startScanning();
  await pressButton(i18n.t('scan.capture.stop'));

  await pressButton(i18n.t('scan.preview.save'));

  await waitFor(() => expect(router.back).toHaveBeenCalled());
  expect(context.user.db.select().from(scans).all()).toMatchObject([
    { taskId: link.taskId, featureId: link.featureId },
  ]);
});

describe('choosing a link', () => {
  async function openPreview() {
    const context = await createScreenContext();
    createRouteTask(context.user, context.projectId);
    await renderScreen(<ScanScreen />, context);
    await startScanning();
    await pressButton(i18n.t('scan.capture.stop'));
  }

  async function linkRoute() {
    await pressButton(i18n.t('links.label'));
    await pressButton(/Lindenallee/);
  }

  it('names the scan after the linked feature', async () => {
    await openPreview();

    await linkRoute();

    expect(screen.getByLabelText(i18n.t('scan.name'))).toHaveDisplayValue(/^Lindenallee/);
  });

  it('keeps a name that the user typed', async () => {
    await openPreview();
    await fillField(i18n.t('scan.name'), 'Gas crossing');

    await linkRoute();

    expect(screen.getByLabelText(i18n.t('scan.name'))).toHaveDisplayValue('Gas crossing');
  });
});

it('does not save a scan without a name', async () => {
  const context = await createScreenContext('field');
  await renderScreen(<ScanScreen />, context);
  await startScanning();
  await pressButton(i18n.t('scan.capture.stop'));
  await fillField(i18n.t('scan.name'), '  ');

  await pressButton(i18n.t('scan.preview.save'));

  expect(await screen.findByText(i18n.t('validation.required'))).toBeOnTheScreen();
  expect(context.user.db.select().from(documents).all()).toEqual([]);
});
