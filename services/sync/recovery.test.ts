import { findProject } from '@/db/queries/projects';
import { createDisposableDevice, signInServices } from '@/dev/testing/services';
import { createSyncFixture } from '@/dev/testing/syncFixtures';

/** A synced report with one photo that is newer than the backup. */
async function createReportAfterBackup() {
  const fixture = await createSyncFixture({ role: 'field' });
  const restoreBackup = fixture.server.createBackup();
  const { reportId, photos } = await fixture.fileReport({ photoCount: 1, progress: 40 });
  await fixture.user.sync.syncWithFiles();
  return { ...fixture, restoreBackup, reportId, photo: photos[0] };
}

describe('after a restore from a backup', () => {
  it("resends the user's report and photo", async () => {
    const { user, server, restoreBackup, reportId, photo } = await createReportAfterBackup();

    restoreBackup();
    await user.sync.syncWithFiles();

    expect(server.rows.list('fieldReport')).toMatchObject([{ id: reportId, progress: 40 }]);
    expect(server.files.read(String(photo?.fileId))).toEqual(photo?.bytes);
  });

  it('shows a lost report as local until it is resent', async () => {
    const { user, server, restoreBackup, reportId, getReportState } =
      await createReportAfterBackup();
    server.injectFault('/outbox', 'dropRequest');

    restoreBackup();
    await user.sync.syncNow();

    expect(getReportState(reportId)).toBe('local');
  });

  it('resends nothing that the backup holds', async () => {
    const { user, server } = await createReportAfterBackup();
    server.rows.pageSize = 2;
    server.requests.length = 0;

    server.createBackup()();
    await user.sync.syncWithFiles();

    expect([...server.listRequests('/outbox'), ...server.listRequests('/files')]).toEqual([]);
  });

  it('does not resend a row that was deleted after the restore', async () => {
    const { user, server, colleague } = await createReportAfterBackup();
    server.createBackup()();

    server.rows.remove(colleague, String(server.rows.list('document')[0]?.id));
    server.requests.length = 0;
    await user.sync.syncWithFiles();

    expect(server.listRequests('/outbox')).toEqual([]);
  });

  it('uploads a photo whose row is in the backup but whose file is not', async () => {
    const { user, server, fileReport } = await createSyncFixture();
    server.injectFault('POST /files', 'dropRequest');
    await fileReport({ photoCount: 1 });
    await user.sync.syncWithFiles();
    const restoreBackup = server.createBackup();
    server.clearFaults();
    await user.sync.syncWithFiles();

    restoreBackup();
    await user.sync.syncWithFiles();

    expect(server.rows.list('document')).toMatchObject([{ isUploaded: true }]);
  });

  it('resends a lost task before the queued report that needs it', async () => {
    const fixture = await createSyncFixture();
    const { user, server, projectId, workPackageId } = fixture;
    const restoreBackup = server.createBackup();
    const taskId = user.writer.create('task', projectId, { workPackageId, title: 'Backfill' });
    await user.sync.syncNow();
    fixture.goOffline();
    await fixture.fileReport({ taskId });

    restoreBackup();
    await fixture.goOnline();

    expect(server.rows.list('fieldReport')).toMatchObject([{ taskId }]);
  });

  it("resends a report whose task was someone else's and is lost", async () => {
    const { user, server, colleague, projectId, workPackageId, fileReport } =
      await createSyncFixture();
    const restoreBackup = server.createBackup();
    const task = server.rows.create(colleague, 'task', projectId, { workPackageId, title: 'Pave' });
    await user.sync.syncNow();
    await fileReport({ taskId: task.id, photoCount: 1 });
    await user.sync.syncWithFiles();

    restoreBackup();
    await user.sync.syncWithFiles();

    expect(server.rows.list('fieldReport')).toMatchObject([{ subjectName: 'Pave' }]);
    expect(server.rows.list('document')).toMatchObject([{ isUploaded: true }]);
  });

  it("keeps a colleague's lost photo when the cache is cleared", async () => {
    const { server, colleague, restoreBackup, projectId, photo } = await createReportAfterBackup();
    const { user, device } = await signInServices(createDisposableDevice(), server, colleague);
    const file = { projectId, fileRef: String(photo?.fileId), name: 'photo.jpg', sizeBytes: 1000 };
    const path = await user.downloads.downloadFile(file);
    restoreBackup();
    await user.sync.syncNow();

    await user.downloads.clearCache();

    expect(await device.files.getSize(path)).toBe(1000);
  });

  it('stores a report once when two devices of its author resend it', async () => {
    const { user, server, account, restoreBackup, listPending } = await createReportAfterBackup();
    const other = await signInServices(createDisposableDevice(), server, account);
    restoreBackup();
    server.injectFault('/outbox', 'dropRequest');
    await user.sync.syncNow();
    server.clearFaults();

    await other.user.sync.syncWithFiles();
    await user.sync.syncWithFiles();

    expect(server.rows.list('fieldReport')).toHaveLength(1);
    expect(listPending()).toEqual([]);
  });

  it('completes a queued deletion of a row that the server lost', async () => {
    const { user, server, restoreBackup, goOffline, goOnline, listPending } =
      await createReportAfterBackup();
    goOffline();
    user.writer.remove('document', String(server.rows.list('document')[0]?.id));

    restoreBackup();
    await goOnline();

    expect(listPending()).toEqual([]);
  });

  it('recreates a project that the user created after the backup', async () => {
    const { user, server } = await createSyncFixture();
    const restoreBackup = server.createBackup();
    const projectId = user.writer.createProject({
      name: 'Gas Main',
      sector: 'gas',
      startDate: '2027-02-01',
    });
    user.writer.create('fieldReport', projectId, { note: 'Valve set' });
    await user.sync.syncNow();

    restoreBackup();
    await user.sync.syncWithFiles();

    expect(server.rows.list('fieldReport')).toMatchObject([{ projectId, note: 'Valve set' }]);
  });
});

describe('after a restore that lost the membership', () => {
  async function loseMembership() {
    const fixture = await createReportAfterBackup();
    fixture.restoreBackup();
    fixture.server.rows.remove(fixture.colleague, fixture.membershipId);
    await fixture.user.sync.syncWithFiles();
    return fixture;
  }

  it('resends the report after a new invitation', async () => {
    const { user, server, account, projectId, photo } = await loseMembership();

    server.rows.addMember(projectId, account, 'field');
    await user.sync.syncWithFiles();

    expect(server.files.read(String(photo?.fileId))).toEqual(photo?.bytes);
  });

  it('wipes the project once the report is discarded', async () => {
    const { user, projectId, getPending } = await loseMembership();

    user.sync.discard(getPending('fieldReport'));
    await user.sync.syncNow();

    expect(findProject(user.db, projectId)).toBeNull();
  });
});
