import { createRouteTask } from '@/dev/testing/reportFixtures';
import { createSignedInServices } from '@/dev/testing/services';

import { getActivityPage } from './activity';
import { getReviewPage, listUncorrectedReports } from './fieldReports';

async function setUpTask() {
  const context = await createSignedInServices();
  const { user, projectId } = context;
  const { taskId, featureId } = createRouteTask(user, projectId);
  await user.sync.syncNow();
  return {
    ...context,
    taskId,
    featureId,
    createReport: (fields = {}) =>
      user.writer.create('fieldReport', projectId, { taskId, note: 'Dug', ...fields }),
    returnReport: (id: string) =>
      user.writer.update('fieldReport', id, { reviewState: 'returned', reviewNote: 'Measure' }),
    listKinds: (entity: 'task' | 'feature' = 'task') =>
      getActivityPage(
        user.db,
        { entity, id: entity === 'task' ? taskId : featureId },
        20,
      ).items.map(({ kind }) => kind),
  };
}

test('merges reports and comments, newest first', async () => {
  const { user, projectId, taskId, createReport, listKinds } = await setUpTask();
  createReport({ capturedAt: '2020-01-01T08:00:00.000Z' });
  user.writer.create('comment', projectId, { taskId, body: 'Thanks' });
  expect(listKinds()).toEqual(['comment', 'report', 'creation']);
});

test('lists a change by a colleague', async () => {
  const { user, server, colleague, taskId, listKinds } = await setUpTask();
  server.rows.update(colleague, taskId, { status: 'blocked' });
  await user.sync.syncNow();
  expect(listKinds()).toEqual(['change', 'creation']);
});

test('omits reordering from the history', async () => {
  const { user, server, colleague, taskId, listKinds } = await setUpTask();
  server.rows.update(colleague, taskId, { order: 7 });
  await user.sync.syncNow();
  expect(listKinds()).toEqual(['creation']);
});

test("lists a task's reports on its feature", async () => {
  const { createReport, listKinds } = await setUpTask();
  createReport();
  expect(listKinds('feature')).toEqual(['report', 'creation']);
});

test('says when there are more items than the limit', async () => {
  const { user, taskId, createReport } = await setUpTask();
  createReport();
  const page = getActivityPage(user.db, { entity: 'task', id: taskId }, 1);
  expect(page).toMatchObject({ items: [{ kind: 'report' }], hasMore: true });
});

test('continues the merged timeline at an offset', async () => {
  const { user, projectId, taskId, createReport } = await setUpTask();
  createReport({ capturedAt: '2020-01-01T08:00:00.000Z', note: 'Older' });
  createReport({ capturedAt: '2020-01-02T08:00:00.000Z' });
  user.writer.create('comment', projectId, { taskId, body: 'Thanks' });
  const page = getActivityPage(user.db, { entity: 'task', id: taskId }, 1, 2);
  expect(page.items).toMatchObject([{ details: { report: { note: 'Older' } } }]);
});

test('keeps the report of a deleted task in the review list', async () => {
  const { user, projectId, taskId, createReport } = await setUpTask();
  createReport();
  user.writer.remove('task', taskId);
  expect(getReviewPage(user.db, projectId, 'all', 20).items).toMatchObject([
    { report: { subjectName: 'Lay duct', taskId: null } },
  ]);
});

test('lists a returned report only for its author', async () => {
  const { user, projectId, colleague, createReport, returnReport } = await setUpTask();
  returnReport(createReport());
  expect(listUncorrectedReports(user.db, projectId, user.userId)).toHaveLength(1);
  expect(listUncorrectedReports(user.db, projectId, colleague.id)).toEqual([]);
});

test('stops listing a returned report once it has a correction', async () => {
  const { user, projectId, createReport, returnReport } = await setUpTask();
  const reportId = createReport();
  returnReport(reportId);
  createReport({ correctsReportId: reportId });
  expect(listUncorrectedReports(user.db, projectId, user.userId)).toEqual([]);
});
