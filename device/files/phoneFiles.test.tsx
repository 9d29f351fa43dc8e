import { File, Paths } from 'expo-file-system';

import { phoneTransfer } from '../transfer/phoneTransfer';
import { phoneFiles } from './phoneFiles';

// These tests run against the in-memory native module that expo-file-system ships for Jest.
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

const BYTES = Uint8Array.from([1, 2, 3, 4, 5]);

function setFreeBytes(freeBytes: number): void {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeBytes);
}

beforeEach(() => setFreeBytes(1024 ** 3));

afterEach(async () => {
  jest.restoreAllMocks();
  await phoneFiles.remove('project');
});

it('writes below the document directory, creating parent directories', async () => {
  await phoneFiles.writeText('project/notes/a.txt', 'text');

  expect(await new File(Paths.document, 'project/notes/a.txt').text()).toBe('text');
});

it('reads a byte range', async () => {
  await phoneFiles.writeBytes('project/a.bin', BYTES);

  const bytes = await phoneFiles.readBytes('project/a.bin', { offset: 1, length: 3 });

  expect([...bytes]).toEqual([2, 3, 4]);
});

it('moves an imported file out of the cache', async () => {
  const source = new File(Paths.cache, 'photo.jpg');
  await source.write(BYTES);

  await phoneFiles.importFile(source.uri, 'project/photo.jpg');

  expect([source.exists, await phoneFiles.getSize('project/photo.jpg')]).toEqual([false, 5]);
});

it('has no size for a missing file', async () => {
  expect(await phoneFiles.getSize('project/missing.jpg')).toBeNull();
});

it('keeps the previous content when the disk is full', async () => {
  await phoneFiles.writeText('project/a.txt', 'previous');
  setFreeBytes(0);
  jest.spyOn(File.prototype, 'write').mockRejectedValue(new Error('Kein Speicherplatz'));

  const write = phoneFiles.writeText('project/a.txt', 'next');

  await expect(write).rejects.toMatchObject({ code: 'disk_full' });
  expect(await phoneFiles.readText('project/a.txt')).toBe('previous');
});

it('refuses to append to a full disk', async () => {
  setFreeBytes(0);

  await expect(phoneFiles.appendBytes('project/a.bin', BYTES)).rejects.toMatchObject({
    code: 'disk_full',
  });
});

it('uploads only the requested range, as the multipart field "chunk"', async () => {
  await phoneFiles.writeBytes('project/a.bin', BYTES);
  const uploads: object[] = [];
  jest.spyOn(File.prototype, 'upload').mockImplementation(async function (
    this: File,
    _url,
    options,
  ) {
    uploads.push({ ...options, bytes: [...(await this.bytes())] });
    return { status: 200, body: '{}', headers: {} };
  });

  await phoneTransfer.uploadChunk({
    url: 'http://api.test/files/1?offset=3',
    headers: {},
    path: 'project/a.bin',
    range: { offset: 3, length: 2 },
    timeoutMs: 60_000,
  });

  expect(uploads).toMatchObject([{ httpMethod: 'PUT', fieldName: 'chunk', bytes: [4, 5] }]);
});
