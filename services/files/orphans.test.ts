import { createSyncFixture } from '@/dev/testing/syncFixtures';

import { deleteProjectRows } from '../sync/removal';
import { FileStore } from './fileStore';
import { removeAbandonedFiles } from './orphans';

async function createOfflineFixture() {
  const fixture = await createSyncFixture();
  const { device, user } = fixture;
  fixture.goOffline();
  return {
    ...fixture,
    hasFile: async ({ path }: { path: string }) => (await device.files.getSize(path)) !== null,
    /** A new `FileStore` knows none of the files, as after a restart. */
    cleanUpAfterRestart: () =>
      removeAbandonedFiles({
        device,
        store: user.store,
        fileStore: new FileStore(device, user.userId),
      }),
  };
}

describe('the cleanup at launch', () => {
  it('removes a file that was never queued', async () => {
    const { storeFile, hasFile, cleanUpAfterRestart } = await createOfflineFixture();
    const file = await storeFile();

    await cleanUpAfterRestart();

    expect(await hasFile(file)).toBe(false);
  });

  it('keeps a queued photo', async () => {
    const { user, projectId, storeFile, hasFile, cleanUpAfterRestart } =
      await createOfflineFixture();
    const file = await storeFile();
    user.writer.createDocument(projectId, file, { folder: 'photos' });

    await cleanUpAfterRestart();

    expect(await hasFile(file)).toBe(true);
  });

  it("keeps a draft's photo", async () => {
    const { user, projectId, storeFile, hasFile, cleanUpAfterRestart } =
      await createOfflineFixture();
    const { bytes: _bytes, ...file } = await storeFile();
    user.drafts.set('draft', { photos: [{ file }] }, projectId);

    await cleanUpAfterRestart();

    expect(await hasFile(file)).toBe(true);
  });

  it('keeps a file that was stored since the launch', async () => {
    const { user, device, storeFile, hasFile } = await createOfflineFixture();
    const file = await storeFile();

    await removeAbandonedFiles({ device, store: user.store, fileStore: user.fileStore });

    expect(await hasFile(file)).toBe(true);
  });

  it('finishes a wipe that a crash interrupted', async () => {
    const { user, projectId, storeFile, hasFile, cleanUpAfterRestart } =
      await createOfflineFixture();
    const file = await storeFile();
    deleteProjectRows(user.store, projectId);

    await cleanUpAfterRestart();

    expect(await hasFile(file)).toBe(false);
  });
});
