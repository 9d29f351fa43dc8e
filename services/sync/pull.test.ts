import { sql } from 'drizzle-orm';

import { findProject } from '@/db/queries/projects';
import { listMembers } from '@/db/queries/members';
import { findRow } from '@/db/rows';
import { historyEntries, tasks } from '@/db/schema';
import { HttpError } from '@/dev/testing/fakeServer/http';
import {
  createDisposableDevice,
  getUserServices,
  launchServices,
  signInServices,
} from '@/dev/testing/services';
import { createSyncFixture } from '@/dev/testing/syncFixtures';

describe('pulling', () => {
  it('resumes an interrupted pull from the last stored page', async () => {
    const { user, server, colleague, projectId, workPackageId } = await createSyncFixture();
    server.rows.pageSize = 2;
    for (let index = 0; index < 6; index += 1) {
      server.rows.create(colleague, 'task', projectId, { workPackageId, title: `Task ${index}` });
    }
    server.injectFault('/sync', { delayUntil: Promise.resolve() }, 1);
    server.injectFault('/sync', 'dropRequest', 1);
    await user.sync.syncNow();
    server.requests.length = 0;

    await user.sync.syncNow();

    expect(user.db.select().from(tasks).all()).toHaveLength(7);
    expect(server.listRequests('/sync')).toHaveLength(2);
  });

  it('does not overwrite a pending change, but updates the other fields', async () => {
    const { user, server, colleague, taskId, getTask } = await createSyncFixture();
    server.refuseItem = () => new HttpError(500, 'internal_server_error');
    user.writer.update('task', taskId, { title: 'Mine' });
    server.rows.update(colleague, taskId, { title: 'Theirs', weight: 5 });

    await user.sync.syncNow();

    expect(getTask()).toMatchObject({ title: 'Mine', weight: 5 });
  });

  it('does not bring back a row whose delete is pending', async () => {
    const { user, server, colleague, taskId, getTask } = await createSyncFixture();
    server.refuseItem = () => new HttpError(500, 'internal_server_error');
    user.writer.remove('task', taskId);
    server.rows.update(colleague, taskId, { weight: 5 });

    await user.sync.syncNow();

    expect(getTask()).toBeUndefined();
  });

  it("keeps a sent report's effect on its task while the pull fails", async () => {
    const { user, server, fileReport, getTask } = await createSyncFixture();
    server.injectFault('GET /projects', 'dropRequest');

    await fileReport({ progress: 60 });
    await user.sync.syncNow();

    expect(getTask()?.progress).toBe(60);
  });

  it('does not bring back a deleted row when its create is replayed', async () => {
    const { user, server, colleague, projectId, workPackageId, getTask, getPending } =
      await createSyncFixture();
    const taskId = user.writer.create('task', projectId, { workPackageId, title: 'Short-lived' });
    server.injectFault('POST /outbox/batch', 'dropResponse', 1);
    await user.sync.syncNow();
    server.rows.remove(colleague, taskId);
    server.injectFault('POST /outbox/batch', { status: 502 }, 1);
    await user.sync.syncNow();

    user.sync.retry(getPending());
    await user.sync.syncNow();

    expect(getTask(taskId)).toBeUndefined();
  });

  it('applies a role change', async () => {
    const { user, server, colleague, projectId, membershipId } = await createSyncFixture();

    server.rows.update(colleague, membershipId, { role: 'viewer' });
    await user.sync.syncNow();

    expect(findProject(user.db, projectId)?.role).toBe('viewer');
  });

  it("replaces a new project's provisional membership with the server's", async () => {
    const { user } = await createSyncFixture();

    const projectId = user.writer.createProject({
      name: 'Gas Main',
      sector: 'gas',
      startDate: '2027-02-01',
    });
    await user.sync.syncNow();

    expect(listMembers(user.db, projectId)).toMatchObject([{ role: 'manager', version: 1 }]);
  });

  it('stores the history', async () => {
    const { user, server, colleague, taskId } = await createSyncFixture();

    server.rows.update(colleague, taskId, { title: 'Backfill' });
    await user.sync.syncNow();

    expect(user.db.select().from(historyEntries).all()).toMatchObject([
      { entityId: taskId, changes: { title: { from: 'Dig', to: 'Backfill' } } },
    ]);
  });

  it('asks for smaller pages after a timeout', async () => {
    const { user, server } = await createSyncFixture();
    server.injectFault('/sync', 'timeout');
    server.requests.length = 0;

    await user.sync.syncNow();

    const limits = server.listRequests('/sync').map(({ url }) => url.searchParams.get('limit'));
    expect(limits).toEqual(['2000', '200', '20']);
  });

  it('remembers an empty project list although the rest of the run failed', async () => {
    const { server } = await createSyncFixture();
    const device = createDisposableDevice();
    server.injectFault('GET /me', 'dropRequest');
    const { user } = await signInServices(device, server, server.auth.addAccount());
    await user.stop();
    device.controls.setNetwork('none');
    server.injectFault('/', 'dropRequest');

    const { sync } = getUserServices(await launchServices(device, server));

    expect(sync.status.getState().hasLoadedProjects).toBe(true);
  });

  it('reports a full disk, and completes the pull once there is space', async () => {
    const { user, server, colleague, projectId, workPackageId } = await createSyncFixture();
    for (let index = 0; index < 50; index += 1) {
      const task = { workPackageId, title: `Task ${index}`, description: 'x'.repeat(5000) };
      server.rows.create(colleague, 'task', projectId, task);
    }
    // SQLite raises a limit below the current size to that size.
    user.db.all(sql`pragma max_page_count = 1`);
    await user.sync.syncNow();
    const { lastErrorCode } = user.sync.status.getState();

    user.db.all(sql`pragma max_page_count = 100000`);
    await user.sync.syncNow();

    expect(lastErrorCode).toBe('disk_full');
    expect(user.db.select().from(tasks).all()).toHaveLength(51);
  });

  it('pulls the other projects when one answers 500', async () => {
    const { user, server, account, colleague, projectId } = await createSyncFixture();
    const otherProjectId = server.rows.createProject(account);
    const workPackageId = server.rows.create(colleague, 'workPackage', otherProjectId, {
      name: 'East',
    }).id;
    server.injectFault(`/projects/${projectId}/sync`, { status: 500 });

    await user.sync.syncNow();

    expect(findRow(user.db, 'workPackage', workPackageId)).toBeDefined();
  });
});
