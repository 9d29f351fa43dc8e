import { unzipSync } from 'fflate';

import { createSyncFixture } from '@/dev/testing/syncFixtures';

it('writes unsent reports and their photos to a ZIP', async () => {
  const { user, device, fileReport, goOffline } = await createSyncFixture();
  goOffline();
  const {
    photos: [photo],
  } = await fileReport({ photoCount: 1 });

  const { path } = await user.sync.writeUnsentData();

  const entries = unzipSync(await device.files.readBytes(path));
  expect(Buffer.from(entries['unsent.json'] ?? []).toString()).toContain('Trench open');
  expect(Buffer.from(entries[`files/${photo?.fileId}.jpg`] ?? [])).toEqual(photo?.bytes);
});
