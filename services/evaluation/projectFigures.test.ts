import { listSelectedTasks, type TaskSelection } from '@/db/queries/figures';
import { getProjectProgress } from '@/db/queries/progress';
import {
  createReader,
  createRowFactory,
  getPastDay,
  getPastTime,
} from '@/dev/testing/evaluationFixtures';
import { createSignedInServices } from '@/dev/testing/services';
import { getCutoff, getDayStart } from '@/domain/period';

import { loadBuiltTrend, loadProjectFigures } from './projectFigures';

async function setUpProject() {
  const { user, projectId, device } = await createSignedInServices();
  device.controls.setNetwork('none');
  const rows = createRowFactory(user.db, projectId, user.userId);
  const getPeriod = (startDaysAgo: number | null, endDaysAgo: number) => ({
    start: startDaysAgo === null ? null : getPastDay(startDaysAgo),
    end: getPastDay(endDaysAgo),
  });
  return {
    ...rows,
    user,
    projectId,
    packageId: rows.insertPackage(),
    loadFigures: (startDaysAgo: number | null = null, endDaysAgo = 0) =>
      loadProjectFigures(createReader(user.db), projectId, getPeriod(startDaysAgo, endDaysAgo)),
    loadTrend: (startDaysAgo: number | null, endDaysAgo = 0) =>
      loadBuiltTrend(createReader(user.db), projectId, getPeriod(startDaysAgo, endDaysAgo)),
    listTitles: (daysAgo: number, selection: TaskSelection) =>
      listSelectedTasks(user.db, projectId, getCutoff(getPastDay(daysAgo)), selection, 10).map(
        ({ title }) => title,
      ),
  };
}

/** One route of 400 m: dug to 100 m ten days ago and 300 m four days ago, fibre blown to 200 m two days ago. */
async function setUpTwoTasks() {
  const project = await setUpProject();
  const featureId = project.insertRoute(400);
  const diggingId = project.insertTask(project.packageId, { featureId, title: 'Dig' });
  const blowingId = project.insertTask(project.packageId, { featureId, title: 'Blow fibre' });
  project.insertReport(10, { featureId, taskId: diggingId, builtLengthM: 100 });
  project.insertReport(4, { featureId, taskId: diggingId, builtLengthM: 300 });
  project.insertReport(2, { featureId, taskId: blowingId, builtLengthM: 200 });
  return { ...project, featureId, diggingId };
}

describe('built length', () => {
  it('counts two tasks on one route once', async () => {
    const { loadFigures } = await setUpTwoTasks();

    expect(await loadFigures()).toMatchObject({
      builtLengthM: 300,
      routeLengthM: 400,
      packages: [{ builtLengthM: 300, plannedLengthM: 400 }],
    });
  });

  it('gives the increase within the period', async () => {
    const { loadFigures } = await setUpTwoTasks();

    expect((await loadFigures(6)).periodBuiltLengthM).toBe(200);
  });

  it('includes a report from the first day of the period', async () => {
    const { loadFigures } = await setUpTwoTasks();

    expect((await loadFigures(4, 4)).periodBuiltLengthM).toBe(200);
  });

  it('leaves out reports after the last day', async () => {
    const { loadFigures } = await setUpTwoTasks();

    expect((await loadFigures(null, 5)).builtLengthM).toBe(100);
  });

  it('leaves out a returned report', async () => {
    const { insertReport, loadFigures, featureId, diggingId: taskId } = await setUpTwoTasks();
    insertReport(1, { featureId, taskId, builtLengthM: 400, reviewState: 'returned' });

    expect((await loadFigures()).builtLengthM).toBe(300);
  });

  it('is negative for a period in which a total was corrected downwards', async () => {
    const { insertReport, loadFigures, featureId, diggingId: taskId } = await setUpTwoTasks();
    insertReport(1, { featureId, taskId, builtLengthM: 250 });

    expect((await loadFigures(1)).periodBuiltLengthM).toBe(-50);
  });

  it('prefers the planned length of a package to the length of its routes', async () => {
    const { insertPackage, insertTask, loadFigures, featureId } = await setUpTwoTasks();
    insertTask(insertPackage({ order: 1, plannedLengthM: 450 }), { featureId });

    expect((await loadFigures()).packages.map((row) => row.plannedLengthM)).toEqual([400, 450]);
  });

  it('counts a route for each package by its own tasks, and once for the project', async () => {
    const { insertPackage, insertTask, insertReport, loadFigures, featureId } =
      await setUpTwoTasks();
    const taskId = insertTask(insertPackage({ order: 1 }), { featureId });
    insertReport(3, { featureId, taskId, builtLengthM: 350 });

    expect(await loadFigures()).toMatchObject({
      builtLengthM: 350,
      packages: [{ builtLengthM: 300 }, { builtLengthM: 350 }],
    });
  });

  it('counts a report filed on the route itself for no package', async () => {
    const { insertReport, loadFigures, featureId } = await setUpTwoTasks();
    insertReport(3, { featureId, builtLengthM: 350 });

    expect(await loadFigures()).toMatchObject({
      builtLengthM: 350,
      packages: [{ builtLengthM: 300 }],
    });
  });

  it('has one point a day over a week, starting on the day before', async () => {
    const { loadTrend } = await setUpTwoTasks();

    const lengthsM = (await loadTrend(6)).map((point) => point.builtLengthM);

    expect(lengthsM).toEqual([100, 100, 100, 300, 300, 300, 300, 300]);
  });

  it('starts from zero on the day before the first report for all time', async () => {
    const { loadTrend } = await setUpTwoTasks();

    expect((await loadTrend(null))[0]).toEqual({ day: getPastDay(11), builtLengthM: 0 });
  });

  it('lists the tasks that reported a length in the period', async () => {
    const { listTitles } = await setUpTwoTasks();

    expect(listTitles(0, { builtSince: getDayStart(getPastDay(3)) })).toEqual(['Blow fibre']);
  });
});

