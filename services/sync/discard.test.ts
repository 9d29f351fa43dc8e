import { findRow } from '@/db/rows';
import { HttpError } from '@/dev/testing/fakeServer/http';
import { createSyncFixture } from '@/dev/testing/syncFixtures';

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
