import { createRouteTask, ROUTE_START } from '@/dev/testing/reportFixtures';
import { createSignedInServices } from '@/dev/testing/services';
import { getDestination } from '@/domain/geometry/geodesy';

import { findReportSubject, listTaskChoices } from './reportSubjects';

async function setUpChoices() {
  const { user, projectId } = await createSignedInServices();
  const { userId, db } = user;
  return {
    user,
    projectId,
    createTask: (task: Parameters<typeof createRouteTask>[2]) =>
      createRouteTask(user, projectId, { assigneeId: userId, ...task }),
    listTitles: ({ search = '', limit = 20, isAssigned = true } = {}) =>
      listTaskChoices(db, projectId, {
        userId,
        isAssigned,
        origin: ROUTE_START,
        search,
        limit,
      }).map((task) => task.title),
  };
}

const moveNorth = (distanceM: number) => getDestination(ROUTE_START, 0, distanceM);

it('lists the nearest task first and a task without a feature last', async () => {
  const { createTask, listTitles } = await setUpChoices();
  createTask({ title: 'A office', featureId: null });
  createTask({ title: 'B far', start: moveNorth(500) });
  createTask({ title: 'C near', start: moveNorth(20) });

  expect(listTitles()).toEqual(['C near', 'B far', 'A office']);
});

it('keeps the nearest task when the list is cut', async () => {
  const { createTask, listTitles } = await setUpChoices();
  createTask({ title: 'A far', start: moveNorth(500) });
  createTask({ title: 'B near', start: moveNorth(20) });

  expect(listTitles({ limit: 1 })).toEqual(['B near']);
});

it.each([
  [1, ['B near']],
  [3, ['B near', 'A far', 'C office']],
])("lists other people's nearest tasks up to limit %d", async (limit, expectedTitles) => {
  const { createTask, listTitles } = await setUpChoices();
  createTask({ title: 'A far', start: moveNorth(500), assigneeId: null });
  createTask({ title: 'B near', start: moveNorth(20), assigneeId: null });
  createTask({ title: 'C office', featureId: null, assigneeId: null });

  expect(listTitles({ limit, isAssigned: false })).toEqual(expectedTitles);
});

it('leaves out done and unassigned tasks', async () => {
  const { createTask, listTitles } = await setUpChoices();
  createTask({ status: 'done' });
  createTask({ assigneeId: null });

  expect(listTitles()).toEqual([]);
});

it.each([
  ['übergabe', ['Übergabe [A*]']],
  ['[a*]', ['Übergabe [A*]']],
  ['?', []],
])('searches for %p as plain text in any case', async (search, expectedTitles) => {
  const { createTask, listTitles } = await setUpChoices();
  createTask({ title: 'Übergabe [A*]' });
  createTask({ title: 'Lay duct' });

  expect(listTitles({ search })).toEqual(expectedTitles);
});

it("does not find another project's task", async () => {
  const { user, createTask } = await setUpChoices();
  const { taskId } = createTask({});

  expect(findReportSubject(user.db, 'other-project', { taskId })).toBeNull();
});
