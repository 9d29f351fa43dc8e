import { useStore } from 'zustand';

import type { NetworkType } from '@/device/network/types';

import { useServices } from './useServices';

/** Assumes a metered connection for the moment until the platform has answered. */
export function useNetworkType(): NetworkType {
  return useStore(useServices().network, (state) => state.type ?? 'cellular');
}
