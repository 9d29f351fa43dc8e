import { findUpload } from '@/db/uploads';
import { getUserServices, launchServices } from '@/dev/testing/services';
import { createSyncFixture, enableFakeClock, waitUntil } from '@/dev/testing/syncFixtures';
import { DiskFullError } from '@/device/files/errors';

const MEGABYTE = 1024 * 1024;
const CHUNK = 'PUT /files';
const PASS = { delayUntil: Promise.resolve() };

afterEach(() => jest.useRealTimers());

async function createCellularFixture() {
  const fixture = await createSyncFixture({ role: 'field' });
  const { user, device, server, projectId } = fixture;
  device.controls.setNetwork('cellular');
  await user.sync.syncNow();
  return {
    ...fixture,
    async addDocument(sizeBytes: number, fields: { scanId?: string } = {}) {
      const file = await fixture.storeFile(sizeBytes);
      return {
        ...file,
        documentId: user.writer.createDocument(projectId, file, { folder: 'photos', ...fields }),
      };
    },
    hasArrived: (file: { fileId: string; bytes: Buffer }) =>
      server.files.read(file.fileId).equals(file.bytes),
    listOffsets: () =>
      server.listRequests(CHUNK).map(({ url }) => Number(url.searchParams.get('offset'))),
    async runAfterBackoff() {
      jest.setSystemTime(Date.now() + 600_000);
      await user.sync.syncWithFiles();
    },
  };
}

describe("a report's sync state", () => {
  it('is local while offline', async () => {
    const { fileReport, goOffline, getReportState } = await createSyncFixture();
    goOffline();

    const { reportId } = await fileReport({ photoCount: 2 });

    expect(getReportState(reportId)).toBe('local');
  });

  it('is uploading while a photo is missing', async () => {
    const { user, server, fileReport, getReportState, getPending } = await createSyncFixture();
    server.injectFault(CHUNK, PASS, 1);
    server.injectFault(CHUNK, 'timeout');

    const { reportId } = await fileReport({ photoCount: 2 });
    await user.sync.syncWithFiles();

    expect(getReportState(reportId)).toBe('uploading');
    expect(getPending()).toMatchObject({
      entity: 'fieldReport',
      label: 'Dig',
      fileCount: 2,
      uploadedFileCount: 1,
    });
  });

  it('is synced after its last photo is uploaded', async () => {
    const { user, fileReport, getReportState } = await createSyncFixture();

    const { reportId } = await fileReport({ photoCount: 2 });
    await user.sync.syncWithFiles();

    expect(getReportState(reportId)).toBe('synced');
  });

  it('is failed when the server refuses a photo', async () => {
    const { user, server, fileReport, getReportState } = await createSyncFixture();
    server.injectFault('POST /files', {
      status: 415,
      body: { code: 'unsupported_file_type', message: '' },
    });

    const { reportId } = await fileReport({ photoCount: 1 });
    await user.sync.syncWithFiles();

    expect(getReportState(reportId)).toBe('failed');
  });

  it('is synced after a refused photo is discarded', async () => {
    const { user, server, fileReport, getReportState, getPending } = await createSyncFixture();
    server.injectFault('POST /files', {
      status: 415,
      body: { code: 'unsupported_file_type', message: '' },
    });
    const { reportId } = await fileReport({ photoCount: 1 });
    await user.sync.syncWithFiles();

    user.sync.discard(getPending());
    await user.sync.syncWithFiles();

    expect(getReportState(reportId)).toBe('synced');
  });
});

