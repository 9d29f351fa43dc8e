import { findProject } from '@/db/queries/projects';
import { TEST_PASSWORD } from '@/dev/testing/fakeServer/fakeAuth';
import {
  createDisposableDevice,
  createFakeServer,
  getUserServices,
  launchServices,
} from '@/dev/testing/services';
import { createSyncFixture, enableFakeClock, waitUntil } from '@/dev/testing/syncFixtures';

afterEach(() => jest.useRealTimers());

async function createSignedOutFixture() {
  const server = createFakeServer();
  const { auth } = await launchServices(createDisposableDevice(), server);
  return { server, auth, account: server.auth.addAccount() };
}

describe('signing in', () => {
  it('rejects a wrong password with invalid_credentials', async () => {
    const { auth, account } = await createSignedOutFixture();

    await expect(auth.signIn(account.email, 'wrong')).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });

  it('reports a captive portal as unreachable', async () => {
    const { server, auth, account } = await createSignedOutFixture();
    server.injectFault('/', { status: 200, body: '<html>Welcome</html>' });

    await expect(auth.signIn(account.email, TEST_PASSWORD)).rejects.toMatchObject({
      code: 'unreachable',
    });
  });

  it('accepts the code of a magic link', async () => {
    const { server, auth, account } = await createSignedOutFixture();
    await auth.requestMagicLink(` ${account.email} `, 'en');
    const [code = ''] = server.auth.magicCodes.keys();

    await auth.signInWithMagicLink(code);

    expect(auth.state.getState()).toMatchObject({ status: 'signedIn', user: { id: account.id } });
  });

  it('opens a cached session offline, however old its access token is', async () => {
    enableFakeClock();
    const { user, device, server, projectId, goOffline } = await createSyncFixture();
    await user.stop();
    goOffline();
    jest.setSystemTime(Date.now() + 90 * 86_400_000);

    const services = await launchServices(device, server);

    expect(findProject(getUserServices(services).db, projectId)).not.toBeNull();
  });

  it('can restore the session again after the secure store failed', async () => {
    const { user, device, server } = await createSyncFixture();
    await user.stop();
    jest
      .spyOn(device.secureStore, 'getItem')
      .mockRejectedValueOnce(new Error('The keychain is locked'));
    const { auth } = await launchServices(device, server);
    expect(auth.state.getState().status).toBe('failed');

    await auth.restoreSession();

    expect(auth.state.getState().status).toBe('signedIn');
  });
});

describe('refreshing', () => {
  it('shares one refresh between parallel requests', async () => {
    const { services, server } = await createSyncFixture();
    server.auth.accessTokens.clear();

    await Promise.all([1, 2, 3].map(() => services.auth.refreshUser()));

    expect(server.listRequests('/auth/refresh')).toHaveLength(1);
  });

  it('refreshes an expiring token before using it', async () => {
    enableFakeClock();
    const { services, server } = await createSyncFixture();
    jest.setSystemTime(Date.now() + 3_600_000);
    server.requests.length = 0;

    await services.auth.refreshUser();

    expect(server.requests.map(({ url }) => url.pathname)).toEqual(['/auth/refresh', '/me']);
  });

  it.each([
    ['a lost response', 'dropResponse' as const],
    ['a 500', { status: 500 }],
    ['an HTML 401', { status: 401, body: '<html>Sign in</html>' }],
  ])('stays signed in after %s', async (_name, fault) => {
    const { services, user, server } = await createSyncFixture();
    server.auth.accessTokens.clear();
    server.injectFault('/auth/refresh', fault);

    await user.sync.syncNow();

    expect(services.auth.state.getState().status).toBe('signedIn');
  });
});

describe('an expired session', () => {
  async function expireWithUnsentReport() {
    const fixture = await createSyncFixture();
    fixture.goOffline();
    const { reportId } = await fixture.fileReport({ photoCount: 1 });
    fixture.server.auth.accessTokens.clear();
    fixture.server.auth.refreshTokens.clear();
    await fixture.goOnline();
    return { ...fixture, reportId, auth: fixture.services.auth };
  }

  it('leads to Sign-in', async () => {
    const { auth } = await expireWithUnsentReport();

    expect(auth.state.getState()).toMatchObject({ status: 'signedOut', hasExpired: true });
  });

  it('resumes the outbox for the same user', async () => {
    const { auth, services, account, reportId, getReportState } = await expireWithUnsentReport();

    await auth.signIn(account.email, TEST_PASSWORD);
    await getUserServices(services).sync.syncWithFiles();

    expect(getReportState(reportId)).toBe('synced');
  });

  it('shows and sends nothing of it for another user', async () => {
    const { auth, services, server, projectId } = await expireWithUnsentReport();

    await auth.signIn(server.auth.addAccount().email, TEST_PASSWORD);
    await getUserServices(services).sync.syncWithFiles();

    expect(findProject(getUserServices(services).db, projectId)).toBeNull();
    expect(server.rows.list('fieldReport')).toEqual([]);
  });
});

describe('signing out', () => {
  it('revokes the refresh token', async () => {
    const { services, server } = await createSyncFixture();

    await services.auth.signOut();

    await waitUntil(() => server.listRequests('/auth/logout').length > 0);
    expect(server.auth.refreshTokens.size).toBe(0);
  });

  it('removes the tokens from the device without a connection', async () => {
    const { services, device, server } = await createSyncFixture();
    server.injectFault('/', 'dropRequest');

    await services.auth.signOut();

    expect((await launchServices(device, server)).auth.state.getState().status).toBe('signedOut');
  });

  it('revokes the refresh token of an offline sign-out after a restart', async () => {
    const { services, device, server } = await createSyncFixture();
    server.injectFault('/', 'dropRequest');
    await services.auth.signOut();
    await waitUntil(() => server.listRequests('/auth/logout').length === 1);
    server.clearFaults();

    await launchServices(device, server);

    await waitUntil(() => server.listRequests('/auth/logout').length === 2);
    expect(server.auth.refreshTokens.size).toBe(0);
  });

  it("does not continue a running sync with the next user's token", async () => {
    const { services, user, server, colleague, fileReport, goOffline, device } =
      await createSyncFixture();
    goOffline();
    await fileReport({ progress: 10 });
    await fileReport({ progress: 20 });
    const userSwitch = waitUntil(() => server.listRequests('/outbox').length > 0).then(() =>
      services.auth.signIn(colleague.email, TEST_PASSWORD),
    );
    server.injectFault('/outbox', { delayUntil: userSwitch }, 1);

    device.controls.setNetwork('wifi');
    await user.sync.syncNow();

    expect(server.rows.list('fieldReport').map(({ authorId }) => authorId)).toEqual([user.userId]);
  });
});
