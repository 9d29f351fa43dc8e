import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createRowFactory, getPastDay } from '@/dev/testing/evaluationFixtures';
import { pressButton } from '@/dev/testing/interactions';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';
import type { Role } from '@/domain/entities';
import { i18n } from '@/i18n';

import { ReportsScreen } from './ReportsScreen';

const { t } = i18n;

async function setUpScreen(role?: Role) {
  const context = await createScreenContext(role);
  const { device, user, projectId } = context;
  device.controls.setNetwork('none');
  const rows = createRowFactory(user.db, projectId, user.userId);
  const featureId = rows.insertRoute(400);
  const taskId = rows.insertTask(rows.insertPackage(), { featureId, dueDate: getPastDay(1) });
  rows.insertReport(10, { featureId, taskId, builtLengthM: 100 });
  rows.insertReport(2, { featureId, taskId, builtLengthM: 250 });
  await renderScreen(<ReportsScreen />, context);
  await screen.findByText(/worked on/);
  return context;
}

async function exportPdf() {
  await pressButton(t('reports.export.open'));
  await pressButton(/PDF report/);
}

it('applies the chosen period to the built length', async () => {
  await setUpScreen();

  await fireEvent.press(screen.getByRole('radio', { name: '7 days' }));

  expect(
    await screen.findByRole('button', { name: /^Built: \+150\sm, in this period/ }),
  ).toBeOnTheScreen();
});

it('opens the overdue tasks in the Work tab', async () => {
  const { projectId } = await setUpScreen();

  await pressButton(/^Overdue: 1/);

  expect(router.navigate).toHaveBeenCalledWith({
    pathname: `/projects/${projectId}/work`,
    params: { assignee: 'all', due: 'overdue' },
  });
});

it('offers another attempt after printing failed', async () => {
  const { device } = await setUpScreen();
  jest.spyOn(device.printer, 'printToPdf').mockRejectedValueOnce(new Error('Print timeout'));
  await exportPdf();

  await pressButton(t('common.retry'));

  expect(
    await screen.findByRole('button', { name: t('reports.export.openPdf') }),
  ).toBeOnTheScreen();
});

it('lets a viewer share the PDF', async () => {
  const { device } = await setUpScreen('viewer');
  await exportPdf();

  await pressButton(t('common.share'));

  const expectedFile = expect.objectContaining({ mime: 'application/pdf' });
  await waitFor(() => expect(device.sharing.shareFile).toHaveBeenCalledWith(expectedFile));
});

it('lets a viewer read the PDF in the app', async () => {
  await setUpScreen('viewer');
  await exportPdf();

  await pressButton(t('reports.export.openPdf'));

  expect(await screen.findByRole('heading', { name: 'PDF report' })).toBeOnTheScreen();
});

it('asks before closing the sheet aborts an export', async () => {
  const { device } = await setUpScreen();
  jest.spyOn(device.printer, 'printToPdf').mockReturnValue(new Promise(() => {}));
  await exportPdf();
  await screen.findByText(t('reports.export.working'));

  await pressButton(t('common.close'));

  expect(await screen.findByText('Stop the export?')).toBeOnTheScreen();
});
