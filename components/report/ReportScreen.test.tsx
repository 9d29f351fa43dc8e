import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { documents, fieldReports, tasks } from '@/db/schema';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';
import { createPhotoSource, createRouteTask, ROUTE_START } from '@/dev/testing/reportFixtures';
import { i18n } from '@/i18n';

import { ReportScreen } from './ReportScreen';

async function setUpTask() {
  const context = await createScreenContext();
  const { device, user, projectId } = context;
  device.controls.setNetwork('none');
  const { taskId, featureId } = createRouteTask(user, projectId);
  return {
    ...context,
    taskId,
    featureId,
    async openForm(form = <ReportScreen taskId={taskId} />) {
      await renderScreen(form, context);
      await screen.findByLabelText(i18n.t('report.note'));
    },
    listReports: () => user.db.select().from(fieldReports).all(),
    async emitFix({ accuracyM = 4, ageMs = 0 } = {}) {
      const [lon, lat] = ROUTE_START;
      await waitFor(() => expect(device.controls.isWatchingPosition()).toBe(true));
      await act(() =>
        device.controls.emitFix({ lat, lon, accuracyM, timestamp: Date.now() - ageMs }),
      );
    },
  };
}

function waitUntilClosed() {
  return waitFor(() => expect(router.back).toHaveBeenCalled());
}

async function saveReport() {
  await pressButton(i18n.t('report.save'));
  await waitUntilClosed();
}

beforeEach(() => i18n.changeLanguage('en'));

describe('built length', () => {
  it.each([
    ['en', '1,5'],
    ['en', '1.5'],
    ['de', '1,5'],
    ['de', '1.5'],
  ])('stores 1.5 in language %s for %p', async (language, text) => {
    await i18n.changeLanguage(language);
    const { openForm, listReports } = await setUpTask();
    await openForm();

    await fillField(i18n.t('report.builtLength'), text);
    await saveReport();

    expect(listReports()).toMatchObject([{ builtLengthM: 1.5 }]);
  });

  it('does not guess an ambiguous number', async () => {
    const { openForm } = await setUpTask();
    await openForm();

    await fillField('Built so far', '1,500');
    await pressButton('Save report');

    expect(await screen.findByText(/can be read two ways/)).toBeOnTheScreen();
  });

  it('shows the difference from the last report', async () => {
    const { openForm, user, projectId, taskId } = await setUpTask();
    user.writer.create('fieldReport', projectId, { taskId, builtLengthM: 20 });
    await openForm();

    await fillField('Built so far', '65.5');

    expect(screen.getByText('+45.5 m since last report')).toBeOnTheScreen();
  });

  it('saves more than 5% over the route only after confirmation', async () => {
    const { openForm, listReports } = await setUpTask();
    await openForm();
    await fillField('Built so far', '106');
    await pressButton('Save report');
    await screen.findByText('Longer than the route');
    expect(listReports()).toEqual([]);

    await pressButton('Yes, save');
    await waitUntilClosed();

    expect(listReports()).toMatchObject([{ builtLengthM: 106 }]);
  });
});

describe('status and progress', () => {
  it('sets progress to 100 for a task that is done', async () => {
    const { openForm } = await setUpTask();
    await openForm();

    await fireEvent.press(screen.getByRole('radio', { name: 'Done' }));

    expect(screen.getByLabelText('Progress')).toHaveDisplayValue('100');
  });

  it.each([
    ['Mark as done', 'done'],
    ['Not yet', 'in_progress'],
  ])('answers 100%% with %p and leaves the task %s', async (answer, status) => {
    const { openForm, user } = await setUpTask();
    await openForm();
    await fillField('Progress', '100');
    await pressButton('Save report');

    await pressButton(answer);
    await waitUntilClosed();

    expect(user.db.select().from(tasks).all()).toMatchObject([{ status, progress: 100 }]);
  });

  it('refuses a report without any content', async () => {
    const { openForm } = await setUpTask();
    await openForm();

    await pressButton('Save report');

    expect(await screen.findByText(/Add a note or a photo/)).toBeOnTheScreen();
  });
});

