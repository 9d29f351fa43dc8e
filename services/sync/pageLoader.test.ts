import { findRow } from '@/db/rows';
import { createSyncFixture } from '@/dev/testing/syncFixtures';

/** The server has two pages: a new task, then a change of the fixture's task. */
async function createTwoPageFixture() {
  const fixture = await createSyncFixture();
  const { server, colleague, projectId, workPackageId, taskId } = fixture;
  server.rows.pageSize = 1;
  const newTask = server.rows.create(colleague, 'task', projectId, { workPackageId, title: 'Lay' });
  server.rows.update(colleague, taskId, { weight: 5 });
  server.requests.length = 0;

  function runAfterSecondPageIsRead(callback: () => void) {
    const getSyncPage = server.rows.getSyncPage.bind(server.rows);
    jest
      .spyOn(server.rows, 'getSyncPage')
      .mockImplementationOnce(getSyncPage)
      .mockImplementationOnce((...parameters) => {
        const page = getSyncPage(...parameters);
        callback();
        return page;
      });
  }
  return { ...fixture, newTaskId: newTask.id, runAfterSecondPageIsRead };
}

/** Makes each step of storing exceed the slice budget, so that a page takes several turns. */
function exceedSliceBudget() {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 20));
}

beforeEach(exceedSliceBudget);
afterEach(() => jest.restoreAllMocks());

describe('prefetching', () => {
  it('requests the next page before the current one is stored', async () => {
    const { user, newTaskId, runAfterSecondPageIsRead } = await createTwoPageFixture();
    const storedTasks: unknown[] = [];
    runAfterSecondPageIsRead(() => storedTasks.push(findRow(user.db, 'task', newTaskId)));

    await user.sync.syncNow();

    expect(storedTasks).toEqual([undefined]);
  });

  it('requests each page once', async () => {
    const { user, server } = await createTwoPageFixture();

    await user.sync.syncNow();

    expect(server.listRequests('/sync')).toHaveLength(2);
  });

  it('keeps an edit that is acknowledged after the next page was read', async () => {
    const { user, server, taskId, getTask, runAfterSecondPageIsRead } =
      await createTwoPageFixture();
    runAfterSecondPageIsRead(() => {
      user.writer.update('task', taskId, { title: 'Mine' });
      // Stops the run that the edit requests, which would repair an overwritten row.
      server.injectFault('/last-restore', 'dropRequest');
    });

    await user.sync.syncNow();

    expect(getTask()).toMatchObject({ title: 'Mine', weight: 5 });
  });
});
