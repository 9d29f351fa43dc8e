import { openStore } from '@/db/openStore';
import type { HeadlessDevice } from '@/device/types';

import { networkTransport, type Transport } from './api/http';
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

  const auth = new AuthService({
    device,
    transport,
    async openUserServices(user) {
      queryClient.clear();
      let userServices = servicesByUserId.get(user.id);
      if (!userServices) {
        const store = await openStore(device.database, user.id);
        store.subscribe((tables) => void invalidateTables(queryClient, tables));
        userServices = createUserServices({ device, store, user });
        servicesByUserId.set(user.id, userServices);
      }
      return userServices;
    },
  });
  void auth.restoreSession();

  return { auth, queryClient, network };
}

export type Services = ReturnType<typeof createServices>;
