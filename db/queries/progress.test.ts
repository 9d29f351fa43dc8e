import { createSyncFixture } from '@/dev/testing/syncFixtures';
import { roundProgress } from '@/domain/progress';
import { loadBuiltLength, loadPackageBuiltLengths } from '@/services/evaluation/builtLengths';
import { SlicedReader } from '@/services/evaluation/slicedReader';

import { getLatestBuiltLength, getProjectProgress, listPackageProgress } from './progress';

const TODAY = '2027-01-11';

async function createProgressFixture() {
  const fixture = await createSyncFixture();
  const { projectId, workPackageId, featureId } = fixture;
  const { db, writer } = fixture.user;
  fixture.goOffline();
  return {
    ...fixture,
    db,
    writer,
    reader: new SlicedReader(db, new AbortController().signal),
    addTask: (fields: object = {}) =>
      writer.create('task', projectId, {
        workPackageId,
        featureId,
        title: 'Blow fibre',
        ...fields,
      }),
    addReport: (taskId: string | null, day: number, builtLengthM: number) =>
      writer.create('fieldReport', projectId, {
        taskId,
        featureId,
        builtLengthM,
        capturedAt: `2027-01-0${day}T12:00:00.000Z`,
      }),
  };
}

describe('progress', () => {
  it('weights the tasks of a package', async () => {
    const { db, writer, projectId, workPackageId, taskId, addTask } = await createProgressFixture();
    writer.update('task', taskId, { status: 'done' });
    addTask({ weight: 3 });

    expect(listPackageProgress(db, projectId, TODAY, [workPackageId])).toMatchObject([
      { progress: 25, taskCount: 2, doneCount: 1 },
    ]);
  });

  it('is 0 without tasks', async () => {
    const { db, writer, projectId, taskId } = await createProgressFixture();
    writer.remove('task', taskId);

    expect(getProjectProgress(db, projectId, TODAY).progress).toBe(0);
  });

  it('counts unfinished tasks that were due before today as overdue', async () => {
    const { db, projectId, addTask } = await createProgressFixture();
    addTask({ dueDate: '2027-01-10' });
    addTask({ dueDate: '2027-01-10', status: 'done' });
    addTask({ dueDate: TODAY });

    expect(getProjectProgress(db, projectId, TODAY).overdueCount).toBe(1);
  });

  it('never rounds unfinished work up to 100', () => {
    expect([99.7, 100].map(roundProgress)).toEqual([99, 100]);
  });
});

describe('built length', () => {
  it("is the total of a task's latest report, even if that is smaller", async () => {
    const { db, reader, projectId, taskId, addReport } = await createProgressFixture();
    addReport(taskId, 2, 120);
    addReport(taskId, 1, 150);

    expect(await loadBuiltLength(reader, projectId)).toBe(120);
    expect(getLatestBuiltLength(db, projectId, { taskId })).toBe(120);
  });

  it('counts a route once, by its largest task or direct report', async () => {
    const { reader, projectId, taskId, addTask, addReport } = await createProgressFixture();
    addReport(taskId, 1, 200);
    addReport(addTask(), 2, 80);
    addReport(null, 3, 150);

    expect(await loadBuiltLength(reader, projectId)).toBe(200);
  });

  it('ignores a returned report', async () => {
    const { reader, writer, projectId, taskId, addReport } = await createProgressFixture();
    addReport(taskId, 1, 100);

    writer.update('fieldReport', addReport(taskId, 2, 400), {
      reviewState: 'returned',
      reviewNote: 'Too long',
    });

    expect(await loadBuiltLength(reader, projectId)).toBe(100);
  });

  it("of a package comes from that package's tasks", async () => {
    const { reader, projectId, workPackageId, taskId, addReport } = await createProgressFixture();
    addReport(taskId, 1, 100);
    addReport(null, 2, 150);

    expect((await loadPackageBuiltLengths(reader, projectId)).get(workPackageId)).toBe(100);
  });
});
