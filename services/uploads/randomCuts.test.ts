import { findUpload } from '@/db/uploads';
import { createSyncFixture, enableFakeClock } from '@/dev/testing/syncFixtures';
import { createRandom } from '@/dev/town/random';
import { TransferError } from '@/device/transfer/errors';

const FILE_BYTES = 2 * 1024 * 1024;
const CUT_COUNT = 12;
const MAX_BACKOFF_MS = 600_000;

afterEach(() => jest.useRealTimers());

test.each([1, 2, 3])('an upload cut at random bytes arrives intact (seed %i)', async (seed) => {
  enableFakeClock();
  const { user, server, projectId, storeFile } = await createSyncFixture({ role: 'field' });
  const random = createRandom(seed);
  const cutOffsets = Array.from({ length: CUT_COUNT }, () =>
    Math.floor(random() * FILE_BYTES),
  ).sort((left, right) => left - right);
  const appendChunk = server.files.appendChunk.bind(server.files);
  // The server keeps the bytes before a cut, and the phone gets no response.
  jest.spyOn(server.files, 'appendChunk').mockImplementation((id, offset, bytes) => {
    const cutOffset = cutOffsets[0] ?? Infinity;
    if (cutOffset >= offset + bytes.length) return appendChunk(id, offset, bytes);
    cutOffsets.shift();
    appendChunk(id, offset, bytes.subarray(0, cutOffset - offset));
    throw new TransferError('network');
  });
  const file = await storeFile(FILE_BYTES);
  user.writer.createDocument(projectId, file, { folder: 'photos' });

  while (findUpload(user.db, file.fileId)?.state === 'pending') {
    jest.setSystemTime(Date.now() + MAX_BACKOFF_MS);
    await user.sync.syncWithFiles();
  }

  expect(cutOffsets).toEqual([]);
  expect(server.files.read(file.fileId).equals(file.bytes)).toBe(true);
});
