import { findRow } from '@/db/rows';
import { HttpError } from '@/dev/testing/fakeServer/http';
import { createSyncFixture } from '@/dev/testing/syncFixtures';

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
