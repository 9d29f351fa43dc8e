import type { KeyValueStore } from '@/device/storage/types';
import { appState } from '@/device/system/appState';
import type { AppStateAdapter } from '@/device/system/types';
import type { Device } from '@/device/types';
import packageJson from '@/package.json';

import { apiUrl } from './addresses';
import { browserCamera } from './browserCamera';
import { browserDatabase } from './browserDatabase';
import { createBrowserFiles } from './browserFiles';
import { browserGl } from './browserGl';
import { browserImageResizer } from './browserImages';
import { browserViewCapture, createBrowserPrinter, createBrowserSharing } from './browserOutput';
import { BrowserPdfView } from './BrowserPdfView';
import {
  browserDatePicker,
  browserDocumentPicker,
  browserOptionPicker,
  browserPhotoLibrary,
} from './browserPickers';
import { BrowserSafeAreaProvider } from './browserSafeArea';
import { browserLocation, browserNetwork } from './browserSensors';
import { browserDepthCapture } from './depth/browserDepthCapture';
import { createFetchTransfer } from './fetchTransfer';
import { createBrowserMap } from './map/browserMap';
import { previewStore, updatePreviewSettings } from './previewStore';

function createLocalStore(prefix: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(`${prefix}.${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}.${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${prefix}.${key}`),
  };
}

/** On a phone, changing a permission in the settings is followed by a return to the app. */
const browserAppState: AppStateAdapter = {
  isActive: appState.isActive,
  subscribe(listener) {
    const unsubscribeFromVisibility = appState.subscribe(listener);
    const unsubscribeFromPermissions = previewStore.subscribe((next, previous) => {
      const hasChanged =
        next.cameraPermission !== previous.cameraPermission ||
        next.locationPermission !== previous.locationPermission;
      if (hasChanged) listener(true);
    });
    return () => {
      unsubscribeFromVisibility();
      unsubscribeFromPermissions();
    };
  },
};

function doNothing(): void {}

export async function createBrowserDevice(): Promise<Device> {
  const files = await createBrowserFiles();
  return {
    config: { apiUrl, appVersion: packageJson.version },
    database: browserDatabase,
    secureStore: createLocalStore('secure'),
    settings: createLocalStore('settings'),
    network: browserNetwork,
    appState: browserAppState,
    ids: { createUuid: () => crypto.randomUUID() },
    locale: {
      getLanguageTags: () => [...navigator.languages],
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    files,
    transfer: createFetchTransfer(files),
    imageResizer: browserImageResizer,
    printer: createBrowserPrinter(files),
    backgroundTask: { defineTask: doNothing },
    crashReporter: { captureError: console.error },
    safeArea: { Provider: BrowserSafeAreaProvider },
    camera: browserCamera,
    depthCapture: browserDepthCapture,
    gl: browserGl,
    photoLibrary: browserPhotoLibrary,
    documentPicker: browserDocumentPicker,
    location: browserLocation,
    map: createBrowserMap(files),
    systemSettings: {
      open: async () =>
        updatePreviewSettings({ cameraPermission: 'granted', locationPermission: 'granted' }),
    },
    haptics: { notifySelection: doNothing, notifySuccess: doNothing, notifyError: doNothing },
    keepAwake: { activate: () => doNothing },
    sharing: createBrowserSharing(files),
    viewCapture: browserViewCapture,
    pdf: { View: BrowserPdfView },
    datePicker: browserDatePicker,
    optionPicker: browserOptionPicker,
  };
}
