import type { BackgroundTaskAdapter } from './background/types';
import type { CameraAdapter } from './camera/types';
import type { DeviceConfig } from './config/types';
import type { CrashReporterAdapter } from './crashReporter/types';
import type { DatabaseAdapter } from './database/types';
import type { DepthCaptureAdapter } from './depthCapture/types';
import type { FilesAdapter } from './files/types';
import type { GlAdapter } from './gl/types';
import type { ImageResizerAdapter } from './images/types';
import type { LocationAdapter } from './location/types';
import type { MapAdapter } from './map/types';
import type { NetworkAdapter } from './network/types';
import type {
  PdfAdapter,
  PrinterAdapter,
  SharingAdapter,
  ViewCaptureAdapter,
} from './output/types';
import type {
  DatePickerAdapter,
  DocumentPickerAdapter,
  OptionPickerAdapter,
  PhotoLibraryAdapter,
} from './pickers/types';
import type { KeyValueStore } from './storage/types';
import type {
  AppStateAdapter,
  HapticsAdapter,
  IdAdapter,
  KeepAwakeAdapter,
  LocaleAdapter,
  SafeAreaAdapter,
  SystemSettingsAdapter,
} from './system/types';
import type { TransferAdapter } from './transfer/types';

/** The adapters that work without a UI. Services depend only on these. */
export interface HeadlessDevice {
  config: DeviceConfig;
  database: DatabaseAdapter;
  secureStore: KeyValueStore;
  settings: KeyValueStore;
  network: NetworkAdapter;
  appState: AppStateAdapter;
  ids: IdAdapter;
  locale: LocaleAdapter;
  files: FilesAdapter;
  transfer: TransferAdapter;
  imageResizer: ImageResizerAdapter;
  printer: PrinterAdapter;
  backgroundTask: BackgroundTaskAdapter;
  crashReporter: CrashReporterAdapter;
}

/** Everything that the app needs from the phone. */
export interface Device extends HeadlessDevice {
  safeArea: SafeAreaAdapter;
  camera: CameraAdapter;
  depthCapture: DepthCaptureAdapter;
  gl: GlAdapter;
  photoLibrary: PhotoLibraryAdapter;
  documentPicker: DocumentPickerAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  systemSettings: SystemSettingsAdapter;
  haptics: HapticsAdapter;
  keepAwake: KeepAwakeAdapter;
  sharing: SharingAdapter;
  viewCapture: ViewCaptureAdapter;
  pdf: PdfAdapter;
  datePicker: DatePickerAdapter;
  optionPicker: OptionPickerAdapter;
}
