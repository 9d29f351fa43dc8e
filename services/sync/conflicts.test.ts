import { findRow } from '@/db/rows';
import { createSyncFixture, ROUTE_GEOMETRY } from '@/dev/testing/syncFixtures';

async function createOfflineFixture() {
  const fixture = await createSyncFixture();
  fixture.goOffline();
  return fixture;
}

describe('merging', () => {
  it('merges edits of different fields silently', async () => {
    const { user, server, colleague, taskId, goOnline, listPending, getTask } =
      await createOfflineFixture();
    user.writer.update('task', taskId, { title: 'Mine' });
    server.rows.update(colleague, taskId, { weight: 5 });

    await goOnline();

    expect(getTask()).toMatchObject({ title: 'Mine', weight: 5, version: 3 });
    expect(listPending()).toEqual([]);
  });

  it('merges equal values of one field silently', async () => {
    const { user, server, colleague, taskId, goOnline, listPending } = await createOfflineFixture();
    user.writer.update('task', taskId, { title: 'Same' });
    server.rows.update(colleague, taskId, { title: 'Same' });

    await goOnline();

    expect(listPending()).toEqual([]);
  });

  it('applies several offline edits of one field without a conflict', async () => {
    const { user, server, colleague, taskId, goOnline } = await createOfflineFixture();
    ['First', 'Second', 'Third'].forEach((title) => user.writer.update('task', taskId, { title }));
    server.rows.update(colleague, taskId, { weight: 5 });

    await goOnline();

    expect(server.rows.find(taskId)?.title).toBe('Third');
  });

  it("applies one's own edits and reports of a task in order", async () => {
    const { user, server, colleague, taskId, fileReport, goOnline, listPending } =
      await createOfflineFixture();
    user.writer.update('task', taskId, { progress: 10 });
    await fileReport({ progress: 50 });
    user.writer.update('task', taskId, { progress: 70 });
    server.rows.update(colleague, taskId, { weight: 5 });

    await goOnline();

    expect(server.rows.find(taskId)?.progress).toBe(70);
    expect(listPending()).toEqual([]);
  });

  it('does not mistake the length that the server computed for a conflict', async () => {
    const { user, server, colleague, featureId, goOnline, listPending } =
      await createOfflineFixture();
    const geometry = {
      ...ROUTE_GEOMETRY,
      coordinates: [
        [13, 52],
        [14, 53],
      ],
    };
    user.writer.update('feature', featureId, { geometry, lengthM: 130_000 });
    server.rows.update(colleague, featureId, { lengthM: 1303.7 });

    await goOnline();

    expect(listPending()).toEqual([]);
  });

  it('does not see a conflict in a replayed edit that someone has overwritten since', async () => {
    const { user, server, colleague, taskId, listPending, getTask } = await createSyncFixture();
    server.injectFault('POST /outbox/batch', 'dropResponse', 1);
    user.writer.update('task', taskId, { title: 'Mine' });
    await user.sync.syncNow();
    server.rows.update(colleague, taskId, { title: 'Later' });

    await user.sync.syncNow();

    expect(getTask()?.title).toBe('Later');
    expect(listPending()).toEqual([]);
  });

  it('sends an edit to a server that was restored to an older version of the row', async () => {
    const { user, server, colleague, taskId } = await createSyncFixture();
    server.rows.update(colleague, taskId, { weight: 5 });
    await user.sync.syncNow();
    server.rows.setFields(taskId, { version: 1, weight: 1 });

    user.writer.update('task', taskId, { title: 'Mine' });
    await user.sync.syncNow();

    expect(server.rows.find(taskId)?.title).toBe('Mine');
  });

  it('detects a change that arrived while the form was open', async () => {
    const { user, server, colleague, taskId, getTask, getPending } = await createSyncFixture();
    const original = getTask();
    server.rows.update(colleague, taskId, { title: 'Theirs' });
    await user.sync.syncNow();

    user.writer.update('task', taskId, { title: 'Mine' }, original);
    await user.sync.syncNow();

    expect(getPending().state).toBe('conflict');
  });
});

