import { updateProjectState } from '@/db/projectStates';
import { documents, fieldReports } from '@/db/schema';
import { createPhotoSource, createRouteTask } from '@/dev/testing/reportFixtures';
import { createSignedInServices } from '@/dev/testing/services';
import { DiskFullError } from '@/device/files/errors';
import type { ReportValues } from '@/domain/report';

import { DraftSession } from './draftSession';
import { listReportDrafts } from './reportDrafts';

const NO_POSITION = { lat: null, lon: null, accuracyM: null };
const VALUES: ReportValues = {
  status: null,
  progress: null,
  builtLengthM: null,
  depthM: null,
  layingMethod: null,
  surface: null,
  note: 'Sand bed laid.',
};

async function setUpSession() {
  const { device, user, projectId } = await createSignedInServices();
  device.controls.setNetwork('none');
  const { taskId, featureId } = createRouteTask(user, projectId);
  const openSession = () => DraftSession.open(user, projectId, { taskId })!;
  const photo = await createPhotoSource(device.files);
  return { device, user, projectId, taskId, featureId, photo, openSession, session: openSession() };
}

it('restores the text after the app was killed', async () => {
  const { session, openSession } = await setUpSession();

  session.setChanges({ note: 'Gas line', builtLengthM: '12,' });
  session.flush();

  expect(openSession().state.getState().changes).toEqual({ note: 'Gas line', builtLengthM: '12,' });
});

it('stores a photo in the draft at once', async () => {
  const { session, openSession, photo } = await setUpSession();

  await session.addPhoto(photo);

  expect(openSession().state.getState().photos).toHaveLength(1);
});

it('keeps no draft once every change is undone', async () => {
  const { session, user, projectId } = await setUpSession();
  session.setChanges({ note: 'Gas line' });
  session.flush();

  session.setChanges({});
  session.flush();

  expect(listReportDrafts(user.db, projectId)).toEqual([]);
});

it('files the draft of a task that was deleted meanwhile', async () => {
  const { session, openSession, photo, user, taskId } = await setUpSession();
  await session.addPhoto(photo);
  user.writer.remove('task', taskId);

  openSession().submit(VALUES, NO_POSITION);

  expect(user.db.select().from(fieldReports).all()).toMatchObject([
    { subjectName: 'Lay duct', photoCount: 1 },
  ]);
});

it('drops the task status of a correction whose task was deleted meanwhile', async () => {
  const { user, projectId, taskId } = await setUpSession();
  const correctsReportId = user.writer.create('fieldReport', projectId, { taskId });
  user.writer.remove('task', taskId);
  const session = DraftSession.open(user, projectId, { correctsReportId })!;

  session.submit({ ...VALUES, status: 'done' }, NO_POSITION);

  expect(user.db.select().from(fieldReports).all()).toContainEqual(
    expect.objectContaining({ correctsReportId, status: null, note: VALUES.note }),
  );
});

it("drops a draft's status that a lowered role may not set", async () => {
  const { user, projectId, featureId } = await setUpSession();
  const session = DraftSession.open(user, projectId, { featureId })!;
  updateProjectState(user.store, projectId, { role: 'field' });

  session.submit({ ...VALUES, status: 'documented' }, NO_POSITION);

  expect(user.db.select().from(fieldReports).all()).toMatchObject([{ status: null }]);
});

it('removes the draft with the saved report, despite a delayed write', async () => {
  const { session, user, projectId } = await setUpSession();
  session.setChanges({ note: VALUES.note });

  session.submit(VALUES, NO_POSITION);
  session.flush();

  expect(listReportDrafts(user.db, projectId)).toEqual([]);
});

it('files one report when submitted twice', async () => {
  const { session, user } = await setUpSession();

  session.submit(VALUES, NO_POSITION);
  session.submit(VALUES, NO_POSITION);

  expect(user.db.select().from(fieldReports).all()).toHaveLength(1);
});

it("keeps a library photo's own time and position", async () => {
  const { session, user, photo } = await setUpSession();
  const metadata = { capturedAt: '2026-07-03T12:05:09.000Z', lat: 48.1, lon: 11.5 };
  await session.addPhoto({ ...photo, ...metadata });

  session.submit(VALUES, { lat: 52.6, lon: 9.6, accuracyM: 4 });

  expect(user.db.select().from(documents).all()).toMatchObject([{ ...metadata, accuracyM: null }]);
});

it('keeps the earlier photos when the disk is full', async () => {
  const { session, openSession, photo, device } = await setUpSession();
  await session.addPhoto(photo);
  device.controls.setDiskFull(true);

  await expect(session.addPhoto(photo)).rejects.toMatchObject({ code: 'disk_full' });

  expect(openSession().state.getState().photos).toHaveLength(1);
});

it('keeps the draft and files nothing when saving fails halfway', async () => {
  const { session, user, projectId, photo } = await setUpSession();
  await session.addPhoto(photo);
  jest.spyOn(user.writer, 'createDocument').mockImplementation(() => {
    throw new DiskFullError('user.db');
  });

  expect(() => session.submit(VALUES, NO_POSITION)).toThrow(DiskFullError);

  expect(user.db.select().from(fieldReports).all()).toEqual([]);
  expect(listReportDrafts(user.db, projectId)).toHaveLength(1);
});

it('deletes the photos of a discarded draft', async () => {
  const { session, photo, device } = await setUpSession();
  await session.addPhoto(photo);
  const { path } = session.state.getState().photos[0]!.file;

  await session.discard();

  expect(await device.files.getSize(path)).toBeNull();
});

describe('a form that is opened again while a photo is being stored', () => {
  it('files that photo with the report', async () => {
    const { session, openSession, photo, user } = await setUpSession();
    const photoStored = session.addPhoto(photo);
    const reopenedSession = openSession();
    await photoStored;

    reopenedSession.submit(VALUES, NO_POSITION);

    expect(user.db.select().from(documents).all()).toHaveLength(1);
  });

  it('keeps the text that is typed meanwhile', async () => {
    const { session, openSession, photo } = await setUpSession();
    const photoStored = session.addPhoto(photo);
    const reopenedSession = openSession();

    reopenedSession.setChanges({ note: 'Gas line' });
    reopenedSession.flush();
    await photoStored;

    expect(openSession().state.getState().changes).toEqual({ note: 'Gas line' });
  });

  it('starts a new draft if the earlier one was discarded', async () => {
    const { session, openSession, photo, user } = await setUpSession();
    const photoStored = session.addPhoto(photo);
    await session.discard();

    openSession().submit(VALUES, NO_POSITION);
    await photoStored;

    expect(user.db.select().from(fieldReports).all()).toMatchObject([{ photoCount: 0 }]);
  });
});

it.each([
  ['a GIF', { name: 'animation.gif', mime: 'image/gif' }, 'unsupported_photo'],
  ['an empty file', { sizeBytes: 0 }, 'empty_file'],
  ['a photo over 200 MB', { sizeBytes: 200 * 1024 * 1024 + 1 }, 'file_too_large'],
])('refuses %s', async (_description, overrides, code) => {
  const { session, photo } = await setUpSession();

  await expect(session.addPhoto({ ...photo, ...overrides })).rejects.toMatchObject({ code });
});

it('refuses a file that is only named like a photo', async () => {
  const { session, photo, device } = await setUpSession();
  await device.files.writeText(`library/${photo.name}`, 'Not found');

  await expect(session.addPhoto(photo)).rejects.toMatchObject({ code: 'file_content_mismatch' });
});