describe('resuming', () => {
  it("continues from the server's offset after a lost response", async () => {
    enableFakeClock();
    const { user, server, addDocument, listOffsets, runAfterBackoff } =
      await createCellularFixture();
    server.injectFault(CHUNK, 'dropResponse', 1);
    await addDocument(MEGABYTE + 100);
    await user.sync.syncWithFiles();

    await runAfterBackoff();

    expect(listOffsets()).toEqual([0, MEGABYTE]);
  });

  it('continues after an app restart', async () => {
    const { user, device, server, addDocument, hasArrived, listOffsets } =
      await createCellularFixture();
    server.injectFault(CHUNK, PASS, 1);
    server.injectFault(CHUNK, { status: 200, body: '<html>Guest Wi-Fi</html>' });
    const file = await addDocument(2 * MEGABYTE);
    await user.sync.syncWithFiles();
    await user.stop();
    server.clearFaults();
    server.requests.length = 0;

    await getUserServices(await launchServices(device, server)).sync.syncWithFiles();

    expect(listOffsets()).toEqual([MEGABYTE]);
    expect(hasArrived(file)).toBe(true);
  });

  it('delivers a file intact over more than 10 cuts, as long as it makes progress', async () => {
    enableFakeClock();
    const { user, server, addDocument, hasArrived, runAfterBackoff } =
      await createCellularFixture();
    for (let cut = 0; cut < 15; cut += 1) {
      server.injectFault(CHUNK, cut % 3 === 0 ? 'dropRequest' : 'dropResponse', 1);
    }
    const file = await addDocument(3 * MEGABYTE);

    while (findUpload(user.db, file.fileId)?.state === 'pending') await runAfterBackoff();

    expect(hasArrived(file)).toBe(true);
  });
});

describe('failures', () => {
  it('fails after 10 failures without progress', async () => {
    enableFakeClock();
    const { server, addDocument, getPending, runAfterBackoff } = await createCellularFixture();
    server.injectFault(CHUNK, 'timeout');
    await addDocument(1000);

    for (let run = 0; run < 12; run += 1) await runAfterBackoff();

    expect(server.listRequests(CHUNK)).toHaveLength(10);
    expect(getPending()).toMatchObject({ state: 'failed', errorCode: 'timeout' });
  });

  it('sends smaller chunks after a proxy refuses one for its size', async () => {
    enableFakeClock();
    const { server, addDocument, listOffsets, runAfterBackoff } = await createCellularFixture();
    server.injectFault(CHUNK, { status: 413, body: '<html>Too large</html>' }, 1);
    await addDocument(MEGABYTE);

    await runAfterBackoff();
    await runAfterBackoff();

    expect(listOffsets().map((offset) => offset / MEGABYTE)).toEqual([0, 0, 0.25, 0.5, 0.75]);
  });

  it('names a full disk as the reason and keeps the file queued', async () => {
    const { user, device, addDocument, getPending } = await createCellularFixture();
    device.transfer.uploadChunk = ({ path }) => Promise.reject(new DiskFullError(path));
    await addDocument(1000);

    await user.sync.syncWithFiles();

    expect(getPending()).toMatchObject({ state: 'waiting', errorCode: 'disk_full' });
  });

  it('names the reason while a proxy blocks uploads but not rows', async () => {
    const { user, server, addDocument, getPending } = await createCellularFixture();
    server.injectFault(CHUNK, { status: 403, body: '<html>Forbidden</html>' });
    await addDocument(1000);

    await user.sync.syncWithFiles();

    expect(getPending()).toMatchObject({ state: 'waiting', errorCode: 'unreachable' });
  });

  it('sends a failed file again after Retry', async () => {
    const { user, server, addDocument, hasArrived, getPending } = await createCellularFixture();
    server.injectFault(CHUNK, { status: 413, body: '<html>Too large</html>' }, 1);
    const file = await addDocument(1000);
    await user.sync.syncWithFiles();

    user.sync.retry(getPending());
    await user.sync.syncWithFiles();

    expect(hasArrived(file)).toBe(true);
  });

  it('starts again when the bytes were corrupted in transit', async () => {
    enableFakeClock();
    const { user, server, addDocument, hasArrived, runAfterBackoff } =
      await createCellularFixture();
    server.injectFault(CHUNK, 'dropResponse', 1);
    const file = await addDocument(MEGABYTE + 100);
    await user.sync.syncWithFiles();
    server.files.write(file.fileId, new Uint8Array(MEGABYTE));

    await runAfterBackoff();
    await runAfterBackoff();

    expect(hasArrived(file)).toBe(true);
  });

  it('fails at once when the local file has changed', async () => {
    const { device, addDocument, goOffline, goOnline, getPending } = await createCellularFixture();
    goOffline();
    const file = await addDocument(1000);
    await device.files.writeBytes(file.path, new Uint8Array(1000));

    await goOnline();

    expect(getPending()).toMatchObject({ state: 'failed', errorCode: 'file_damaged' });
  });

  it('drops the upload and the file of a deleted document', async () => {
    const { user, device, server, addDocument, goOffline, goOnline } =
      await createCellularFixture();
    goOffline();
    const file = await addDocument(1000);
    user.writer.remove('document', file.documentId);

    await goOnline();

    expect(server.listRequests('/files')).toEqual([]);
    expect(await device.files.getSize(file.path)).toBeNull();
  });
});

