import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { createSyncFixture } from '@/dev/testing/syncFixtures';

const MEGABYTE = 1024 * 1024;
const DOWNLOAD = 'GET /files';

async function createDownloadFixture() {
  const fixture = await createSyncFixture();
  const { user, server, colleague, projectId } = fixture;

  async function addPlan(sizeBytes = 1000) {
    const bytes = randomBytes(sizeBytes);
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    const plan = {
      projectId,
      folder: 'plans',
      name: '../Plan C.pdf',
      mime: 'application/pdf',
      fileRef: randomUUID(),
      sizeBytes,
      sha256,
      isUploaded: true,
      hasThumbnail: true,
    };
    server.files.write(plan.fileRef, bytes);
    server.rows.create(colleague, 'document', projectId, plan);
    await user.sync.syncNow();
    await user.downloads.worker.request();
    return { ...plan, bytes };
  }
  return { ...fixture, addPlan, downloads: user.downloads };
}

it("does not download other people's files by itself", async () => {
  const { server, addPlan } = await createDownloadFixture();

  await addPlan();

  expect(server.listRequests(DOWNLOAD)).toEqual([]);
});

it('keeps a downloaded file available offline', async () => {
  const { device, downloads, server, addPlan } = await createDownloadFixture();
  const plan = await addPlan();
  await downloads.downloadFile(plan);
  server.injectFault('/', 'dropRequest');

  const path = await downloads.downloadFile(plan);

  expect(plan.bytes.equals(await device.files.readBytes(path))).toBe(true);
});

it("names the local file by its id, not by the user's file name", async () => {
  const { user, downloads, projectId, addPlan } = await createDownloadFixture();
  const plan = await addPlan();

  expect(await downloads.downloadFile(plan)).toBe(
    `${user.fileStore.getProjectDirectory(projectId)}/files/${plan.fileRef}.pdf`,
  );
});

it('resumes an interrupted download', async () => {
  const { downloads, server, addPlan } = await createDownloadFixture();
  const plan = await addPlan(2 * MEGABYTE + 100);
  server.injectFault(DOWNLOAD, { delayUntil: Promise.resolve() }, 1);
  server.injectFault(DOWNLOAD, 'dropRequest', 1);
  await expect(downloads.downloadFile(plan)).rejects.toMatchObject({ code: 'connection_lost' });
  server.requests.length = 0;

  await downloads.downloadFile(plan);

  expect(server.listRequests(DOWNLOAD)).toHaveLength(1);
});

it('shares one download between parallel callers', async () => {
  const { downloads, server, addPlan } = await createDownloadFixture();
  const plan = await addPlan();

  await Promise.all([downloads.downloadFile(plan), downloads.downloadFile(plan)]);

  expect(server.listRequests(DOWNLOAD)).toHaveLength(1);
});

it('rejects bytes whose SHA-256 does not match', async () => {
  const { downloads, server, addPlan } = await createDownloadFixture();
  const plan = await addPlan();
  server.files.write(plan.fileRef, new Uint8Array(plan.sizeBytes));

  await expect(downloads.downloadFile(plan)).rejects.toMatchObject({ code: 'checksum_mismatch' });
});

it('fetches a thumbnail once', async () => {
  const { downloads, server, addPlan } = await createDownloadFixture();
  const plan = await addPlan();

  await downloads.getThumbnail(plan);
  await downloads.getThumbnail(plan);

  expect(server.listRequests('/thumbnail')).toHaveLength(1);
});

it('downloads plans that are added after Plans was pinned', async () => {
  const { downloads, projectId, addPlan } = await createDownloadFixture();
  downloads.setPlansPinned(projectId, true);

  await addPlan(1234);

  expect(await downloads.getStorageUsage()).toEqual({
    unsentBytes: 0,
    pinnedBytes: 1234,
    cacheBytes: 0,
  });
});

describe('clearing the cache', () => {
  it('removes downloaded files', async () => {
    const { device, downloads, addPlan } = await createDownloadFixture();
    const path = await downloads.downloadFile(await addPlan());

    await downloads.clearCache();

    expect(await device.files.getSize(path)).toBeNull();
  });

  it('keeps pinned files', async () => {
    const { device, downloads, addPlan } = await createDownloadFixture();
    const plan = await addPlan();
    const path = await downloads.downloadFile(plan);
    downloads.setPinned(plan, true);

    await downloads.clearCache();

    expect(await device.files.getSize(path)).toBe(plan.sizeBytes);
  });

  it('keeps files that are not uploaded yet', async () => {
    const { downloads, fileReport, goOffline, goOnline, getReportState } =
      await createDownloadFixture();
    goOffline();
    const { reportId } = await fileReport({ photoCount: 1 });

    await downloads.clearCache();
    await goOnline();

    expect(getReportState(reportId)).toBe('synced');
  });
});
