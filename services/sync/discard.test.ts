import { findRow } from '@/db/rows';
import { HttpError } from '@/dev/testing/fakeServer/http';
import { createSyncFixture, waitUntil } from '@/dev/testing/syncFixtures';

const BATCH = 'POST /outbox/batch';

describe('Discard', () => {
  it("restores the server's latest row", async () => {
    const { user, server, colleague, taskId, getPending, getTask } = await createSyncFixture();
    server.refuseItem = () => new HttpError(403, 'permission_denied');
    user.writer.update('task', taskId, { title: 'Mine' });
    server.rows.update(colleague, taskId, { title: 'Theirs' });
    await user.sync.syncNow();

    user.sync.discard(getPending());

    expect(getTask()?.title).toBe('Theirs');
  });

  it('restores what a delete had removed and unlinked', async () => {
    const { user, workPackageId, taskId, fileReport, goOffline, getPending, getTask } =
      await createSyncFixture();
    const { reportId } = await fileReport();
    await user.sync.syncNow();
    goOffline();
    user.writer.remove('workPackage', workPackageId);

    user.sync.discard(getPending());

    expect(getTask()?.title).toBe('Dig');
    expect(findRow(user.db, 'fieldReport', reportId)?.taskId).toBe(taskId);
  });

  it("reverts a report's effect on its task", async () => {
    const { user, fileReport, goOffline, getPending, getTask } = await createSyncFixture();
    goOffline();
    await fileReport({ status: 'done' });

    user.sync.discard(getPending());

    expect(getTask()).toMatchObject({ status: 'open', progress: 0 });
  });

  it('removes an unsent project with everything in it', async () => {
    const { user, goOffline, getPending, listPending } = await createSyncFixture();
    goOffline();
    const projectId = user.writer.createProject({
      name: 'Gas Main',
      sector: 'gas',
      startDate: '2027-02-01',
    });
    user.writer.create('workPackage', projectId, { name: 'East' });

    user.sync.discard(getPending('project'));

    expect(findRow(user.db, 'project', projectId)).toBeUndefined();
    expect(listPending()).toEqual([]);
  });
});

describe('Discard after a lost response', () => {
  async function createLossyFixture() {
    const fixture = await createSyncFixture();
    const { server } = fixture;
    fixture.goOffline();
    return {
      ...fixture,
      /** The server applies the outbox, and the phone goes offline without the response. */
      async loseResponse(): Promise<void> {
        server.injectFault(BATCH, 'dropResponse');
        await fixture.goOnline();
        fixture.goOffline();
        server.clearFaults();
      },
    };
  }

  async function createUnconfirmedPhoto() {
    const fixture = await createLossyFixture();
    const { user, projectId } = fixture;
    user.writer.createDocument(projectId, await fixture.storeFile(), { folder: 'photos' });
    await fixture.loseResponse();
    return fixture;
  }

  async function createUnconfirmedWorkPackage() {
    const fixture = await createLossyFixture();
    const id = fixture.user.writer.create('workPackage', fixture.projectId, { name: 'South' });
    await fixture.loseResponse();
    return { ...fixture, workPackageId: id };
  }

  it("deletes a photo's document from the server", async () => {
    const { user, server, getPending, goOnline } = await createUnconfirmedPhoto();

    user.sync.discard(getPending());
    await goOnline();

    expect(server.rows.list('document')).toEqual([]);
  });

  it('deletes the document although its deletion was discarded too', async () => {
    const { user, server, getPending, goOnline } = await createUnconfirmedPhoto();
    server.refuseItem = () => new HttpError(403, 'permission_denied');
    user.sync.discard(getPending());
    await goOnline();
    server.clearFaults();

    user.sync.discard(getPending());
    await user.sync.syncWithFiles();

    expect(server.rows.list('document')).toEqual([]);
  });

  it('deletes a work package from the server', async () => {
    const { user, server, workPackageId, getPending, goOnline } =
      await createUnconfirmedWorkPackage();

    user.sync.discard(getPending());
    await goOnline();

    expect(server.rows.find(workPackageId)).toBeUndefined();
  });

  it('keeps a work package that a colleague has added a task to', async () => {
    const { user, server, colleague, projectId, workPackageId, getPending, goOnline } =
      await createUnconfirmedWorkPackage();
    server.rows.create(colleague, 'task', projectId, { workPackageId, title: 'Pave' });

    user.sync.discard(getPending());
    await goOnline();

    expect(server.rows.find(workPackageId)).toBeDefined();
  });

  it('keeps a work package that a colleague has edited', async () => {
    const { user, server, colleague, workPackageId, getPending, goOnline } =
      await createUnconfirmedWorkPackage();
    server.rows.update(colleague, workPackageId, { name: 'South-east' });

    user.sync.discard(getPending());
    await goOnline();

    expect(server.rows.find(workPackageId)).toBeDefined();
  });

  it('brings a report back, because reports are never deleted', async () => {
    const { user, fileReport, loseResponse, getPending, goOnline, getReportState } =
      await createLossyFixture();
    const { reportId } = await fileReport();
    await loseResponse();

    user.sync.discard(getPending());
    await goOnline();

    expect(getReportState(reportId)).toBe('synced');
  });
});

it('deletes the document of a photo that is discarded during its request', async () => {
  const { user, server, projectId, storeFile, getPending } = await createSyncFixture();
  const discard = waitUntil(() => server.listRequests(BATCH).length > 0).then(() =>
    user.sync.discard(getPending()),
  );
  server.injectFault(BATCH, { delayUntil: discard }, 1);

  user.writer.createDocument(projectId, await storeFile(), { folder: 'photos' });
  await user.sync.syncWithFiles();

  expect(server.rows.list('document')).toEqual([]);
});

it('sends nothing for a discarded photo that never left the phone', async () => {
  const { user, server, projectId, storeFile, getPending, goOffline, goOnline } =
    await createSyncFixture();
  goOffline();
  user.writer.createDocument(projectId, await storeFile(), { folder: 'photos' });

  user.sync.discard(getPending());
  await goOnline();

  expect(server.listRequests(BATCH)).toEqual([]);
});
