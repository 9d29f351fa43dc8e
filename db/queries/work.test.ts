import { createSignedInServices } from '@/dev/testing/services';
import { createRouteTask } from '@/dev/testing/reportFixtures';
import type { TaskFilter } from '@/domain/tasks';
import { loadPackageBuiltLengths } from '@/services/evaluation/builtLengths';
import { SlicedReader } from '@/services/evaluation/slicedReader';
import type { CreatePayload } from '@/services/writes/payloads';

import { getTaskGroupPage, INITIAL_ROW_LIMIT, listTasks } from './work';

const TODAY = '2027-01-11';

async function setUpPackage(tasks: Omit<CreatePayload<'task'>, 'workPackageId'>[] = []) {
  const { user, projectId, device } = await createSignedInServices();
  device.controls.setNetwork('none');
  const workPackageId = user.writer.create('workPackage', projectId, { name: 'Cabinets' });
  tasks.forEach((task) => user.writer.create('task', projectId, { ...task, workPackageId }));
  return {
    user,
    projectId,
    workPackageId,
    listTitles: (filter: TaskFilter) =>
      listTasks(user.db, projectId, { filter, today: TODAY }, 50).map(({ title }) => title),
    listGroups: (filter: TaskFilter, rowLimits = {}) =>
      getTaskGroupPage(user.db, projectId, { filter, today: TODAY }, rowLimits, 30).items,
  };
}

test('gives a package without tasks 0% progress', async () => {
  const { listGroups } = await setUpPackage();
  expect(listGroups({})).toMatchObject([{ summary: { progress: 0 } }]);
});

test("counts only a package's own reports as its built length", async () => {
  const { user, projectId, workPackageId } = await setUpPackage();
  const ownTask = createRouteTask(user, projectId, { workPackageId });
  const otherTask = createRouteTask(user, projectId);
  user.writer.create('fieldReport', projectId, { taskId: ownTask.taskId, builtLengthM: 40 });
  user.writer.create('fieldReport', projectId, { taskId: otherTask.taskId, builtLengthM: 70 });
  const reader = new SlicedReader(user.db, new AbortController().signal);
  expect((await loadPackageBuiltLengths(reader, projectId)).get(workPackageId)).toBe(40);
});

test('sorts tasks by order and puts done tasks last', async () => {
  const { listTitles } = await setUpPackage([
    { title: 'A', order: 1, status: 'done' },
    { title: 'B', order: 3 },
    { title: 'C', order: 2 },
  ]);
  expect(listTitles({})).toEqual(['C', 'B', 'A']);
});

test.each([
  ['overdue', ['Yesterday']],
  ['today', ['Today']],
  ['week', ['In 6 days', 'Today']],
] as const)('filters unfinished tasks by the due filter %s', async (due, expectedTitles) => {
  const { listTitles } = await setUpPackage([
    { title: 'Yesterday', dueDate: '2027-01-10' },
    { title: 'Done late', dueDate: '2027-01-10', status: 'done' },
    { title: 'Today', dueDate: TODAY },
    { title: 'In 6 days', dueDate: '2027-01-17' },
    { title: 'In 7 days', dueDate: '2027-01-18' },
    { title: 'Undated' },
  ]);
  expect(listTitles({ due })).toEqual(expectedTitles);
});

test('finds a task by its title in any case', async () => {
  const { listTitles } = await setUpPackage([{ title: 'Übergabe' }, { title: 'Splice' }]);
  expect(listTitles({ search: 'überg' })).toEqual(['Übergabe']);
});

test('finds a task by the name of its feature', async () => {
  const { user, projectId, listTitles } = await setUpPackage([{ title: 'Splice' }]);
  createRouteTask(user, projectId);
  expect(listTitles({ search: 'lindenallee' })).toEqual(['Lay duct']);
});

test('omits packages without a match from a filtered list', async () => {
  const { user, projectId, workPackageId, listGroups } = await setUpPackage([
    { title: 'Splice', status: 'blocked' },
  ]);
  createRouteTask(user, projectId);
  expect(listGroups({ status: 'blocked' })).toMatchObject([
    { summary: { workPackage: { id: workPackageId } }, matchCount: 1 },
  ]);
});

test('lists only the matches of a filtered package, in order', async () => {
  const { listGroups } = await setUpPackage([
    { title: 'Splice B', order: 3 },
    { title: 'Dig', order: 2 },
    { title: 'Splice C', order: 1 },
  ]);
  expect(listGroups({ search: 'splice' })).toMatchObject([
    { tasks: [{ title: 'Splice C' }, { title: 'Splice B' }] },
  ]);
});

test('loads one page of a large package and counts the rest', async () => {
  const { listGroups } = await setUpPackage(
    Array.from({ length: 30 }, (_, index) => ({ title: `Task ${index}` })),
  );
  const [group] = listGroups({});
  expect([group?.tasks?.length, group?.matchCount]).toEqual([INITIAL_ROW_LIMIT, 30]);
});

test('loads no tasks of a collapsed package', async () => {
  const { workPackageId, listGroups } = await setUpPackage([{ title: 'Splice' }]);
  expect(listGroups({}, { [workPackageId]: 0 })).toMatchObject([{ tasks: null }]);
});

test('loads the first packages in order and counts them all', async () => {
  const { user, projectId } = await setUpPackage();
  user.writer.create('workPackage', projectId, { name: 'Last', order: 9 });
  user.writer.create('workPackage', projectId, { name: 'Second', order: 1 });
  const page = getTaskGroupPage(user.db, projectId, { filter: {}, today: TODAY }, {}, 2);
  expect(page).toMatchObject({
    items: ['Cabinets', 'Second'].map((name) => ({ summary: { workPackage: { name } } })),
    hasMore: true,
    packageCount: 3,
  });
});

test('finds a match in a package beyond the package limit', async () => {
  const { user, projectId } = await setUpPackage();
  createRouteTask(user, projectId);
  const query = { filter: { search: 'duct' }, today: TODAY };
  expect(getTaskGroupPage(user.db, projectId, query, {}, 1).items).toMatchObject([
    { tasks: [{ title: 'Lay duct' }] },
  ]);
});