describe('task figures', () => {
  /** Due eight days ago; half done six days ago and done two days ago. */
  async function setUpFinishedTask() {
    const project = await setUpProject();
    const fields = { status: 'done', progress: 100, dueDate: getPastDay(8) };
    const taskId = project.insertTask(project.packageId, fields);
    project.insertHistoryEntry('task', taskId, 6, {
      changes: { status: { from: 'open', to: 'in_progress' }, progress: { from: 0, to: 50 } },
    });
    project.insertHistoryEntry('task', taskId, 2, {
      changes: { status: { from: 'in_progress', to: 'done' }, progress: { from: 50, to: 100 } },
    });
    return { ...project, taskId };
  }

  it('equals the progress of the project list for today', async () => {
    const { insertTask, packageId, loadFigures, user, projectId } = await setUpFinishedTask();
    insertTask(packageId, { weight: 3 });

    const figures = await loadFigures();

    expect(figures).toMatchObject({ progress: 25, packages: [{ progress: 25 }] });
    expect(figures).toMatchObject(getProjectProgress(user.db, projectId, getPastDay(0)));
  });

  it.each([
    [9, { progress: 0, overdueCount: 0, statusCounts: { open: 1 } }],
    [7, { progress: 0, overdueCount: 1, statusCounts: { open: 1 } }],
    [6, { progress: 50, overdueCount: 1, statusCounts: { in_progress: 1 } }],
    [2, { progress: 100, overdueCount: 0, statusCounts: { done: 1 } }],
  ])('gives the state at the end of the day %i days ago', async (daysAgo, expected) => {
    const { loadFigures } = await setUpFinishedTask();

    expect(await loadFigures(null, daysAgo)).toMatchObject(expected);
  });

  it('lists a task that was overdue then although it is done now', async () => {
    const { listTitles } = await setUpFinishedTask();

    expect(listTitles(4, { isOverdue: true })).toEqual(['Dig']);
  });

  it('does not count a due date that was set later', async () => {
    const { insertHistoryEntry, loadFigures, taskId } = await setUpFinishedTask();
    insertHistoryEntry('task', taskId, 3, {
      changes: { dueDate: { from: null, to: getPastDay(8) } },
    });

    expect((await loadFigures(null, 4)).overdueCount).toBe(0);
  });

  it('dates a report that was sent late by its capture time', async () => {
    const { insertTask, insertReport, insertHistoryEntry, packageId, loadFigures } =
      await setUpProject();
    const taskId = insertTask(packageId, { progress: 75 });
    insertHistoryEntry('task', taskId, 1, {
      fieldReportId: insertReport(5, { taskId, progress: 75 }),
      changes: { progress: { from: 0, to: 75 } },
    });

    expect((await loadFigures(null, 4)).progress).toBe(75);
  });

  it('dates unsent reports by their capture time', async () => {
    const { insertTask, packageId, loadFigures, user, projectId } = await setUpProject();
    const taskId = insertTask(packageId, { progress: 10 });
    user.writer.create('fieldReport', projectId, {
      taskId,
      progress: 40,
      capturedAt: getPastTime(3),
    });
    user.writer.create('fieldReport', projectId, {
      taskId,
      progress: 90,
      capturedAt: getPastTime(1),
    });

    const figures = await Promise.all([4, 2, 1].map((daysAgo) => loadFigures(null, daysAgo)));

    expect(figures.map(({ progress }) => progress)).toEqual([10, 40, 90]);
  });

  it('counts a task that reached the server after its first report was captured', async () => {
    const { insertTask, insertReport, packageId, loadFigures } = await setUpProject();
    insertReport(5, { taskId: insertTask(packageId, { createdAt: getPastTime(3) }) });

    expect((await loadFigures(null, 4)).taskCount).toBe(1);
  });

  it('leaves out a task that was created after the last day', async () => {
    const { insertTask, packageId, loadFigures } = await setUpProject();
    insertTask(packageId, { createdAt: getPastTime(3) });

    expect((await loadFigures(null, 4)).taskCount).toBe(0);
  });
});
