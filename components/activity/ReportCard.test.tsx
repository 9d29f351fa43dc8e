import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listReportDetails } from '@/db/queries/fieldReports';
import { HttpError } from '@/dev/testing/fakeServer/http';
import { pressButton } from '@/dev/testing/interactions';
import { renderScreen } from '@/dev/testing/renderScreen';
import { createPhotoSource } from '@/dev/testing/reportFixtures';
import { createTaskContext } from '@/dev/testing/taskScreens';
import { createPhotoDocument, storePhoto } from '@/services/photos/storePhoto';

import { ReportCard } from './ReportCard';

type Context = Awaited<ReturnType<typeof createTaskContext>>;

/** Files a report that announces `photoCount` photos and has one, and renders its card after one sync. */
async function renderFiledReport(context: Context, photoCount = 1) {
  const { device, user, projectId, taskId } = context;
  const photo = await storePhoto(user.fileStore, projectId, await createPhotoSource(device.files));
  const fieldReportId = user.writer.create('fieldReport', projectId, { taskId, photoCount });
  createPhotoDocument(user.writer, projectId, photo, { fieldReportId });
  await user.sync.syncWithFiles();
  const cards = listReportDetails(user.db, undefined, 1).map((details) => (
    <ReportCard key={details.report.id} details={details} />
  ));
  await renderScreen(<>{cards}</>, context);
}

test('counts the photos that are still uploading', async () => {
  const context = await createTaskContext('field');
  context.server.injectFault('PUT /files/', 'timeout');

  await renderFiledReport(context);

  expect(await screen.findByText('Uploading')).toBeOnTheScreen();
  expect(screen.getByText('1 photo has not arrived yet')).toBeOnTheScreen();
});

test('does not call a report synced while one of its photos is missing', async () => {
  const context = await createTaskContext('field');

  await renderFiledReport(context, 2);

  expect(await screen.findByText(/1 photo is missing/)).toBeOnTheScreen();
  expect(screen.queryByText(/Synced|Uploading/)).not.toBeOnTheScreen();
});

test('leads from a failed report to the reason', async () => {
  const context = await createTaskContext('field');
  context.server.refuseItem = () => new HttpError(422, 'validation_failed');
  await renderFiledReport(context);

  await pressButton('See why');

  expect(router.navigate).toHaveBeenCalledWith('/unsent');
});

test('shares a photo from the viewer', async () => {
  const context = await createTaskContext('field');
  await renderFiledReport(context);

  await pressButton(/Photo 1/i);
  await pressButton('Share');

  await waitFor(() =>
    expect(context.device.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ mime: 'image/jpeg' }),
    ),
  );
});