describe('a conflict', () => {
  async function createConflict() {
    const fixture = await createOfflineFixture();
    fixture.user.writer.update('task', fixture.taskId, { title: 'Mine', weight: 3 });
    fixture.server.rows.update(fixture.colleague, fixture.taskId, { title: 'Theirs' });
    await fixture.goOnline();
    return fixture;
  }

  it('shows both values and who made the other change', async () => {
    const { colleague, getPending } = await createConflict();

    expect(getPending().conflict).toMatchObject({
      fields: [{ name: 'title', mine: 'Mine', theirs: 'Theirs' }],
      theirUserId: colleague.id,
    });
  });

  it("saves the edit's other fields", async () => {
    const { server, taskId } = await createConflict();

    expect(server.rows.find(taskId)).toMatchObject({ title: 'Theirs', weight: 3 });
  });

  it("keeps showing the user's value until it is resolved", async () => {
    const { getTask } = await createConflict();

    expect(getTask()?.title).toBe('Mine');
  });

  it('does not hold back a report on the task', async () => {
    const { user, server, fileReport } = await createConflict();

    const { reportId } = await fileReport({ progress: 20 });
    await user.sync.syncNow();

    expect(server.rows.find(reportId)).toBeDefined();
  });

  it('sends my value after Keep mine', async () => {
    const { user, server, taskId, getPending } = await createConflict();

    user.sync.resolveConflict(getPending(), 'mine');
    await user.sync.syncNow();

    expect(server.rows.find(taskId)?.title).toBe('Mine');
  });

  it('restores their value after Keep theirs', async () => {
    const { user, getPending, getTask, listPending } = await createConflict();

    user.sync.resolveConflict(getPending(), 'theirs');

    expect(getTask()).toMatchObject({ title: 'Theirs', weight: 3 });
    expect(listPending()).toEqual([]);
  });

  it('is asked once although the field was edited again', async () => {
    const { user, server, taskId, getPending, listPending } = await createConflict();
    user.writer.update('task', taskId, { title: 'Mine again', weight: 4 });

    user.sync.resolveConflict(getPending(), 'theirs');
    await user.sync.syncNow();

    expect(server.rows.find(taskId)).toMatchObject({ title: 'Theirs', weight: 4 });
    expect(listPending()).toEqual([]);
  });

  it('becomes a failed item when the row is deleted', async () => {
    const { user, server, colleague, taskId, getPending } = await createConflict();

    server.rows.remove(colleague, taskId);
    await user.sync.syncNow();

    expect(getPending()).toMatchObject({
      state: 'failed',
      errorCode: 'entity_deleted',
      payload: { title: 'Mine' },
    });
  });
});

describe('a task that someone else deleted', () => {
  it("keeps the text of the user's edit", async () => {
    const { user, server, colleague, taskId, goOnline, getPending, getTask } =
      await createOfflineFixture();
    user.writer.update('task', taskId, { description: 'Gas pipe at 40 cm' });
    server.rows.remove(colleague, taskId);

    await goOnline();

    expect(getTask()).toBeUndefined();
    expect(getPending()).toMatchObject({
      state: 'failed',
      errorCode: 'entity_deleted',
      label: 'Dig',
      payload: { description: 'Gas pipe at 40 cm' },
    });
  });

  it('still gets its report and photo stored', async () => {
    const { user, server, colleague, taskId, fileReport, goOnline, getReportState } =
      await createOfflineFixture();
    const { reportId } = await fileReport({ status: 'done', photoCount: 1 });
    server.rows.remove(colleague, taskId);

    await goOnline();

    expect(findRow(user.db, 'fieldReport', reportId)).toMatchObject({
      taskId: null,
      subjectName: 'Dig',
    });
    expect(getReportState(reportId)).toBe('synced');
  });
});
