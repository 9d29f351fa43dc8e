import { createStore } from 'zustand/vanilla';

import { PREVIEW_STORAGE_KEY, type PreviewSettings } from '@/dev/preview/previewSettings';
import { TOWN_CENTER } from '@/dev/town/streetGrid';

const DEFAULT_SETTINGS: PreviewSettings = {
  network: 'wifi',
  cameraPermission: 'granted',
  locationPermission: 'granted',
  hasDepthSensor: true,
  depthFault: 'none',
  isDiskFull: false,
  unreadableTable: null,
  position: { lat: TOWN_CENTER[1], lon: TOWN_CENTER[0] },
  accuracyM: 4,
};

function readSettings(): PreviewSettings {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(localStorage.getItem(PREVIEW_STORAGE_KEY) ?? '{}') };
}

/** The switches beside the phone. The shell and the app's frame share them through localStorage. */
export const previewStore = createStore(readSettings);

export function updatePreviewSettings(settings: Partial<PreviewSettings>): void {
  previewStore.setState(settings);
  localStorage.setItem(PREVIEW_STORAGE_KEY, JSON.stringify(previewStore.getState()));
}

window.addEventListener('storage', (event) => {
  if (event.key === PREVIEW_STORAGE_KEY) previewStore.setState(readSettings());
});
