import type { TableName } from '@/db/types';
import type { PermissionState } from '@/device/common';
import type { NetworkType } from '@/device/network/types';

export const PREVIEW_STORAGE_KEY = 'trenchline-preview';

export interface PreviewSettings {
  network: NetworkType;
  /** Requesting an `undetermined` permission grants it. */
  cameraPermission: PermissionState;
  locationPermission: PermissionState;
  hasDepthSensor: boolean;
  depthFault: 'none' | 'trackingLost' | 'poseJump' | 'startFailure' | 'installRequired';
  isDiskFull: boolean;
  /** Every query that selects from this table throws. */
  unreadableTable: TableName | null;
  position: { lat: number; lon: number };
  /** Null simulates a receiver that has no fix. */
  accuracyM: number | null;
}

export interface PreviewApi {
  set(settings: Partial<PreviewSettings>): void;
  get(): PreviewSettings;
  /** Resolves when every database commit so far is in IndexedDB and would survive a reload. */
  flush(): Promise<void>;
}

declare global {
  interface Window {
    trenchlinePreview: PreviewApi;
  }
}
