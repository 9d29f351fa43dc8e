import { createSignedInServices } from '@/dev/testing/services';

import { searchLinkFeatures } from './links';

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
