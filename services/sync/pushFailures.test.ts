import { randomUUID } from 'node:crypto';

import { HttpError } from '@/dev/testing/fakeServer/http';
import { createSyncFixture, enableFakeClock } from '@/dev/testing/syncFixtures';

const BATCH = 'POST /outbox/batch';
const SERVER_ERROR = { status: 500, body: { code: 'internal_server_error', message: '' } };

afterEach(() => jest.useRealTimers());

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

  it('sends a refused report with its photo after Retry', async () => {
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
