import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import { toPermissionState } from '../permissions';
import type { CameraAdapter, CameraViewProps } from './types';

const JPEG_QUALITY = 0.85;

function PhoneCameraView({ ref, style, isTorchOn, onReady, onError }: CameraViewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto was called on an unmounted camera');
      const { uri, width, height } = await cameraRef.current.takePictureAsync({
        quality: JPEG_QUALITY,
        exif: true,
      });
      return { uri, width, height };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      mode="picture"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const phoneCamera: CameraAdapter = {
  getPermission: async () => toPermissionState(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionState(await Camera.requestCameraPermissionsAsync()),
  View: PhoneCameraView,
};
