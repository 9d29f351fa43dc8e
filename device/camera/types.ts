import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionAdapter } from '../common';

export interface CameraPhoto {
  /** Temporary JPEG; store it with `files.importFile`. */
  uri: string;
  width: number;
  height: number;
}

export interface CameraHandle {
  /** Call only after `onReady`. */
  takePhoto(): Promise<CameraPhoto>;
}

export interface CameraViewProps {
  ref?: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(error: Error): void;
}

export interface CameraAdapter extends PermissionAdapter {
  View: ComponentType<CameraViewProps>;
}
