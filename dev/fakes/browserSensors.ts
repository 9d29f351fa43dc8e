import type { PermissionAdapter } from '@/device/common';
import type { LocationAdapter } from '@/device/location/types';
import type { NetworkAdapter } from '@/device/network/types';

import { previewStore, updatePreviewSettings } from './previewStore';

const FIX_INTERVAL_MS = 1000;

export function createPermissionAdapter(
  name: 'cameraPermission' | 'locationPermission',
): PermissionAdapter {
  return {
    getPermission: async () => previewStore.getState()[name],
    async requestPermission() {
      if (previewStore.getState()[name] === 'undetermined') {
        updatePreviewSettings({ [name]: 'granted' });
      }
      return previewStore.getState()[name];
    },
  };
}

export const browserNetwork: NetworkAdapter = {
  getType: async () => previewStore.getState().network,
  subscribe: (listener) =>
    previewStore.subscribe((next, previous) => {
      if (next.network !== previous.network) listener(next.network);
    }),
};

export const browserLocation: LocationAdapter = {
  ...createPermissionAdapter('locationPermission'),
  watchPosition(onFix) {
    function emitFix(): void {
      const { position, accuracyM, locationPermission } = previewStore.getState();
      if (locationPermission !== 'granted' || accuracyM === null) return;
      onFix({ ...position, accuracyM, timestamp: Date.now() });
    }

    const timer = setInterval(emitFix, FIX_INTERVAL_MS);
    const unsubscribe = previewStore.subscribe(emitFix);
    emitFix();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
};
