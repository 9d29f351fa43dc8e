import { listTasks } from '@/db/queries/work';
import { createPoint } from '@/dev/testing/mapFeatures';
import { createSignedInServices } from '@/dev/testing/services';

import { createFeatureTasks } from './createFeatureTasks';

async function setUpFeatures(names: string[]) {
  const { user, projectId, device } = await createSignedInServices();
  device.controls.setNetwork('none');
  const workPackageId = user.writer.create('workPackage', projectId, { name: 'Connections' });
  const featureIds = names.map((name) =>
    user.writer.create('feature', projectId, { kind: 'object', name, geometry: createPoint(0, 0) }),
  );
  return {
    featureIds,
    createTasks: (ids = featureIds) =>
      createFeatureTasks(user, {
        projectId,
        workPackageId,
        featureIds: new Set(ids),
        titlePrefix: 'Connect',
        assigneeId: null,
        dueDate: null,
      }),
    listTitles: () =>
      listTasks(user.db, projectId, { filter: {}, today: '2027-01-11' }, 500).map(
        ({ title }) => title,
      ),
  };
}

test('creates one task per feature, in the order of the house numbers', async () => {
  const names = Array.from({ length: 120 }, (_, index) => `Birkenweg ${index + 1}`);
  const { createTasks, listTitles } = await setUpFeatures(names.toReversed());
  await createTasks();
  expect(listTitles()).toEqual(names.map((name) => `Connect ${name}`));
});

test('creates no duplicates when a request is repeated', async () => {
  const { featureIds, createTasks, listTitles } = await setUpFeatures(['Pole 1', 'Pole 2']);
  await createTasks(featureIds.slice(0, 1));
  await createTasks();
  expect(listTitles()).toEqual(['Connect Pole 1', 'Connect Pole 2']);
});

test('shortens a title to 200 characters', async () => {
  const { createTasks, listTitles } = await setUpFeatures(['x'.repeat(200)]);
  await createTasks();
  expect(listTitles()[0]).toHaveLength(200);
});
