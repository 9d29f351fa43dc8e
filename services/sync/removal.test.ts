import { findProject } from '@/db/queries/projects';
import { removalNotices } from '@/db/schema';
import { createSyncFixture } from '@/dev/testing/syncFixtures';

describe('removal', () => {
  async function removeMemberWithUnsentReport() {
    const fixture = await createSyncFixture({ role: 'field' });
    fixture.goOffline();
    const { photos } = await fixture.fileReport({ photoCount: 2 });
    fixture.user.drafts.set('draft', { note: 'Half done' }, fixture.projectId);
    fixture.server.rows.remove(fixture.colleague, fixture.membershipId);
    await fixture.goOnline();
    return { ...fixture, photos };
  }

  it("wipes the project's rows, outbox, drafts and files", async () => {
    const { user, device, projectId, getTask, listPending } = await removeMemberWithUnsentReport();

    expect([findProject(user.db, projectId), getTask(), user.drafts.get('draft')]).toEqual([
      null,
      undefined,
      null,
    ]);
    expect(listPending()).toEqual([]);
    expect(await device.files.listDirectory(user.fileStore.getProjectDirectory(projectId))).toEqual(
      [],
    );
  });

  it('leaves a notice that counts a report with its photos as one unsent item', async () => {
    const { user } = await removeMemberWithUnsentReport();

    expect(user.db.select().from(removalNotices).all()).toMatchObject([
      { projectName: 'Pipe Lane', unsentCount: 1 },
    ]);
  });

  it('sends refused work when the user is invited again before the wipe', async () => {
    const fixture = await createSyncFixture({ role: 'field' });
    const { server, colleague, account, projectId } = fixture;
    fixture.goOffline();
    const { reportId } = await fixture.fileReport({ photoCount: 1 });
    server.rows.remove(colleague, fixture.membershipId);
    server.injectFault('GET /projects', 'dropRequest');
    await fixture.goOnline();
    server.clearFaults();

    server.rows.addMember(projectId, account, 'field');
    await fixture.user.sync.syncWithFiles();

    expect(fixture.getReportState(reportId)).toBe('synced');
  });

  it('pulls the whole project after a new invitation', async () => {
    const { user, server, account, projectId, getTask } = await removeMemberWithUnsentReport();

    server.rows.addMember(projectId, account, 'field');
    await user.sync.syncNow();

    expect(getTask()).toBeDefined();
  });

  it('wipes a project that someone else deleted', async () => {
    const { user, server, colleague, projectId } = await createSyncFixture();

    server.rows.remove(colleague, projectId);
    await user.sync.syncNow();

    expect(user.db.select().from(removalNotices).all()).toMatchObject([
      { projectId, unsentCount: 0 },
    ]);
  });

  it('leaves no notice for a project that the user deleted', async () => {
    const { user, projectId, getTask } = await createSyncFixture();

    user.writer.remove('project', projectId);
    await user.sync.syncNow();

    expect(getTask()).toBeUndefined();
    expect(user.db.select().from(removalNotices).all()).toEqual([]);
  });

  it.each([
    ['an HTML 403', '/sync', { status: 403, body: '<html>Forbidden</html>' }],
    ['a 403 with another code', '/sync', { status: 403, body: { code: 'blocked', message: '' } }],
    ['an empty project list alone', 'GET /projects', { status: 200, body: [] }],
  ])('keeps the project after %s', async (_name, route, response) => {
    const { user, server, getTask } = await createSyncFixture();
    server.injectFault(route, response, 1);

    await user.sync.syncNow();

    expect(getTask()).toBeDefined();
  });
});

describe('leaving a project', () => {
  it('first uploads the photos that were filed before', async () => {
    const { user, server, membershipId, fileReport, goOffline, goOnline } =
      await createSyncFixture();
    goOffline();
    await fileReport({ photoCount: 2 });
    user.writer.remove('membership', membershipId);

    await goOnline();

    expect(server.rows.list('document')).toMatchObject([
      { isUploaded: true },
      { isUploaded: true },
    ]);
    expect(server.rows.find(membershipId)).toBeUndefined();
  });

  it('does not wait for the photo of a deleted document', async () => {
    const { user, server, projectId, membershipId, storeFile, goOffline, goOnline } =
      await createSyncFixture();
    goOffline();
    const file = await storeFile();
    user.writer.remove(
      'document',
      user.writer.createDocument(projectId, file, { folder: 'photos' }),
    );
    user.writer.remove('membership', membershipId);

    await goOnline();

    expect(server.rows.find(membershipId)).toBeUndefined();
  });
});