describe('position', () => {
  it('records a fresh fix', async () => {
    const { openForm, emitFix, listReports } = await setUpTask();
    await openForm();
    await emitFix();

    await fillField('Note', 'Sand bed laid.');
    await saveReport();

    expect(listReports()).toMatchObject([{ lon: 9.6, lat: 52.6, accuracyM: 4 }]);
  });

  it('saves at once, without a position, while there is only an old fix', async () => {
    const { openForm, emitFix, listReports } = await setUpTask();
    await openForm();
    await emitFix({ ageMs: 600_000 });

    await fillField('Note', 'Sand bed laid.');
    await saveReport();

    expect(listReports()).toMatchObject([{ lon: null, lat: null }]);
  });

  it('flags an accuracy over 50 m', async () => {
    const { openForm, emitFix } = await setUpTask();
    await openForm();

    await emitFix({ accuracyM: 80 });

    expect(screen.getByText('Inaccurate position, ±80 m')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('links a camera photo to the report', async () => {
    const { openForm, listReports, user } = await setUpTask();
    await openForm();

    await pressButton('Camera');
    await pressButton('Take photo');
    await pressButton('Done');
    await saveReport();

    expect(user.db.select().from(documents).all()).toMatchObject([
      { folder: 'photos', fieldReportId: listReports()[0]?.id },
    ]);
  });

  it('says so in the camera when the disk is full', async () => {
    const { openForm, device } = await setUpTask();
    await openForm();
    await pressButton('Camera');
    device.controls.setDiskFull(true);

    await pressButton('Take photo');

    expect(await screen.findByText(i18n.t('errors.disk_full'))).toBeOnTheScreen();
  });

  it('opens the system settings for a blocked camera', async () => {
    const { openForm, device } = await setUpTask();
    device.controls.permissions.camera = 'blocked';
    await openForm();
    await pressButton('Camera');

    await pressButton('Open settings');

    expect(device.systemSettings.open).toHaveBeenCalled();
  });

  it('adds the usable photos of a selection and names the other', async () => {
    const { openForm, device } = await setUpTask();
    jest
      .mocked(device.photoLibrary.pickPhotos)
      .mockResolvedValue([
        await createPhotoSource(device.files, { name: 'animation.gif' }),
        await createPhotoSource(device.files),
      ]);
    await openForm();

    await pressButton('Library');

    expect(await screen.findByText('animation.gif was not added')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  });
});

it('starts a correction from the returned report and links to it', async () => {
  const { openForm, listReports, user, projectId, taskId } = await setUpTask();
  const reportId = user.writer.create('fieldReport', projectId, { taskId, note: 'Duct laid.' });
  user.writer.update('fieldReport', reportId, { reviewState: 'returned', reviewNote: 'Length?' });
  await openForm(<ReportScreen correctsReportId={reportId} />);

  await fillField('Built so far', '40');
  await saveReport();

  expect(listReports()).toContainEqual(
    expect.objectContaining({
      correctsReportId: reportId,
      taskId,
      note: 'Duct laid.',
      builtLengthM: 40,
    }),
  );
});

it("reports a feature's status without asking for progress", async () => {
  const { openForm, listReports, featureId } = await setUpTask();
  await openForm(<ReportScreen featureId={featureId} />);
  expect(screen.queryByLabelText('Progress')).toBeNull();

  await fireEvent.press(screen.getByRole('radio', { name: 'Built' }));
  await saveReport();

  expect(listReports()).toMatchObject([{ featureId, taskId: null, status: 'built' }]);
});

it('saves the report if its task is deleted while the form is open', async () => {
  const { openForm, listReports, user, taskId } = await setUpTask();
  await openForm();
  await fillField('Note', 'Sand bed laid.');
  await act(() => user.writer.remove('task', taskId));

  await saveReport();

  expect(listReports()).toMatchObject([{ subjectName: 'Lay duct', note: 'Sand bed laid.' }]);
});

it('opens the form once its task arrives', async () => {
  const context = await createScreenContext();
  const { device, user, projectId } = context;
  device.controls.setNetwork('none');
  const taskId = device.ids.createUuid();
  const workPackageId = user.writer.create('workPackage', projectId, { name: 'Civil works' });
  await renderScreen(<ReportScreen taskId={taskId} />, context);
  await screen.findByText('This no longer exists');

  await act(() => user.writer.create('task', projectId, { workPackageId, title: 'Dig' }, taskId));

  expect(await screen.findByLabelText('Note')).toBeOnTheScreen();
});

it('gives a viewer no form', async () => {
  await renderScreen(<ReportScreen />, await createScreenContext('viewer'));

  expect(await screen.findByText('You can only view this project')).toBeOnTheScreen();
});
