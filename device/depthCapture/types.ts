import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { DepthReading } from '@/domain/scan/depthFrame';

/** `installRequired` occurs on Android, when Google Play Services for AR is missing or too old. */
export type DepthSupport = 'supported' | 'unsupported' | 'installRequired';

export interface DepthViewHandle {
  /** The newest frame. Frames between two calls are dropped, so no queue can grow. */
  acquireReading(): Promise<DepthReading>;
}

export interface DepthViewProps {
  ref: Ref<DepthViewHandle>;
  style: StyleProp<ViewStyle>;
  /** Android can tell that depth is missing only once a session exists. */
  onUnsupported(): void;
  onError(error: Error): void;
}

export interface DepthCaptureAdapter {
  getSupport(): Promise<DepthSupport>;
  /** Resolves when the user returns from the store; rejects if nothing was installed. */
  requestInstall(): Promise<void>;
  /** Holds the camera while it is mounted. Needs the camera permission. */
  View: ComponentType<DepthViewProps>;
}
