import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createPhoneBackgroundTask } from './background/phoneBackgroundTask';
import { phoneCamera } from './camera/phoneCamera';
import { readPhoneConfig } from './config/phoneConfig';
import { startCrashReporter } from './crashReporter/phoneCrashReporter';
import { phoneDatabase } from './database/phoneDatabase';
import { phoneDepthCapture } from './depthCapture/phoneDepthCapture';
import { phoneFiles } from './files/phoneFiles';
import { phoneGl } from './gl/phoneGl';
import { phoneImageResizer } from './images/phoneImageResizer';
import { phoneLocation } from './location/phoneLocation';
import { createPhoneMap } from './map/phoneMap';
import { createPhoneNetwork } from './network/phoneNetwork';
import { phonePdf, phonePrinter, phoneSharing, phoneViewCapture } from './output/phoneOutput';
import { phoneDocumentPicker, phonePhotoLibrary } from './pickers/phoneFilePickers';
import { phoneDatePicker, phoneOptionPicker } from './pickers/phoneValuePickers';
import { phoneSecureStore, phoneSettings } from './storage/phoneStorage';
import { appState } from './system/appState';
import {
  phoneHaptics,
  phoneIds,
  phoneKeepAwake,
  phoneLocale,
  phoneSystemSettings,
} from './system/phoneSystem';
import { phoneTransfer } from './transfer/phoneTransfer';
import type { Device } from './types';

export function createPhoneDevice(): Device {
  const crashReporter = startCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  return {
    config: readPhoneConfig(),
    database: phoneDatabase,
    secureStore: phoneSecureStore,
    settings: phoneSettings,
    network: createPhoneNetwork(),
    appState,
    ids: phoneIds,
    locale: phoneLocale,
    files: phoneFiles,
    transfer: phoneTransfer,
    imageResizer: phoneImageResizer,
    printer: phonePrinter,
    backgroundTask: createPhoneBackgroundTask(crashReporter),
    crashReporter,
    safeArea: { Provider: SafeAreaProvider },
    camera: phoneCamera,
    depthCapture: phoneDepthCapture,
    gl: phoneGl,
    photoLibrary: phonePhotoLibrary,
    documentPicker: phoneDocumentPicker,
    location: phoneLocation,
    map: createPhoneMap(phoneFiles),
    systemSettings: phoneSystemSettings,
    haptics: phoneHaptics,
    keepAwake: phoneKeepAwake,
    sharing: phoneSharing,
    viewCapture: phoneViewCapture,
    pdf: phonePdf,
    datePicker: phoneDatePicker,
    optionPicker: phoneOptionPicker,
  };
}
