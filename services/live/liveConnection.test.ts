import { createSyncFixture, enableFakeClock, waitUntil } from '@/dev/testing/syncFixtures';

beforeEach(enableFakeClock);
afterEach(() => jest.useRealTimers());

it('authenticates with its first message, not in the URL', async () => {
  const { server } = await createSyncFixture();

  expect(server.sockets[0]?.sentMessages).toEqual([
    { type: 'authenticate', accessToken: [...server.auth.accessTokens.keys()][0] },
  ]);
});

it('pulls when the server announces a change', async () => {
  const { server, colleague, projectId, taskId, getTask } = await createSyncFixture();
  server.rows.update(colleague, taskId, { title: 'Backfill' });

  server.sockets.at(-1)?.emitMessage({ type: 'projectChanged', projectId });
  await waitUntil(() => getTask()?.version === 2);

  expect(getTask()?.title).toBe('Backfill');
});

it('reconnects after the socket closes', async () => {
  const { server } = await createSyncFixture();

  server.sockets[0]?.emitClose(1006);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('reconnects with a new token after close code 4401', async () => {
  const { server } = await createSyncFixture();

  server.sockets[0]?.emitClose(4401);
  await waitUntil(() => server.sockets[1]?.sentMessages.length);

  expect(server.sockets[1]?.sentMessages).not.toEqual(server.sockets[0]?.sentMessages);
});

it('replaces a socket that has gone silent', async () => {
  const { server } = await createSyncFixture();

  await jest.advanceTimersByTimeAsync(61_000);

  expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('holds no socket in the background', async () => {
  const { server, device } = await createSyncFixture();

  device.controls.setAppActive(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
});
