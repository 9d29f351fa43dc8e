import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { isFilePinned } from '@/db/queries/localFiles';
import { findRow } from '@/db/rows';
import { documents } from '@/db/schema';
import type { Document } from '@/db/types';
import { createPickedFile, seedDocuments } from '@/dev/testing/documentFixtures';
import { createRowFactory } from '@/dev/testing/evaluationFixtures';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createRemoteDocument } from '@/dev/testing/remoteDocuments';
import { createScreenContext, renderScreen } from '@/dev/testing/renderScreen';
import type { Role } from '@/domain/entities';
import { addDocument } from '@/services/documents/addDocuments';

import { DocumentScreen } from './DocumentScreen';
import { DocumentsScreen } from './DocumentsScreen';
import { FolderScreen } from './FolderScreen';
import { PhotoScreen } from './PhotoScreen';

async function createOfflineContext(role: Role) {
  const context = await createScreenContext(role);
  const { user, device, projectId } = context;
  const { files } = device;
  device.controls.setNetwork('none');
  return {
    ...context,
    seedDocument: (fields: Partial<Document> = {}) =>
      String(seedDocuments(user, projectId, [fields])[0]),
    addOwnFile: async (name = 'Plan.pdf', content?: string) =>
      addDocument(user, await createPickedFile(files, name, content), { projectId }),
    listRows: () => user.db.select().from(documents).all(),
  };
}

describe('roles', () => {
  test('a viewer cannot add files', async () => {
    await renderScreen(<DocumentsScreen />, await createOfflineContext('viewer'));
    await screen.findByText('Files appear here when the project team adds them.');
    expect(screen.queryByRole('button', { name: 'Add files' })).toBeNull();
  });

  test('a viewer gets no camera', async () => {
    await renderScreen(<PhotoScreen />, await createOfflineContext('viewer'));
    expect(await screen.findByText('Viewers cannot add photos')).toBeOnTheScreen();
  });

  test("a field user cannot change a colleague's file", async () => {
    const context = await createOfflineContext('field');
    context.seedDocument();
    await renderScreen(<FolderScreen folder="plans" />, context);
    await pressButton(/^Options for Plan/);
    await screen.findByText('Keep offline');
    expect(screen.queryByText(/^(Delete|Rename)/)).toBeNull();
  });

  test("a manager deletes a colleague's file", async () => {
    const context = await createOfflineContext('manager');
    context.seedDocument();
    await renderScreen(<FolderScreen folder="plans" />, context);
    await pressButton(/^Options for Plan/);
    await pressButton('Delete');
    await screen.findByText('Delete “Plan.pdf”?');
    await pressButton('Delete');
    await screen.findByText('No files yet');
    expect(context.listRows()).toEqual([]);
  });
});

test("warns before a report's photo is deleted", async () => {
  const context = await createOfflineContext('manager');
  const fieldReportId = context.user.writer.create('fieldReport', context.projectId, { note: 'A' });
  const id = context.seedDocument({ name: 'Trench.jpg', mime: 'image/jpeg', fieldReportId });
  await renderScreen(<DocumentScreen documentId={id} />, context);
  await pressButton('More');
  await pressButton('Delete');
  expect(await screen.findByText('Delete this evidence?')).toBeOnTheScreen();
});

test('renames and tags a file, keeping its extension', async () => {
  const context = await createOfflineContext('field');
  await context.addOwnFile();
  await renderScreen(<FolderScreen folder="plans" />, context);
  await pressButton(/^Options for Plan/);
  await pressButton('Rename, tag or link');
  await fillField('Name', 'Trench plan');
  await fillField('Tags', 'permit, north');
  await pressButton('Save');
  await screen.findByText('Trench plan.pdf');
  expect(context.listRows()).toMatchObject([{ tags: ['permit', 'north'] }]);
});

test('keeps one file offline', async () => {
  const context = await createOfflineContext('viewer');
  context.seedDocument({ fileRef: 'plan-file' });
  await renderScreen(<FolderScreen folder="plans" />, context);
  await pressButton('Options for Plan.pdf, Not downloaded');
  await pressButton(/Keep offline/);
  await screen.findByText(/kept offline/);
  expect(isFilePinned(context.user.db, 'plan-file')).toBe(true);
});

