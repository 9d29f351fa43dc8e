import { openStore } from '@/db/openStore';
import type { HeadlessDevice } from '@/device/types';

import { networkTransport, type Transport } from './api/client';
import { AuthService } from './auth/authService';
import { createUserServices, type UserServices } from './createUserServices';
import { createNetworkState } from './networkState';
import { createQueryClient, invalidateTables } from './queryClient';

/** Call once, while the entry module is evaluated. */
export function createServices(device: HeadlessDevice, transport: Transport = networkTransport) {
  const queryClient = createQueryClient();
  const network = createNetworkState(device.network);
  // Databases stay open after sign-out, because requests and screens may still be finishing.
  const servicesByUserId = new Map<string, UserServices>();

  const auth: AuthService = new AuthService({
    device,
    transport,
    async openUserServices(user, authorize) {
      queryClient.clear();
      let userServices = servicesByUserId.get(user.id);
      if (!userServices) {
        const store = await openStore(device.database, user.id);
        store.subscribe((tables) => void invalidateTables(queryClient, tables));
        userServices = createUserServices({
          device,
          transport,
          network,
          store,
          user,
          authorize,
          refreshUser: () => auth.refreshUser(),
        });
        servicesByUserId.set(user.id, userServices);
      }
      return userServices;
    },
  });
  void auth.restoreSession();

  device.backgroundTask.defineTask(async () => {
    await auth.restoreSession();
    await auth.state.getState().userServices?.sync.syncWithFiles();
  });
  // The keychain may have been locked when the system launched the app in the background.
  device.appState.subscribe((isActive) => {
    if (!isActive) return;
    void auth.restoreSession();
    void auth.revocations.flush();
  });
  // Also fires once after the launch, when the platform reports the connection type.
  network.subscribe(() => void auth.revocations.flush());

  return { auth, api: { client: auth.client }, queryClient, network };
}

export type Services = ReturnType<typeof createServices>;
