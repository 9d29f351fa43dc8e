import { getUserServices, launchServices } from '@/dev/testing/services';
import { createSyncFixture, waitUntil } from '@/dev/testing/syncFixtures';

const BATCH = 'POST /outbox/batch';

describe('draining the outbox', () => {
  it('sends a write without being asked', async () => {
    const { user, server, taskId } = await createSyncFixture();

    user.writer.update('task', taskId, { title: 'Dig deeper' });
    await waitUntil(() => server.rows.find(taskId)?.version === 2);

    expect(server.rows.find(taskId)?.title).toBe('Dig deeper');
  });

  it('sends items in order, in batches of at most 100', async () => {
    const { user, server, projectId, workPackageId, goOffline, goOnline } =
      await createSyncFixture();
    goOffline();
    const ids = Array.from({ length: 150 }, (_, index) =>
      user.writer.create('task', projectId, { workPackageId, title: `Task ${index}` }),
    );

    await goOnline();

    expect(server.listRequests(BATCH).map(({ body }) => (body.items as unknown[]).length)).toEqual([
      100, 50,
    ]);
    expect(
      server.rows
        .list('task')
        .slice(1)
        .map((task) => task.id),
    ).toEqual(ids);
  });

  it('sends a project that was created offline with its contents', async () => {
    const { user, server, goOffline, goOnline, listPending } = await createSyncFixture();
    goOffline();
    const projectId = user.writer.createProject({
      name: 'Gas Main',
      sector: 'gas',
      startDate: '2027-02-01',
    });
    const workPackageId = user.writer.create('workPackage', projectId, { name: 'East' });

    await goOnline();

    expect(server.rows.find(workPackageId)).toMatchObject({ projectId });
    expect(listPending()).toEqual([]);
  });

  it('stores a report once when its response is lost', async () => {
    const { user, server, fileReport, listPending } = await createSyncFixture();
    server.injectFault(BATCH, 'dropResponse', 1);

    await fileReport({ progress: 40 });
    await user.sync.syncNow();
    await user.sync.syncNow();

    expect(server.rows.list('fieldReport')).toHaveLength(1);
    expect(listPending()).toEqual([]);
  });

  it('keeps the outbox across an app restart', async () => {
    const { user, device, server, fileReport, goOffline } = await createSyncFixture();
    goOffline();
    const { reportId } = await fileReport();
    await user.stop();
    device.controls.setNetwork('wifi');

    await getUserServices(await launchServices(device, server)).sync.syncNow();

    expect(server.rows.find(reportId)).toBeDefined();
  });

  it('sends reports and photos from the background task', async () => {
    const { device, server, user, fileReport, getReportState } = await createSyncFixture();
    server.injectFault('/', 'dropRequest');
    const { reportId } = await fileReport({ photoCount: 1 });
    await user.sync.syncNow();
    device.controls.setAppActive(false);
    server.clearFaults();

    await device.controls.runBackgroundTask();

    expect(getReportState(reportId)).toBe('synced');
  });

  it('syncs when the app returns to the foreground', async () => {
    const { device, server, colleague, taskId, getTask } = await createSyncFixture();
    device.controls.setAppActive(false);
    server.rows.update(colleague, taskId, { title: 'Backfill' });

    device.controls.setAppActive(true);
    await waitUntil(() => getTask()?.version === 2);

    expect(getTask()?.title).toBe('Backfill');
  });

  it('splits a batch that a proxy refuses for its size', async () => {
    const { user, server, fileReport, projectId, goOffline, goOnline, listPending } =
      await createSyncFixture();
    goOffline();
    await fileReport();
    user.writer.create('workPackage', projectId, { name: 'South' });
    server.injectFault(BATCH, { status: 413, body: '<html>Too large</html>' }, 1);

    await goOnline();

    expect(listPending()).toEqual([]);
  });
});
