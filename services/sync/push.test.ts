import { randomUUID } from 'node:crypto';

import { findRow } from '@/db/rows';
import { HttpError } from '@/dev/testing/fakeServer/http';
import { getUserServices, launchServices } from '@/dev/testing/services';
import { createSyncFixture, enableFakeClock, waitUntil } from '@/dev/testing/syncFixtures';

const BATCH = 'POST /outbox/batch';
const SERVER_ERROR = { status: 500, body: { code: 'internal_server_error', message: '' } };

afterEach(() => jest.useRealTimers());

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

describe('failures', () => {
  it.each([
    ['a 5xx', SERVER_ERROR],
    ['a timeout', 'timeout' as const],
  ])(
    'retries %s after 5 s, 30 s, 2 min and then 10 min, and fails after 10 attempts',
    async (_name, fault) => {
      enableFakeClock();
      const { user, server, fileReport, getPending } = await createSyncFixture();
      const attemptTimes: number[] = [];
      const sendRequest = server.sendRequest;
      server.sendRequest = (config) => {
        if (config.url?.endsWith('/outbox/batch')) attemptTimes.push(Date.now());
        return sendRequest(config);
      };
      server.injectFault(BATCH, fault);
      await fileReport();
      await user.sync.syncNow();

      await jest.advanceTimersByTimeAsync(2 * 3_600_000);

      const delaySeconds = attemptTimes
        .slice(1)
        .map((time, index) => (time - (attemptTimes[index] ?? 0)) / 1000);
      expect(delaySeconds).toEqual([5, 30, 120, 600, 600, 600, 600, 600, 600]);
      expect(getPending().state).toBe('failed');
    },
  );

  it.each([
    ['a dead connection', 'dropRequest' as const],
    ['a captive portal page', { status: 200, body: '<html>Welcome</html>' }],
    ['a captive portal 403', { status: 403, body: '<html>Forbidden</html>' }],
    ['a captive portal 511', { status: 511, body: '<html>Sign in</html>' }],
    ['JSON from a captive portal', { status: 200, body: { captive: true } }],
    ['a rate limit', { status: 429, body: { code: 'rate_limited', message: '' } }],
  ])('does not count %s as an attempt', async (_name, fault) => {
    const { user, server, fileReport, getPending } = await createSyncFixture();
    server.injectFault('/', fault);
    await fileReport();

    for (let run = 0; run < 12; run += 1) await user.sync.syncNow();

    expect(getPending()).toMatchObject({ state: 'waiting', errorCode: null });
  });

  it('fails a refused item at once and still sends unrelated items', async () => {
    const { user, server, taskId, fileReport, goOffline, goOnline, listPending } =
      await createSyncFixture();
    server.refuseItem = (item) =>
      item.entity === 'task' ? new HttpError(403, 'permission_denied') : undefined;
    goOffline();
    user.writer.update('task', taskId, { title: 'Renamed' });
    const { reportId } = await fileReport({ progress: 30 });

    await goOnline();

    expect(server.rows.find(reportId)).toBeDefined();
    expect(listPending()).toMatchObject([
      { entity: 'task', state: 'failed', errorCode: 'permission_denied' },
    ]);
  });

  it('sends a report without its link to a task that the server never had', async () => {
    const { user, server, fileReport } = await createSyncFixture();

    const { reportId } = await fileReport({ taskId: randomUUID(), status: 'done', photoCount: 1 });
    await user.sync.syncWithFiles();

    expect(server.rows.list('document')).toMatchObject([
      { fieldReportId: reportId, isUploaded: true },
    ]);
  });

  it('sends a report that a lowered role had refused after the role is raised and Retry', async () => {
    const { user, server, fileReport, getPending, getReportState } = await createSyncFixture();
    server.refuseItem = () => new HttpError(403, 'permission_denied');
    const { reportId } = await fileReport({ photoCount: 1 });
    await user.sync.syncWithFiles();
    server.clearFaults();

    user.sync.retry(getPending());
    await user.sync.syncWithFiles();

    expect(getReportState(reportId)).toBe('synced');
  });

  it('sends unrelated items while one item is in backoff', async () => {
    const { user, server, projectId, fileReport, goOffline, goOnline } = await createSyncFixture();
    server.refuseItem = (item) =>
      item.entity === 'workPackage' ? new HttpError(500, 'internal_server_error') : undefined;
    goOffline();
    user.writer.create('workPackage', projectId, { name: 'South' });
    const { reportId } = await fileReport();

    await goOnline();

    expect(server.rows.find(reportId)).toBeDefined();
  });

  it('sends an item alone after its batch has failed twice', async () => {
    enableFakeClock();
    const { user, server, projectId, fileReport, goOffline, goOnline } = await createSyncFixture();
    goOffline();
    user.writer.create('workPackage', projectId, { name: 'South' });
    const { reportId } = await fileReport();
    server.injectFault(BATCH, SERVER_ERROR, 3);
    await goOnline();

    await jest.advanceTimersByTimeAsync(45_000);

    expect(server.rows.find(reportId)).toBeDefined();
  });
});

describe('a task that the server refused', () => {
  async function createRefusedTask() {
    const fixture = await createSyncFixture();
    const { user, server, projectId, workPackageId, featureId } = fixture;
    server.refuseItem = (item) =>
      item.entity === 'task' ? new HttpError(403, 'permission_denied') : undefined;
    fixture.goOffline();
    const taskId = user.writer.create('task', projectId, {
      workPackageId,
      featureId,
      title: 'Restore pavement',
    });
    const commentId = user.writer.create('comment', projectId, {
      taskId,
      body: 'Slabs are on site',
    });
    const { reportId, photos } = await fixture.fileReport({
      taskId,
      status: 'in_progress',
      photoCount: 1,
    });
    await fixture.goOnline();
    return { ...fixture, taskId, commentId, reportId, photos };
  }

  it('holds back the items that need it', async () => {
    const { listPending } = await createRefusedTask();

    expect(listPending().map(({ entity, state }) => [entity, state])).toEqual([
      ['task', 'failed'],
      ['comment', 'blocked'],
      ['fieldReport', 'blocked'],
    ]);
  });

  it('releases them after Retry', async () => {
    const { user, server, taskId, reportId, getPending } = await createRefusedTask();
    server.clearFaults();

    user.sync.retry(getPending('task'));
    await user.sync.syncWithFiles();

    expect(server.rows.find(reportId)).toMatchObject({ taskId });
  });

  it('is discarded with its comment', async () => {
    const { user, taskId, commentId, getPending, getTask } = await createRefusedTask();

    user.sync.discard(getPending('task'));

    expect([getTask(taskId), findRow(user.db, 'comment', commentId)]).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('does not take its report and photo along when discarded', async () => {
    const { user, server, reportId, getPending, getReportState } = await createRefusedTask();

    user.sync.discard(getPending('task'));
    await user.sync.syncWithFiles();

    expect(server.rows.find(reportId)).toMatchObject({
      note: 'Trench open',
      subjectName: 'Restore pavement',
    });
    expect(getReportState(reportId)).toBe('synced');
  });
});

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
