import type { HeadlessDevice } from '@/device/types';
import type { Role } from '@/domain/entities';
import type { Account } from '@/services/api/generated';
import { createServices, type Services } from '@/services/createServices';
import type { UserServices } from '@/services/createUserServices';

import { TEST_PASSWORD } from './fakeServer/fakeAuth';
import { FakeServer } from './fakeServer/fakeServer';
import { createHeadlessDevice, type HeadlessTestDevice } from './headlessDevice';

const cleanups: (() => Promise<void> | void)[] = [];

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

export function createFakeServer(): FakeServer {
  const server = new FakeServer();
  cleanups.push(() => server.files.dispose());
  return server;
}

export function createDisposableDevice(): HeadlessTestDevice {
  return disposeAfterTest(createHeadlessDevice());
}

export function disposeAfterTest<Device extends HeadlessTestDevice>(device: Device): Device {
  cleanups.push(() => device.controls.dispose());
  return device;
}

export function getUserServices(services: Services): UserServices {
  const { userServices } = services.auth.state.getState();
  if (!userServices) throw new Error('No user is signed in');
  return userServices;
}

/** Starts the app's services against `server`. Calling it again for a device is an app restart. */
export async function launchServices(
  device: HeadlessDevice,
  server: FakeServer,
): Promise<Services> {
  device.transfer = server.createTransferAdapter(device.files);
  const services = createServices(device, server);
  // Garbage collection timers would keep Jest from exiting.
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  cleanups.push(() => {
    server.clearFaults();
    return services.auth.state.getState().userServices?.stop();
  });
  await services.auth.restoreSession();
  return services;
}

/** Signs `account` in on `device` and completes the first sync. */
export async function signInServices<Device extends HeadlessDevice>(
  device: Device,
  server: FakeServer,
  account: Account,
) {
  const services = await launchServices(device, server);
  await services.auth.signIn(account.email, TEST_PASSWORD);
  const user = getUserServices(services);
  await user.sync.syncNow();
  return { device, services, user, account };
}

/**
 * Real SQLite and sync over the in-memory API, with one project. `account` has `role` in it, and
 * `colleague` is another manager, for changes made elsewhere through `server.rows`.
 */
export async function createSignedInServices<Device extends HeadlessDevice = HeadlessTestDevice>(
  options: { device?: Device; role?: Role } = {},
) {
  const { role = 'manager' } = options;
  const device = options.device ?? (createDisposableDevice() as HeadlessDevice as Device);
  const server = createFakeServer();
  const colleague = server.auth.addAccount({
    email: 'mira@example.com',
    displayName: 'Mira Sommer',
  });
  const account = server.auth.addAccount({
    email: 'jana@example.com',
    displayName: 'Jana Keller',
    canCreateProjects: role === 'manager',
  });
  const projectId = server.rows.createProject(colleague);
  const membershipId = server.rows.addMember(projectId, account, role).id;
  return {
    ...(await signInServices(device, server, account)),
    server,
    projectId,
    membershipId,
    colleague,
  };
}
