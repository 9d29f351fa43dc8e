import { createHeadlessDevice, type HeadlessTestDevice } from '@/dev/testing/headlessDevice';

import { downloadRange } from './downloadRange';

const REQUEST = {
  url: 'http://api.test/files/1',
  headers: { Authorization: 'Bearer token' },
  path: 'download.part',
  range: { offset: 3, length: 3 },
  timeoutMs: 60_000,
};

let device: HeadlessTestDevice;

beforeEach(async () => {
  device = createHeadlessDevice();
  await device.files.writeText(REQUEST.path, 'abc');
});

afterEach(() => device.controls.dispose());

function createFetch(body: string, status: number) {
  return jest.fn(async () => new Response(body, { status }));
}

function fetchUntilAborted(_url: string, { signal }: { signal: AbortSignal }): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

it('requests the range with an inclusive end', async () => {
  const fetch = createFetch('def', 206);

  await downloadRange(fetch, device.files, REQUEST);

  expect(fetch).toHaveBeenCalledWith(
    REQUEST.url,
    expect.objectContaining({ headers: { Authorization: 'Bearer token', Range: 'bytes=3-5' } }),
  );
});

it('appends partial content to the file', async () => {
  await downloadRange(createFetch('def', 206), device.files, REQUEST);

  expect(await device.files.readText(REQUEST.path)).toBe('abcdef');
});

it("keeps a captive portal's page out of the file", async () => {
  await downloadRange(createFetch('<html>', 200), device.files, REQUEST);

  expect(await device.files.readText(REQUEST.path)).toBe('abc');
});

it('returns the body of an error response', async () => {
  const response = await downloadRange(createFetch('{"code":"x"}', 404), device.files, REQUEST);

  expect(response).toEqual({ status: 404, body: '{"code":"x"}' });
});

it('rejects with a timeout when no response arrives', async () => {
  const download = downloadRange(fetchUntilAborted, device.files, { ...REQUEST, timeoutMs: 1 });

  await expect(download).rejects.toMatchObject({ reason: 'timeout' });
});

it("reports the caller's cancellation as aborted", async () => {
  const controller = new AbortController();
  const request = { ...REQUEST, signal: controller.signal };
  const download = downloadRange(fetchUntilAborted, device.files, request);

  controller.abort();

  await expect(download).rejects.toMatchObject({ reason: 'aborted' });
});

it('reports a failed connection as a network error', async () => {
  const download = downloadRange(() => Promise.reject(new TypeError()), device.files, REQUEST);

  await expect(download).rejects.toMatchObject({ reason: 'network' });
});

it('does not report a full disk as a network error', async () => {
  device.controls.setDiskFull(true);

  const download = downloadRange(createFetch('def', 206), device.files, REQUEST);

  await expect(download).rejects.toMatchObject({ code: 'disk_full' });
});