describe('a large file', () => {
  it('waits for Wi-Fi without delaying small files', async () => {
    const { user, addDocument, hasArrived, listPending } = await createCellularFixture();
    await addDocument(21 * MEGABYTE);
    const photo = await addDocument(1000);

    await user.sync.syncWithFiles();

    expect(hasArrived(photo)).toBe(true);
    expect(listPending()).toMatchObject([{ state: 'needsWifi' }]);
  });

  it('is sent when Wi-Fi connects', async () => {
    const { user, device, addDocument, hasArrived } = await createCellularFixture();
    const file = await addDocument(21 * MEGABYTE);
    await user.sync.syncWithFiles();

    device.controls.setNetwork('wifi');
    await user.uploads.waitForUpload(file.fileId);

    expect(hasArrived(file)).toBe(true);
  });

  it('is sent on mobile data after Send now', async () => {
    const { user, addDocument, hasArrived, getPending } = await createCellularFixture();
    const file = await addDocument(21 * MEGABYTE);

    user.sync.sendNow(getPending());
    await user.sync.syncWithFiles();

    expect(hasArrived(file)).toBe(true);
  });

  it('pauses when Wi-Fi is lost', async () => {
    const { user, device, server, addDocument, listOffsets } = await createCellularFixture();
    device.controls.setNetwork('wifi');
    const wifiLost = waitUntil(() => listOffsets().length > 0).then(() =>
      device.controls.setNetwork('cellular'),
    );
    server.injectFault(CHUNK, { delayUntil: wifiLost }, 1);
    await addDocument(21 * MEGABYTE);

    await user.sync.syncWithFiles();

    expect(listOffsets()).toEqual([0]);
  });

  it('can be a photo series whose photos are small', async () => {
    const { user, projectId, addDocument, getPending } = await createCellularFixture();
    const { documentId } = await addDocument(1000);
    const scanId = user.writer.create('scan', projectId, { documentId, format: 'photoset' });
    await addDocument(11 * MEGABYTE, { scanId });
    await addDocument(11 * MEGABYTE, { scanId });

    await user.sync.syncWithFiles();

    expect(getPending()).toMatchObject({ entity: 'scan', state: 'needsWifi', fileCount: 3 });
  });
});

it('sends an export only after its PDF', async () => {
  const { user, server, projectId, storeFile } = await createSyncFixture();
  const pdf = await storeFile();

  user.writer.queueUpload(projectId, pdf, 'export');
  user.writer.create('export', projectId, { kind: 'zip', pdfFileId: pdf.fileId });
  await user.sync.syncWithFiles();

  const writes = server.requests.filter(({ method }) => method !== 'GET').slice(-2);
  expect(writes.map(({ url }) => url.pathname)).toEqual([`/files/${pdf.fileId}`, '/outbox/batch']);
});
