import { createRowFactory } from '@/dev/testing/evaluationFixtures';
import { createSignedInServices } from '@/dev/testing/services';

import { searchLinkFeatures, searchLinkTasks } from './links';

describe('searchLinkFeatures', () => {
  it.each([
    ['ÜBER', 'Übergabe Süd'],
    ['übergabe süd', 'Übergabe Süd'],
    [' straße ', 'Parkstraße'],
    ['[2]', 'Duct [2] 50%*'],
    ['%*', 'Duct [2] 50%*'],
  ])('finds %j in %j only', async (searchText, expectedName) => {
    const { user, projectId } = await createSignedInServices();
    for (const name of ['Übergabe Süd', 'Parkstraße', 'Duct [2] 50%*']) {
      user.writer.create('feature', projectId, {
        kind: 'object',
        name,
        geometry: { type: 'Point', coordinates: [9.6, 52.6] },
      });
    }

    expect(searchLinkFeatures(user.db, projectId, searchText)).toMatchObject([
      { name: expectedName },
    ]);
  });
});

describe('searchLinkTasks', () => {
  it("finds a task by its title followed by its feature's name", async () => {
    const { user, projectId } = await createSignedInServices();
    const rows = createRowFactory(user.db, projectId, user.userId);
    const workPackageId = rows.insertPackage();
    for (const name of ['Lindenallee', 'Birkenweg']) {
      rows.insertTask(workPackageId, { title: 'Dig', featureId: rows.insertRoute(100, { name }) });
    }

    expect(searchLinkTasks(user.db, projectId, 'dig linden')).toMatchObject([
      { title: 'Dig', featureName: 'Lindenallee' },
    ]);
  });
});
