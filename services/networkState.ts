import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NetworkAdapter, NetworkType } from '@/device/network/types';

/** `type` is null until the platform has answered. */
export type NetworkState = StoreApi<{ type: NetworkType | null }>;

/** Mirrors the connection type, so that services and screens can read it synchronously. */
export function createNetworkState(network: NetworkAdapter): NetworkState {
  const state: NetworkState = createStore(() => ({ type: null as NetworkType | null }));
  network.subscribe((type) => {
    if (type !== state.getState().type) state.setState({ type });
  });
  void network.getType().then((type) => {
    if (state.getState().type === null) state.setState({ type });
  });
  return state;
}
