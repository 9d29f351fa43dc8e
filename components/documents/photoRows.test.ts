import { listDocuments } from '@/db/queries/documents';
import { seedDocuments } from '@/dev/testing/documentFixtures';
import { createSignedInServices } from '@/dev/testing/services';

import { groupPhotoRows } from './photoRows';

test('groups photos by their local day of capture, newest first', async () => {
  const { user, projectId } = await createSignedInServices();
  const times = ['07T23:59', '08T00:01', '08T09:00', '08T10:00', '08T23:59'];
  seedDocuments(
    user,
    projectId,
    times.map((time) => ({
      folder: 'photos',
      capturedAt: new Date(`2027-01-${time}`).toISOString(),
    })),
  );

  const rows = groupPhotoRows(listDocuments(user.db, projectId, { folder: 'photos' }, 10));

  expect(rows.map(({ day, startsDay, entries }) => [day, startsDay, entries.length])).toEqual([
    ['2027-01-08', true, 3],
    ['2027-01-08', false, 1],
    ['2027-01-07', true, 1],
  ]);
});