test('retries a failed upload', async () => {
  const context = await createOfflineContext('field');
  const id = await context.addOwnFile();
  const body = { code: 'file_conflict', message: 'Refused by the test' };
  context.server.injectFault('POST /files', { status: 409, body }, 1);
  context.device.controls.setNetwork('wifi');
  await context.user.sync.syncWithFiles();
  await renderScreen(<FolderScreen folder="plans" />, context);
  await pressButton('Options for Plan.pdf, Failed');
  await pressButton('Try again');
  await screen.findByLabelText('Options for Plan.pdf, On this phone');
  expect(findRow(context.user.db, 'document', id)?.isUploaded).toBe(true);
});

test('names the reason for a refused file', async () => {
  const context = await createOfflineContext('field');
  const { files, documentPicker } = context.device;
  jest
    .mocked(documentPicker.pickFiles)
    .mockResolvedValue([await createPickedFile(files, 'Empty.pdf', '')]);
  await renderScreen(<DocumentsScreen />, context);
  await pressButton('Add files');
  await pressButton(/Choose files/);
  expect(await screen.findByText('The file is empty.')).toBeOnTheScreen();
});

test('shares a file that has no preview', async () => {
  const context = await createOfflineContext('field');
  const id = await context.addOwnFile('Survey.dxf', '0\nSECTION');
  await renderScreen(<DocumentScreen documentId={id} />, context);
  await pressButton('Open in another app');
  expect(context.device.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Survey.dxf', mime: 'image/vnd.dxf' }),
  );
});

test('saves a photo as soon as it is taken', async () => {
  const context = await createOfflineContext('field');
  await renderScreen(<PhotoScreen />, context);
  await pressButton('Take photo');
  await waitFor(() => expect(context.listRows()).toMatchObject([{ folder: 'photos' }]));
});

describe('a photo series', () => {
  async function openScansFolder() {
    const context = await createOfflineContext('manager');
    const { user, projectId, seedDocument } = context;
    const photo = { folder: 'scans', mime: 'image/jpeg' } as const;
    const scanId = user.writer.create('scan', projectId, {
      documentId: seedDocument({ ...photo, name: 'Pit.jpg' }),
      format: 'photoset',
      capturedAt: new Date().toISOString(),
    });
    seedDocument({ ...photo, name: 'Pit 002.jpg', scanId, sortOrder: 1 });
    await renderScreen(<FolderScreen folder="scans" />, context);
    await screen.findByText(/^2 photos/);
    return { ...context, scanId };
  }

  test('opens its scan', async () => {
    const { projectId, scanId } = await openScansFolder();
    await pressButton(/2 photos/);
    expect(router.navigate).toHaveBeenCalledWith(`/projects/${projectId}/scans/${scanId}`);
  });

  test('is renamed as a whole', async () => {
    const { listRows } = await openScansFolder();
    await pressButton(/^Options for Pit/);
    await pressButton('Rename, tag or link');
    await fillField('Name', 'Joint');
    await pressButton('Save');
    await screen.findByText('Joint.jpg');
    expect(listRows()).toMatchObject([{ name: 'Joint.jpg' }, { name: 'Joint 002.jpg' }]);
  });
});

test('shows the date of a tagged file', async () => {
  const context = await createOfflineContext('viewer');
  context.seedDocument({ tags: ['permit'], createdAt: new Date().toISOString() });
  await renderScreen(<FolderScreen folder="plans" />, context);
  expect(await screen.findByText(/today · permit$/)).toBeOnTheScreen();
});

test("shows a file's feature on the map", async () => {
  const context = await createOfflineContext('viewer');
  const { user, projectId } = context;
  const featureId = createRowFactory(user.db, projectId, user.userId).insertRoute(100);
  context.seedDocument({ featureId });
  await renderScreen(<FolderScreen folder="plans" />, context);
  await pressButton(/^Options for Plan/);
  await pressButton('Show on the map');
  const expectedRoute = `/projects/${projectId}/map?featureId=${featureId}`;
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith(expectedRoute));
});

test('downloads a file in order to share it from its menu', async () => {
  const context = await createScreenContext('viewer');
  const { folder, name } = await createRemoteDocument(context);
  await renderScreen(<FolderScreen folder={folder} />, context);
  await pressButton(/^Options for .*Not downloaded$/);
  await pressButton('Share');
  const expectedFile = expect.objectContaining({ name });
  await waitFor(() => expect(context.device.sharing.shareFile).toHaveBeenCalledWith(expectedFile));
});
