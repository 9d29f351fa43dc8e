import { sql } from 'drizzle-orm';

import { findRow } from '@/db/rows';
import { outboxItems } from '@/db/schema';
import { createSyncFixture, ROUTE_GEOMETRY } from '@/dev/testing/syncFixtures';

async function createOfflineFixture() {
  const fixture = await createSyncFixture();
  fixture.goOffline();
  const { db, writer } = fixture.user;
  return {
    ...fixture,
    db,
    writer,
    listPayloads: () =>
      db
        .select()
        .from(outboxItems)
        .all()
        .map(({ payload }) => payload),
  };
}

it('writes neither rows nor outbox items when a transaction fails', async () => {
  const { writer, taskId, getTask, listPayloads } = await createOfflineFixture();

  const write = () =>
    writer.transaction(() => {
      writer.update('task', taskId, { title: 'Renamed' });
      writer.update('task', taskId, { weight: 11 });
    });

  expect(write).toThrow(/weight/);
  expect([getTask()?.title, listPayloads()]).toEqual(['Dig', []]);
});

it('reports a full disk as disk_full and keeps earlier writes', async () => {
  const { db, writer, projectId, taskId, listPayloads } = await createOfflineFixture();
  writer.update('task', taskId, { weight: 2 });
  db.run(sql`pragma max_page_count = 1`);

  const write = () => writer.create('fieldReport', projectId, { taskId, note: 'x'.repeat(10_000) });

  expect(write).toThrow(expect.objectContaining({ code: 'disk_full' }));
  expect(listPayloads()).toEqual([{ weight: 2 }]);
});

it('queues only the fields that changed', async () => {
  const { writer, taskId, listPayloads } = await createOfflineFixture();

  writer.update('task', taskId, { title: 'Dig', weight: 2, dueDate: null });

  expect(listPayloads()).toEqual([{ weight: 2 }]);
});

it("stores a feature's bounding box", async () => {
  const { db, writer, projectId } = await createOfflineFixture();

  const id = writer.create('feature', projectId, {
    kind: 'route',
    name: 'Spur',
    geometry: ROUTE_GEOMETRY,
  });

  expect(findRow(db, 'feature', id)).toMatchObject({
    minLon: 13.4,
    minLat: 52.5,
    maxLon: 13.41,
    maxLat: 52.51,
  });
});

describe('text', () => {
  it.each([
    ['NUL', 'Dig\0 here', 'Dig here'],
    ['a lone surrogate', 'Dig \uD83D', 'Dig \uFFFD'],
    ['surrounding whitespace', '\u0085 Dig here\n', 'Dig here'],
    ['200 emoji, which are 200 code points', '🚧'.repeat(200), '🚧'.repeat(200)],
  ])('with %s is queued in a form that the server accepts', async (_name, title, expected) => {
    const { writer, taskId, listPayloads } = await createOfflineFixture();

    writer.update('task', taskId, { title });

    expect(listPayloads()).toEqual([{ title: expected }]);
  });

  it.each([
    ['too long', 'x'.repeat(201)],
    ['empty once cleaned', '\0 '],
  ])('that is %s is refused before it is queued', async (_name, title) => {
    const { writer, taskId } = await createOfflineFixture();

    expect(() => writer.update('task', taskId, { title })).toThrow(
      expect.objectContaining({ code: 'invalid_payload' }),
    );
  });
});

describe('local effects', () => {
  it('forces the progress of a done task to 100', async () => {
    const { writer, taskId, getTask } = await createOfflineFixture();

    writer.update('task', taskId, { status: 'done' });

    expect(getTask()?.progress).toBe(100);
  });

  it("applies a report to its task and copies the task's title and feature", async () => {
    const { db, featureId, fileReport, getTask } = await createOfflineFixture();

    const { reportId } = await fileReport({ status: 'in_progress', progress: 40 });

    expect(getTask()).toMatchObject({ status: 'in_progress', progress: 40 });
    expect(findRow(db, 'fieldReport', reportId)).toMatchObject({ subjectName: 'Dig', featureId });
  });

  it('applies a report without a task to its feature', async () => {
    const { db, writer, projectId, featureId } = await createOfflineFixture();

    writer.create('fieldReport', projectId, { featureId, status: 'built' });

    expect(findRow(db, 'feature', featureId)?.status).toBe('built');
  });

  it('does not roll a task back for a report captured before its latest change', async () => {
    const { writer, projectId, taskId, getTask } = await createOfflineFixture();
    writer.update('task', taskId, { progress: 80 });

    writer.create('fieldReport', projectId, {
      taskId,
      progress: 20,
      capturedAt: '2020-01-01T00:00:00.000Z',
    });

    expect(getTask()?.progress).toBe(80);
  });

  it('unlinks the tasks of a deleted feature', async () => {
    const { writer, featureId, getTask } = await createOfflineFixture();

    writer.remove('feature', featureId);

    expect(getTask()).toMatchObject({ featureId: null });
  });

  it("deletes a work package's tasks and comments, and keeps their reports", async () => {
    const { db, writer, projectId, workPackageId, taskId, fileReport, getTask } =
      await createOfflineFixture();
    const commentId = writer.create('comment', projectId, { taskId, body: 'Permit granted' });
    const { reportId } = await fileReport();

    writer.remove('workPackage', workPackageId);

    expect([getTask(), findRow(db, 'comment', commentId)]).toEqual([undefined, undefined]);
    expect(findRow(db, 'fieldReport', reportId)).toMatchObject({ taskId: null });
  });

  it('deletes a scan and its photos with its cover document', async () => {
    const { db, writer, projectId, storeFile } = await createOfflineFixture();
    const documentId = writer.createDocument(projectId, await storeFile(), { folder: 'scans' });
    const scanId = writer.create('scan', projectId, { documentId, format: 'photoset' });
    const photoId = writer.createDocument(projectId, await storeFile(), {
      folder: 'scans',
      scanId,
    });

    writer.remove('document', documentId);

    expect([findRow(db, 'scan', scanId), findRow(db, 'document', photoId)]).toEqual([
      undefined,
      undefined,
    ]);
  });
});
