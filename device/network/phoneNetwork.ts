import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkAdapter, NetworkType } from './types';

function toNetworkType(state: NetInfoState): NetworkType {
  if (state.isConnected === false) return 'none';
  const isMetered = state.type === 'cellular' || state.details?.isConnectionExpensive !== false;
  return isMetered ? 'cellular' : 'wifi';
}

export function createPhoneNetwork(): NetworkAdapter {
  // NetInfo would poll a Google address; only the reachability of our own server matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getType: async () => toNetworkType(await NetInfo.refresh()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(toNetworkType(state))),
  };
}
