import { HttpError } from '@/dev/testing/fakeServer/http';
import { getUserServices, launchServices } from '@/dev/testing/services';
import { createSyncFixture, enableFakeClock } from '@/dev/testing/syncFixtures';
import type { Role } from '@/domain/entities';

const BATCH = 'POST /outbox/batch';
const POLL_INTERVAL_MS = 300_000;
const REFUSAL = new HttpError(403, 'permission_denied');
const UPLOAD_REFUSAL = { status: REFUSAL.status, body: REFUSAL.getBody() };

afterEach(() => jest.useRealTimers());

async function createRoleFixture() {
  enableFakeClock();
  const fixture = await createSyncFixture();
  const { server, colleague, membershipId } = fixture;
  return {
    ...fixture,
    /** The fake server checks no roles, so this also injects the refusals. */
    lowerRole(role: Role) {
      server.rows.update(colleague, membershipId, { role });
      server.refuseItem = () => REFUSAL;
      server.injectFault('POST /files', UPLOAD_REFUSAL);
    },
    raiseRole() {
      server.rows.update(colleague, membershipId, { role: 'manager' });
      server.clearFaults();
    },
    runNextPoll: () => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS),
  };
}

describe('a report that a lowered role had refused', () => {
  async function createRefusedReport() {
    const fixture = await createRoleFixture();
    fixture.lowerRole('viewer');
    const { reportId } = await fixture.fileReport();
    await fixture.user.sync.syncNow();
    return { ...fixture, reportId };
  }

  it('is sent without Retry once the role is raised', async () => {
    const { raiseRole, runNextPoll, reportId, getReportState } = await createRefusedReport();

    raiseRole();
    await runNextPoll();

    expect(getReportState(reportId)).toBe('synced');
  });

  it('is sent if the role was raised while the app was closed', async () => {
    const { user, device, server, raiseRole, reportId } = await createRefusedReport();
    await user.stop();
    raiseRole();

    await getUserServices(await launchServices(device, server)).sync.syncNow();

    expect(server.rows.find(reportId)).toBeDefined();
  });

  it('is sent if the phone never saw the lower role', async () => {
    const { user, server, fileReport, lowerRole, raiseRole, runNextPoll } =
      await createRoleFixture();
    lowerRole('viewer');
    server.injectFault('GET /projects', 'dropRequest');
    const { reportId } = await fileReport();
    await user.sync.syncNow();

    raiseRole();
    await runNextPoll();

    expect(server.rows.find(reportId)).toBeDefined();
  });

  it('is not sent again while the user is a viewer', async () => {
    const { user, server } = await createRefusedReport();
    server.requests.length = 0;

    await user.sync.syncNow();

    expect(server.listRequests(BATCH)).toEqual([]);
  });
});

it('uploads a refused photo once the role is raised', async () => {
  const { user, server, fileReport, getReportState, raiseRole } = await createRoleFixture();
  server.injectFault('POST /files', UPLOAD_REFUSAL);
  const { reportId } = await fileReport({ photoCount: 1 });
  await user.sync.syncWithFiles();

  raiseRole();
  await user.sync.syncWithFiles();

  expect(getReportState(reportId)).toBe('synced');
});

it('does not repeat a refused edit at every poll', async () => {
  const { user, server, taskId, lowerRole, runNextPoll } = await createRoleFixture();
  lowerRole('field');
  user.writer.update('task', taskId, { title: 'Renamed' });
  await user.sync.syncNow();
  server.requests.length = 0;

  await runNextPoll();

  expect(server.listRequests(BATCH)).toEqual([]);
});

it('leaves a refused deletion to the user after the role is raised', async () => {
  const { user, server, taskId, lowerRole, raiseRole } = await createRoleFixture();
  lowerRole('field');
  user.writer.remove('task', taskId);
  await user.sync.syncNow();

  raiseRole();
  await user.sync.syncNow();

  expect(server.rows.find(taskId)).toBeDefined();
});

describe('a photo that a viewer discards', () => {
  async function discardRefusedPhoto() {
    const fixture = await createRoleFixture();
    const { user, server } = fixture;
    server.injectFault('POST /files', UPLOAD_REFUSAL);
    await fixture.fileReport({ photoCount: 1 });
    await user.sync.syncWithFiles();
    fixture.lowerRole('viewer');
    await user.sync.syncNow();
    user.sync.discard(fixture.getPending());
    await user.sync.syncNow();
    return fixture;
  }

  it('leaves nothing pending', async () => {
    const { listPending } = await discardRefusedPhoto();

    expect(listPending()).toEqual([]);
  });

  it('loses its document once the role is raised', async () => {
    const { user, server, raiseRole } = await discardRefusedPhoto();

    raiseRole();
    await user.sync.syncWithFiles();

    expect(server.rows.list('document')).toEqual([]);
  });
});
