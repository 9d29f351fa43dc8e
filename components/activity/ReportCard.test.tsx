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

/** Files a report with one photo and renders its card after one sync. */
async function renderFiledReport(context: Context) {
  const { device, user, projectId, taskId } = context;
  const photo = await storePhoto(user.fileStore, projectId, await createPhotoSource(device.files));
  const fieldReportId = user.writer.create('fieldReport', projectId, { taskId, photoCount: 1 });
  createPhotoDocument(user.writer, projectId, photo, { fieldReportId });
  await user.sync.syncNow();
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
